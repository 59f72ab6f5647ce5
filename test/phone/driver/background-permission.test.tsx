import { Platform } from 'react-native';

import { anApprovedUser, launchApp, phone, see, tap } from '../harness';

it('explains background location first on Android, and goes straight to the prompt on iOS', async () => {
  phone.permissions.backgroundLocation = 'undetermined';
  await launchApp({ signedInAs: await anApprovedUser() });
  await tap('Drive');

  await tap('Go online');

  expect(
    await see(Platform.select({ android: 'Not now', ios: 'You’re online' })),
  ).toBeOnTheScreen();
});
