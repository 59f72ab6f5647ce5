import { send } from '@humraah/dev-server/client/http';
import { expect, it } from 'vitest';
import { airport, koramangala } from '../../places';
import { bookTaxi, goOnline, type TaxiOverrides } from '../../steps/taxi';
import { startSampleServer } from './sample-server';

const { server, skip, signInAs, aPerson } = await startSampleServer('mishaps');

async function bookWith(mishap: string, overrides?: TaxiOverrides) {
  await send(server.url, { method: 'post', url: '/dev/taxi-mishap', data: { mishap } });
  const rider = await aPerson();
  const { id } = await bookTaxi(rider, overrides);
  return { rider, id };
}

it('leaves the server to end the trip of a simulated driver who forgets End', async () => {
  const { rider, id } = await bookWith('forgets_end');

  await skip({ hours: 1 });

  expect((await rider.getTaxiTrip({ id })).ending).toMatchObject({ by: 'server' });
});

it('has a simulated driver who lost the signal send the pings after the end', async () => {
  const { rider, id } = await bookWith('loses_signal');
  await skip({ minutes: 30 });
  await rider.endTaxiTrip({ id, place: koramangala });

  await skip({ seconds: 1 });

  const { items } = await (await signInAs('verifier')).listOpenReports();
  expect(items.map(({ cause }) => cause)).toContain('late_pings');
});

it('takes the trip from a simulated driver who never comes', async () => {
  const { rider, id } = await bookWith('never_comes');

  await skip({ minutes: 11 });

  expect((await rider.cancelTaxiTrip({ id })).lostDrivers).toMatchObject([
    { reason: 'driver_silent' },
  ]);
});

it('has a simulated driver agree to a much longer route, and drive it', async () => {
  const { rider, id } = await bookWith('none');
  await skip({ minutes: 4 });
  await rider.changeStops({ id, stops: [koramangala, airport] });

  await skip({ hours: 3 });

  expect(await rider.getTaxiTrip({ id })).toMatchObject({
    stops: [koramangala, airport],
    ending: { by: 'driver', place: null },
  });
});

it('has a simulated driver keep the wait of a trip there and back', async () => {
  const { rider, id } = await bookWith('none', { waitS: 3600 });

  await skip({ hours: 3 });

  expect((await rider.getTaxiTrip({ id })).trackedDurationS).toBeGreaterThan(3600);
});

it('has a simulated rider keep searching for a real driver who let the offer run out', async () => {
  await send(server.url, {
    method: 'post',
    url: '/dev/rider-plan',
    data: { plan: 'keeps_searching' },
  });
  const driver = await aPerson({ vehicleClass: 'mini' });
  await goOnline(driver, koramangala);
  await skip({ seconds: 10 });
  await skip({ minutes: 6 });

  await goOnline(driver, koramangala);
  await skip({ seconds: 1 });

  expect((await driver.sendPings({ pings: [] })).offer?.scheduledAt).toEqual(expect.any(String));
});
