import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { bookSeats, offerRide } from '../../steps/carpool';
import { runUpFare } from '../../steps/money';
import {
  anApprovedUser,
  aStartedRide,
  aUser,
  aVerifier,
  bookTaxi,
  clock,
  expectMoneyToAddUp,
  inMinutes,
  resetServer,
  type TestPerson,
} from '../harness';
import { first } from '../money/builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

async function objectToAFare(rider: TestPerson) {
  const driver = await anApprovedUser();
  const { id } = await runUpFare(rider, driver, { paymentMethod: 'upi' });
  await rider.markReceived({ id });
  await driver.markNotReceived({ id });
  return rider.objectToClaim({ id, text: 'I sent it.' });
}

async function openTheCase() {
  const verifier = await aVerifier();
  return { verifier, id: first((await verifier.listOpenReports()).items).id };
}

async function anObjection() {
  const rider = await aUser();
  const claim = await objectToAFare(rider);
  return { rider, claim, ...(await openTheCase()) };
}

async function aRiderWithObjections(count: number) {
  const rider = await aUser();
  for (let made = 0; made < count; made++) await objectToAFare(rider);
  return rider;
}

describe('an objection', () => {
  it('reaches staff with its amount, its words and who marked what', async () => {
    const { verifier, id, claim } = await anObjection();

    expect(await verifier.getReportCase({ id })).toMatchObject({
      cause: 'claim_objection',
      figures: { billedPaise: claim.amountPaise },
      text: 'I sent it.',
      payments: [{ marks: [{ mark: 'paid' }, { mark: 'not_received' }, { mark: 'objected' }] }],
    });
  });

  it('keeps the claim from becoming a due with time', async () => {
    const { rider } = await anObjection();

    await clock.advance({ days: 2 });

    expect(await rider.getWallet()).toMatchObject({ duesPaise: 0 });
  });

  it('ends in a due when staff uphold the claim', async () => {
    const { rider, verifier, id, claim } = await anObjection();

    await verifier.upholdReportedClaim({ id, paymentId: claim.id, reason: 'Nothing was sent.' });

    expect(await rider.getWallet()).toMatchObject({ duesPaise: claim.amountPaise });
  });

  it('ends in nothing to pay when staff waive the claim', async () => {
    const { rider, verifier, id, claim } = await anObjection();

    await verifier.refundReportedPayment({ id, paymentId: claim.id });

    expect((await rider.getWallet()).toPay).toEqual([]);
  });

  it('cannot be closed before it is decided', async () => {
    const { verifier, id } = await anObjection();

    await expect(verifier.answerReport({ id, answer: 'Noted.' })).rejects.toMatchObject({
      code: 'claim_undecided',
    });
  });
});

describe('open objections', () => {
  it('let someone with two book', async () => {
    expect(await bookTaxi(await aRiderWithObjections(2))).toMatchObject({ status: 'requested' });
  });

  it('stop someone with three from booking a taxi', async () => {
    const rider = await aRiderWithObjections(3);

    await expect(bookTaxi(rider)).rejects.toMatchObject({ code: 'too_many_objections' });
  });

  it('stop someone with three from booking a seat', async () => {
    const rider = await aRiderWithObjections(3);
    const ride = await offerRide(await anApprovedUser(), { departAt: inMinutes(120) });

    await expect(bookSeats(rider, ride)).rejects.toMatchObject({ code: 'too_many_objections' });
  });
});

describe('a host who is asked to repay UPI', () => {
  async function aRepayment(marker: 'passenger' | 'host') {
    const ride = await aStartedRide({ paymentMethod: 'upi' });
    const seat = first((await ride.passenger.getWallet()).toPay);
    await ride[marker].markReceived({ id: seat.id });
    await ride.host.markNotPickedUp({ id: ride.booking.id });
    return { ...ride, seat, repayment: first((await ride.host.getWallet()).toPay) };
  }

  it.each(['repayment', 'seat'] as const)('can say of the %s that it never came', async (named) => {
    const { host, ...payments } = await aRepayment('passenger');

    await host.markNotReceived({ id: payments[named].id });

    const { verifier, id } = await openTheCase();
    expect(await verifier.getReportCase({ id })).toMatchObject({ cause: 'never_received' });
  });

  it('owes nothing once staff agree', async () => {
    const { host, repayment } = await aRepayment('passenger');
    await host.markNotReceived({ id: repayment.id });
    const { verifier, id } = await openTheCase();

    await verifier.refundReportedPayment({ id, paymentId: repayment.id });

    expect((await host.getWallet()).toPay).toEqual([]);
  });

  it('cannot say so of money that they marked received', async () => {
    const { host, repayment } = await aRepayment('host');

    await expect(host.markNotReceived({ id: repayment.id })).rejects.toMatchObject({
      status: 403,
      code: 'only_payee_confirms',
    });
  });
});
