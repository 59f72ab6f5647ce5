import { formatPlate } from '@humraah/contract';
import { act, fireEvent } from '@testing-library/react-native';

import { startTrip } from '../../steps/taxi';
import {
  aVerifier,
  clock,
  eventually,
  hebbal,
  launchApp,
  openScreen,
  phone,
  relaunchApp,
  see,
  seeNo,
  tap,
  type,
  unregisterTexts,
  untilStored,
} from '../harness';
import { anAssignedTrip } from '../trips/builders';

async function aRideInProgress() {
  const taxi = await anAssignedTrip();
  await taxi.rider.addContact({ name: 'Amma', phone: '9845012345' });
  await startTrip(taxi.driver, taxi.trip);
  return {
    ...taxi,
    staff: await aVerifier(),
    plate: formatPlate(String(taxi.driver.vehicle?.plate)),
  };
}

async function openSafety() {
  const taxi = await aRideInProgress();
  await launchApp({ signedInAs: taxi.rider });
  await tap('Safety');
  await see(/live location to Amma/);
  return taxi;
}

async function holdSos() {
  const button = await see('Hold for SOS');
  await act(async () => fireEvent(button, 'longPress'));
}

async function readSos(staff: Awaited<ReturnType<typeof aVerifier>>) {
  const [alert] = (await staff.listOpenAlerts()).items;
  return (await staff.getAlertCase({ id: String(alert?.id) })).sos;
}

describe('SOS', () => {
  it('leaves the texting to the server when that answers', async () => {
    await openSafety();

    await holdSos();

    await see(/live link to Amma/);
    expect(phone.sentSms).toEqual([]);
  });

  it('can be sent by taps alone, as with a screen reader', async () => {
    await openSafety();

    await tap('Hold for SOS');
    await tap('Send SOS');

    expect(await see('SOS is on')).toBeOnTheScreen();
  });

  it('goes out with location denied, and then asks for it', async () => {
    phone.permissions.location = 'blocked';
    await openSafety();

    await holdSos();

    await see('SOS is on');
    expect(await see(/Turn on precise location/)).toBeOnTheScreen();
  });

  it('opens the SMS app with the plate when there is no data, after the trip has ended', async () => {
    const { rider, driver, trip, plate } = await aRideInProgress();
    await launchApp({ signedInAs: rider });
    await untilStored('Amma');
    await driver.endTaxiTrip({ id: trip.id });
    await see(/SOS until/);
    await untilStored('"status":"completed","role":"rider"');
    await phone.goOffline();
    await tap('Safety');

    await holdSos();

    await eventually(() =>
      expect(phone.sentSms).toEqual([
        { phones: ['+919845012345'], text: expect.stringContaining(plate) },
      ]),
    );
  });

  it('reaches staff when the signal returns, though the app was killed meanwhile', async () => {
    const { staff } = await openSafety();
    await phone.goOffline();
    await holdSos();
    await see('SOS not sent yet');
    await relaunchApp();

    await phone.goOnline();

    await eventually(async () => expect((await staff.listOpenAlerts()).items).toHaveLength(1));
  });

  it('follows a locked phone whose app has no screen', async () => {
    const { staff } = await openSafety();
    await holdSos();
    await untilStored('textedNames');
    await launchApp({ headless: true });

    await phone.moveTo(hebbal);

    expect((await readSos(staff))?.position).toMatchObject({ lat: hebbal.lat });
  });

  it('stops following the phone at "I’m safe", even with no data', async () => {
    await openSafety();
    await holdSos();
    await see('SOS is on');
    await eventually(() => expect(phone.isTrackingInBackground).toBe(true));
    await phone.goOffline();

    await tap('I’m safe');
    await tap('End SOS');

    await eventually(() => expect(phone.isTrackingInBackground).toBe(false));
  });

  it('leaves a driver’s tracking on at "I’m safe"', async () => {
    const { driver, staff } = await aRideInProgress();
    await launchApp({ signedInAs: driver });
    await tap('Safety');
    await holdSos();
    await see('SOS is on');

    await tap('I’m safe');
    await tap('End SOS');

    await eventually(async () =>
      expect((await readSos(staff))?.safeAt).toEqual(expect.any(String)),
    );
    expect(phone.isTrackingInBackground).toBe(true);
  });

  it('stays on screen when the driver ends the trip', async () => {
    const { driver, trip } = await openSafety();

    await driver.endTaxiTrip({ id: trip.id });

    await untilStored('"status":"completed","role":"rider"');
    expect(await see('Hold for SOS')).toBeOnTheScreen();
  });

  it('stays in reach, with the plate, when the driver cancels', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await launchApp({ signedInAs: rider });
    await see('Safety');

    await driver.cancelTaxiTrip({ id: trip.id });

    const plate = formatPlate(String(driver.vehicle?.plate));
    expect(await see(`${plate} · SOS and 112`)).toBeOnTheScreen();
  });

  it('leaves the receipt an hour after the trip', async () => {
    const { rider, driver, trip } = await aRideInProgress();
    await driver.endTaxiTrip({ id: trip.id });
    await launchApp({ signedInAs: rider });
    await openScreen('Receipt', { tripId: trip.id });
    await see(/SOS until/);

    await clock.advance({ minutes: 61 });

    await seeNo(/SOS until/);
  });
});

describe('on a server that cannot text', () => {
  beforeEach(unregisterTexts);

  it('an SOS says that it opens the SMS app, and does so with its link', async () => {
    const { rider } = await aRideInProgress();
    await launchApp({ signedInAs: rider });
    await tap('Safety');
    await see(/opens your SMS app .* Amma/);

    await holdSos();

    await eventually(() =>
      expect(phone.sentSms).toEqual([
        { phones: ['+919845012345'], text: expect.stringContaining('/share/') },
      ]),
    );
  });

  it('a contact cannot be marked to get the link by itself', async () => {
    const { rider } = await aRideInProgress();
    await launchApp({ signedInAs: rider });

    await openScreen('EmergencyContacts');

    await see('Amma');
    await untilStored('textsTripLinks');
    await seeNo('Gets your live link');
  });
});

describe('at the staff desk', () => {
  async function openRisenAlert() {
    const taxi = await aRideInProgress();
    await launchApp({ signedInAs: taxi.staff });
    await openScreen('StaffQueue', { queue: 'payouts' });
    await taxi.rider.sendSos({ tripRef: taxi.trip.id });
    await tap('SOS · Asha Rao');
    return taxi;
  }

  it('an alert that rises over a queue lets staff ring the rider', async () => {
    const { rider } = await openRisenAlert();

    await tap('Call Asha Rao');

    await eventually(() => expect(phone.openedLinks).toEqual([`tel:${rider.user.phone}`]));
  });

  it('an alert is taken and then closed with a note', async () => {
    await openRisenAlert();

    await tap('Take this alert');
    await tap('Close with a note');
    await type('Note', 'She is home.');
    await tap('Close alert');

    expect(await see('Closed by Meera Nair')).toBeOnTheScreen();
  });

  it('a driver who is found by plate can be suspended there', async () => {
    const { staff, plate } = await aRideInProgress();
    await launchApp({ signedInAs: staff });
    await openScreen('DeskSearch');
    await type('Number, plate or receipt reference', plate);
    await tap('Search');

    await tap('Suspend');
    await type('Reason', 'Threatened a rider.');
    await tap(/^Suspend/);

    expect(await see('Restore')).toBeOnTheScreen();
  });
});
