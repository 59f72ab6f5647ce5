import { airport, koramangala, whitefield } from '../../places';
import type { RideOverrides } from '../../steps/carpool';
import { offerCommuteRide } from '../../steps/commutes';
import { acceptTrip, bookTaxi, completeTrip, goOnline } from '../../steps/taxi';
import { anApprovedUser, aUser, inMinutes, launchApp, openScreen, see, tap } from '../harness';
import { ridesOf } from './host-steps';

async function openTaxiWithSeat(overrides: RideOverrides = {}) {
  const rider = await aUser();
  const { id } = await bookTaxi(rider, {
    stops: [koramangala, whitefield],
    scheduledAt: inMinutes(100),
  });
  await offerCommuteRide(await anApprovedUser(), { departAt: inMinutes(100), ...overrides });
  await launchApp({ signedInAs: rider });
  await openScreen('TripDetail', { kind: 'taxi', id });
}

it('swaps a scheduled taxi for a seat with one tap', async () => {
  await openTaxiWithSeat();

  await tap('Swap to 1 seat · ₹60');

  expect(await see('Your seat is confirmed, and the taxi is cancelled')).toBeOnTheScreen();
});

it('says that the taxi stays while the host is asked', async () => {
  await openTaxiWithSeat({ instantBook: false });

  await tap('Swap to 1 seat · ₹60');
  await tap('See the request');

  expect(await see('Your taxi stays booked until this seat is confirmed.')).toBeOnTheScreen();
});

it('publishes the way back from a long trip in two taps', async () => {
  const driver = await anApprovedUser();
  await goOnline(driver);
  const trip = await bookTaxi(await aUser(), { stops: [koramangala, airport] });
  await acceptTrip(driver, trip);
  await completeTrip(driver, trip);
  await launchApp({ signedInAs: driver });
  await openScreen('DriverTrip', { tripId: trip.id });

  await tap('Offer the way back');
  await tap('Publish ride');

  await see('Your ride is published');
  expect(await ridesOf(driver)).toHaveLength(1);
});
