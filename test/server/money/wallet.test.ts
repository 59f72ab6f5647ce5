import { listPayoutsToSend } from '@humraah/backend/service/money/payouts';
import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  aCard,
  anApprovedUser,
  answerBank,
  aUser,
  aVerifier,
  expectMoneyToAddUp,
  resetServer,
  server,
  topUp,
} from '../harness';
import { aFare, anEarner, earn, first, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('turns ₹19,800 + ₹540 into ₹20,000 and a ₹340 payout', async () => {
  const host = await anApprovedUser();
  await topUp(host, 1_980_000);

  await earn(host, 54_000);

  expect(await host.getWallet()).toMatchObject({
    balancePaise: 2_000_000,
    withdrawablePaise: 20_000,
  });
  expect((await host.listPayouts()).items).toMatchObject([
    { amountPaise: 34_000, cause: 'over_cap', status: 'pending' },
  ]);
});

it('pays out the part of one earning that no wallet could hold', async () => {
  const host = await anEarner(10_000);

  await earn(host, 2_500_000);

  expect(await host.balancePaise()).toBe(2_000_000);
  expect((await host.listPayouts()).items).toMatchObject([{ amountPaise: 510_000 }]);
});

it('keeps the cap when earnings fill the room that a waiting top-up had', async () => {
  const driver = await anEarner(1_000_000);
  const card = await aCard(driver, 'tok_needs_bank');
  const waiting = await driver.topUp({ amountPaise: 1_000_000, cardId: card.id });
  await earn(driver, 54_000);

  await answerBank(waiting, 'approve');

  expect(await driver.getWallet()).toMatchObject({
    balancePaise: 2_000_000,
    withdrawablePaise: 1_000_000,
  });
});

async function aRefundOverTheCap() {
  const { payer, payee, payment } = await aFare({ amountPaise: 60_000, balancePaise: 2_000_000 });
  await payee.markReceived({ id: payment.id });
  await inTx(refundPayment, payment.id);
  return payer;
}

it('holds the excess of a refund for a user with no UPI ID', async () => {
  const passenger = await aRefundOverTheCap();

  expect((await passenger.listPayouts()).items).toMatchObject([
    { amountPaise: 60_000, status: 'needs_upi_id' },
  ]);
});

it('readies a waiting payout once a UPI ID is given', async () => {
  const passenger = await aRefundOverTheCap();

  await passenger.updateMe({ upiId: 'asha@okaxis' });

  expect((await passenger.listPayouts()).items).toMatchObject([
    { status: 'pending', upiId: 'asha@okaxis' },
  ]);
});

it('does not let staff claim a payout with no UPI ID', async () => {
  await aRefundOverTheCap();
  const { id } = first((await listPayoutsToSend(server.ctx)).items);

  await expect((await aVerifier()).claimPayout({ id })).rejects.toMatchObject({
    code: 'upi_id_needed',
  });
});

it('withdraws once for a request that is sent twice', async () => {
  const driver = await anEarner(50_000);
  const withdraw = () => driver.withdraw({ amountPaise: 20_000 }, { idempotencyKey: 'one-key' });

  const [one, other] = await Promise.all([withdraw(), withdraw()]);

  expect(one).toEqual(other);
  expect(await driver.balancePaise()).toBe(30_000);
});

it('lets only one of two withdrawals take the same earnings', async () => {
  const driver = await anEarner(50_000);
  await topUp(driver, 50_000);

  await Promise.allSettled([
    driver.withdraw({ amountPaise: 50_000 }),
    driver.withdraw({ amountPaise: 50_000 }),
  ]);

  expect(await driver.balancePaise()).toBe(50_000);
});

it('does not withdraw top-ups', async () => {
  const driver = await anEarner(15_000);
  await topUp(driver, 50_000);

  await expect(driver.withdraw({ amountPaise: 15_100 })).rejects.toMatchObject({
    code: 'over_withdrawable',
    message: expect.stringContaining('You can withdraw up to ₹150.'),
  });
});

it('spends top-ups before earnings', async () => {
  const driver = await anEarner(50_000);

  await aFare({ payer: driver, by: 'wallet', balancePaise: 10_000, amountPaise: 15_000 });

  expect(await driver.getWallet()).toMatchObject({ withdrawablePaise: 45_000 });
});

it('refuses a withdrawal under ₹100', async () => {
  const driver = await anEarner(50_000);

  await expect(driver.withdraw({ amountPaise: 9999 })).rejects.toMatchObject({
    code: 'payout_too_small',
  });
});

it('asks for a UPI ID before a withdrawal', async () => {
  const user = await aUser();
  await earn(user, 50_000);

  await expect(user.withdraw({ amountPaise: 10_000 })).rejects.toMatchObject({
    code: 'upi_id_needed',
  });
});

it('pages transactions newest first, with none lost or repeated', async () => {
  const user = await aUser();
  const { id: cardId } = await aCard(user);
  const amounts = Array.from({ length: 25 }, (_, idx) => 5000 + idx);
  for (const amountPaise of amounts) await user.topUp({ amountPaise, cardId });

  const newer = await user.listTransactions();
  const older = await user.listTransactions({ cursor: String(newer.nextCursor) });

  expect([...newer.items, ...older.items].map((txn) => txn.amountPaise)).toEqual(
    amounts.toReversed(),
  );
});
