import type { Person } from '@humraah/dev-server/client/person';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  aCompletedTrip,
  anAssignedTrip,
  anOfferedTrip,
  anOnlineDriver,
  aRequestedTrip,
  aStartedRide,
  bookTaxi,
  clock,
  db,
  declineTrip,
  goOnline,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const aDriverAt = (metres: number) => anOnlineDriver({ at: northOf(koramangala, metres) });
const tripOfferedTo = async (driver: Person) => (await driver.getDriverState()).offer?.tripId;

describe('who is asked', () => {
  it('asks the nearest driver, and only them', async () => {
    const drivers = [await aDriverAt(3000), await aDriverAt(900), await aDriverAt(-1000)];

    const { trip } = await aRequestedTrip();

    expect(await Promise.all(drivers.map(tripOfferedTo))).toEqual([undefined, trip.id, undefined]);
  });

  it.each([
    ['north', northOf(koramangala, 4990)],
    ['south', northOf(koramangala, -4990)],
    ['east', { ...koramangala, lon: koramangala.lon + 0.046 }],
    ['west', { ...koramangala, lon: koramangala.lon - 0.046 }],
  ])('asks a driver just within 5 km to the %s', async (_, at) => {
    const driver = await anOnlineDriver({ at });

    const { trip } = await aRequestedTrip();

    expect(await tripOfferedTo(driver)).toBe(trip.id);
  });

  it('does not ask a driver beyond 5 km', async () => {
    await aDriverAt(5010);

    const { trip } = await aRequestedTrip();

    expect(trip.search).toMatchObject({ driversAsked: 0, isAskingDriver: false });
  });

  it('does not ask a driver of another class', async () => {
    await anOnlineDriver({ vehicleClass: 'suv' });

    const { trip } = await aRequestedTrip({ vehicleClass: 'mini' });

    expect(trip.search?.driversAsked).toBe(0);
  });

  it('does not ask a driver who has gone offline', async () => {
    const driver = await anOnlineDriver();
    await driver.emit('driver:online', { online: false });

    const { trip } = await aRequestedTrip();

    expect(trip.search?.driversAsked).toBe(0);
  });

  it('does not ask a driver whose vehicle is under review again', async () => {
    const driver = await anOnlineDriver();
    await db.run("UPDATE vehicles SET status = 'pending' WHERE id = $1", [driver.vehicle.id]);

    const { trip } = await aRequestedTrip();

    expect(trip.search?.driversAsked).toBe(0);
  });

  it('passes over a nearer driver who has been silent', async () => {
    await aDriverAt(500);
    await clock.advance({ seconds: 61 });
    const farther = await aDriverAt(2000);

    const { trip } = await aRequestedTrip();

    expect(await tripOfferedTo(farther)).toBe(trip.id);
  });

  it('asks a driver who pings without a socket', async () => {
    const driver = await aDriverAt(9000);
    driver.socket.close();
    await clock.advance({ minutes: 5 });
    await pingFrom(driver, northOf(koramangala, 4000));

    const { trip } = await aRequestedTrip();

    expect(await tripOfferedTo(driver)).toBe(trip.id);
  });

  it('asks a driver who comes online during the search', async () => {
    const { trip } = await aRequestedTrip();
    await clock.advance({ minutes: 1 });
    const driver = await anOnlineDriver();

    await clock.advance({ seconds: 1 });

    expect(await driver.hears('request:offer')).toMatchObject({ tripId: trip.id });
  });

  it('never offers drivers their own trip', async () => {
    const driver = await anOnlineDriver();

    const trip = await bookTaxi(driver);

    expect(trip.search?.driversAsked).toBe(0);
  });

  it.each([
    ['an open offer', anOfferedTrip],
    ['a trip', anAssignedTrip],
  ])('does not ask a driver who has %s', async (_, occupyDriver) => {
    await occupyDriver();

    const { trip } = await aRequestedTrip();

    expect(trip.search?.driversAsked).toBe(0);
  });

  it('does not ask a driver who is hosting a carpool that has started', async () => {
    const { host } = await aStartedRide();
    await goOnline(host);

    const { trip } = await aRequestedTrip();

    expect(trip.search?.driversAsked).toBe(0);
  });

  it('asks a driver again once their trip is over', async () => {
    const { driver, trip: last } = await aCompletedTrip();

    const { trip } = await aRequestedTrip({ stops: last.stops.toReversed() });

    expect(await tripOfferedTo(driver)).toBe(trip.id);
  });
});

describe('an offer', () => {
  it('shows the road to the pickup, the stops, the fare and the method for twenty seconds', async () => {
    const { driver, trip } = await anOfferedTrip();

    expect(await driver.hears('request:offer')).toMatchObject({
      pickupDistanceM: expect.closeTo(3100, -2),
      pickupDurationS: expect.closeTo(600, -2),
      stops: trip.stops,
      fareEstimatePaise: trip.fareEstimatePaise,
      paymentMethod: 'cash',
      expiresAt: '2027-03-09T03:30:20.000Z',
    });
  });

  it('assigns the driver who accepts it', async () => {
    const { rider, driver, trip } = await anOfferedTrip();
    await clock.advance({ seconds: 19 });

    await acceptTrip(driver, trip);

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({
      status: 'assigned',
      driver: { name: 'Ravi Kumar' },
      vehicle: { plate: driver.vehicle.plate },
    });
  });

  it('tells the rider who accepted', async () => {
    const { rider, driver } = await anAssignedTrip();

    expect(await rider.hears('notification')).toMatchObject({
      kind: 'driver_assigned',
      values: { name: 'Ravi Kumar', plate: driver.vehicle.plate },
    });
  });

  it('cannot be accepted by another driver', async () => {
    const { trip } = await anOfferedTrip();
    const other = await aDriverAt(100);

    await expect(acceptTrip(other, trip)).rejects.toMatchObject({ code: 'offer_gone' });
  });

  it.each([21, 40])('cannot be accepted at second %i', async (seconds) => {
    await aDriverAt(3000);
    const { driver, trip } = await anOfferedTrip();
    await clock.advance({ seconds });

    await expect(acceptTrip(driver, trip)).rejects.toMatchObject({ code: 'offer_gone' });
  });

  it('cannot be accepted late by the only driver around either', async () => {
    const { driver, trip } = await anOfferedTrip();
    await clock.advance({ seconds: 21 });

    await expect(acceptTrip(driver, trip)).rejects.toMatchObject({ code: 'offer_gone' });
  });

  it('moves on at once when declined', async () => {
    const next = await aDriverAt(3000);
    const { driver, trip } = await anOfferedTrip();

    await declineTrip(driver, trip);

    expect(await tripOfferedTo(next)).toBe(trip.id);
  });

  it('does not return to a driver who declined', async () => {
    const { driver, trip } = await anOfferedTrip();
    await declineTrip(driver, trip);

    await clock.advance({ seconds: 30 });

    expect(await tripOfferedTo(driver)).toBeUndefined();
  });

  it('moves on when it lapses', async () => {
    const next = await aDriverAt(3000);
    const { trip } = await anOfferedTrip();

    await clock.advance({ seconds: 20 });

    expect(await tripOfferedTo(next)).toBe(trip.id);
  });

  it('moves on at once when its driver goes offline', async () => {
    const next = await aDriverAt(3000);
    const { driver, trip } = await anOfferedTrip();

    await driver.emit('driver:online', { online: false });

    expect(await tripOfferedTo(next)).toBe(trip.id);
  });

  it('returns to a driver who let it lapse, after the others', async () => {
    await aDriverAt(3000);
    const { driver, trip } = await anOfferedTrip();
    await clock.advance({ seconds: 20 });

    await clock.advance({ seconds: 20 });

    expect(await tripOfferedTo(driver)).toBe(trip.id);
  });

  it('is made to one driver twice at most', async () => {
    const { driver } = await anOfferedTrip();

    for (let turn = 0; turn < 12; turn++) {
      await clock.advance({ seconds: 10 });
      await pingFrom(driver, northOf(koramangala, 2000));
    }

    expect(driver.heard('request:offer')).toHaveLength(2);
  });

  it('is withdrawn when the rider cancels', async () => {
    const { rider, driver, trip } = await anOfferedTrip();

    await rider.cancelTaxiTrip({ id: trip.id });

    expect(await driver.hears('request:withdrawn')).toEqual({ tripId: trip.id });
  });
});

describe('a search', () => {
  it('is still running after 4 minutes 59', async () => {
    const { rider, trip } = await aRequestedTrip();

    await clock.advance({ minutes: 4, seconds: 59 });

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'requested' });
  });

  it('ends without a driver after five minutes', async () => {
    const { rider, trip } = await aRequestedTrip();

    await clock.advance({ minutes: 5 });

    expect(await rider.hears('trip:status', { status: 'no_driver' })).toMatchObject({
      tripId: trip.id,
    });
  });
});
