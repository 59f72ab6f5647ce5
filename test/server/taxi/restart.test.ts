import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { advanceClock } from '@humraah/dev-server/client/http';
import { createPerson } from '@humraah/dev-server/client/person';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { startDevServerProcess } from '../../dev-server-process';
import { bookTaxi, goOnline } from '../../steps/taxi';

const SLOW = { timeout: 180_000 };

let server: Awaited<ReturnType<typeof startDevServerProcess>>;

beforeEach(async () => {
  server = await startDevServerProcess({ env: { SAMPLES: 'off' } });
  return () => server.stop();
});

async function aPerson(overrides?: DevUserInput) {
  const person = await createPerson(server.url, overrides);
  onTestFinished(() => void person.socket.close());
  return person;
}

async function aDriverGoesOnline() {
  const driver = await aPerson({ vehicleClass: 'mini' });
  await goOnline(driver);
  return driver;
}

it(
  'passes an offer on to the next driver after the server was killed during it',
  SLOW,
  async () => {
    const first = await aDriverGoesOnline();
    const trip = await bookTaxi(await aPerson());
    const { offer } = await first.getDriverState();
    await server.crashAndRestart();
    const next = await aDriverGoesOnline();

    // The restart has used up some of the offer's time, and a longer skip could lapse the next one.
    const leftS = (Date.parse(offer.expiresAt) - Date.now()) / 1000;
    await advanceClock(server.url, Math.max(0, leftS) + 1);

    expect(await next.getDriverState()).toMatchObject({ offer: { tripId: trip.id } });
  },
);

it('dispatches a scheduled trip after the server was killed before its time', SLOW, async () => {
  const trip = await bookTaxi(await aPerson(), {
    scheduledAt: addMinutes(new Date(), 60).toISOString(),
  });
  await server.crashAndRestart();
  await advanceClock(server.url, 45 * 60);
  const driver = await aDriverGoesOnline();

  await advanceClock(server.url, 1);

  expect(await driver.getDriverState()).toMatchObject({ offer: { tripId: trip.id } });
});
