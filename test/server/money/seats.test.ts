import { releaseSeats } from '@humraah/backend/service/money/seats';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { answerBank, clock, expectMoneyToAddUp, resetServer, server, topUp } from '../harness';
import { aCompletedSeat, anEarner, aSeat, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('holds what the wallet paid, away from both sides', async () => {
  const { payer, payee } = await aSeat({ by: 'wallet', balancePaise: 60_000 });

  expect([await payer.balancePaise(), await payee.balancePaise()]).toEqual([0, 0]);
});

it('takes nothing from a wallet that is short', async () => {
  const { outcome, payments } = await aSeat({ by: 'wallet', balancePaise: 59_900 });

  expect(outcome).toBe('failed');
  expect(await payments()).toEqual([]);
});

it.each([
  ['tok_succeeds', true],
  ['tok_declines', false],
] as const)('tells the booking once how %s went', async (by, isPaid) => {
  const { onCardOutcome, tripRef } = await aSeat({ by });

  expect(onCardOutcome.mock.calls).toEqual([[tripRef, isPaid]]);
});

it('gives the host ₹540 of ₹600 at completion, once', async () => {
  const { payee, complete } = await aSeat({ by: 'tok_succeeds' });

  await Promise.all([complete(), complete()]);

  expect((await payee.listTransactions()).items).toMatchObject([
    { type: 'earning', amountPaise: 54_000 },
  ]);
});

it('rounds commission down', async () => {
  const { payee } = await aCompletedSeat({ by: 'tok_succeeds', amountPaise: 12_349 });

  expect(await payee.balancePaise()).toBe(11_115);
});

it('takes the commission on a cash seat from the host’s wallet', async () => {
  const { payee, complete } = await aSeat();
  await topUp(payee, 10_000);

  await complete();

  expect(await payee.getWallet()).toMatchObject({ balancePaise: 4000, duesPaise: 0 });
});

it('makes the commission a due when the host’s wallet cannot pay it', async () => {
  const { payee } = await aCompletedSeat();

  expect((await payee.getWallet()).toPay).toMatchObject([
    { kind: 'commission', amountPaise: 6000, isDue: true, payeeUpiId: 'humraah@example' },
  ]);
});

it('pays a cash seat’s commission from the same ride’s earnings, with no due between', async () => {
  const cash = await aSeat();
  const card = await aSeat({ payee: cash.payee, by: 'tok_succeeds' });

  await inTx(
    releaseSeats,
    [cash, card].map(({ tripRef }) => ({ bookingId: tripRef, commissionPercent: 10 })),
  );

  expect(await cash.payee.balancePaise()).toBe(48_000);
  expect(await cash.payee.notificationKinds()).not.toContain('payment_due');
});

it('holds a cash seat that is switched to the wallet during the ride', async () => {
  const { payer, payee, payment } = await aSeat({ balancePaise: 60_000 });

  await payer.payNow({ id: (await payment()).id, paymentMethod: 'wallet' });

  expect(await payee.balancePaise()).toBe(0);
});

it('takes commission once from a cash seat that the wallet pays after the ride', async () => {
  const { payer, payee, payment } = await aCompletedSeat({ balancePaise: 60_000 });

  await payer.payNow({ id: (await payment()).id, paymentMethod: 'wallet' });

  expect(await payee.getWallet()).toMatchObject({ balancePaise: 54_000, duesPaise: 0 });
});

it('refunds the wallet once when both sides cancel at once', async () => {
  const { payer, refund } = await aSeat({ by: 'wallet', balancePaise: 60_000 });

  await Promise.all([refund(), refund()]);

  expect(await payer.getWallet()).toMatchObject({ balancePaise: 60_000, withdrawablePaise: 0 });
});

it('makes refunded earnings withdrawable again', async () => {
  const { payer, refund } = await aSeat({
    payer: await anEarner(50_000),
    by: 'wallet',
    balancePaise: 20_000,
  });

  await refund();

  expect(await payer.getWallet()).toMatchObject({
    balancePaise: 70_000,
    withdrawablePaise: 50_000,
  });
});

it('refunds a card to the card', async () => {
  const { payer, payment, refund } = await aSeat({ by: 'tok_succeeds' });

  await refund();

  expect(await payment()).toMatchObject({
    status: 'refunded',
    refundedPaise: 60_000,
    refundedTo: 'card',
  });
  expect(await server.cards.sumTakenPaise()).toBe(0);
  expect(await payer.notificationKinds()).toEqual(['refund_issued']);
});

it('refunds to the wallet when the card will not take it back', async () => {
  const { payer, payment, refund } = await aSeat({ by: 'tok_refund_fails' });

  await refund();

  expect(await payment()).toMatchObject({ refundedTo: 'wallet' });
  expect(await payer.balancePaise()).toBe(60_000);
});

it('never refunds to the wallet as well when the refund’s answer is lost', async () => {
  const { payer, refund } = await aSeat({ by: 'tok_times_out' });
  await refund();

  await clock.advance({ minutes: 1 });
  await clock.advance({ minutes: 1 });

  expect([await payer.balancePaise(), await server.cards.sumTakenPaise()]).toEqual([0, 0]);
});

it('refunds a charge that succeeds after its seats were given up', async () => {
  const { payment, refund } = await aSeat({ by: 'tok_needs_bank' });
  const waiting = await payment();
  await refund();

  await answerBank(waiting, 'approve');

  expect(await payment()).toMatchObject({ status: 'refunded' });
  expect(await server.cards.sumTakenPaise()).toBe(0);
});

it('drops a cash seat that was not yet paid', async () => {
  const { payer, refund } = await aSeat();

  await refund();

  expect((await payer.getWallet()).toPay).toEqual([]);
});

it('asks the host to give back cash that was already paid', async () => {
  const { payer, payee, payment, refund } = await aSeat();
  await payee.markReceived({ id: (await payment()).id });

  await refund();

  expect((await payee.getWallet()).toPay).toMatchObject([
    { kind: 'repayment', payeeId: payer.id, amountPaise: 60_000 },
  ]);
});

it('gives the host nothing, and takes no commission, for a refunded seat', async () => {
  const { payee, refund, complete } = await aSeat({ by: 'tok_succeeds' });
  await refund();

  await complete();

  expect(await payee.getWallet()).toMatchObject({ balancePaise: 0, duesPaise: 0 });
});
