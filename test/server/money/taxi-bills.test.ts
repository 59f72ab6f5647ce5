import { checkPaymentChoice } from '@humraah/backend/service/money/payment-choice';
import { sumTakings } from '@humraah/backend/service/money/taxi-bills';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  anApprovedUser,
  aUser,
  clock,
  db,
  expectMoneyToAddUp,
  resetServer,
  topUp,
} from '../harness';
import { aBookedTaxi, aFare, aFee, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('says how far a wallet is short of the estimate', async () => {
  const rider = await aUser();
  await topUp(rider, 5000);

  const checked = inTx(checkPaymentChoice, {
    payerId: rider.id,
    amountPaise: 12_000,
    choice: { paymentMethod: 'wallet' },
  });

  await expect(checked).rejects.toMatchObject({ code: 'wallet_short', values: { short: '₹70' } });
});

it.each(['wallet', 'tok_succeeds'] as const)(
  'gives the driver a whole fare paid by %s',
  async (by) => {
    const { payee } = await aFare({ by, balancePaise: 50_000 });

    expect(await payee.getWallet()).toMatchObject({
      balancePaise: 15_000,
      withdrawablePaise: 15_000,
    });
  },
);

it.each(['cash', 'upi'] as const)('leaves a %s fare pending, and not as a due', async (by) => {
  const { payment } = await aFare({ by, balancePaise: 50_000 });

  expect(payment).toMatchObject({ status: 'pending', method: by, isDue: false });
});

it('takes ₹160 from a short wallet and leaves ₹21 of a ₹181 fare due', async () => {
  const { payments, payee } = await aFare({
    by: 'wallet',
    balancePaise: 16_000,
    amountPaise: 18_100,
  });

  expect(await payments()).toMatchObject([
    { amountPaise: 16_000, status: 'succeeded' },
    { amountPaise: 2100, status: 'pending', isDue: true, shortfall: 'wallet_short' },
  ]);
  expect(await payee.balancePaise()).toBe(16_000);
});

it('leaves the whole fare due when the wallet is empty', async () => {
  const { payments } = await aFare({ by: 'wallet' });

  expect(await payments()).toMatchObject([{ amountPaise: 15_000, isDue: true }]);
});

it('leaves the whole fare due when the card fails, and does not turn to the wallet', async () => {
  const { payment, payer } = await aFare({ by: 'tok_declines', balancePaise: 50_000 });

  expect(payment).toMatchObject({ method: 'card', isDue: true, shortfall: 'card_declined' });
  expect(await payer.balancePaise()).toBe(50_000);
});

it('leaves the fare due when its card was removed during the trip', async () => {
  const { payer, choice, end } = await aBookedTaxi({ by: 'tok_succeeds' });
  await payer.removeCard({ id: String(choice.cardId) });

  await end();

  expect(await payer.getWallet()).toMatchObject({ duesPaise: 15_000 });
});

it('credits the driver nothing while the card’s answer is unknown', async () => {
  const { payee } = await aFare({ by: 'tok_times_out' });

  expect(await payee.balancePaise()).toBe(0);
});

it('credits the driver once a lost answer is found', async () => {
  const { payee } = await aFare({ by: 'tok_times_out' });

  await clock.advance({ seconds: 5 });

  expect(await payee.balancePaise()).toBe(15_000);
});

it('tells both phones of a fare', async () => {
  const { payer, payee, payment } = await aFare({ by: 'tok_declines' });

  expect(await payer.hears('payment:status')).toEqual({ paymentId: payment.id });
  expect(await payee.hears('payment:status')).toEqual({ paymentId: payment.id });
});

it('keeps the card and the bank’s page from the driver', async () => {
  const { payee, payments } = await aFare({ by: 'tok_needs_bank' });

  expect(await payments(payee)).toMatchObject([
    { isCharging: true, bankUrl: null, cardLast4: null, processorRef: null },
  ]);
});

it.each(['wallet', 'tok_succeeds'] as const)(
  'pays a cancellation fee at once by %s',
  async (by) => {
    const { payee } = await aFee({ by, balancePaise: 5000 });

    expect(await payee.balancePaise()).toBe(3000);
  },
);

it.each(['cash', 'upi', 'wallet', 'tok_declines'] as const)(
  'makes a due of a fee that %s does not pay',
  async (by) => {
    const { payer } = await aFee({ by });

    expect(await payer.getWallet()).toMatchObject({ duesPaise: 3000 });
    expect(await payer.notificationKinds()).toEqual(['payment_due']);
  },
);

it('sums a driver’s takings by method, without what is still due', async () => {
  const { payee } = await aFare({ by: 'cash', amountPaise: 9000 });
  await aFare({ payee, by: 'tok_succeeds', amountPaise: 18_000 });
  await aFee({ payee });

  expect(await sumTakings(db, payee.id, clock.now())).toEqual({
    trips: 2,
    totalPaise: 27_000,
    byMethod: { cash: 9000, card: 18_000, upi: 0, wallet: 0 },
  });
});

it('sums no takings to zero', async () => {
  const driver = await anApprovedUser();

  expect(await sumTakings(db, driver.id, clock.now())).toMatchObject({ trips: 0, totalPaise: 0 });
});
