import { advanceClock } from '@humraah/dev-server/client/http';
import { beforeEach, expect, it } from 'vitest';
import {
  airport,
  anOnlineDriver,
  anOrder,
  aScheduledTrip,
  aTripInProgress,
  bookTaxi,
  clock,
  inMinutes,
  koramangala,
  resetServer,
  server,
} from '../harness';

beforeEach(resetServer);

it('says that the search begins fifteen minutes before the pickup', async () => {
  const { trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  expect(trip).toMatchObject({ status: 'scheduled', dispatchAt: inMinutes(45) });
});

it('does not search a second early', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  await clock.advance({ minutes: 44, seconds: 59 });

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'scheduled' });
});

it('offers the trip fifteen minutes before the pickup', async () => {
  const { trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });
  await clock.advance({ minutes: 44, seconds: 59 });
  const driver = await anOnlineDriver();

  await clock.advance({ seconds: 1 });

  expect(await driver.hears('request:offer')).toMatchObject({
    tripId: trip.id,
    scheduledAt: trip.scheduledAt,
  });
});

it('tells the rider when five minutes of searching find nobody', async () => {
  const { rider } = await aScheduledTrip({ scheduledAt: inMinutes(60) });
  await clock.advance({ minutes: 45 });

  await clock.advance({ minutes: 5 });

  expect(await rider.notificationKinds()).toEqual(['no_driver']);
});

it('finds nobody when the dev clock jumps over the whole search', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  await advanceClock(server.url, 51 * 60);

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'no_driver' });
});

it('still searches for five minutes after an outage that ends before the pickup', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  await clock.advance({ minutes: 51 });

  expect((await rider.getTaxiTrip({ id: trip.id })).search).toMatchObject({ endsAt: inMinutes(5) });
});

it('searches on time while the rider is on another trip', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(20) });
  await aTripInProgress({ rider });

  await clock.advance({ minutes: 5 });

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'requested' });
});

it('sends no car for a pickup that passed hours ago during an outage', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  await clock.advance({ hours: 4 });

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'no_driver' });
});

it('refuses a scheduled trip that begins before another has ended', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  const booking = bookTaxi(rider, { scheduledAt: inMinutes(59 + trip.durationS / 60) });

  await expect(booking).rejects.toMatchObject({ code: 'trips_overlap' });
});

it('books a scheduled trip that begins just after another', async () => {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(60) });

  const next = await bookTaxi(rider, {
    scheduledAt: inMinutes(60 + Math.ceil(trip.durationS / 60)),
  });

  expect(next.status).toBe('scheduled');
});

it('changes the stops, class and method of a scheduled trip', async () => {
  const { rider, trip } = await aScheduledTrip();
  const changes = {
    stops: [koramangala, airport],
    vehicleClass: 'suv' as const,
    paymentMethod: 'upi' as const,
  };
  const order = await anOrder(rider, { ...changes, scheduledAt: inMinutes(60) });

  expect(await rider.changeTaxiTrip({ id: trip.id, ...order })).toMatchObject({
    id: trip.id,
    ...changes,
  });
});

it('moves the search with a changed pickup time', async () => {
  const { rider, trip } = await aScheduledTrip();
  const order = await anOrder(rider, { scheduledAt: inMinutes(120) });

  const changed = await rider.changeTaxiTrip({ id: trip.id, ...order });

  expect(changed.dispatchAt).toBe(inMinutes(105));
});

it('searches at once when a scheduled trip is changed to now', async () => {
  const { rider, trip } = await aScheduledTrip();
  const driver = await anOnlineDriver();

  await rider.changeTaxiTrip({ id: trip.id, ...(await anOrder(rider)) });

  expect(await driver.hears('request:offer')).toMatchObject({ tripId: trip.id, scheduledAt: null });
});

it('keeps the trip as it was when a change is refused', async () => {
  const { rider, trip } = await aScheduledTrip();
  const order = await anOrder(rider, { scheduledAt: inMinutes(120), paymentMethod: 'wallet' });

  await expect(rider.changeTaxiTrip({ id: trip.id, ...order })).rejects.toMatchObject({
    code: 'wallet_short',
  });

  expect(await rider.getTaxiTrip({ id: trip.id })).toEqual(trip);
});
