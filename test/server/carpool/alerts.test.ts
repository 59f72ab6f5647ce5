import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anOfferedRide,
  aRideOffer,
  aUser,
  clock,
  db,
  hebbal,
  koramangala,
  mandya,
  mysuru,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const alert = { origin: koramangala, destination: mysuru, date: '2027-03-09', seats: 2 };

async function aWaitingPassenger(overrides = {}) {
  const passenger = await aUser();
  await passenger.addRideAlert({ ...alert, ...overrides });
  return passenger;
}

describe('alerts', () => {
  it('tells the passenger when a matching ride is published', async () => {
    const passenger = await aWaitingPassenger();

    const { ride } = await anOfferedRide();

    expect(await passenger.hears('notification')).toMatchObject({
      kind: 'ride_alert',
      trip: { id: ride.id },
    });
  });

  it.each([
    ['going the other way', { stops: [mysuru, koramangala] }],
    ['on another day', { departAt: '2027-03-10T08:00:00+05:30' }],
    ['with too few seats', { seatsTotal: 1 }],
  ])('stays quiet for a ride %s', async (_how, overrides) => {
    const passenger = await aWaitingPassenger();

    await anOfferedRide(overrides);

    expect(await passenger.notificationKinds()).toEqual([]);
  });

  it('lists only the alerts that a ride fits, when asked about that ride', async () => {
    const passenger = await aUser();
    const fitting = await passenger.addRideAlert(alert);
    await passenger.addRideAlert({ ...alert, date: '2027-03-10' });
    await passenger.addRideAlert({ ...alert, destination: hebbal });
    const { ride } = await anOfferedRide();

    const { items } = await passenger.listRideAlerts({ rideId: ride.id });

    expect(items).toEqual([fitting]);
  });

  it('stays quiet once removed', async () => {
    const passenger = await aUser();
    await passenger.removeRideAlert(await passenger.addRideAlert(alert));

    await anOfferedRide();

    expect(await passenger.notificationKinds()).toEqual([]);
  });

  it('keeps one alert for a search that is saved twice', async () => {
    const passenger = await aWaitingPassenger();

    await passenger.addRideAlert(alert);

    expect((await passenger.listRideAlerts()).items).toHaveLength(1);
  });
});

describe('an alert for the day after a ride leaves', () => {
  const departAt = '2027-03-12T23:30:00+05:30';

  it('fires if the car reaches the passenger after midnight', async () => {
    const passenger = await aWaitingPassenger({ origin: mandya, date: '2027-03-13' });

    await anOfferedRide({ departAt });

    expect(await passenger.notificationKinds()).toEqual(['ride_alert']);
  });

  it('stays quiet if the car reaches them before midnight', async () => {
    const passenger = await aWaitingPassenger({ date: '2027-03-13' });

    await anOfferedRide({ departAt });

    expect(await passenger.notificationKinds()).toEqual([]);
  });
});

describe('seats that come free', () => {
  it('fire an alert when a passenger cancels', async () => {
    const { passenger, booking } = await aBookedSeat({ seats: 3 });
    const waiting = await aWaitingPassenger();

    await passenger.cancelBooking({ id: booking.id });

    expect(await waiting.notificationKinds()).toEqual(['ride_alert']);
  });

  it('fire an alert when the host adds them', async () => {
    const { host, ride } = await anOfferedRide({ seatsTotal: 1 });
    const waiting = await aWaitingPassenger();

    await host.changeRide({ id: ride.id, ...aRideOffer(host, { departAt: ride.departAt }) });

    expect(await waiting.notificationKinds()).toEqual(['ride_alert']);
  });

  it('do not fire an alert that the ride already had room for', async () => {
    const { passenger, booking } = await aBookedSeat();
    const waiting = await aWaitingPassenger();

    await passenger.cancelBooking({ id: booking.id });

    expect(await waiting.notificationKinds()).toEqual([]);
  });

  it('are not announced to the passenger who gave them up', async () => {
    const { passenger, booking } = await aBookedSeat({ seats: 3 });
    await passenger.addRideAlert(alert);

    await passenger.cancelBooking({ id: booking.id });

    expect(await passenger.notificationKinds()).not.toContain('ride_alert');
  });

  it('are not announced while the last alert about that ride is unread', async () => {
    const waiting = await aWaitingPassenger();
    const { passenger, booking } = await aBookedSeat({ seats: 3 });

    await passenger.cancelBooking({ id: booking.id });

    expect(await waiting.notificationKinds()).toEqual(['ride_alert']);
  });
});

describe('a ride that fits sixty alerts', () => {
  beforeEach(async () => {
    await Promise.all(Array.from({ length: 60 }, () => aWaitingPassenger()));
  });

  const countAlerts = () =>
    db.one(
      "SELECT count(*) AS sent, count(DISTINCT user_id) AS people FROM notifications WHERE kind = 'ride_alert'",
    );

  it('tells each person once', async () => {
    await anOfferedRide();

    await clock.advance({ seconds: 0 });

    expect(await countAlerts()).toEqual({ sent: 60, people: 60 });
  });
});
