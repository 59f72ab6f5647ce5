import { adjustFare } from '@humraah/backend/service/money/adjust-fare';
import { requireDuesWithinLimit } from '@humraah/backend/service/money/dues';
import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { paymentStateOf } from '@humraah/contract';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCard,
  anApprovedUser,
  aUser,
  aVerifier,
  clock,
  db,
  expectMoneyToAddUp,
  inMinutes,
  oweCommissionByUpi,
  resetServer,
} from '../harness';
import { aFare, aFee, earn, first, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

async function aDueSaidPaid(overrides = {}) {
  const { payer, payee, payment } = await aFee(overrides);
  await payer.payNow({ id: payment.id, paymentMethod: 'upi' });
  await payer.sayDuePaid({ id: payment.id });
  return { payer, payee, id: payment.id };
}

async function aDeniedDue(overrides = {}) {
  const due = await aDueSaidPaid(overrides);
  await due.payee.markNotReceived({ id: due.id });
  return due;
}

describe('a due that its payer says they paid', () => {
  it('is not collected by their next trip', async () => {
    const { payer } = await aDueSaidPaid();

    expect(await aFare({ payer, by: 'tok_succeeds' })).toMatchObject({ duesPaise: 0 });
  });

  it('is not taken from their earnings', async () => {
    const { payer } = await aDueSaidPaid();

    await earn(payer, 10_000);

    expect(await payer.balancePaise()).toBe(10_000);
  });

  it('is told to its payee once, however often they say it', async () => {
    const { payer, payee, id } = await aDueSaidPaid();

    await payer.sayDuePaid({ id });

    const kinds = await payee.notificationKinds();
    expect(kinds.filter((kind) => kind === 'due_said_paid')).toHaveLength(1);
  });

  it('still counts towards the limit on dues', async () => {
    const { payer } = await aDueSaidPaid({ amountPaise: 50_100 });

    await expect(inTx(requireDuesWithinLimit, payer.id)).rejects.toMatchObject({
      code: 'dues_over_limit',
    });
  });

  it('is paid once its payee confirms it', async () => {
    const { payee, id } = await aDueSaidPaid();

    expect(paymentStateOf(await payee.markReceived({ id }))).toBe('paid');
  });

  it('is settled when its payee stays silent for 7 days', async () => {
    const { payer } = await aDueSaidPaid();

    await clock.advance({ days: 7 });

    expect(await payer.getWallet()).toMatchObject({ duesPaise: 0, toPay: [] });
  });

  it('can be denied for 7 days from their word, however old it is', async () => {
    const { payer, payee, payment } = await aFee({ by: 'upi' });
    await clock.advance({ days: 10 });
    await payer.sayDuePaid({ id: payment.id });
    await clock.advance({ days: 6 });

    expect(paymentStateOf(await payee.markNotReceived({ id: payment.id }))).toBe('claimed');
  });

  it('can still be paid from the wallet', async () => {
    const { payer, id } = await aDueSaidPaid({ balancePaise: 5000 });

    expect(paymentStateOf(await payer.payNow({ id, paymentMethod: 'wallet' }))).toBe('paid');
  });

  it('cannot be put off again by way of a declined card', async () => {
    const { payer, id } = await aDueSaidPaid();
    const card = await aCard(payer, 'tok_declines');
    await payer.payNow({ id, paymentMethod: 'card', cardId: card.id });

    await expect(payer.sayDuePaid({ id })).rejects.toMatchObject({ code: 'only_payee_confirms' });
  });

  it('is owed back by its payee if staff waive it', async () => {
    const { payer, id } = await aDueSaidPaid();

    await inTx(refundPayment, id);

    expect((await payer.getWallet()).toReceive).toMatchObject([{ amountPaise: 3000 }]);
  });

  it('can still be denied by its payee once staff have waived it', async () => {
    const { payee, id } = await aDueSaidPaid();
    await inTx(refundPayment, id);

    await payee.markNotReceived({ id });

    expect((await payee.getWallet()).toPay.map(paymentStateOf)).toEqual(['disputed']);
  });

  it('is owed back in part if staff lower its fare', async () => {
    const { payer, payment, taxi } = await aFare({ by: 'tok_declines' });
    await payer.payNow({ id: payment.id, paymentMethod: 'upi' });
    await payer.sayDuePaid({ id: payment.id });

    await inTx(adjustFare, { ...taxi, amountPaise: 10_000, estimatePaise: 15_000 });

    expect((await payer.getWallet()).toReceive).toMatchObject([{ amountPaise: 5000 }]);
  });

  it('is not paid again when they delete their account', async () => {
    const { payer, payee } = await aDueSaidPaid({ balancePaise: 5000 });

    await payer.deleteMe();

    expect(await payee.balancePaise()).toBe(0);
  });
});

describe('a due whose payee denies that it was paid', () => {
  it('is collected by the next trip once the payer has not answered for 24 hours', async () => {
    const { payer } = await aDeniedDue();

    await clock.advance({ hours: 24 });

    expect(await aFare({ payer })).toMatchObject({ duesPaise: 3000 });
  });

  it('cannot be said to be paid again', async () => {
    const { payer, id } = await aDeniedDue();
    await payer.acceptClaim({ id });

    await expect(payer.sayDuePaid({ id })).rejects.toMatchObject({ code: 'only_payee_confirms' });
  });

  it('goes on counting towards the limit while staff weigh an objection', async () => {
    const { payer, id } = await aDeniedDue({ amountPaise: 50_100 });

    await payer.objectToClaim({ id });

    await expect(inTx(requireDuesWithinLimit, payer.id)).rejects.toMatchObject({
      code: 'dues_over_limit',
    });
  });

  it('is open again at once if it belongs to no trip', async () => {
    const { payer: rider, payee } = await aFee();
    const { payee: collector, payment } = await aFare({ payer: rider });
    await collector.markReceived({ id: payment.id });
    const { id } = first((await collector.getWallet()).toPay);
    await collector.payNow({ id, paymentMethod: 'upi' });
    await collector.sayDuePaid({ id });

    expect(paymentStateOf(await payee.markNotReceived({ id }))).toBe('due');
  });
});

it('does not take a second word on a UPI fare that the driver has denied', async () => {
  const { payer, payee, payment } = await aFare({ by: 'upi' });
  const { id } = await payer.markReceived({ id: payment.id });
  await payee.markNotReceived({ id });
  await payer.acceptClaim({ id });

  await expect(payer.sayDuePaid({ id })).rejects.toMatchObject({ code: 'only_payee_confirms' });
});

it('lets a driver deny UPI for a cash fare that they had already claimed', async () => {
  const { payer, payee, payment } = await aFare();
  const { id } = await payee.markNotReceived({ id: payment.id });
  await payer.payNow({ id, paymentMethod: 'upi' });
  await payer.sayDuePaid({ id });

  expect(paymentStateOf(await payee.markNotReceived({ id }))).toBe('claimed');
});

it('does not collect a declined fare that the rider says they handed over in cash', async () => {
  const { payer, payment } = await aFare({ by: 'tok_declines' });
  await payer.payNow({ id: payment.id, paymentMethod: 'cash' });

  await payer.sayDuePaid({ id: payment.id });

  expect(await aFare({ payer })).toMatchObject({ duesPaise: 0 });
});

it('takes no word on a due whose payee has left and cannot deny it', async () => {
  const { payer, payee, payment } = await aFee({ by: 'upi' });
  await payee.deleteMe();

  await expect(payer.sayDuePaid({ id: payment.id })).rejects.toMatchObject({
    code: 'only_payee_confirms',
  });
});

describe('commission that its host says they sent', () => {
  async function aCommissionSaidPaid() {
    const host = await anApprovedUser();
    const { id, amountPaise } = await oweCommissionByUpi(host, await aUser(), inMinutes(20));
    await host.sayDuePaid({ id });
    return { host, id, amountPaise };
  }

  it('waits for staff however long they take', async () => {
    const { host, amountPaise } = await aCommissionSaidPaid();
    await clock.advance({ days: 8 });

    await earn(host, 10_000);

    expect(await host.getWallet()).toMatchObject({ balancePaise: 10_000, duesPaise: amountPaise });
  });

  it('is kept against the number if its host leaves before staff find it missing', async () => {
    const { host, id, amountPaise } = await aCommissionSaidPaid();
    await host.deleteMe();

    await (await aVerifier()).rejectCommission({ id });

    expect(await db.rows('SELECT amount_paise FROM kept_debts')).toEqual([{ amountPaise }]);
  });

  it('reaches their wallet if staff find it in the bank after its seat was taken back', async () => {
    const { host, id, amountPaise } = await aCommissionSaidPaid();
    await inTx(refundPayment, first((await host.getWallet()).toReceive).id);
    const verifier = await aVerifier();
    expect((await verifier.listCommissionToConfirm()).items).toMatchObject([{ id }]);

    await verifier.confirmCommission({ id });

    expect(await host.balancePaise()).toBe(amountPaise);
  });

  it('is collected as usual once staff find that it is not in the bank', async () => {
    const { host, id, amountPaise } = await aCommissionSaidPaid();

    await (await aVerifier()).rejectCommission({ id });
    await earn(host, 10_000);

    expect(await host.balancePaise()).toBe(10_000 - amountPaise);
  });
});
