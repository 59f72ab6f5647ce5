import { formatPlate } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  anArrivingTrip,
  anOfferedTrip,
  anOnlineDriver,
  aRequestedTrip,
  aStartedRide,
  aTripInProgress,
  aVerifier,
  clock,
  hebbal,
  mgRoad,
  pingFrom,
  northOf,
  koramangala,
  resetServer,
  inMinutes,
} from '../harness';
import {
  AMMA,
  anSos,
  aRiderWithContact,
  asMapsQuery,
  ON_CALL_PHONE,
  openAlerts,
  pressSos,
  readPage,
  sentTexts,
} from './sos-steps';

beforeEach(resetServer);

describe('an SOS', () => {
  it('alerts staff', async () => {
    const { staff, trip } = await anSos();

    expect(await openAlerts(staff)).toMatchObject([{ tripRef: trip.id, causes: ['sos'] }]);
  });

  it('is texted to the on-call number', async () => {
    await anSos();

    expect(await sentTexts('staff_alert')).toMatchObject([{ phone: ON_CALL_PHONE }]);
  });

  it('texts a contact the plate and the link', async () => {
    const { driver, sos } = await anSos();

    const plateAndLink = `${formatPlate(String(driver.vehicle?.plate))}.*${new URL(sos.url).pathname}`;
    expect(await sentTexts('sos')).toMatchObject([
      { phone: AMMA.phone, text: expect.stringMatching(plateAndLink) },
    ]);
  });

  it('texts once when it is pressed twice at the same moment', async () => {
    const { rider, trip } = await aTripInProgress({ rider: (await aRiderWithContact()).rider });

    await Promise.all([pressSos(rider, trip), pressSos(rider, trip)]);

    expect([...(await sentTexts('sos')), ...(await sentTexts('staff_alert'))]).toHaveLength(2);
  });

  it('stops texting when it is switched off and on again and again', async () => {
    const { rider, trip } = await anSos();

    await repeatSos(rider, trip);

    expect(await sentTexts('sos')).toHaveLength(15);
  });

  it('is never held back when it is the first on its trip', async () => {
    const { rider, driver, trip } = await anSos();
    await repeatSos(rider, trip);
    await driver.endTaxiTrip({ id: trip.id });
    const next = await aTripInProgress({ rider, driver });

    expect((await pressSos(rider, next.trip)).textedNames).toEqual(['Amma']);
  });

  it('does not text a contact who is the other side', async () => {
    const { host, passenger, booking } = await aStartedRide();
    await passenger.addContact({ name: 'Ravi', phone: host.user.phone });

    await pressSos(passenger, booking);

    expect(await sentTexts('sos')).toEqual([]);
  });

  it('tells its sender once staff have taken it', async () => {
    const { rider, trip, staff, alert } = await anSos();

    await staff.takeAlert(alert);

    expect((await rider.getTripSafety({ tripRef: trip.id })).sos?.alertStatus).toBe('taken');
  });

  it('alerts staff afresh if it is pressed after they closed it', async () => {
    const { rider, trip, staff, alert } = await anSos();
    await staff.takeAlert(alert);
    await staff.closeAlert({ ...alert, note: 'No answer.' });

    await pressSos(rider, trip);

    expect(await openAlerts(staff)).toMatchObject([{ takenBy: null }]);
  });

  it('goes back to all the staff if it is pressed after "I’m safe"', async () => {
    const { rider, trip, staff, alert } = await anSos();
    await staff.takeAlert(alert);
    await rider.endSos();

    await pressSos(rider, trip);

    expect(await openAlerts(staff)).toMatchObject([{ ...alert, takenBy: null }]);
  });

  it('works before any driver has accepted', async () => {
    const { rider, trip } = await aRequestedTrip();

    const { url } = await rider.sendSos({ tripRef: trip.id });

    expect(await readPage(url)).toContain('needs help');
  });

  it('is refused once the trip has been over for three hours', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await driver.endTaxiTrip({ id: trip.id });
    await clock.advance({ hours: 3, seconds: 1 });

    await expect(pressSos(rider, trip)).rejects.toMatchObject({ code: 'sos_too_late' });
  });
});

describe('who can send an SOS', () => {
  it('a driver can', async () => {
    const { driver, trip } = await aTripInProgress();

    await pressSos(driver, trip);

    expect(await openAlerts(await aVerifier())).toMatchObject([{ role: 'driver' }]);
  });

  it('a host can, by their ride', async () => {
    const { host, ride } = await aStartedRide();

    await pressSos(host, ride);

    expect(await openAlerts(await aVerifier())).toMatchObject([{ role: 'host', tripRef: ride.id }]);
  });

  it('a passenger can, after the host has cancelled the ride', async () => {
    const { host, ride, passenger, booking } = await aStartedRide();
    await host.cancelRide({ id: ride.id, reason: 'Car trouble' });

    await pressSos(passenger, booking);

    expect(await openAlerts(await aVerifier())).toMatchObject([{ plate: host.vehicle.plate }]);
  });
});

describe('when a driver cancels at the pickup', () => {
  async function aGivenUpTrip() {
    const taxi = await anArrivingTrip();
    const next = await anOnlineDriver();
    await taxi.driver.cancelTaxiTrip({ id: taxi.trip.id });
    await acceptTrip(next, taxi.trip);
    return { ...taxi, next };
  }

  it('Safety keeps their car while the next one is still coming', async () => {
    const { rider, driver, trip } = await aGivenUpTrip();

    expect((await rider.getTripSafety({ tripRef: trip.id })).vehicle).toEqual(driver.vehicle);
  });

  it('Safety names the next car once that has arrived', async () => {
    const { rider, next, trip } = await aGivenUpTrip();

    await next.arriveAtPickup({ id: trip.id });

    expect((await rider.getTripSafety({ tripRef: trip.id })).vehicle).toEqual(next.vehicle);
  });

  it('their own SOS shows nothing of the trip that went on', async () => {
    const { driver, next, trip } = await aGivenUpTrip();

    const page = await readPage((await pressSos(driver, trip, hebbal)).url);

    expect(page).not.toMatch(new RegExp(`Indiranagar|${formatPlate(next.vehicle.plate)}`));
  });
});

describe('the link of an SOS', () => {
  it('follows her phone after the driver ends the trip', async () => {
    const { rider, driver, trip, sos } = await anSos();
    await driver.endTaxiTrip({ id: trip.id });

    await rider.sendSosPosition(hebbal);

    expect(await readPage(sos.url)).toContain(asMapsQuery(hebbal));
  });

  it('keeps the plate after the driver deletes their account', async () => {
    const { driver, trip, sos } = await anSos();
    await driver.endTaxiTrip({ id: trip.id });

    await driver.deleteMe();

    expect(await readPage(sos.url)).toContain(formatPlate(String(driver.vehicle?.plate)));
  });

  it('shows a car that accepts the trip afterwards', async () => {
    const { rider, driver, trip } = await anOfferedTrip();
    const { url } = await pressSos(rider, trip);

    await acceptTrip(driver, trip);

    expect(await readPage(url)).toContain(formatPlate(String(driver.vehicle?.plate)));
  });

  it('follows the car if her phone gives no position', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    const car = northOf(koramangala, 2010);
    await pingFrom(driver, car, trip.id);

    const { url } = await rider.sendSos({ tripRef: trip.id });

    expect(await readPage(url)).toContain(asMapsQuery(car));
  });

  it('ignores a position that arrives after a later one', async () => {
    const { rider, sos } = await anSos();
    await rider.sendSosPosition(hebbal);

    await rider.sendSosPosition({ ...mgRoad, at: inMinutes(-1) });

    expect(await readPage(sos.url)).toContain(asMapsQuery(hebbal));
  });

  it('keeps her last position when her GPS has no fix', async () => {
    const { rider, sos } = await anSos();

    await rider.sendSosPosition({ lat: 0, lon: 0 });

    expect(await readPage(sos.url)).toContain(asMapsQuery(koramangala));
  });

  it('goes on after staff close the alert', async () => {
    const { staff, alert, sos } = await anSos();
    await staff.takeAlert(alert);

    await staff.closeAlert({ ...alert, note: 'Police told.' });

    expect(await readPage(sos.url)).toContain('Asha needs help');
  });

  it('stops at "I’m safe"', async () => {
    const { rider, sos } = await anSos();

    await rider.endSos();

    expect(await readPage(sos.url)).toContain('They have said that they are safe');
  });

  it('stops after two hours', async () => {
    const { sos } = await anSos();

    await clock.advance({ hours: 2 });

    expect(await readPage(sos.url)).toContain('This SOS link has expired');
  });

  it('is erased with her account', async () => {
    const { rider, driver, trip, sos } = await anSos();
    await driver.endTaxiTrip({ id: trip.id });

    await rider.deleteMe();

    expect((await fetch(sos.url)).status).toBe(404);
  });

  it('is the only link that follows her', async () => {
    const { rider, trip } = await aTripInProgress();
    const { url } = await rider.createShareLink({ tripRef: trip.id });

    await pressSos(rider, trip, hebbal);

    expect(await readPage(url)).not.toContain(asMapsQuery(hebbal));
  });
});

async function repeatSos(...[person, trip]: Parameters<typeof pressSos>) {
  for (let count = 0; count < 20; count++) {
    await person.endSos();
    await pressSos(person, trip);
  }
}
