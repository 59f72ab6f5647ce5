import { completeTrip } from '../../steps/taxi';
import { eventually, launchApp, phone, see, tap } from '../harness';
import { anAssignedTrip } from './builders';

async function launchAfterTrip() {
  const { rider, driver, trip } = await anAssignedTrip();
  await completeTrip(driver, trip);
  await launchApp({ signedInAs: rider });
}

it('shares a month in three taps from Home', async () => {
  await launchAfterTrip();

  await tap('Trips');
  await tap('Receipts');
  await tap('Share CSV');

  await eventually(() => expect(phone.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
});

it('says how to tag a trip when none is business', async () => {
  await launchAfterTrip();
  await tap('Trips');
  await tap('Past');

  await tap('Business');

  expect(await see(/^To list a trip here/)).toBeOnTheScreen();
});
