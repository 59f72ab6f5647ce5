import { approvePending, sendAllDocuments, sendDocument, swift } from '../../steps/verification';
import {
  aUser,
  aVerifier,
  eventually,
  launchApp,
  openScreen,
  phone,
  relaunchApp,
  see,
  seeNo,
  tap,
  type,
} from '../harness';
import { openProfileAs } from './open-profile';

async function openCameraForId() {
  const user = await aUser();
  await launchApp({ signedInAs: user });
  await openScreen('Verification');
  await tap('Photograph your ID');
  return user;
}

async function photographAndSend() {
  await tap('Take photo');
  await tap('Send');
}

async function enterVehicle(plate: string) {
  await type('Registration number', plate);
  await type('Make', 'Maruti');
  await type('Model', 'Swift');
  await type('Colour', 'White');
  await tap('Continue');
}

async function waitForReview() {
  const [user, verifier] = [await aUser(), await aVerifier()];
  const { licence } = await sendAllDocuments(user);
  await launchApp({ signedInAs: user });
  await openScreen('Verification');
  await see('We are checking your documents');
  return { user, verifier, licence };
}

it('leads from the ID to the licence, and on to the vehicle', async () => {
  await openCameraForId();
  await photographAndSend();
  await tap('Photograph your licence');

  await photographAndSend();

  expect(await see('Add your vehicle')).toBeTruthy();
});

it('leads from a new vehicle to its RC, and then to waiting', async () => {
  const user = await aUser();
  await sendDocument(user, 'id');
  await sendDocument(user, 'licence');
  await launchApp({ signedInAs: user });
  await openScreen('Verification');
  await tap('Add your vehicle');
  await enterVehicle('ka-01-ab-1234');

  await photographAndSend();

  expect(await see('We are checking your documents')).toBeTruthy();
});

it('takes a rejected document again', async () => {
  const { verifier, licence } = await waitForReview();
  await verifier.rejectDocument({ id: licence.id, reason: 'It is blurred.' });
  await tap('Send your licence again');

  await photographAndSend();

  expect(await see('We are checking your documents')).toBeTruthy();
});

it('shows an approval as it happens, with no new sign-in', async () => {
  const { user, verifier } = await waitForReview();

  await approvePending(verifier, user);

  expect(await see('You can drive a taxi and offer rides in any approved vehicle.')).toBeTruthy();
});

it('shows why a document was rejected', async () => {
  const [user, verifier] = [await aUser(), await aVerifier()];
  await verifier.rejectDocument({ id: (await sendDocument(user)).id, reason: 'It has expired.' });
  await openProfileAs(user);

  await tap('Verification');

  expect(await see('It has expired.')).toBeTruthy();
});

it('leads to Settings when the camera is blocked', async () => {
  await openCameraForId();
  phone.photoOutcome = 'blocked';

  await tap('Take photo');
  await tap('Open Settings');

  expect(phone.openedLinks).toEqual(['app-settings:']);
});

it('keeps the photo for another try when its upload fails', async () => {
  const user = await openCameraForId();
  phone.failNextCall('POST /me/verifications');
  await photographAndSend();
  await see(/try again/i);

  await tap('Send');

  await see('Photograph your licence');
  expect((await user.listDocuments()).items).toHaveLength(1);
});

it('counts a document as sent when only the answer was lost', async () => {
  await openCameraForId();
  phone.loseNextReply('POST /me/verifications');
  await photographAndSend();
  await see(/try again/i);

  await tap('Send');

  expect(await see('Sent for review')).toBeTruthy();
});

it('carries on with a photo that was taken while the app was killed', async () => {
  await openCameraForId();
  phone.photoOutcome = 'app_killed';
  await tap('Take photo');
  await eventually(() => expect(phone.hasPendingPhoto).toBe(true));

  await relaunchApp();

  expect(await see('Can you read every word?')).toBeTruthy();
});

it('does not reopen the camera screen if the app was killed before a photo was taken', async () => {
  await openCameraForId();
  phone.photoOutcome = 'app_killed';
  await tap('Take photo');
  await eventually(() => expect(phone.hasPendingPhoto).toBe(true));
  phone.hasPendingPhoto = false;

  await relaunchApp();
  await eventually(() => expect([...phone.storage.keys()].join()).not.toContain('photo-purpose'));

  await seeNo('Take photo');
});

it('says beside the plate that it is a duplicate', async () => {
  const user = await aUser();
  await user.addVehicle(swift);
  await launchApp({ signedInAs: user });
  await openScreen('VehicleForm');

  await enterVehicle('ka01ab1234');

  expect(await see('You have already added KA 01 AB 1234.')).toBeTruthy();
});
