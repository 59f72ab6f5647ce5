import { requireDuesWithinLimit, sumOpenDues } from '@humraah/backend/service/money/dues';
import { sumPaise } from '@humraah/contract';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  anApprovedUser,
  answerBank,
  clock,
  db,
  expectMoneyToAddUp,
  resetServer,
  topUp,
} from '../harness';
import { aCompletedSeat, aFare, aFee, earn, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('adds a due to the next trip as a line of its own', async () => {
  const { payer } = await aFee();

  const { payments, duesPaise } = await aFare({ payer });

  expect(duesPaise).toBe(3000);
  expect(await payments()).toMatchObject([
    { kind: 'fare', amountPaise: 15_000 },
    { kind: 'cancellation_fee', amountPaise: 3000 },
  ]);
});

it('shows the collecting driver the total, and nothing of the earlier trip', async () => {
  const { payer } = await aFee();

  const { payee, payments } = await aFare({ payer });

  const seen = await payments(payee);
  expect(sumPaise(seen)).toBe(18_000);
  expect(seen[1]).toMatchObject({ tripRef: null, payeeUpiId: payee.user.upiId });
});

it('moves a due that was collected in cash from the collector’s wallet to its payee’s', async () => {
  const { payer, payee: driverA } = await aFee();
  const { payee: driverB, payment } = await aFare({ payer });
  await topUp(driverB, 10_000);

  await driverB.markReceived({ id: payment.id });

  expect([await driverA.balancePaise(), await driverB.balancePaise()]).toEqual([3000, 7000]);
  expect(await payer.getWallet()).toMatchObject({ duesPaise: 0 });
});

it('makes it the collector’s due when their wallet is empty', async () => {
  const { payer, payee: driverA } = await aFee();
  const { payee: driverB, payment } = await aFare({ payer });

  await Promise.all([
    driverB.markReceived({ id: payment.id }),
    driverB.markReceived({ id: payment.id }),
  ]);

  expect((await driverB.getWallet()).toPay).toMatchObject([
    { kind: 'handover', payeeId: driverA.id, amountPaise: 3000, isDue: true },
  ]);
});

it('hands nothing over when the same driver collects their own fee', async () => {
  const { payer, payee } = await aFee();
  const { payment } = await aFare({ payer, payee });

  await payee.markReceived({ id: payment.id });

  expect(await payee.getWallet()).toMatchObject({ balancePaise: 0, toPay: [], toReceive: [] });
});

it('does not take the rider’s word that a due reached the driver by UPI', async () => {
  const { payer } = await aFee();
  const { payee, payment } = await aFare({ payer, by: 'upi' });

  await payer.markReceived({ id: payment.id });

  expect(await payee.getWallet()).toMatchObject({
    duesPaise: 0,
    toReceive: [{ kind: 'cancellation_fee' }],
  });
});

it('passes a due on after 7 days if the driver who collected it never answers', async () => {
  const { payer, payee: driverA } = await aFee();
  const { payee: driverB } = await aFare({ payer });
  await topUp(driverB, 10_000);

  await clock.advance({ days: 7 });

  expect([await driverA.balancePaise(), await driverB.balancePaise()]).toEqual([3000, 7000]);
});

it('takes nothing from a driver who said that the fare and its due did not come', async () => {
  const { payer } = await aFee();
  const { payee: driverB, payment } = await aFare({ payer });
  await driverB.markNotReceived({ id: payment.id });

  await clock.advance({ days: 7 });

  expect((await driverB.getWallet()).toPay).toEqual([]);
});

it('passes commission that a driver collected on to the operator', async () => {
  const { payee: host } = await aCompletedSeat();
  const { payee: driver, payment } = await aFare({ payer: host, by: 'upi' });
  await topUp(driver, 10_000);

  await driver.markReceived({ id: payment.id });

  expect(await driver.balancePaise()).toBe(4000);
});

it('pays each driver their own share from the wallet', async () => {
  const { payer, payee: driverA } = await aFee();

  const { payee: driverB } = await aFare({ payer, by: 'wallet', balancePaise: 20_000 });

  expect([await driverA.balancePaise(), await driverB.balancePaise()]).toEqual([3000, 15_000]);
});

it('asks the bank once for a fare and its dues', async () => {
  const { payer } = await aFee();
  const { payment } = await aFare({ payer, by: 'tok_needs_bank' });

  await answerBank(payment, 'approve');

  expect((await payer.getWallet()).toPay).toEqual([]);
});

it('pays the dues too when a cash fare is switched to the wallet', async () => {
  const { payer } = await aFee();
  const { payment } = await aFare({ payer, balancePaise: 20_000 });

  await payer.payNow({ id: payment.id, paymentMethod: 'wallet' });

  expect(await payer.getWallet()).toMatchObject({ balancePaise: 2000, toPay: [] });
});

it('frees a due that the wallet could not pay for the trip after', async () => {
  const { payer } = await aFee();

  await aFare({ payer, by: 'wallet', balancePaise: 16_000 });

  expect(await sumOpenDues(db, payer.id)).toBe(3000);
});

it('puts a due on only one of two trips', async () => {
  const { payer } = await aFee();
  await aFare({ payer });

  expect(await aFare({ payer })).toMatchObject({ duesPaise: 0 });
});

it('takes a due off a later trip’s bill when its own payee says that it came', async () => {
  const { payer, payee, payment } = await aFee();
  const { payments } = await aFare({ payer });

  await payee.markReceived({ id: payment.id, method: 'upi' });

  expect(await payments()).toMatchObject([{ kind: 'fare', status: 'pending' }]);
});

it('pays a due from the next earnings', async () => {
  const { payer, payee } = await aFee();

  await earn(payer, 10_000);

  expect([await payer.balancePaise(), await payee.balancePaise()]).toEqual([7000, 3000]);
});

it('leaves a due that a driver is collecting alone when earnings arrive', async () => {
  const { payer } = await aFee();
  await aFare({ payer });

  await earn(payer, 10_000);

  expect(await payer.getWallet()).toMatchObject({ balancePaise: 10_000, duesPaise: 3000 });
});

it('does not spend a top-up on a due unasked', async () => {
  const { payer } = await aFee();

  await topUp(payer, 10_000);

  expect(await payer.getWallet()).toMatchObject({ balancePaise: 10_000, duesPaise: 3000 });
});

it('settles a ring of dues with one earning', async () => {
  const [asha, ravi] = [await anApprovedUser(), await anApprovedUser()];
  await aFee({ payer: asha, payee: ravi });
  await aFee({ payer: ravi, payee: asha });
  await aFee({ payer: asha, payee: ravi });

  await earn(asha, 3000);

  expect(await asha.getWallet()).toMatchObject({ balancePaise: 0, duesPaise: 0 });
  expect(await ravi.getWallet()).toMatchObject({ balancePaise: 3000, duesPaise: 0 });
});

it('lets a user with dues of exactly ₹500 carry on', async () => {
  const { payer } = await aFee({ amountPaise: 50_000 });

  await expect(inTx(requireDuesWithinLimit, payer.id)).resolves.toBeUndefined();
});

it('stops a user with dues above ₹500', async () => {
  const { payer } = await aFee({ amountPaise: 50_100 });

  await expect(inTx(requireDuesWithinLimit, payer.id)).rejects.toMatchObject({
    code: 'dues_over_limit',
  });
});
