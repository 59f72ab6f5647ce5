import { payFeeTwice } from '../../steps/money';
import { anApprovedUser, aUser, launchApp, see, serverUrl, tap } from '../harness';

it('lets a driver return a fee that also came by UPI', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await payFeeTwice(rider, driver, serverUrl());
  const { balancePaise } = await rider.getWallet();
  await launchApp({ signedInAs: driver });
  await tap('Wallet');
  await tap('₹30');

  await tap('I got the UPI payment too');
  await tap('Return it');

  await see(/^₹30 goes back to/);
  expect((await rider.getWallet()).balancePaise).toBe(balancePaise + 3000);
});
