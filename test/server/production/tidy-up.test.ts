import { beforeEach, expect, it } from 'vitest';
import { aCompletedTrip, clock, db, resetServer, signedOut } from '../harness';

beforeEach(async () => {
  await resetServer();
  await aCompletedTrip();
  await signedOut.requestCode({ phone: '9123456789' });
  await db.run("INSERT INTO chores VALUES ('tidy up', $1)", [clock.now()]);
});

async function countRows(table: string) {
  return (await db.one<{ count: number }>(`SELECT count(*) FROM ${table}`)).count;
}

it.each(['pings', 'sign_in_codes', 'sessions', 'taxi_quotes'])(
  'sweeps old %s away',
  async (table) => {
    await clock.advance({ days: 91 });

    expect(await countRows(table)).toBe(0);
  },
);

it.each(['pings', 'sessions'])('keeps %s for 90 days', async (table) => {
  await clock.advance({ days: 89 });

  expect(await countRows(table)).toBeGreaterThan(0);
});

it.each([
  [89, 1],
  [91, 0],
])('leaves, after %i days, %i driven lines', async (days, count) => {
  await clock.advance({ days });

  expect(await countRows('taxi_trips WHERE driven_polyline IS NOT NULL')).toBe(count);
});
