import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { aCompletedTrip, aUser, db, resetServer } from '../harness';

beforeEach(resetServer);

const TABLES = ['users', 'vehicles', 'taxi_quotes', 'taxi_trips', 'taxi_offers', 'payments'];

async function alterTables(change: string) {
  await db.query(TABLES.map((table) => `ALTER TABLE ${table} ${change};`).join(''));
}

async function addColumnsUnderTheServer() {
  await alterTables('ADD added_by_upgrade integer');
  onTestFinished(() => alterTables('DROP added_by_upgrade'));
}

it('answers a read after a migration has added a column', async () => {
  const user = await aUser();
  const before = await user.getMe();

  await addColumnsUnderTheServer();

  expect(await user.getMe()).toEqual(before);
});

it('books, drives and bills a taxi once after a migration has added columns', async () => {
  const byWallet = { paymentMethod: 'wallet', balancePaise: 50_000 } as const;
  const { driver } = await aCompletedTrip(byWallet);
  await addColumnsUnderTheServer();

  const { rider, trip } = await aCompletedTrip({ ...byWallet, driver });

  expect(await rider.balancePaise()).toBe(50_000 - Number(trip.finalFarePaise));
});
