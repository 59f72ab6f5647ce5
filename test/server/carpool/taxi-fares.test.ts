import { beforeEach, expect, it } from 'vitest';
import {
  anOfferedRide,
  aUser,
  bookSeats,
  hebbal,
  indiranagar,
  journey,
  koramangala,
  resetServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

const [rushHour, night] = ['2027-03-09T13:00:00.000Z', '2027-03-09T18:00:00.000Z'];
const toHebbal = { ...journey(koramangala, hebbal), date: '2027-03-09' };

function aRideByADetour(departAt = rushHour) {
  return anOfferedRide({
    stops: [koramangala, indiranagar, hebbal],
    pricePerSeatPaise: 6700,
    departAt,
  });
}

async function quoteMini(rider: TestPerson, scheduledAt: string) {
  const { fares } = await rider.createQuote({ stops: [koramangala, hebbal], scheduledAt });
  return {
    taxiFarePaise: fares.find(({ vehicleClass }) => vehicleClass === 'mini').fareEstimatePaise,
  };
}

it('compares each ride of a search with the quote for its own boarding time', async () => {
  await Promise.all([aRideByADetour(rushHour), aRideByADetour(night)]);
  const rider = await aUser();

  const { items } = await rider.searchRides(toHebbal);

  expect(items).toMatchObject([
    { match: await quoteMini(rider, rushHour) },
    { match: await quoteMini(rider, night) },
  ]);
});

it('claims no saving in a search that skips the fares', async () => {
  await aRideByADetour();

  const { items } = await (await aUser()).searchRides({ ...toHebbal, taxiFares: 'skip' });

  expect(items).toMatchObject([{ match: { taxiFarePaise: 0 } }]);
});

it('gives the quoted fare at each time that is asked for', async () => {
  const rider = await aUser();

  const { items } = await rider.compareTaxi({
    origin: koramangala,
    destination: hebbal,
    times: [night, rushHour],
  });

  expect(items).toMatchObject([await quoteMini(rider, night), await quoteMini(rider, rushHour)]);
});

it('compares an opened ride with the quote', async () => {
  const { ride } = await aRideByADetour();
  const rider = await aUser();

  const { match } = await rider.getRide({ id: ride.id, ...journey(koramangala, hebbal) });

  expect(match).toMatchObject(await quoteMini(rider, rushHour));
});

it('keeps the quoted fare with a booking', async () => {
  const { ride } = await aRideByADetour();
  const rider = await aUser();

  expect(await bookSeats(rider, ride)).toMatchObject(await quoteMini(rider, rushHour));
});
