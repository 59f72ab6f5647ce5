import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { advanceClock, send } from '@humraah/dev-server/client/http';
import { actAs, createPerson } from '@humraah/dev-server/client/person';
import { databaseUrl } from '@humraah/dev-server/databases';
import { createDevClock } from '@humraah/dev-server/dev-clock';
import { startDevServer } from '@humraah/dev-server/start-dev-server';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { afterAll, onTestFinished } from 'vitest';

/** The tests begin late on a Sunday, after the last commuter's ride. Time moves only by `skip`. */
const START = new Date('2027-03-14T23:40:00+05:30');

/** Starts a dev server with its samples, for the tests of one file. */
export async function startSampleServer(database = 'samples') {
  const server = await startDevServer({
    env: {
      PORT: '0',
      DATABASE_POOL_SIZE: '4',
      DATABASE_URL: databaseUrl(`${process.env.TEST_DATABASE_PREFIX}${database}`),
    },
    clock: createDevClock({ now: () => START }),
    hasSamples: true,
  });
  afterAll(() => server.close());

  return {
    server,
    skip: (duration: Duration) => advanceClock(server.url, milliseconds(duration) / 1000),
    inMinutes: (minutes: number) =>
      new Date(server.clock.now().getTime() + minutes * 60_000).toISOString(),
    async signInAs(key: string) {
      const url = `/dev/people/${key}/session`;
      return actAs(server.url, await send(server.url, { method: 'post', url }));
    },
    async aPerson(overrides?: DevUserInput) {
      const person = await createPerson(server.url, overrides);
      onTestFinished(async () => {
        await person.emit('driver:online', { online: false });
        person.socket.close();
      });
      return person;
    },
  };
}
