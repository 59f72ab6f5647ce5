import { wrongPinFor } from '../../steps/taxi';
import { aRiderBooks, keyIn, launchAsDriver, launchOnTheWay } from '../driver/driving';
import { eventually, openScreen, see, tap } from '../harness';

it('matches a Mini booked for now with an online driver 2 km away, with a live ETA', async () => {
  await launchAsDriver({ online: false });
  await openScreen('DriverConsole');
  await tap('Go online');
  await see('You’re online');
  const { rider, trip } = await aRiderBooks();
  await see('3.1 km');

  await tap('Accept');

  await see('I’ve arrived');
  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'assigned' });
  await eventually(async () =>
    expect((await rider.getTracking({ tripId: trip.id })).eta).toMatchObject({ target: 'pickup' }),
  );
});

async function launchAtPinPad() {
  const launched = await launchOnTheWay();
  await tap('I’ve arrived');
  await tap('Continue to the PIN');
  await tap('Enter PIN to start');
  return launched;
}

it('keeps the trip arriving on a wrong PIN', async () => {
  const { rider, trip } = await launchAtPinPad();

  await keyIn(wrongPinFor(trip));

  await see('That PIN is incorrect. Tries left: 4.');
  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'arriving' });
});

it('starts the trip on the right PIN, even after a wrong one', async () => {
  const { rider, trip } = await launchAtPinPad();
  await keyIn(wrongPinFor(trip));
  await see('That PIN is incorrect. Tries left: 4.');

  await keyIn(trip.pin);

  await see('End trip');
  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'in_progress' });
});
