import { erasePingsAndChats } from '@humraah/backend/dao/kept-for-alert-dao';
import { createPingWriter } from '@humraah/backend/service/tracking/ping-writer';
import { identifyCaller } from '@humraah/backend/service/user/sessions';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anAssignedTrip,
  anOfferedTrip,
  anOnlineDriver,
  aRequestedTrip,
  aStartedRide,
  aTripInProgress,
  clock,
  db,
  koramangala,
  mysuru,
  northOf,
  pingFrom,
  resetServer,
  server,
} from '../harness';
import { along, aPing, countPings, driveTo, pingsAlong } from './driving';

beforeEach(resetServer);

describe('a ping', () => {
  it('reaches the rider from the driver’s socket', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const ping = { ...aPing(trip, northOf(koramangala, 1900)), heading: 180 };

    await driver.emit('ping', ping);

    expect(await rider.hears('driver:location', { at: ping.at })).toEqual(ping);
  });

  it('has no heading when the phone gives a negative one', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const ping = { ...aPing(trip, northOf(koramangala, 1900)), heading: -1 };

    await driver.emit('ping', ping);

    expect(await rider.hears('driver:location', { at: ping.at })).toMatchObject({ heading: null });
  });

  it('is stored once, however often and by whichever way it comes', async () => {
    const { host, ride } = await aStartedRide();
    const ping = aPing(ride, koramangala);

    await Promise.all([host.emit('ping', ping), host.sendPings({ pings: [ping, ping] })]);
    await host.emit('ping', ping);

    expect(await countPings(host)).toBe(1);
  });

  it('is refused from the trip’s rider', async () => {
    const { rider, trip } = await aTripInProgress();

    const sending = rider.emit('ping', aPing(trip, koramangala));

    await expect(sending).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is not stored from another driver, even in one batch with the trip’s own', async () => {
    const { host, ride } = await aStartedRide();
    const stranger = await anOnlineDriver();
    const ping = aPing(ride, koramangala);

    await Promise.allSettled([host.emit('ping', ping), stranger.emit('ping', ping)]);

    expect(await countPings(stranger)).toBe(0);
  });

  it('is refused with the name of a field that makes no sense', async () => {
    const { driver, trip } = await aTripInProgress();

    const sending = driver.emit('ping', aPing(trip, { lat: 200, lon: 77 }));

    await expect(sending).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining('lat'),
    });
  });

  it('is acknowledged, and not kept, once its carpool ride has ended', async () => {
    const { host, ride } = await aStartedRide();
    const pings = await pingsAlong(ride, 5);
    await host.completeRide({ id: ride.id });

    await host.sendPings({ pings });

    expect(await countPings(host)).toBe(0);
  });

  it('is acknowledged from a driver who has since cancelled', async () => {
    const { driver, trip } = await anAssignedTrip();
    await driver.cancelTaxiTrip({ id: trip.id });

    expect(await pingFrom(driver, koramangala, trip.id)).toEqual({ offer: null });
  });

  it('is kept when another in its batch names an unknown trip', async () => {
    const { host, ride } = await aStartedRide();
    const unknown = aPing({ id: crypto.randomUUID() }, koramangala);

    await host.sendPings({ pings: [unknown, aPing(ride, koramangala)] });

    expect(await countPings(host)).toBe(1);
  });

  it('is kept when another in its batch makes no sense', async () => {
    const { host, ride } = await aStartedRide();
    const senseless = aPing(ride, { lat: 200, lon: 77 }, 5);

    await host.sendPings({ pings: [senseless, aPing(ride, koramangala)] });

    expect(await countPings(host)).toBe(1);
  });

  it('is refused when nothing in its batch makes sense', async () => {
    const { host, ride } = await aStartedRide();

    const sending = host.sendPings({ pings: [aPing(ride, { lat: 200, lon: 77 })] });

    await expect(sending).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('is written by a flush, as when the server closes', async () => {
    const { host, ride } = await aStartedRide();
    const writer = createPingWriter(db, 1000);
    const fix = { ...koramangala, atMs: 0, heading: null, accuracyM: 5, mocked: false };
    const caller = await identifyCaller(server.ctx, host.token);
    void writer.write([{ ...fix, ...caller, tripId: ride.id }]);

    await writer.flush();

    expect(await countPings(host)).toBe(1);
  });

  it('can be erased with the rest of its sender’s', async () => {
    const { driver, trip } = await aTripInProgress();
    await driver.sendPings({ pings: await pingsAlong(trip, 5) });

    await db.transaction((tx) => erasePingsAndChats(tx, driver.id));

    expect(await countPings(driver)).toBe(0);
  });
});

describe('the car on the rider’s map', () => {
  it('never goes back in time when pings come late', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    const pings = await pingsAlong(trip, 31);

    await driver.sendPings({ pings: [...pings.slice(0, 10), ...pings.slice(20, 30)] });
    await Promise.all(pings.toReversed().map((ping) => driver.emit('ping', ping)));

    await rider.hears('driver:location', { at: await driveTo(driver, trip, along(trip, 2000)) });
    const times = rider.heard('driver:location').map(({ at }) => at);
    expect(times).toEqual(times.toSorted());
  });

  it.each([
    ['(0, 0)', { lat: 0, lon: 0 }],
    ['another city', mysuru],
    ['a mocked position', { ...northOf(koramangala, 100), mocked: true }],
    ['a very vague fix', { ...northOf(koramangala, 100), accuracyM: 1500 }],
  ])('stays put for a ping from %s', async (_name, flaw) => {
    const { rider, driver, trip } = await aTripInProgress();
    const at = await driveTo(driver, trip, koramangala);
    await clock.advance({ seconds: 5 });

    await driver.emit('ping', { ...aPing(trip, koramangala), ...flaw });

    expect((await rider.getTracking({ tripId: trip.id })).location).toMatchObject({ at });
  });

  it('is dated by the server when the phone’s clock is ten minutes fast', async () => {
    const { rider, driver, trip } = await aTripInProgress();

    await driver.emit('ping', aPing(trip, koramangala, -600));

    const { location } = await rider.getTracking({ tripId: trip.id });
    expect(location?.at).toBe(clock.now().toISOString());
  });
});

describe('a waiting driver’s ping', () => {
  it('keeps them in line for offers', async () => {
    const driver = await anOnlineDriver();
    await clock.advance({ minutes: 10 });

    await pingFrom(driver, koramangala);

    const { trip } = await aRequestedTrip();
    expect(await driver.hears('request:offer')).toMatchObject({ tripId: trip.id });
  });

  it('does not keep them in line when it was delivered minutes late', async () => {
    const driver = await anOnlineDriver();
    await clock.advance({ minutes: 10 });

    await driver.emit('ping', { ...aPing(driver, koramangala, 300), tripId: null });

    await aRequestedTrip();
    expect(await driver.getDriverState()).toMatchObject({ offer: null });
  });

  it('is answered with their open offer', async () => {
    const { driver, trip } = await anOfferedTrip();

    expect((await pingFrom(driver, koramangala)).offer).toMatchObject({ tripId: trip.id });
  });
});
