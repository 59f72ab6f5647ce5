import { bookSeats, driveRide, offerRide } from '../../steps/carpool';
import { aCard, runUpFee, topUp } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  clock,
  inMinutes,
  launchApp,
  phone,
  relaunchApp,
  see,
  serverUrl,
  tap,
  type,
  untilStored,
} from '../harness';

async function openWalletOf(person: Awaited<ReturnType<typeof aUser>>) {
  await launchApp({ signedInAs: person });
  await tap('Wallet');
}

async function aHostWhoEarned540() {
  const [host, passenger] = [await anApprovedUser(), await aUser()];
  const ride = await offerRide(host, { departAt: inMinutes(20) });
  await aCard(passenger);
  await bookSeats(passenger, ride, { seats: 2, paymentMethod: 'card' });
  await host.startRide({ id: ride.id });
  await driveRide(serverUrl(), host, ride);
  await host.completeRide({ id: ride.id });
  return host;
}

it('says that a new wallet has no transactions', async () => {
  await openWalletOf(await aUser());

  expect(await see('No transactions')).toBeOnTheScreen();
});

it('starts a new day of transactions at midnight in India', async () => {
  const user = await aUser();
  await topUp(user, 10_000);
  await clock.advance({ hours: 15, minutes: 30 });
  await topUp(user, 20_000);

  await openWalletOf(user);

  await see('Yesterday');
  expect(await see('Today')).toBeOnTheScreen();
});

it('opens the trip of a transaction', async () => {
  const passenger = await aUser();
  await topUp(passenger, 50_000);
  const ride = await offerRide(await anApprovedUser(), { departAt: inMinutes(600) });
  await bookSeats(passenger, ride, { paymentMethod: 'wallet' });
  await openWalletOf(passenger);

  await tap('Carpool seats');

  expect(await see(/Mysuru/)).toBeOnTheScreen();
});

it('leads from a due to paying it', async () => {
  const rider = await aUser();
  await runUpFee(serverUrl(), rider, await anApprovedUser());
  await openWalletOf(rider);

  await tap('Pay now');

  expect(await see('To pay Ravi Kumar')).toBeOnTheScreen();
});

it('shows the last transactions with no signal', async () => {
  await openWalletOf(await aHostWhoEarned540());
  await untilStored('balanceAfterPaise');
  await phone.goOffline();

  await relaunchApp();
  await tap('Wallet');

  expect(await see('+₹540')).toBeOnTheScreen();
});

it('lists a withdrawal as a payout on its way', async () => {
  await openWalletOf(await aHostWhoEarned540());
  await tap('Withdraw');

  await tap('Withdraw ₹540');

  await tap('Payouts');
  expect(await see('On its way')).toBeOnTheScreen();
});

it('does not offer to withdraw top-ups', async () => {
  const host = await aHostWhoEarned540();
  await topUp(host, 100_000);
  await openWalletOf(host);
  await tap('Withdraw');

  await type('Amount', '541');
  await tap('Withdraw ₹541');

  expect(await see('You can withdraw up to ₹540.')).toBeOnTheScreen();
});
