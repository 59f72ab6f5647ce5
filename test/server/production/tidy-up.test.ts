import { beforeEach, describe, expect, it } from 'vitest';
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

it.each(['pings', 'notifications', 'sign_in_codes', 'sessions', 'taxi_quotes'])(
  'sweeps old %s away',
  async (table) => {
    await clock.advance({ days: 91 });

    expect(await countRows(table)).toBe(0);
  },
);

it.each(['pings', 'notifications', 'sessions'])('keeps %s for 90 days', async (table) => {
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

describe('with a backlog of 5,001 old pings', () => {
  const OLD_PINGS = "pings WHERE at < '2021-01-01'";

  beforeEach(async () => {
    await db.run(
      `INSERT INTO pings (user_id, trip_id, at, lat, lon, accuracy_m, mocked)
       SELECT gen_random_uuid(), gen_random_uuid(), '2020-01-01', 13, 77, 5, false
       FROM generate_series(1, 5001)`,
    );
  });

  it('deletes only one batch in a sweep', async () => {
    await clock.advance({ seconds: 1 });

    expect(await countRows(OLD_PINGS)).toBe(1);
  });

  it('goes on in the next sweep', async () => {
    await clock.advance({ seconds: 1 });
    await clock.advance({ seconds: 1 });

    expect(await countRows(OLD_PINGS)).toBe(0);
  });
});
