import { advanceClock } from '@humraah/dev-server/client/http';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { runUpFee } from '../../steps/money';
import {
  acceptTrip,
  anApprovedUser,
  anOnlineDriver,
  aUser,
  clock,
  resetServer,
  server,
  startTrip,
} from '../harness';
import { aCommuter, aHost, at, EVERY_DAY, expectNothingBroken, sweep } from './builders';

beforeEach(resetServer);
afterEach(expectNothingBroken);

describe('a leg with no seat', () => {
  it('is still looking 46 minutes before', async () => {
    const { leg } = await aCommuter({ fallback: 'taxi' });

    await clock.advanceTo(at('11:14'));

    expect((await leg()).status).toBe('looking');
  });

  it('asks by default, with the taxi’s fare', async () => {
    const { passenger, leg } = await aCommuter();

    await clock.advanceTo(at('11:15'));

    expect((await passenger.listNotifications()).items).toMatchObject([
      { kind: 'commute_no_seat', values: { amountPaise: (await leg()).taxiFarePaise } },
    ]);
  });

  it('books one taxi, at the fare that it asked about, however often the answer is tapped', async () => {
    const { passenger, legId, leg } = await aCommuter();
    await clock.advanceTo(at('11:15'));

    await Promise.all([passenger.bookLegTaxi({ id: legId }), passenger.bookLegTaxi({ id: legId })]);

    const { items } = await passenger.listTrips({ when: 'upcoming' });
    expect(items).toMatchObject([{ kind: 'taxi', amountPaise: (await leg()).taxiFarePaise }]);
  });

  it('still takes an instant seat while it is asking', async () => {
    const { leg } = await aCommuter();
    await clock.advanceTo(at('11:20'));

    await aHost();
    await sweep();

    expect(await leg()).toMatchObject({ status: 'seat', question: null });
  });

  it('schedules a Mini for its time if the passenger chose that', async () => {
    const { taxi } = await aCommuter({ fallback: 'taxi', maxTaxiFarePaise: 50_000 });

    await clock.advanceTo(at('11:15'));

    expect(await taxi()).toMatchObject({
      status: 'scheduled',
      vehicleClass: 'mini',
      scheduledAt: at('12:00'),
    });
  });

  it('asks instead when the Mini is above the limit', async () => {
    const { leg } = await aCommuter({ fallback: 'taxi', maxTaxiFarePaise: 10_000 });

    await clock.advanceTo(at('11:15'));

    expect(await leg()).toMatchObject({ taxiTripId: null, question: 'above_limit' });
  });

  it('withdraws an unanswered request before it books the taxi', async () => {
    await aHost({ instantBook: false });
    await clock.advanceTo(at('11:00'));
    const { leg } = await aCommuter({ fallback: 'taxi' });

    await clock.advanceTo(at('11:15'));

    expect(await leg()).toMatchObject({ bookingId: null, taxiTripId: expect.any(String) });
  });

  it('asks again, and books nothing, when its taxi finds no driver', async () => {
    const { leg } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:45'));

    await clock.advanceTo(at('11:51'));

    expect(await leg()).toMatchObject({ taxiTripId: null, question: 'no_driver' });
  });

  it('takes a seat that turned up meanwhile when its taxi finds no driver', async () => {
    const { leg } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:45'));
    await aHost({ departAt: at('12:15') });
    await sweep();

    await clock.advanceTo(at('11:51'));

    expect((await leg()).status).toBe('seat');
  });

  it('sends no taxi when its time passed during an outage', async () => {
    const { passenger } = await aCommuter({ fallback: 'taxi' });

    await clock.advanceTo(at('14:00'));

    expect(await passenger.notificationKinds()).toEqual([]);
  });

  it('still gets its taxi when the development clock skips past its time', async () => {
    const { passenger } = await aCommuter({ fallback: 'taxi' });

    await advanceClock(server.url, 5 * 3600);

    expect(await passenger.notificationKinds()).toEqual(['no_driver', 'commute_taxi']);
  });

  it('leaves dues off the bill of the taxi that it books by itself', async () => {
    const passenger = await aUser();
    const owed = await anApprovedUser();
    await runUpFee(server.url, passenger, owed);
    const { taxi } = await aCommuter({ fallback: 'taxi' }, passenger);
    await clock.advanceTo(at('11:45'));
    const driver = await anOnlineDriver();
    await sweep();
    const trip = await taxi();
    await acceptTrip(driver, trip);
    await startTrip(driver, trip);

    const { bill } = await driver.endTaxiTrip({ id: trip.id });

    expect(bill?.duesPaise).toBe(0);
  });
});

describe('a host who cancels in the last 45 minutes', () => {
  it('is replaced by another seat if one fits', async () => {
    const { host, ride } = await aHost();
    const { booking } = await aCommuter({ fallback: 'taxi' });
    const other = await aHost({ departAt: at('12:10') });
    await clock.advanceTo(at('11:50'));

    await host.cancelRide({ id: ride.id });
    await sweep();

    expect((await booking()).rideId).toBe(other.ride.id);
  });

  it('is otherwise replaced by a taxi, at once if it is too late to schedule', async () => {
    const { host, ride } = await aHost();
    const { taxi } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:50'));

    await host.cancelRide({ id: ride.id });
    await sweep();

    expect((await taxi()).status).toBe('requested');
  });
});

describe('a host who reports the passenger absent before the pickup time', () => {
  it('is replaced as if they had cancelled', async () => {
    const { host, ride } = await aHost();
    const { booking, leg } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:35'));
    await host.startRide({ id: ride.id });

    await host.markNotPickedUp({ id: (await booking()).id });
    await sweep();

    expect((await leg()).status).toBe('taxi');
  });
});

describe('a late host', () => {
  async function aLateHost() {
    const hosting = await aHost();
    const commuter = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('12:16'));
    return { ...hosting, ...commuter };
  }

  it('leads to a question, and the seat is kept', async () => {
    const { leg } = await aLateHost();

    expect(await leg()).toMatchObject({ status: 'seat', question: 'host_late', taxiTripId: null });
  });

  it('is asked about once', async () => {
    const { passenger } = await aLateHost();

    await clock.advance({ minutes: 5 });

    const kinds = await passenger.notificationKinds();
    expect(kinds.filter((kind) => kind === 'commute_host_late')).toHaveLength(1);
  });

  it('leads to no taxi even by cancelling', async () => {
    const { host, ride, leg } = await aLateHost();

    await host.cancelRide({ id: ride.id });
    await sweep();

    expect(await leg()).toMatchObject({ status: 'asking', taxiTripId: null });
  });

  it('loses the passenger who answers with a taxi', async () => {
    const { host, ride, passenger, legId } = await aLateHost();
    await host.startRide({ id: ride.id });

    const { legs } = await passenger.bookLegTaxi({ id: legId });

    expect(legs[0]).toMatchObject({ bookingId: null, taxiTripId: expect.any(String) });
  });
});

describe('missed legs', () => {
  async function aCommuterWho(days: ('misses' | 'rides')[]) {
    const { host } = await aHost({ repeat: { weekdays: EVERY_DAY, weeks: 1 } });
    const commuter = await aCommuter({ weekdays: EVERY_DAY });
    for (const [day, deed] of days.entries()) {
      await clock.advanceTo(at('12:00', day));
      const { id, rideId } = await commuter.booking();
      await host.startRide({ id: rideId });
      if (deed === 'misses') await host.markNotPickedUp({ id });
      await host.completeRide({ id: rideId });
      await sweep();
    }
    return commuter;
  }

  it('pause the commute when two come in a row', async () => {
    const { reload } = await aCommuterWho(['misses', 'misses']);

    expect((await reload()).pause).toMatchObject({ reason: 'missed', until: null });
  });

  it('give up the rest of the week’s seats with that pause', async () => {
    const { passenger } = await aCommuterWho(['misses', 'misses']);

    expect((await passenger.listTrips({ when: 'upcoming' })).items).toEqual([]);
  });

  it('do not pause it when a ride comes between them', async () => {
    const { reload } = await aCommuterWho(['misses', 'rides', 'misses']);

    expect((await reload()).pause).toBeNull();
  });

  it('add nothing to what the ridden legs have saved', async () => {
    const { commute, reload } = await aCommuterWho(['rides', 'misses']);

    expect((await reload()).savedPaise).toBe(commute.legs[0].taxiFarePaise - 6000);
  });
});
