import { advanceClock } from '@humraah/dev-server/client/http';
import { beforeEach, expect, it } from 'vitest';
import {
  anApprovedUser,
  anOnlineDriver,
  aRequestedTrip,
  aScheduledTrip,
  clock,
  declineTrip,
  koramangala,
  pingFrom,
  resetServer,
  server,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

/** The pickup is fifteen minutes away, and the search has just begun. */
async function aSearch(overrides: Parameters<typeof aScheduledTrip>[0] = {}) {
  const scheduled = await aScheduledTrip({ keepSearching: true, ...overrides });
  await clock.advance({ minutes: 45 });
  return scheduled;
}

async function searchInVain(times: number) {
  for (let count = 0; count < times; count++) await clock.advance({ minutes: 5 });
}

async function listAllTrips(rider: TestPerson) {
  const pages = [
    await rider.listTrips({ when: 'upcoming' }),
    await rider.listTrips({ when: 'past' }),
  ];
  return pages.flatMap(({ items }) => items);
}

it('is off unless chosen', async () => {
  const { rider } = await aSearch({ keepSearching: undefined });

  await searchInVain(1);

  expect(await listAllTrips(rider)).toMatchObject([{ status: 'no_driver' }]);
});

it('does not apply to a trip for now', async () => {
  const { rider } = await aRequestedTrip({ keepSearching: true });

  await searchInVain(1);

  expect(await listAllTrips(rider)).toMatchObject([{ status: 'no_driver' }]);
});

it('still ends the first search ten minutes before the pickup', async () => {
  const { rider, trip } = await aSearch();

  await searchInVain(1);

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'no_driver' });
});

it('offers the booked time and fare to a driver who comes online after the pickup time', async () => {
  const { trip } = await aSearch();
  await searchInVain(5);
  const driver = await anOnlineDriver();

  await clock.advance({ seconds: 1 });

  expect(await driver.hears('request:offer')).toMatchObject({
    scheduledAt: trip.scheduledAt,
    fareEstimatePaise: trip.fareEstimatePaise,
  });
});

it('shows as one trip while it searches', async () => {
  const { rider, trip } = await aSearch();

  await searchInVain(3);

  expect(await listAllTrips(rider)).toMatchObject([
    { status: 'requested', startsAt: trip.scheduledAt },
  ]);
});

it('gives up fifteen minutes after the pickup time, as one trip', async () => {
  const { rider } = await aSearch();

  await searchInVain(6);

  expect(await listAllTrips(rider)).toMatchObject([{ status: 'no_driver' }]);
});

it('texts a sleeping rider after the first search and after the last', async () => {
  const { rider } = await aSearch();

  await searchInVain(7);

  const texts = server.sms.sent.filter(({ phone }) => phone === rider.user.phone);
  expect(texts.map(({ kind }) => kind)).toEqual(['still_searching', 'no_driver']);
});

it('cancels the current search for a phone that still shows the first', async () => {
  const { rider, trip } = await aSearch();
  await searchInVain(2);

  await rider.cancelTaxiTrip({ id: trip.id });

  expect(await listAllTrips(rider)).toMatchObject([{ status: 'cancelled' }]);
});

it('does not ask again a driver who declined', async () => {
  const { trip } = await aSearch();
  const driver = await anOnlineDriver();
  await clock.advance({ seconds: 1 });
  await declineTrip(driver, trip);
  await searchInVain(1);

  await pingFrom(driver, koramangala);
  await clock.advance({ seconds: 1 });

  expect((await driver.getDriverState()).offer).toBeNull();
});

it('keeps a shared link alive', async () => {
  const { rider, trip } = await aSearch();
  const { url } = await rider.createShareLink({ tripRef: trip.id });

  await searchInVain(2);

  expect(await (await fetch(url)).text()).toContain('Indiranagar');
});

it('counts a guest’s trip once towards the daily limit', async () => {
  const guest = { name: 'Kamala Rao', phone: '+919845012345' };
  const { rider } = await aSearch({ guest });
  await searchInVain(6);

  expect((await aRequestedTrip({ rider, guest })).trip.status).toBe('requested');
});

it('has given up after one long jump of the dev clock', async () => {
  const { rider } = await aScheduledTrip({ keepSearching: true });

  await advanceClock(server.url, 76 * 60);

  expect(await listAllTrips(rider)).toMatchObject([{ status: 'no_driver' }]);
});

it('ends the first search on time after the dev clock has jumped into it', async () => {
  const { rider, trip } = await aScheduledTrip();
  await advanceClock(server.url, 48 * 60);

  await advanceClock(server.url, 2 * 60);

  expect((await rider.getTaxiTrip({ id: trip.id })).status).toBe('no_driver');
});

it('shows drivers the riders who are still searching, once each', async () => {
  for (let count = 0; count < 3; count++) await aScheduledTrip({ keepSearching: true });
  await advanceClock(server.url, 61 * 60);
  const { lat, lon } = koramangala;

  const { items } = await (await anApprovedUser()).listDemand({ lat, lon });

  expect(items).toMatchObject([{ kind: 'no_driver', riders: 3 }]);
});
