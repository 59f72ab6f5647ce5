import { aUser, launchApp, screen, see, tap, type } from '../harness';
import { typeCard } from '../money/type-card';

it('tops up an empty wallet by ₹500 with a test card, and lists one top-up', async () => {
  await launchApp({ signedInAs: await aUser() });
  await tap('Wallet');
  await see('₹0');

  await tap('Top up');
  await type('Amount', '500');
  await tap('Add a card');
  await typeCard();
  await tap('Save card');
  await tap('Add ₹500');

  await see('+₹500');
  expect(await see('₹500')).toBeOnTheScreen();
  expect(screen.getAllByText('Top-up')).toHaveLength(1);
});
