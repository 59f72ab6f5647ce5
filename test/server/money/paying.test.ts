import { afterEach, beforeEach, expect, it } from 'vitest';
import { aCard, aUser, expectMoneyToAddUp, resetServer, server } from '../harness';
import { aFare, aFee } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('pays a declined fare with another card', async () => {
  const { payer, payee, payment } = await aFare({ by: 'tok_declines' });
  const card = await aCard(payer);

  await payer.payNow({ id: payment.id, paymentMethod: 'card', cardId: card.id });

  expect(await payee.balancePaise()).toBe(15_000);
});

it('pays once when Pay now is sent five times at once', async () => {
  const { payer, payment } = await aFare({ balancePaise: 100_000 });

  await Promise.all(
    Array.from({ length: 5 }, () => payer.payNow({ id: payment.id, paymentMethod: 'wallet' })),
  );

  expect(await payer.balancePaise()).toBe(85_000);
});

it('charges a card once when Pay now is sent five times at once', async () => {
  const { payer, payment } = await aFare();
  await aCard(payer);

  await Promise.allSettled(
    Array.from({ length: 5 }, () => payer.payNow({ id: payment.id, paymentMethod: 'card' })),
  );

  expect(await server.cards.sumTakenPaise()).toBe(15_000);
});

it('refuses Pay now from a wallet that is short', async () => {
  const { payer, payment } = await aFare({ balancePaise: 8000 });

  await expect(payer.payNow({ id: payment.id, paymentMethod: 'wallet' })).rejects.toMatchObject({
    code: 'wallet_short',
    message: expect.stringContaining('₹70 short'),
  });
});

it('does not switch method while a card charge is unresolved', async () => {
  const { payer, payment } = await aFare({ by: 'tok_times_out' });

  await expect(payer.payNow({ id: payment.id, paymentMethod: 'cash' })).rejects.toMatchObject({
    code: 'card_charge_unresolved',
  });
});

it('takes no cash while a card charge is unresolved', async () => {
  const { payee, payment } = await aFare({ by: 'tok_needs_bank' });

  await expect(payee.markReceived({ id: payment.id })).rejects.toMatchObject({
    code: 'card_charge_unresolved',
  });
});

it('keeps a due that is switched to cash due', async () => {
  const { payer, payment } = await aFare({ by: 'tok_declines' });

  const switched = await payer.payNow({ id: payment.id, paymentMethod: 'cash' });

  expect(switched).toMatchObject({ method: 'cash', isDue: true, shortfall: null });
});

it('asks for another method when the payee has no UPI ID', async () => {
  const { payer, payment } = await aFare({ payee: await aUser() });

  await expect(payer.payNow({ id: payment.id, paymentMethod: 'upi' })).rejects.toMatchObject({
    code: 'payee_has_no_upi_id',
  });
});

it('moves no wallet when the driver marks cash', async () => {
  const { payee, payment } = await aFare();

  const marked = await payee.markReceived({ id: payment.id });

  expect(marked).toMatchObject({ status: 'succeeded', method: 'cash', markedBy: payee.id });
  expect(await payee.balancePaise()).toBe(0);
});

it('does not let the rider mark cash', async () => {
  const { payer, payment } = await aFare();

  await expect(payer.markReceived({ id: payment.id, method: 'upi' })).rejects.toMatchObject({
    code: 'only_payee_confirms',
  });
});

it('lets the rider mark a UPI fare, and records that they did', async () => {
  const { payer, payment } = await aFare({ by: 'upi' });

  expect(await payer.markReceived({ id: payment.id })).toMatchObject({
    status: 'succeeded',
    markedBy: payer.id,
  });
});

it('does not let the payer mark a due, even by UPI', async () => {
  const { payer, payment } = await aFee({ by: 'upi' });

  await expect(payer.markReceived({ id: payment.id })).rejects.toMatchObject({
    code: 'only_payee_confirms',
  });
});

it('lets the driver take a declined fare on the spot', async () => {
  const { payer, payee, payment } = await aFare({ by: 'tok_declines' });

  const marked = await payee.markReceived({ id: payment.id, method: 'upi' });

  expect(marked).toMatchObject({ status: 'succeeded', method: 'upi' });
  expect(await payer.getWallet()).toMatchObject({ duesPaise: 0 });
});

it('gives the payee’s UPI ID only while the payment is pending', async () => {
  const { payer, payee, payment } = await aFare({ by: 'upi' });

  const marked = await payer.markReceived({ id: payment.id });

  expect([payment.payeeUpiId, marked.payeeUpiId]).toEqual([payee.user.upiId, null]);
});

it.each(['getPayment', 'payNow', 'markReceived'] as const)(
  'answers a stranger’s %s with 404',
  async (call) => {
    const { payment } = await aFare({ by: 'upi' });
    const stranger = await aUser();

    await expect(stranger[call]({ id: payment.id, paymentMethod: 'cash' })).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  },
);
