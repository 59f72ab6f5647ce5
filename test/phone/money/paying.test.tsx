import { formatRupees } from '@humraah/contract';
import { Platform } from 'react-native';

import { aCard, runUpFare, runUpFee } from '../../steps/money';
import type { TaxiOverrides } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  eventually,
  launchApp,
  openScreen,
  phone,
  screen,
  see,
  serverUrl,
  tap,
  type,
} from '../harness';
import { typeCard } from './type-card';

/** iOS has to be told which app, where Android asks by itself. */
const upiApp = Platform.select({
  ios: { taps: ['Open UPI app', 'PhonePe'], address: 'phonepe://pay' },
  default: { taps: ['Open UPI app'], address: 'upi://pay' },
});

async function openUpiApp() {
  for (const words of upiApp.taps) await tap(words);
}

async function openFareAs(side: 'rider' | 'driver', paymentMethod: TaxiOverrides['paymentMethod']) {
  const people = { rider: await aUser(), driver: await anApprovedUser() };
  await aCard(people.rider, 'tok_declines');
  const fare = await runUpFare(people.rider, people.driver, { paymentMethod });
  await launchApp({ signedInAs: people[side] });
  await openScreen('Pay', { paymentId: fare.id });
  return { ...people, fare, amount: formatRupees(fare.amountPaise) };
}

it('opens the UPI app with the driver and the amount', async () => {
  const { driver, fare } = await openFareAs('rider', 'upi');

  await openUpiApp();

  const query = `pa=${driver.user.upiId}&pn=Ravi%20Kumar&am=${fare.amountPaise / 100}.00`;
  expect(phone.openedLinks).toEqual([`${upiApp.address}?${query}&cu=INR&tn=Humraah`]);
});

it('marks nothing on coming back from the UPI app', async () => {
  const { rider, fare } = await openFareAs('rider', 'upi');
  await openUpiApp();

  await phone.sendAppToBackground();
  await phone.bringAppToFront();

  await see('I have paid');
  expect(await rider.getPayment({ id: fare.id })).toMatchObject({ status: 'pending' });
});

it('does not ask whether a UPI app refused before one was opened', async () => {
  await openFareAs('rider', 'upi');

  await see('Open UPI app');

  expect(screen.queryByText(/^Did your UPI app refuse/)).not.toBeOnTheScreen();
});

it('says what to do about a refusal once a UPI app was opened', async () => {
  await openFareAs('rider', 'upi');

  await openUpiApp();

  expect(await see(/^Did your UPI app refuse\? Scan the QR code/)).toBeOnTheScreen();
});

it('offers the QR code, the ID or another way when no UPI app opens', async () => {
  phone.canOpenLinks = false;
  await openFareAs('rider', 'upi');

  await openUpiApp();

  expect(await see(/^Scan the QR code on their phone, copy the ID, or pay/)).toBeOnTheScreen();
});

it('copies the driver’s UPI ID', async () => {
  const { driver } = await openFareAs('rider', 'upi');

  await tap('Copy UPI ID');

  expect(phone.clipboard).toBe(driver.user.upiId);
});

it('lets the rider say that they have paid by UPI', async () => {
  await openFareAs('rider', 'upi');

  await tap('I have paid');

  expect(await see('UPI · Marked by you')).toBeOnTheScreen();
});

it('switches from UPI to cash', async () => {
  await openFareAs('rider', 'upi');

  await tap('Pay another way');
  await tap('Cash');
  await tap('Pay in cash');

  expect(await see('Pay in cash. It shows as paid once Ravi Kumar confirms.')).toBeOnTheScreen();
});

it('shows the rider at once that the driver has marked the cash', async () => {
  const { driver, fare, amount } = await openFareAs('rider', 'cash');
  await see('To pay Ravi Kumar');

  await driver.markReceived({ id: fare.id });

  expect(await see(`Paid ${amount}`)).toBeOnTheScreen();
});

it('pays a declined fare with a card that is added on the spot', async () => {
  const { amount } = await openFareAs('rider', 'card');
  await tap('Pay now');
  await tap('Add a card');
  await typeCard();
  await tap('Save card');

  await tap(`Pay ${amount}`);

  expect(await see('Card •••• 4242')).toBeOnTheScreen();
});

it('suggests UPI after a declined card when the wallet is too low', async () => {
  await openFareAs('rider', 'card');

  await tap('Pay now');

  expect(await screen.findByRole('radio', { name: /UPI/ })).toBeChecked();
});

it('suggests a saved card when the wallet is too low', async () => {
  await openFareAs('rider', 'upi');

  await tap('Pay another way');

  expect(await screen.findByRole('radio', { name: /Visa/ })).toBeChecked();
});

it('tops up a short wallet and comes back to pay the due', async () => {
  const rider = await aUser();
  await aCard(rider);
  const fee = await runUpFee(serverUrl(), rider, await anApprovedUser());
  await launchApp({ signedInAs: rider });
  await openScreen('Pay', { paymentId: fee.id });
  await tap('Pay now');
  await tap('Wallet');
  await tap('Top up ₹50');
  await tap('Add ₹50');

  await tap('Pay ₹30');

  await eventually(async () =>
    expect(await rider.getWallet()).toMatchObject({ balancePaise: 2000, duesPaise: 0 }),
  );
});

it('has the driver collect the fare and an earlier due as one sum', async () => {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await runUpFee(serverUrl(), rider, await anApprovedUser());
  const fare = await runUpFare(rider, driver);
  const total = formatRupees(fare.amountPaise + 3000);
  await launchApp({ signedInAs: driver });
  await openScreen('Pay', { paymentId: fare.id });
  await see(total);

  await tap('Cash received');

  expect(await see(`Received ${total}`)).toBeOnTheScreen();
});

it('shows the driver a QR code as soon as the rider switches to UPI', async () => {
  const { rider, fare, amount } = await openFareAs('driver', 'cash');
  await see('Cash received');

  await rider.payNow({ id: fare.id, paymentMethod: 'upi' });

  expect(await screen.findByLabelText(`QR code to pay ${amount} by UPI`)).toBeOnTheScreen();
});

it('takes a driver’s UPI ID on the spot for the QR code', async () => {
  const { driver, amount } = await openFareAs('driver', 'cash');
  await driver.updateMe({ upiId: null });
  await phone.sendAppToBackground();
  await phone.bringAppToFront();
  await tap('Show QR code');
  await tap('Add your UPI ID');

  await type('UPI ID', 'ravi@ybl');
  await tap('Save');

  expect(await screen.findByLabelText(`QR code to pay ${amount} by UPI`)).toBeOnTheScreen();
});
