import { decodePolyline, formatTripReference } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anApprovedUser,
  anArrivingTrip,
  aStartedRide,
  aTripInProgress,
  aVerifier,
  clock,
  db,
  hebbal,
  koramangala,
  mandya,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';
import { anSos, ON_CALL_PHONE, openAlerts, pressSos, sentTexts } from './sos-steps';

beforeEach(resetServer);

describe('an alert', () => {
  it('reaches the staff’s open screens', async () => {
    const { staff, alert } = await anSos();

    expect(await staff.hears('alert:changed')).toEqual({ alertId: alert.id });
  });

  it('shows both people, the car and her phone', async () => {
    const { staff, alert, rider, driver } = await anSos();
    await rider.sendSosPosition(hebbal);

    expect(await staff.getAlertCase(alert)).toMatchObject({
      trip: { people: [{ id: rider.id }, { id: driver.id }], vehicle: driver.vehicle },
      sos: { position: { lat: hebbal.lat, lon: hebbal.lon } },
    });
  });

  it('shows the line that has been driven so far', async () => {
    const { staff, alert, driver, trip } = await anSos();
    await clock.advance({ seconds: 30 });
    await pingFrom(driver, northOf(koramangala, 2200), trip.id);

    const { drivenPolyline } = (await staff.getAlertCase(alert)).trip;

    expect(decodePolyline(String(drivenPolyline))).toHaveLength(2);
  });

  it('goes to only one of two people who take it together', async () => {
    const { staff, alert } = await anSos();
    const colleague = await aVerifier();

    const results = await Promise.allSettled([staff.takeAlert(alert), colleague.takeAlert(alert)]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'alert_taken' } },
    ]);
  });

  it('can be taken over from a colleague who is named', async () => {
    const { staff, alert } = await anSos();
    const colleague = await aVerifier();
    await staff.takeAlert(alert);

    await colleague.takeAlert({ ...alert, takeOverFrom: staff.id });

    expect(await openAlerts(staff)).toMatchObject([{ takenBy: { id: colleague.id } }]);
  });

  it('cannot be closed before it is taken', async () => {
    const { staff, alert } = await anSos();

    await expect(staff.closeAlert({ ...alert, note: 'Safe.' })).rejects.toMatchObject({
      code: 'alert_not_taken',
    });
  });

  it('keeps the note with which it was closed', async () => {
    const { staff, alert } = await anSos();
    await staff.takeAlert(alert);

    await staff.closeAlert({ ...alert, note: 'She is home.' });

    expect((await staff.getAlertCase(alert)).closingNote).toBe('She is home.');
  });

  it('stays open after "I’m safe"', async () => {
    const { staff, rider } = await anSos();

    await rider.endSos();

    expect(await openAlerts(staff)).toHaveLength(1);
  });
});

describe('a report', () => {
  it('about safety on a live trip is an alert', async () => {
    const { passenger, booking } = await aStartedRide();

    await passenger.reportProblem({ tripRef: booking.id, topic: 'safety', text: 'He is drunk.' });

    expect(await openAlerts(await aVerifier())).toMatchObject([{ causes: ['safety_report'] }]);
  });

  it('is an alert on a started ride, however far off her boarding time is', async () => {
    const { passenger, booking } = await aStartedRide({ origin: mandya });

    await passenger.reportProblem({ tripRef: booking.id, topic: 'safety', text: 'He is drunk.' });

    expect(await openAlerts(await aVerifier())).toMatchObject([{ causes: ['safety_report'] }]);
  });

  it('joins the alert that she already has', async () => {
    const { staff, rider, trip } = await anSos();

    await rider.reportProblem({ tripRef: trip.id, topic: 'safety', text: 'He is drunk.' });

    expect(await openAlerts(staff)).toMatchObject([{ causes: ['sos', 'safety_report'] }]);
  });

  it('about the fare is no alert', async () => {
    const { rider, trip } = await aTripInProgress();

    await rider.reportProblem({ tripRef: trip.id, topic: 'fare', text: 'Too high.' });

    expect(await openAlerts(await aVerifier())).toEqual([]);
  });

  it('is no alert once the trip has been over for an hour', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await driver.endTaxiTrip({ id: trip.id });
    await clock.advance({ minutes: 61 });

    await rider.reportProblem({ tripRef: trip.id, topic: 'safety', text: 'He sped.' });

    expect(await openAlerts(await aVerifier())).toEqual([]);
  });
});

describe('the other side, who is on the staff,', () => {
  async function anSosAboutStaff(phone?: string) {
    return anSos({ driver: await anApprovedUser({ isVerifier: true, phone }) });
  }

  it('has no alert in their list', async () => {
    const { driver } = await anSosAboutStaff();

    expect(await openAlerts(driver)).toEqual([]);
  });

  it('is sent no event about it', async () => {
    const { rider, driver, trip } = await anSosAboutStaff();

    await rider.emit('chat:send', { tripRef: trip.id, text: 'Hello' });

    await driver.hears('chat:message');
    expect(driver.heard('alert:changed')).toEqual([]);
  });

  it('is passed over for a colleague when they are on call', async () => {
    const { staff } = await anSosAboutStaff(ON_CALL_PHONE);

    expect(await sentTexts('staff_alert')).toMatchObject([{ phone: staff.user.phone }]);
  });

  it('sees no SOS under Safety', async () => {
    const { driver, trip } = await anSosAboutStaff();

    expect((await driver.getTripSafety({ tripRef: trip.id })).sos).toBeNull();
  });

  it.each(['getAlertCase', 'takeAlert', 'closeAlert'] as const)(
    'finds nothing with %s',
    async (call) => {
      const { driver, alert } = await anSosAboutStaff();
      const input = { ...alert, note: 'Fine.' };

      await expect(driver[call](input)).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  it.each(['getStaffTrip', 'viewTripChat', 'openTripCase', 'viewPhone'] as const)(
    'finds nothing with %s',
    async (call) => {
      const { rider, driver, trip } = await anSosAboutStaff();
      const input = { tripRef: trip.id, id: rider.id, reason: 'Checking.' };

      await expect(driver[call](input)).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  it('cannot look up her number', async () => {
    const { rider, driver } = await anSosAboutStaff();

    await expect(driver.viewPhone({ id: rider.id })).rejects.toMatchObject({
      code: 'own_companion',
    });
  });

  it('does not find the trip by its reference', async () => {
    const { driver, trip } = await anSosAboutStaff();

    expect((await driver.searchDesk({ query: formatTripReference(trip.id) })).trips).toEqual([]);
  });

  it('reads nothing of it in the log', async () => {
    const { staff, alert, rider, driver } = await anSosAboutStaff();

    await staff.takeAlert(alert);
    await staff.viewPhone({ id: rider.id });
    await staff.viewPhone({ id: driver.id });

    expect((await driver.listStaffLog()).items.filter(({ staffName }) => staffName)).toEqual([]);
  });

  it('has no alert after giving the trip up', async () => {
    const { rider, driver, trip } = await anArrivingTrip({
      driver: await anApprovedUser({ isVerifier: true }),
    });
    await driver.cancelTaxiTrip({ id: trip.id });

    await pressSos(rider, trip);

    expect(await openAlerts(driver)).toEqual([]);
  });

  it('has no alert from the host in whose car they sit', async () => {
    const { host, ride, passenger } = await aStartedRide();
    await db.run('UPDATE users SET is_verifier = true WHERE id = $1', [passenger.id]);

    await pressSos(host, ride);

    expect(await openAlerts(passenger)).toEqual([]);
  });
});
