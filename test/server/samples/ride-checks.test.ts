import { istDate } from '@humraah/contract';
import { advanceClock, send } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';
import { expect, it } from 'vitest';
import { koramangala, mysuru } from '../../places';
import { bookSeats, journey } from '../../steps/carpool';
import { bookTaxi } from '../../steps/taxi';
import { startSampleServer } from './sample-server';

const { server, skip, aPerson, inMinutes } = await startSampleServer('ride_checks');

function choose(mishap: string) {
  return send(server.url, { method: 'post', url: '/dev/taxi-mishap', data: { mishap } });
}

async function reasonsAskedOf({ id }: Person) {
  const sql = 'SELECT reason FROM ride_checks WHERE user_id = $1 ORDER BY seq';
  return (await server.ctx.db.rows<{ reason: string }>(sql, [id])).map(({ reason }) => reason);
}

it('asks nothing about the sample people’s past trips', async () => {
  await skip({ seconds: 1 });

  expect(await server.ctx.db.rows('SELECT reason FROM ride_checks')).toEqual([]);
});

it.each([
  ['none', []],
  ['goes_astray', ['off_route', 'long_stop']],
  ['stops_on_the_way', ['long_stop']],
  ['ends_early', ['ended_short']],
])('a simulated driver with the mishap %s raises %j', async (mishap, reasons) => {
  await choose(mishap);
  const rider = await aPerson();
  await bookTaxi(rider);

  await skip({ minutes: 40 });

  expect(await reasonsAskedOf(rider)).toEqual(reasons);
});

it('a simulated host goes astray once the passenger is aboard', async () => {
  await choose('goes_astray');
  const passenger = await aPerson();
  const date = istDate(new Date(inMinutes(600)));
  const { items } = await passenger.searchRides({
    ...journey(koramangala, mysuru),
    date,
    seats: 1,
  });
  const ride = await passenger.getRide({ id: items[0].id });
  const { boardAt } = await bookSeats(passenger, ride, {
    origin: koramangala,
    destination: mysuru,
  });
  await advanceClock(server.url, (Date.parse(boardAt) - Date.parse(inMinutes(0))) / 1000);

  await skip({ minutes: 20 });

  expect(await reasonsAskedOf(passenger)).toEqual(['off_route']);
});
