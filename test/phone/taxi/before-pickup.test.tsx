import { distanceM } from '@humraah/contract';

import { acceptTrip, bookTaxi, goOnline, type TaxiOverrides } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  clock,
  eventually,
  hebbal,
  inMinutes,
  koramangala,
  launchApp,
  mandya,
  northOf,
  openScreen,
  screen,
  see,
  tap,
} from '../harness';
import { launchAsReturningRider } from './launch-on-home';

async function launchOnTrip(overrides: TaxiOverrides = {}) {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await goOnline(driver);
  const trip = await bookTaxi(rider, overrides);
  await launchApp({ signedInAs: rider });
  await openScreen('TaxiTrip', { tripId: trip.id });
  return { driver, trip };
}

async function bookOverScheduledTaxi() {
  const rider = await aUser();
  await rider.savePlace({ kind: 'work', place: mandya });
  await bookTaxi(rider, { scheduledAt: inMinutes(30) });
  await launchAsReturningRider(rider);
  await tap('Taxi to Work');
  await tap(/^Book Mini/);
  return rider;
}

it('asks before booking a taxi that overlaps a scheduled one', async () => {
  const rider = await bookOverScheduledTaxi();

  await see('You already have a taxi booked');
  await see(/^This trip overlaps your \d+:\d\d [ap]m trip to Indiranagar/);

  expect((await rider.getLiveTrips()).items).toEqual([]);
});

it('books the overlapping taxi once the rider agrees', async () => {
  await bookOverScheduledTaxi();

  await tap('Book this taxi too');

  expect(await see('Finding your Mini')).toBeOnTheScreen();
});

it('leads with the booked time when the driver comes early', async () => {
  const { driver, trip } = await launchOnTrip({ scheduledAt: inMinutes(15.5) });
  await goOnline(driver, koramangala);
  await clock.advance({ seconds: 31 });
  await acceptTrip(driver, trip);

  await driver.arriveAtPickup({ id: trip.id });

  await see('Your driver is here');
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/^Booked for \d+:\d\d [ap]m$/);
});

it('says that changes were not saved once the search has begun', async () => {
  await launchOnTrip({ scheduledAt: inMinutes(16) });
  await tap('Change trip');
  await tap('Sedan');
  await clock.advance({ minutes: 2 });

  await tap(/^Save changes/);

  expect(await see('Your changes were not saved')).toBeOnTheScreen();
});

it('keeps the cancel sheet open as a driver accepts', async () => {
  const { driver, trip } = await launchOnTrip();
  await tap('Cancel trip');

  await acceptTrip(driver, trip);

  expect(await see('The driver asked me to')).toBeOnTheScreen();
});

it('frames the car and the pickup from the car’s first ping', async () => {
  const { driver, trip } = await launchOnTrip({ stops: [koramangala, hebbal] });
  await acceptTrip(driver, trip);
  await see('Start PIN');
  const { lat, lon } = northOf(koramangala, 1500);

  await driver.sendPings({ pings: [{ tripId: trip.id, lat, lon, at: clock.now().toISOString() }] });

  await eventually(() =>
    expect(screen.getByTestId('map').props.fitTo[0]).toMatchObject({ lat, lon }),
  );
  expect(distanceM(screen.getByTestId('map').props.fitTo.at(-1), koramangala)).toBeLessThan(200);
});
