import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { clock, expectMoneyToAddUp, resetServer } from '../harness';
import { aFare, aFee, earn, first } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

/** A fare of ₹350 on an estimate of ₹100, paid from a wallet of ₹1,000. */
async function aClaimOf150() {
  const overrides = { amountPaise: 35_000, estimatePaise: 10_000, balancePaise: 100_000 };
  const fare = await aFare({ by: 'wallet', ...overrides });
  return { ...fare, id: first((await fare.payer.getWallet()).toPay).id };
}

describe('a fare above twice its estimate', () => {
  it.each(['wallet', 'tok_succeeds'] as const)('is charged to %s only up to that', async (by) => {
    const overrides = { amountPaise: 35_000, estimatePaise: 10_000, balancePaise: 100_000 };

    const { payments } = await aFare({ by, ...overrides });

    expect(await payments()).toMatchObject([
      { amountPaise: 20_000, status: 'succeeded' },
      { amountPaise: 15_000, claimCause: 'above_estimate', claimStatus: 'open', isDue: false },
    ]);
  });

  it('makes no claim at exactly twice', async () => {
    const { payments } = await aFare({ by: 'tok_succeeds', estimatePaise: 7500 });

    expect(await payments()).toMatchObject([{ amountPaise: 15_000, status: 'succeeded' }]);
  });

  it('makes no claim in cash, which the rider hands over themselves', async () => {
    const { payments } = await aFare({ estimatePaise: 5000 });

    expect(await payments()).toMatchObject([{ amountPaise: 15_000, claimStatus: null }]);
  });
});

describe('a claim', () => {
  it('is told to its payer', async () => {
    const { payer } = await aClaimOf150();

    expect(await payer.hears('notification', { kind: 'payment_claimed' })).toMatchObject({
      values: { amountPaise: 15_000 },
    });
  });

  it('becomes a due when it is accepted', async () => {
    const { payer, id } = await aClaimOf150();

    await payer.acceptClaim({ id });

    expect(await payer.getWallet()).toMatchObject({ duesPaise: 15_000 });
  });

  it.each([
    [23, 0],
    [24, 15_000],
  ])('left unanswered for %i hours makes %i paise due', async (hours, duesPaise) => {
    const { payer } = await aClaimOf150();

    await clock.advance({ hours });

    expect(await payer.getWallet()).toMatchObject({ duesPaise });
  });

  it('can be paid without being accepted first', async () => {
    const { payer, payee, id } = await aClaimOf150();

    await payer.payNow({ id, paymentMethod: 'wallet' });

    expect(await payee.balancePaise()).toBe(35_000);
  });

  it('is not collected by the next trip', async () => {
    const { payer } = await aClaimOf150();

    expect(await aFare({ payer })).toMatchObject({ duesPaise: 0 });
  });

  it('is not taken from earnings', async () => {
    const { payer, id } = await aClaimOf150();

    await earn(payer, 50_000);

    expect(await payer.getPayment({ id })).toMatchObject({ status: 'pending' });
  });

  it('cannot be accepted by its payee', async () => {
    const { payee, id } = await aClaimOf150();

    await expect(payee.acceptClaim({ id })).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('takes no objection once it is a due', async () => {
    const { payer, id } = await aClaimOf150();
    await clock.advance({ hours: 24 });

    await expect(payer.objectToClaim({ id })).rejects.toMatchObject({ code: 'claim_not_open' });
  });
});

describe('a payee’s word that money did not come', () => {
  it.each(['cash', 'upi'] as const)('makes a %s fare a due a day later', async (by) => {
    const { payer, payee, payment } = await aFare({ by });
    await payee.markNotReceived({ id: payment.id });

    await clock.advance({ hours: 24 });

    expect(await payer.getWallet()).toMatchObject({ duesPaise: 15_000 });
  });

  it('reopens a fare that only the payer marked', async () => {
    const { payer, payee, payment } = await aFare({ by: 'upi' });
    await payer.markReceived({ id: payment.id });

    expect(await payee.markNotReceived({ id: payment.id })).toMatchObject({
      status: 'pending',
      claimStatus: 'open',
    });
  });

  it('cannot be undone by the payer marking it again', async () => {
    const { payer, payee, payment } = await aFare({ by: 'upi' });
    await payee.markNotReceived({ id: payment.id });

    await expect(payer.markReceived({ id: payment.id })).rejects.toMatchObject({
      status: 403,
      code: 'only_payee_confirms',
    });
  });

  it('is taken back when the payee finds the money', async () => {
    const { payer, payee, payment } = await aFare({ by: 'upi' });
    await payee.markNotReceived({ id: payment.id });

    await payee.markReceived({ id: payment.id });

    expect((await payer.getWallet()).toPay).toEqual([]);
  });

  it('is refused after they confirmed the payer’s mark', async () => {
    const { payer, payee, payment } = await aFare({ by: 'upi' });
    await payer.markReceived({ id: payment.id });
    await payee.markReceived({ id: payment.id });

    await expect(payee.markNotReceived({ id: payment.id })).rejects.toMatchObject({
      status: 409,
      code: 'not_received_not_possible',
    });
  });

  it('is refused for a fare that a card paid', async () => {
    const { payee, payment } = await aFare({ by: 'tok_succeeds' });

    await expect(payee.markNotReceived({ id: payment.id })).rejects.toMatchObject({
      status: 409,
      code: 'not_received_not_possible',
    });
  });

  it('is refused after seven days', async () => {
    const { payee, payment } = await aFare();
    await clock.advance({ days: 7, seconds: 1 });

    await expect(payee.markNotReceived({ id: payment.id })).rejects.toMatchObject({
      code: 'not_received_too_late',
    });
  });

  it('tells the payer once, however often it is tapped', async () => {
    const { payer, payee, payment } = await aFare();

    await Promise.all([1, 2, 3].map(() => payee.markNotReceived({ id: payment.id })));

    expect(await payer.notificationKinds()).toEqual(['payment_claimed']);
  });

  it('frees the due that was on the same bill for the next trip', async () => {
    const { payer } = await aFee();
    const { payee, payment } = await aFare({ payer });

    await payee.markNotReceived({ id: payment.id });

    expect(await aFare({ payer })).toMatchObject({ duesPaise: 3000 });
  });
});
