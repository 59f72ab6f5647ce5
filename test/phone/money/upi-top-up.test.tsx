import { claimTopUp } from '../../steps/money';
import { aUser, aVerifier, launchApp, openScreen, phone, see, tap, type } from '../harness';

beforeEach(() => {
  phone.hasCardTokenizer = false;
});

it('opens a UPI app with the operator’s ID, the amount and the top-up’s code', async () => {
  const user = await aUser();
  await launchApp({ signedInAs: user });
  await tap('Wallet');
  await tap('Top up');
  await tap('₹500');
  await tap('Continue');

  await tap('Open UPI app');

  const [{ code }] = (await user.getWallet()).upiTopUps;
  expect(phone.openedLinks).toEqual([
    `upi://pay?pa=humraah@example&pn=Humraah&am=500.00&cu=INR&tn=${code}%20Humraah`,
  ]);
});

it('finishes a top-up that was started before the app was killed', async () => {
  const user = await aUser();
  const { code } = await user.startUpiTopUp({ amountPaise: 50_000 });
  await launchApp({ signedInAs: user });
  await tap('Wallet');
  await tap('Paid? Enter the reference');

  await type('UPI reference', '4123 4567 8901');
  await tap('Send for checking');

  await see('Sent for checking');
  expect((await user.getWallet()).upiTopUps).toMatchObject([{ code, reference: '412345678901' }]);
});

it('is credited when staff confirm it in their queue', async () => {
  const user = await aUser();
  await claimTopUp(user);
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('StaffQueue', { queue: 'commission' });

  await tap('Confirm');
  await tap('Yes, it has arrived');

  await see('No top-ups or dues to confirm');
  expect((await user.getWallet()).balancePaise).toBe(50_000);
});
