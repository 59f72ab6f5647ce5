import { formatRupees } from '@humraah/contract';

import { runUpFare } from '../../steps/money';
import {
  anApprovedUser,
  aUser,
  aVerifier,
  launchApp,
  openScreen,
  screen,
  see,
  tap,
  type,
} from '../harness';

/** A UPI fare of ₹40 that only the rider has marked. */
async function aFareSaidPaid() {
  const [rider, driver] = [await aUser({ name: 'Asha Rao' }), await anApprovedUser()];
  const fare = await runUpFare(rider, driver, { paymentMethod: 'upi' });
  await rider.markReceived({ id: fare.id });
  return { rider, driver, fare };
}

async function openAsDriver() {
  const { driver, fare } = await aFareSaidPaid();
  await launchApp({ signedInAs: driver });
  await openScreen('Pay', { paymentId: fare.id });
  return fare;
}

async function openClaimAsRider() {
  const { rider, driver, fare } = await aFareSaidPaid();
  await driver.markNotReceived({ id: fare.id });
  await launchApp({ signedInAs: rider });
  await openScreen('Pay', { paymentId: fare.id });
}

it('keeps the QR code in front of a driver whose rider says paid', async () => {
  const { amountPaise } = await openAsDriver();

  await see('Asha Rao says paid');

  const label = `QR code to pay ${formatRupees(amountPaise)} by UPI`;
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('lets the driver say that it did not come', async () => {
  await openAsDriver();
  await tap('Not received');

  await tap('Ask them to pay');

  expect(await see('We have asked Asha Rao')).toBeOnTheScreen();
});

it('offers ways to pay a claim once it is accepted', async () => {
  await openClaimAsRider();

  await tap('Accept ₹40');

  expect(await see('Open UPI app')).toBeOnTheScreen();
});

it('sends an objection to staff', async () => {
  await openClaimAsRider();
  await tap('Raise an objection');

  await tap('Send objection');

  expect(await see('With our staff')).toBeOnTheScreen();
});

it('leads from the receipt’s note on the fare to a report that is ready to send', async () => {
  const { rider, fare } = await aFareSaidPaid();
  const tripRef = String(fare.tripRef);
  await launchApp({ signedInAs: rider });
  await openScreen('Receipt', { tripId: tripRef });
  await tap('Report this fare');

  await tap('Send report');

  await see('Your report: Fare');
  expect((await rider.listReports({ tripRef })).items).toMatchObject([{ topic: 'fare' }]);
});

it('lets staff correct a fare', async () => {
  const { rider, fare } = await aFareSaidPaid();
  const tripRef = String(fare.tripRef);
  const { id } = await rider.reportProblem({ tripRef, topic: 'fare', text: 'Too much.' });
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('ReviewReport', { id });
  await tap('Correct the fare');
  await type('Right fare', '₹ 30');
  await type('Reason', 'A detour.');

  await tap('Set this fare');

  await see('Refunded');
  expect((await rider.getMe()).walletBalancePaise).toBe(1000);
});
