import { advanceClock } from '@humraah/dev-server/client/http';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  acceptTrip,
  anArrivingTrip,
  anAssignedTrip,
  anOnlineDriver,
  aRequestedTrip,
  aScheduledTrip,
  clock,
  inMinutes,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
  server,
  startTrip,
} from '../harness';

beforeEach(resetServer);

const sentKinds = () => server.sms.sent.map(({ kind }) => kind);

describe('a taxi at the pickup', () => {
  it('is texted to the rider after 20 seconds, with its plate', async () => {
    const { rider, driver } = await anArrivingTrip();

    await clock.advance({ seconds: 20 });

    expect(server.sms.sent).toMatchObject([
      { phone: rider.user.phone, text: expect.stringContaining(driver.vehicle!.plate.slice(-4)) },
    ]);
  });

  it('is not texted while the app still has time to acknowledge it', async () => {
    await anArrivingTrip();

    await clock.advance({ seconds: 19 });

    expect(sentKinds()).toEqual([]);
  });

  it('is not texted once the app has acknowledged it', async () => {
    const { rider } = await anArrivingTrip();
    const { id } = await rider.hears('notification', { needsAcknowledging: true });
    await rider.emit('notification:acknowledge', { id });

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual([]);
  });

  it('is not texted once the rider has read it', async () => {
    const { rider } = await anArrivingTrip();
    await rider.markNotificationsRead({});

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual([]);
  });

  it('cannot be acknowledged by the driver', async () => {
    const { rider, driver } = await anArrivingTrip();
    const { id } = await rider.hears('notification', { needsAcknowledging: true });

    await expect(driver.emit('notification:acknowledge', { id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('is not texted to a rider who has already got in', async () => {
    const { driver, trip } = await anArrivingTrip();
    await startTrip(driver, trip);

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual([]);
  });

  it('is texted once, even if the car leaves and comes back', async () => {
    const { driver, trip } = await anArrivingTrip();
    for (const awayM of [400, 800, 800, 400, 0, 0]) {
      await clock.advance({ seconds: 30 });
      await pingFrom(driver, northOf(koramangala, awayM), trip.id);
    }

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual(['taxi_arrived']);
  });
});

describe('a scheduled taxi', () => {
  it('is texted when it finds a driver', async () => {
    const { trip } = await aScheduledTrip();
    await clock.advance({ minutes: 44, seconds: 50 });
    const driver = await anOnlineDriver();
    await clock.advance({ seconds: 10 });
    await acceptTrip(driver, trip);

    await clock.advance({ seconds: 20 });

    expect(server.sms.sent).toMatchObject([
      { kind: 'driver_found', text: expect.stringContaining('9 Mar, 10:00 am') },
    ]);
  });

  it('is texted when it finds none', async () => {
    await aScheduledTrip();
    await clock.advance({ minutes: 45 });
    await clock.advance({ minutes: 5 });

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual(['no_driver']);
  });

  it.each([51, 600])(
    'is texted within one jump of the dev clock by %i minutes',
    async (minutes) => {
      await aScheduledTrip();

      await advanceClock(server.url, minutes * 60);

      expect(sentKinds()).toEqual(['no_driver']);
    },
  );
});

describe('a taxi for now', () => {
  it('is not texted when it finds a driver', async () => {
    await anAssignedTrip();

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual([]);
  });

  it('is not texted when it finds none', async () => {
    await aRequestedTrip();
    await clock.advance({ minutes: 5 });

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual([]);
  });
});

describe('a cancelled ride', () => {
  it('is texted to its passenger if it was to leave within 12 hours', async () => {
    const { host, ride, passenger } = await aBookedSeat({ ride: { departAt: inMinutes(720) } });
    await host.cancelRide({ id: ride.id });

    await clock.advance({ seconds: 20 });

    expect(server.sms.sent).toMatchObject([
      { phone: passenger.user.phone, kind: 'ride_cancelled' },
    ]);
  });

  it('is not texted if it was to leave later', async () => {
    const { host, ride } = await aBookedSeat({ ride: { departAt: inMinutes(721) } });
    await host.cancelRide({ id: ride.id });

    await clock.advance({ seconds: 20 });

    expect(sentKinds()).toEqual([]);
  });
});
