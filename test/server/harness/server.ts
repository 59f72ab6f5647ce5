import { databaseUrl } from '@humraah/dev-server/databases';
import { createDevClock } from '@humraah/dev-server/dev-clock';
import { startDevServer } from '@humraah/dev-server/start-dev-server';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

/** Every test begins at 09:00 in India on Tuesday 9 March 2027, and time stands still. */
const START = new Date('2027-03-09T09:00:00+05:30');

export const server = await startDevServer({
  env: {
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_POOL_SIZE: '10',
    DATABASE_URL: databaseUrl(`${process.env.TEST_DATABASE_PREFIX}${process.pid}`),
  },
  clock: createDevClock({ now: () => START }),
});

export const { db } = server.ctx;

export const clock = {
  now: server.clock.now,
  /** Moves the clock forward, and waits until every deadline that passed has been handled. */
  async advance(duration: Duration) {
    server.clock.skip(milliseconds(duration) / 1000);
    await server.sweeper.sweepNow();
  },
  async advanceTo(moment: string) {
    await clock.advance({ seconds: (Date.parse(moment) - clock.now().getTime()) / 1000 });
  },
};

export function inMinutes(minutes: number) {
  return new Date(clock.now().getTime() + minutes * 60_000).toISOString();
}

const tables = await db.rows<{ tablename: string }>(
  `SELECT tablename FROM pg_tables
   WHERE schemaname = 'public' AND tablename <> 'migrations' AND tablename NOT LIKE 'place%'`,
);
// This is one statement, so that foreign keys are checked only once every table is empty.
const EMPTY_TABLES = `WITH ${tables.map(({ tablename }, idx) => `t${idx} AS (DELETE FROM ${tablename})`).join()} SELECT`;

/** Deletes everything but the map, and turns the clock back. Pass it to `beforeEach`. */
export async function resetServer() {
  await db.run(EMPTY_TABLES);
  server.sms.sent.length = 0;
  server.clock.skip((START.getTime() - clock.now().getTime()) / 1000);
}
