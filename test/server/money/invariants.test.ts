import { findBrokenMoneyInvariants } from '@humraah/backend/dao/money-invariants-dao';
import { beforeEach, expect, it } from 'vitest';
import { runUpFare } from '../../steps/money';
import { aCard, anApprovedUser, aUser, db, resetServer } from '../harness';

beforeEach(async () => {
  await resetServer();
  const rider = await aUser();
  await aCard(rider);
  await runUpFare(rider, await anApprovedUser(), { paymentMethod: 'card' });
});

it('finds nothing wrong after a trip paid by card', async () => {
  expect(await findBrokenMoneyInvariants(db)).toEqual([]);
});

it.each([
  ['UPDATE users SET wallet_balance_paise = wallet_balance_paise + 1', 'a balance is the sum'],
  ['UPDATE wallet_txns SET balance_after_paise = 1', 'each transaction continues'],
  ['UPDATE card_charges SET amount_paise = 1', 'the money that came in'],
  ["UPDATE card_charges SET status = 'failed'", 'paid by card exactly when'],
  ['UPDATE taxi_trips SET final_fare_paise = 1', 'add up to its fare'],
  [
    'UPDATE payments SET collector_id = payee_id, locked_by_trip_id = gen_random_uuid()',
    'receipts add up',
  ],
  ["UPDATE payments SET status = 'refunded', refunded_paise = amount_paise", 'reached its payer'],
])('notices after %s', async (damage, words) => {
  await db.run(damage);

  const broken = await findBrokenMoneyInvariants(db);

  expect(broken.map(({ name }) => name)).toContainEqual(expect.stringContaining(words));
});
