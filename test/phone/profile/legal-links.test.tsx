import { aUser, launchApp, openScreen, phone, tap } from '../harness';

it('opens the privacy policy before signing in', async () => {
  await launchApp();

  await tap('Privacy policy');

  expect(phone.openedLinks).toEqual([expect.stringMatching(/\/privacy\?lang=en$/)]);
});

it('writes to the grievance officer from Help', async () => {
  await launchApp({ signedInAs: await aUser() });
  await openScreen('Help');

  await tap('Grievance officer');

  expect(phone.openedLinks).toEqual(['mailto:grievance@humraah.example']);
});
