import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { launchOnTheWay } from '../driver/driving';
import {
  airport,
  anApprovedUser,
  aUser,
  clock,
  koramangala,
  launchApp,
  see,
  tap,
  type,
} from '../harness';
import { launchAsReturningRider } from './launch-on-home';

it('books a trip there and back for a guest from one row of the quote', async () => {
  const rider = await launchAsReturningRider();
  await tap(/^Taxi to Home/);
  await tap('More options');
  await tap('There and back');
  await tap('Book for someone else');
  await type('Their name', 'Kamala Rao');
  await type('Their mobile number', '98450 12345');
  await tap('Save');
  await tap('Done');

  await tap(/^Book Mini/);

  await see('Finding your Mini');
  const [{ id }] = (await rider.getLiveTrips()).items;
  expect(await rider.getTaxiTrip({ id })).toMatchObject({
    guest: { phone: '+919845012345' },
    wait: { durationS: 1800 },
  });
});

it('shows the new estimate before it changes the drop-off', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await goOnline(driver);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await launchApp({ signedInAs: rider });
  await tap('Change drop-off or stops');
  await tap('Drop-off: Indiranagar');
  await type(/^Search/, 'MG Road');

  await tap(/^MG Road/);

  expect(await see('New estimated fare')).toBeOnTheScreen();
  expect((await rider.getTaxiTrip({ id: trip.id })).stops).toEqual(trip.stops);
});

it('lets the driver agree to a much longer route', async () => {
  const { rider, trip } = await launchOnTheWay();
  await rider.changeStops({ id: trip.id, stops: [koramangala, airport] });

  await tap('Agree');

  expect(await see(/^The drop-off moved from Indiranagar to Kempegowda/)).toBeOnTheScreen();
});

it('stays on the search when a scheduled taxi is booked again by itself', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  const scheduledAt = new Date(clock.now().getTime() + 16 * 60_000).toISOString();
  await bookTaxi(rider, { scheduledAt, keepSearching: true });
  await clock.advance({ minutes: 2 });
  await launchApp({ signedInAs: rider });
  await see('Finding your Mini');
  await clock.advance({ minutes: 6 });
  await goOnline(driver);
  await clock.advance({ seconds: 1 });

  await acceptTrip(driver, (await rider.getLiveTrips()).items[0]);

  expect(await see('Start PIN')).toBeOnTheScreen();
});
