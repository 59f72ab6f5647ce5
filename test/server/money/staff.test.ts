import {
  confirmOperatorUpiPayment,
  listCommissionToConfirm,
} from '@humraah/backend/service/money/operator-upi';
import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { aVerifier, expectMoneyToAddUp, resetServer, server, topUp } from '../harness';
import { aBookedTaxi, aCompletedSeat, aFare, aFee, aSeat, first, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('refunds a card fare from the driver’s wallet to the rider’s', async () => {
  const { payer, payee, payment } = await aFare({ by: 'tok_succeeds' });

  await inTx(refundPayment, payment.id);

  expect([await payer.balancePaise(), await payee.balancePaise()]).toEqual([15_000, 0]);
});

it('makes a refund the driver’s due to the operator when their wallet is empty', async () => {
  const { payee, payment } = await aFare();
  await payee.markReceived({ id: payment.id });

  await inTx(refundPayment, payment.id);

  expect((await payee.getWallet()).toPay).toMatchObject([
    { kind: 'repayment', payeeId: null, amountPaise: 15_000, isDue: true },
  ]);
});

it('pays the rider in full at once, though the driver’s wallet is empty', async () => {
  const { payer, payee, payment } = await aFare({ amountPaise: 9900 });
  await payee.markReceived({ id: payment.id });

  await inTx(refundPayment, payment.id);

  expect(await payer.balancePaise()).toBe(9900);
});

it('takes what the host’s wallet has, and leaves the rest due', async () => {
  const { payee, payment } = await aCompletedSeat({ by: 'tok_succeeds', amountPaise: 30_000 });
  await payee.withdraw({ amountPaise: 10_000 });

  await inTx(refundPayment, (await payment()).id);

  expect(await payee.getWallet()).toMatchObject({ balancePaise: 0, duesPaise: 10_000 });
});

it('refunds only once', async () => {
  const { payment } = await aFare({ by: 'tok_succeeds' });
  await inTx(refundPayment, payment.id);

  await expect(inTx(refundPayment, payment.id)).rejects.toMatchObject({ code: 'not_refundable' });
});

it('keeps a waived fee off the next trip', async () => {
  const { payer, payment } = await aFee();
  const next = await aBookedTaxi({ payer });

  await inTx(refundPayment, payment.id);

  expect(await next.end()).toEqual({ duesPaise: 0 });
});

it('frees the due that was billed with a fare that is waived', async () => {
  const { payer, payment: due } = await aFee();
  const { payments } = await aFare({ payer });
  const fare = first((await payments()).filter(({ kind }) => kind === 'fare'));

  await inTx(refundPayment, fare.id);

  expect((await payer.getWallet()).toPay).toMatchObject([{ id: due.id, lockedByTripId: null }]);
});

it('refunds a held seat without touching the host', async () => {
  const { payer, payee, payment } = await aSeat({ by: 'tok_succeeds' });

  await inTx(refundPayment, (await payment()).id);

  expect(await payer.balancePaise()).toBe(60_000);
  expect(await payee.getWallet()).toMatchObject({ duesPaise: 0 });
});

it('refunds a completed seat with ₹540 from the host and ₹60 from the operator', async () => {
  const { payer, payee, payment } = await aCompletedSeat({ by: 'tok_succeeds' });

  await inTx(refundPayment, (await payment()).id);

  expect(await payer.balancePaise()).toBe(60_000);
  expect(await payee.getWallet()).toMatchObject({ balancePaise: 0, duesPaise: 0 });
});

it('has a host who never paid the commission repay the whole seat, and nothing more', async () => {
  const { payee, payment } = await aCompletedSeat();
  const { id } = await payee.markReceived({ id: (await payment()).id });

  await inTx(refundPayment, id);

  expect((await payee.getWallet()).toPay).toMatchObject([
    { kind: 'repayment', amountPaise: 60_000 },
  ]);
});

it('returns the commission to the host when an unpaid seat is waived', async () => {
  const { payee, payment, complete } = await aSeat();
  await topUp(payee, 10_000);
  await complete();

  await inTx(refundPayment, (await payment()).id);

  expect(await payee.balancePaise()).toBe(10_000);
});

async function aCommissionSentByUpi() {
  const { payee: host } = await aCompletedSeat();
  const { id } = first((await host.getWallet()).toPay);
  await host.payNow({ id, paymentMethod: 'upi' });
  return { host, id };
}

it('lists commission that is being paid by UPI', async () => {
  const { id } = await aCommissionSentByUpi();

  expect((await listCommissionToConfirm(server.ctx)).items).toMatchObject([
    { id, amountPaise: 6000 },
  ]);
});

it('clears the commission once staff confirm it', async () => {
  const { host, id } = await aCommissionSentByUpi();

  await inTx(confirmOperatorUpiPayment, id, (await aVerifier()).id);

  expect(await host.getWallet()).toMatchObject({ duesPaise: 0 });
});

it('does not let staff confirm their own commission', async () => {
  const { host, id } = await aCommissionSentByUpi();

  await expect(inTx(confirmOperatorUpiPayment, id, host.id)).rejects.toMatchObject({
    code: 'only_payee_confirms',
  });
});

it('takes no cash for commission', async () => {
  const { host, id } = await aCommissionSentByUpi();

  await expect(host.payNow({ id, paymentMethod: 'cash' })).rejects.toMatchObject({
    code: 'cash_not_possible',
  });
});
