import { distanceM } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import { anOnlineDriver, aRequestedTrip, aUser, koramangala, resetServer } from '../harness';
import { occupyRouter } from '../harness/router';

beforeEach(resetServer);

const onBannerghattaRoad = { label: 'Bannerghatta Road', lat: 12.832, lon: 77.586 };
const stops = [onBannerghattaRoad, koramangala];
/** This is 2.6 km from the pickup, but the way there leads round by the next junction. */
const onNiceRoad = { lat: 12.849, lon: 77.57 };
/** This is 2.9 km from the pickup, straight up its road. */
const upTheRoad = { lat: 12.858, lon: 77.589 };

async function twoDrivers() {
  return {
    nearerByAir: await anOnlineDriver({ at: onNiceRoad }),
    nearerByRoad: await anOnlineDriver({ at: upTheRoad }),
  };
}

it('asks the driver who is nearest by road', async () => {
  const { nearerByRoad } = await twoDrivers();

  const { trip } = await aRequestedTrip({ stops });

  expect((await nearerByRoad.getDriverState()).offer?.tripId).toBe(trip.id);
});

it('offers the distance that the directions to the pickup then give', async () => {
  const driver = await anOnlineDriver({ at: onNiceRoad });
  const { trip } = await aRequestedTrip({ stops });
  const offer = await driver.hears('request:offer');

  await driver.acceptOffer({ id: trip.id });

  expect(await driver.getDirections({ tripId: trip.id, ...onNiceRoad })).toMatchObject({
    distanceM: expect.closeTo(offer.pickupDistanceM, -2),
  });
});

it('quotes the distance and time by road from the nearest driver’s square', async () => {
  await twoDrivers();
  const rider = await aUser();
  const drive = await rider.createQuote({ stops: [{ ...upTheRoad, label: 'Car' }, stops[0]] });

  const { fares } = await rider.createQuote({ stops });

  expect(fares[0].nearestDriver).toEqual({
    distanceM: expect.closeTo(drive.distanceM, -2.6),
    etaS: expect.closeTo(drive.durationS, -2),
  });
});

it('goes by the straight line while the router is busy', async () => {
  const { nearerByAir } = await twoDrivers();
  const rider = await aUser();
  const { id: quoteId } = await rider.createQuote({ stops });
  occupyRouter();

  await rider.bookTaxi({ quoteId, vehicleClass: 'mini', paymentMethod: 'cash' });

  const { offer } = await nearerByAir.getDriverState();
  expect(offer?.pickupDistanceM).toBeCloseTo(distanceM(onNiceRoad, onBannerghattaRoad), -1);
});
