import { cubbonPark } from '../../places';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { launchOnTheWay } from '../driver/driving';
import {
  anApprovedUser,
  aUser,
  indiranagar,
  launchApp,
  northOf,
  phone,
  screen,
  see,
  tap,
} from '../harness';

async function aTripFromThePark() {
  const [rider, driver] = await Promise.all([aUser(), anApprovedUser()]);
  await goOnline(driver, northOf(cubbonPark, 2000));
  const trip = await bookTaxi(rider, { stops: [cubbonPark, indiranagar] });
  await acceptTrip(driver, trip);
  return { rider, driver, trip };
}

it('tells a rider in a park how far to walk, on the quote', async () => {
  const rider = await aUser();
  await rider.savePlace({ kind: 'home', place: indiranagar });
  phone.position = cubbonPark;
  await launchApp({ signedInAs: rider });
  await screen.findByLabelText(/^Pickup: /);

  await tap(/^Taxi to Home/);

  expect(await see(/^Walk \d+\sm to meet your taxi$/)).toBeOnTheScreen();
});

it('shows a waiting rider a map of the walk', async () => {
  await launchApp({ signedInAs: (await aTripFromThePark()).rider });

  await tap(/to meet your taxi$/);

  expect(await see('Where to meet your taxi')).toBeOnTheScreen();
});

it('keeps showing the distance of a driver who tapped “I’ve arrived” from afar', async () => {
  const { rider, driver, trip } = await aTripFromThePark();
  await driver.arriveAtPickup({ id: trip.id });

  await launchApp({ signedInAs: rider });

  expect(await see(/km away/)).toBeOnTheScreen();
});

it('asks a driver who taps “I’ve arrived” from afar', async () => {
  await launchOnTheWay();

  await tap('I’ve arrived');

  expect(await see('You’re not at the pickup yet')).toBeOnTheScreen();
});
