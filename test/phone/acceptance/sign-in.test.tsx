import { codeSentTo, launchApp, screen, see, tap, type } from '../harness';

it('takes a fresh install through number, code and name to Home, with no trips', async () => {
  await launchApp();

  await type('Mobile number', '9123456789');
  await tap('Send code');
  await see('Enter your code');
  await type('6-digit code', await codeSentTo('+919123456789'));
  await type('Your name', 'Asha Rao');
  await tap('Continue');

  expect(await screen.findByRole('tab', { name: 'Taxi' })).toBeSelected();
  await tap('Trips');
  expect(await see('No trips yet')).toBeOnTheScreen();
});
