import { offerRide } from '../../steps/carpool';
import { bookTaxi } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  codeSentTo,
  eventually,
  goBack,
  inMinutes,
  launchApp,
  phone,
  relaunchApp,
  screen,
  see,
  tap,
  type,
  untilStored,
} from '../harness';

const WELCOME = 'Welcome to Humraah';

function findTabs() {
  return screen.findByRole('tab', { name: 'Taxi' });
}

async function aSignedInUser() {
  const asha = await aUser();
  await launchApp({ signedInAs: asha });
  await findTabs();
  return asha;
}

function readStorage() {
  return [...phone.storage.values()].join();
}

it('stays signed in across a relaunch', async () => {
  await aSignedInUser();

  await relaunchApp();

  expect(await findTabs()).toBeOnTheScreen();
});

it('keeps the token out of ordinary storage', async () => {
  const asha = await aSignedInUser();

  await untilStored(asha.user.name);

  expect(readStorage()).not.toContain(asha.token);
});

it('erases a token that an earlier install left in the keychain', async () => {
  await aSignedInUser();
  phone.storage = new Map();

  await relaunchApp();

  await see(WELCOME);
  expect(phone.keychain.size).toBe(0);
});

it('gives crash reports the user’s id', async () => {
  const asha = await aSignedInUser();

  expect(phone.crashUserId).toBe(asha.id);
});

describe('with the keychain locked', () => {
  beforeEach(async () => {
    phone.isKeychainLocked = true;
    await launchApp({ signedInAs: await aUser() });
  });

  it('asks to unlock the phone, not to sign in', async () => {
    expect(await see('Unlock your phone')).toBeOnTheScreen();
  });

  it('opens the account once the phone is unlocked', async () => {
    await phone.sendAppToBackground();
    phone.isKeychainLocked = false;

    await phone.bringAppToFront();

    expect(await findTabs()).toBeOnTheScreen();
  });
});

describe('a session that the server has ended', () => {
  it('returns to Sign-in at the next launch, and says why', async () => {
    const asha = await aUser();
    await asha.signOut();

    await launchApp({ signedInAs: asha });

    await see(WELCOME);
    expect(await see(/You’ve been signed out/)).toBeOnTheScreen();
  });

  it('returns to Sign-in by itself while the app is open', async () => {
    const asha = await aSignedInUser();
    await untilStored(asha.user.name);

    await asha.signOut();

    expect(await see(WELCOME)).toBeOnTheScreen();
  });

  it('leaves nothing of the account on the phone', async () => {
    const asha = await aSignedInUser();
    await untilStored(asha.user.name);
    await asha.signOut();

    await relaunchApp();

    await eventually(() => expect(readStorage()).not.toContain(asha.id));
    expect([phone.keychain.size, phone.crashUserId]).toEqual([0, null]);
  });
});

it('tells the server at the next launch of a sign-out made with no signal', async () => {
  const asha = await aSignedInUser();
  await tap('Profile');
  await tap('Sign out');
  await phone.goOffline();
  await tap('Sign out');
  await see(WELCOME);
  phone.line.isUp = true;

  await relaunchApp();

  await eventually(() => expect(asha.getMe()).rejects.toMatchObject({ code: 'signed_out' }));
  await eventually(() => expect(phone.keychain.size).toBe(0));
});

it('follows a change of the phone’s language made while it was away', async () => {
  await aSignedInUser();
  await phone.sendAppToBackground();
  phone.languages = ['hi'];

  await phone.bringAppToFront();

  expect(await see('कहाँ जाना है?')).toBeOnTheScreen();
});

describe('a link', () => {
  async function aRideLink() {
    const host = await anApprovedUser({ name: 'Vikram Shetty' });
    const ride = await offerRide(host, { departAt: inMinutes(120) });
    return `humraah://ride/${ride.id}`;
  }

  it('opens its trip while the app runs', async () => {
    const asha = await aSignedInUser();
    const trip = await bookTaxi(asha, { scheduledAt: inMinutes(120) });

    await phone.openLink(`humraah://trip/taxi/${trip.id}`);

    expect(await see('Trip details')).toBeOnTheScreen();
  });

  it('waits for a new user to sign in', async () => {
    await launchApp({ link: await aRideLink() });

    await type('Mobile number', '9123456789');
    await tap('Send code');
    await see('Enter your code');
    await type('6-digit code', await codeSentTo('+919123456789'));
    await type('Your name', 'Asha Rao');
    await tap('Continue');

    expect(await see('Vikram Shetty')).toBeOnTheScreen();
  });

  it('that started the app leads back to Home', async () => {
    await launchApp({ signedInAs: await aUser(), link: await aRideLink() });
    await see('Vikram Shetty');

    await goBack();

    expect(await findTabs()).toBeSelected();
  });

  it('that was cut short says so', async () => {
    await aSignedInUser();

    await phone.openLink('humraah://ride/3f2a');

    expect(await see('That link doesn’t lead anywhere in Humraah.')).toBeOnTheScreen();
  });
});
