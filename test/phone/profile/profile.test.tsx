import { koramangala, mysuru } from '../../places';
import { runUpFare, topUp } from '../../steps/money';
import { goOnline } from '../../steps/taxi';
import { approvePending, sendAllDocuments, sendDocument, swift } from '../../steps/verification';
import {
  anApprovedUser,
  aUser,
  aVerifier,
  eventually,
  goBack,
  launchApp,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  tap,
  type,
} from '../harness';

type Person = Awaited<ReturnType<typeof aUser>>;

async function openProfileAs(person: Person) {
  await launchApp({ signedInAs: person });
  await tap('Profile');
  await see(person.user.name);
}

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

describe('getting verified', () => {
  it('leads a new user from Offer ride through a rejection to approval', async () => {
    const [user, verifier] = [await aUser(), await aVerifier()];
    await launchApp({ signedInAs: user });
    await tap('Carpool');
    await tap('Offer a ride');
    await tap('Photograph your ID');
    await photographAndSend();
    await tap('Photograph your licence');
    await photographAndSend();
    await tap('Add your vehicle');
    await enterVehicle('ka-01-ab-1234');
    await photographAndSend();
    await see('We are checking your documents');

    const [, licence] = (await verifier.listPendingDocuments()).items;
    await verifier.rejectDocument({ id: String(licence?.id), reason: 'It is blurred.' });
    await tap('Send your licence again');
    await photographAndSend();
    await see('We are checking your documents');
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

  it('says beside the plate that it is a duplicate', async () => {
    const user = await aUser();
    await user.addVehicle(swift);
    await launchApp({ signedInAs: user });
    await openScreen('VehicleForm');

    await enterVehicle('ka01ab1234');

    expect(await see('You have already added KA 01 AB 1234.')).toBeTruthy();
  });
});

describe('Profile', () => {
  it('saves a new name and photo', async () => {
    const user = await aUser();
    await openProfileAs(user);
    await tap('Edit profile');
    await type('Full name', 'Asha Iyer');
    await tap('Choose from gallery');
    await see('Remove photo');

    await tap('Save');

    await see('Profile saved');
    expect(await user.getMe()).toMatchObject({ name: 'Asha Iyer', photoUrl: expect.any(String) });
  });

  it('asks before a changed name is thrown away', async () => {
    await openProfileAs(await aUser());
    await tap('Edit profile');
    await type('Full name', 'Asha Iyer');

    await goBack();

    expect(await see('Leave without saving?')).toBeTruthy();
  });

  it('switches to Hindi', async () => {
    await openProfileAs(await aUser());
    await tap('Language');

    await tap('हिन्दी');

    expect(await see('सेव की हुई जगहें')).toBeTruthy();
  });

  it('saves a searched place under a name', async () => {
    const user = await aUser();
    await openProfileAs(user);
    await tap('Saved places');
    await tap('Add another place');
    await type(/search/i, 'Indiranagar');
    await tap('Indiranagar');
    await type('Name', 'Gym');

    await tap('Save');

    await see('Other places');
    expect((await user.listSavedPlaces()).items).toMatchObject([
      { name: 'Gym', place: { label: 'Indiranagar' } },
    ]);
  });

  it('brings a removed place back with Undo', async () => {
    const user = await aUser();
    await user.savePlace({ kind: 'work', place: mysuru });
    await openProfileAs(user);
    await tap('Saved places');
    await tap('Remove Work');
    await see('Add work');

    await tap('Undo');

    expect(await see('Mysuru')).toBeTruthy();
  });

  it('adds an emergency contact however the number is typed', async () => {
    await openProfileAs(await aUser());
    await tap('Emergency contacts');
    await tap('Add a contact');
    await type('Name', 'Lakshmi');
    await type('Mobile number', '098450-12345');

    await tap('Save');

    expect(await see('+91 98450 12345')).toBeTruthy();
  });

  it('takes a driver offline on signing out', async () => {
    const driver = await anApprovedUser();
    const rider = await aUser();
    await goOnline(driver);
    await openProfileAs(driver);
    await tap('Sign out');

    await tap('Sign out');

    await eventually(async () => {
      const { fares } = await rider.createQuote({ stops: [koramangala, mysuru] });
      expect(fares[0]?.nearestDriver).toBeNull();
    });
  });

  it('says what deleting the account would pay out', async () => {
    const user = await aUser();
    await topUp(user, 45_000);
    await openProfileAs(user);

    await tap('Delete account');

    expect(await see('₹450 is paid out to you')).toBeTruthy();
  });

  it('leaves no session on the phone once the account is deleted', async () => {
    await openProfileAs(await aUser());
    await tap('Delete account');
    await tap('Delete my account');

    await tap('Delete for good');

    await see('Your account has been deleted');
    expect(phone.keychain.size).toBe(0);
  });
});

describe('the staff desk', () => {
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

    await tap(/^Refund ₹\d+$/);

    await see(/· Refunded/);
    expect((await rider.getMe()).walletBalancePaise).toBe(50_000);
  });
});
