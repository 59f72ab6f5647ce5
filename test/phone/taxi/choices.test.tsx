import { bookTaxi } from '../../steps/taxi';
import {
  aUser,
  goBack,
  inMinutes,
  launchApp,
  openScreen,
  phone,
  screen,
  see,
  tap,
} from '../harness';
import { launchAsReturningRider } from './launch-on-home';

async function chooseTimeOnHome() {
  await launchAsReturningRider();
  phone.pickedTime = new Date('2027-03-09T18:30:00+05:30');
  await tap('Pickup time: Now');
  await tap('Later');
}

async function chooseSedanByUpi() {
  const rider = await launchAsReturningRider();
  await tap('Taxi to Home');
  await tap('Sedan');
  await tap('Cash');
  await tap('UPI');
  return rider;
}

async function bookSedan(rider: Awaited<ReturnType<typeof chooseSedanByUpi>>) {
  await tap(/^Book Sedan/);
  await see('Finding your Sedan');
  const [live] = (await rider.getLiveTrips()).items;
  return rider.getTaxiTrip({ id: String(live?.id) });
}

it('keeps the class and the way to pay through Edit route', async () => {
  const rider = await chooseSedanByUpi();

  await tap('Edit route');
  await tap('Swap pickup and drop-off');
  await tap('See fares');

  expect(await bookSedan(rider)).toMatchObject({ paymentMethod: 'upi' });
});

it('keeps the class and the way to pay through Back to Home', async () => {
  const rider = await chooseSedanByUpi();

  await goBack();
  await tap('Taxi to Home');

  expect(await bookSedan(rider)).toMatchObject({ paymentMethod: 'upi' });
});

it('keeps the time chosen on Home after a look at Where to?', async () => {
  await chooseTimeOnHome();

  await tap('Where to?');
  await see('Your route');
  await goBack();

  await screen.findByLabelText('Taxi to Home');
  expect(screen.getByLabelText(/^Pickup time: .*6:30 pm$/)).toBeOnTheScreen();
});

it('goes back to Now on Home once the taxi is scheduled', async () => {
  await chooseTimeOnHome();
  await tap('Taxi to Home');

  await tap(/^Schedule Mini/);
  await tap('Done');

  expect(await screen.findByLabelText('Pickup time: Now')).toBeOnTheScreen();
});

it('goes Back from a changed trip’s route to its quote, with the changes', async () => {
  const rider = await aUser();
  const { id } = await bookTaxi(rider, { scheduledAt: inMinutes(120), paymentMethod: 'upi' });
  await launchApp({ signedInAs: rider });
  await openScreen('TaxiTrip', { tripId: id });
  await tap('Change trip');
  await tap('Sedan');
  await tap('Edit route');
  await tap('Add stop');
  await tap('Move Stop 1 up');

  await goBack();

  await tap(/^Save changes/);
  await see('Your taxi is scheduled');
  expect(await rider.getTaxiTrip({ id })).toMatchObject({
    vehicleClass: 'sedan',
    paymentMethod: 'upi',
  });
});
