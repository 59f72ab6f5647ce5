import { AccessibilityInfo } from 'react-native';

import { acceptTrip, bookTaxi, goOnline, startTrip } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  eventually,
  koramangala,
  launchApp,
  northOf,
  phone,
  see,
  tap,
} from '../harness';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function hear(words: string) {
  return eventually(() => expect(announce).toHaveBeenCalledWith(words, { queue: true }));
}

beforeEach(() => announce.mockClear());

it('tells a rider that their trip has started', async () => {
  const [rider, driver] = await Promise.all([aUser(), anApprovedUser()]);
  await goOnline(driver, northOf(koramangala, 2000));
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await launchApp({ signedInAs: rider });
  await hear('Driver assigned');

  await startTrip(driver, trip);

  await hear('On your way');
});

it('says what is wrong with a field', async () => {
  await launchApp();

  await tap('Send code');

  await hear('Enter a 10-digit Indian mobile number.');
});

it('says that the signal has gone', async () => {
  await launchApp({ signedInAs: await aUser() });
  await see('Where to?');

  await phone.goOffline();

  await hear('No connection. Booking and payment are paused.');
});
