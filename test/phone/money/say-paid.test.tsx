import { oweFeeByUpi, payFeeTwice } from '../../steps/money';
import { anApprovedUser, aUser, launchApp, openScreen, see, serverUrl, tap } from '../harness';

it('lets a rider say that they have sent a fee by UPI', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await oweFeeByUpi(rider, driver, serverUrl());
  await launchApp({ signedInAs: rider });
  await tap('Wallet');
  await tap('Pay now');

  await tap('I have paid');
  await tap('Yes, I paid');

  await see(/^We won’t collect this again/);
});

it('lets a driver say that a fee which the rider says they sent did not come', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  const { id } = await oweFeeByUpi(rider, driver, serverUrl());
  await rider.sayDuePaid({ id });
  await launchApp({ signedInAs: driver });
  await tap('Wallet');
  await tap('Answer');

  await tap('Not received');
  await tap('Ask them to pay');

  await see(/^If they don’t object/);
});

it('lets a rider ask for a fee back that was collected after they had sent it', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  const { id } = await payFeeTwice(rider, driver, serverUrl());
  await launchApp({ signedInAs: rider });
  await openScreen('Pay', { paymentId: id });

  await tap('I had already sent ₹30 by UPI');
  await tap('Ask for it back');

  await see(/^We have asked/);
  expect((await driver.getWallet()).toPay).toMatchObject([{ claimCause: 'paid_twice' }]);
});
