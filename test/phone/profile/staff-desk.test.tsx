import { returnWithDebt } from '../../steps/leaving';
import { aCard, runUpFare, topUp } from '../../steps/money';
import { sendAllDocuments, sendDocument, sendRc } from '../../steps/verification';
import {
  anApprovedUser,
  aUser,
  aVerifier,
  launchApp,
  openScreen,
  phone,
  screen,
  see,
  seeNo,
  serverUrl,
  tap,
  type,
  untilIdle,
} from '../harness';
import { openProfileAs } from './open-profile';

async function openReportedFare() {
  const rider = await aUser();
  await topUp(rider, 50_000);
  const fare = await runUpFare(rider, await anApprovedUser(), { paymentMethod: 'wallet' });
  await rider.reportProblem({ tripRef: String(fare.tripRef), topic: 'fare', text: 'Too much.' });
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('StaffQueue', { queue: 'reports' });
  await tap('Too much.');
  return rider;
}

it('is not offered to an ordinary user', async () => {
  await openProfileAs(await aUser());

  await seeNo('Staff desk');
});

it('rejects a document with a ready-made reason', async () => {
  const user = await aUser();
  await sendAllDocuments(user);
  await openProfileAs(await aVerifier());
  await tap('Staff desk');
  await tap('Verifier queue');
  await tap('Government ID');
  await tap('Reject');
  await tap('Blurred');

  await tap('Reject document');

  await see('Document rejected');
  expect((await user.listDocuments()).items[0]?.reason).toBe('The photo is too blurred to read.');
});

it('gives a Hindi user the ready reason in Hindi', async () => {
  const user = await aUser();
  const { id } = await sendDocument(user);
  await (await aVerifier()).rejectDocument({ id, reason: 'The document has expired.' });
  phone.languages = ['hi'];
  await launchApp({ signedInAs: user });

  await openScreen('Verification');

  expect(await see('दस्तावेज़ की वैधता खत्म हो चुकी है।')).toBeOnTheScreen();
});

async function openPendingId() {
  const user = await aUser();
  const { id } = await sendDocument(user);
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('ReviewDocument', { id });
  await see('Approve');
  await untilIdle();
  return user;
}

it('shows the new case when the user renames while their ID is open', async () => {
  await (await openPendingId()).updateMe({ name: 'Kiran Shetty' });

  await tap('Approve');

  expect(await see(/changed their name to Kiran Shetty/)).toBeOnTheScreen();
});

it('says that the case is gone when the user leaves while their ID is open', async () => {
  await (await openPendingId()).deleteMe();

  await tap('Approve');

  expect(await see('This case is no longer in the queue')).toBeOnTheScreen();
});

it('keeps a half-written answer while the sheet is closed', async () => {
  await openReportedFare();
  await tap('Answer');
  await type('Your answer', 'Sorry about');
  await tap('Close');

  await tap('Answer');

  expect(await screen.findByDisplayValue('Sorry about')).toBeTruthy();
});

it('refunds a reported fare', async () => {
  const rider = await openReportedFare();
  await tap('Refund');
  await type('Reason', 'The car never moved.');

  await tap(/^Refund ₹\d+$/);

  await see('Refunded');
  expect((await rider.getMe()).walletBalancePaise).toBe(50_000);
});

it('moves a sold car to its buyer after asking', async () => {
  const [seller, buyer] = [await anApprovedUser(), await aUser()];
  const { id } = await sendRc(buyer, { plate: seller.vehicle.plate });
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('ReviewDocument', { id });
  await tap('Approve');

  await tap('Move and approve');

  await see('Document approved');
  expect((await buyer.listVehicles()).items).toMatchObject([{ status: 'approved' }]);
});

it('clears a debt that returned with a number', async () => {
  const user = await returnWithDebt(serverUrl(), await aUser(), await anApprovedUser());
  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('StaffQueue', { queue: 'indebted' });
  await tap('Clear debt');
  await type('Reason', 'The number has a new owner.');

  await tap('Clear the debt');

  await see('No debt has returned');
  expect((await user.getWallet()).duesPaise).toBe(0);
});

it('hides the UPI ID of a payout that a colleague is sending', async () => {
  const [rider, leaver, colleague] = [await aUser(), await anApprovedUser(), await aVerifier()];
  await aCard(rider);
  await runUpFare(rider, leaver, { paymentMethod: 'card' });
  await leaver.updateMe({ upiId: 'asha@bank' });
  await leaver.deleteMe();
  const [payout] = (await colleague.listPayoutsToSend()).items;
  await colleague.claimPayout({ id: payout!.id });

  await launchApp({ signedInAs: await aVerifier() });
  await openScreen('StaffQueue', { queue: 'payouts' });

  await see(/is sending this/);
  expect(screen.queryByText('asha@bank')).not.toBeOnTheScreen();
});
