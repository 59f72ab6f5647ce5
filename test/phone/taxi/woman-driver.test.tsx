import { bookTaxi } from '../../steps/taxi';
import { aUser, clock, launchApp, openScreen, screen, see, tap } from '../harness';
import { launchAsReturningRider } from './launch-on-home';

const ASKING_WOMEN = 'We are asking only women drivers.';

async function launchOnFailedSearch() {
  const rider = await aUser({ isWoman: true });
  const trip = await bookTaxi(rider, { womanDriver: true });
  await clock.advance({ minutes: 6 });
  await launchApp({ signedInAs: rider });
  await openScreen('TaxiTrip', { tripId: trip.id });
}

it('lets a woman ask for a woman driver', async () => {
  await launchAsReturningRider(await aUser({ isWoman: true }));
  await tap('Taxi to Home');
  await tap('More options');
  await tap('Woman driver');
  await tap('Done');

  await tap(/^Book Mini/);

  expect(await see(ASKING_WOMEN)).toBeOnTheScreen();
});

it('still asks only women when she tries again', async () => {
  await launchOnFailedSearch();
  await tap('Try again');

  await tap(/^Book Mini/);

  expect(await see(ASKING_WOMEN)).toBeOnTheScreen();
});

it('asks any driver once she has chosen that', async () => {
  await launchOnFailedSearch();
  await tap('Book with any driver');

  await tap(/^Book Mini/);

  await see('Finding your Mini');
  expect(screen.queryByText(ASKING_WOMEN)).toBeNull();
});
