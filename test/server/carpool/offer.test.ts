import { istParts } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  aBookedSeat,
  anApprovedUser,
  anOfferedRide,
  approvePending,
  aRideOffer,
  aUser,
  aVerifier,
  dayOf,
  hebbal,
  inMinutes,
  journey,
  koramangala,
  mandya,
  mgRoad,
  mysuru,
  offerRide,
  resetServer,
  server,
  sendRc,
} from '../harness';

beforeEach(resetServer);

describe('publishing', () => {
  it('opens a ride with all its seats', async () => {
    const { ride } = await anOfferedRide();

    expect(ride).toMatchObject({ status: 'open', seatsTotal: 3, seatsLeft: 3 });
  });

  it('refuses an unverified user', async () => {
    const { vehicle } = await anApprovedUser();

    await expect(
      offerRide(await aUser(), { departAt: inMinutes(60), vehicleId: vehicle.id }),
    ).rejects.toMatchObject({ status: 403, code: 'not_verified' });
  });

  it('refuses someone else’s vehicle', async () => {
    const { vehicle } = await anApprovedUser();

    await expect(anOfferedRide({ vehicleId: vehicle.id })).rejects.toMatchObject({
      code: 'vehicle_not_approved',
    });
  });

  it('keeps the driver’s seat back', async () => {
    const host = await anApprovedUser({ vehicle: { seats: 5 } });

    await expect(offerRide(host, { departAt: inMinutes(60), seatsTotal: 5 })).rejects.toMatchObject(
      { code: 'too_many_seats' },
    );
  });

  it.each([10_000, 90_000])('refuses %i paise a seat to Mysuru', async (pricePerSeatPaise) => {
    await expect(anOfferedRide({ pricePerSeatPaise })).rejects.toMatchObject({
      code: 'price_out_of_range',
    });
  });

  it('refuses a departure in the past', async () => {
    await expect(anOfferedRide({ departAt: inMinutes(-1) })).rejects.toMatchObject({
      code: 'departure_past',
    });
  });

  it('publishes once when sent twice with one key', async () => {
    const host = await anApprovedUser();
    const publish = () =>
      host.offerRide(aRideOffer(host, { departAt: inMinutes(60) }), { idempotencyKey: 'once' });

    const [first, second] = await Promise.all([publish(), publish()]);

    expect(second).toEqual(first);
  });
});

describe('overlapping', () => {
  it('refuses a ride that leaves a second before the last one arrives', async () => {
    const { host, ride } = await anOfferedRide();
    const departAt = addSeconds(ride.departAt, ride.durationS - 1).toISOString();

    await expect(offerRide(host, { departAt })).rejects.toMatchObject({ code: 'ride_overlaps' });
  });

  it('allows a ride that leaves as the last one arrives', async () => {
    const { host, ride } = await anOfferedRide();
    const departAt = addSeconds(ride.departAt, ride.durationS).toISOString();

    expect(await offerRide(host, { departAt })).toMatchObject({ status: 'open' });
  });

  it('frees the time of a cancelled ride', async () => {
    const { host, ride } = await anOfferedRide();
    await host.cancelRide({ id: ride.id });

    expect(await offerRide(host, { departAt: ride.departAt })).toMatchObject({ status: 'open' });
  });
});

describe('repeats and returns', () => {
  it('repeats on the chosen weekdays', async () => {
    const { host } = await anOfferedRide({ repeat: { weekdays: [2, 5], weeks: 2 } });

    const { items } = await host.listOfferedRides({ when: 'upcoming' });

    expect(items.map(dayOf)).toEqual(['2027-03-09', '2027-03-12', '2027-03-16', '2027-03-19']);
  });

  it('leaves out the first day when it is not a chosen weekday', async () => {
    const { host } = await anOfferedRide({
      departAt: '2027-03-13T08:00:00+05:30',
      returnAt: '2027-03-13T18:00:00+05:30',
      repeat: { weekdays: [1, 5], weeks: 1 },
    });

    const { items } = await host.listOfferedRides({ when: 'upcoming' });

    expect(items.map(dayOf)).toEqual(['2027-03-15', '2027-03-15', '2027-03-19', '2027-03-19']);
  });

  it('says when it is the return that would overlap', async () => {
    const { host } = await anOfferedRide({ departAt: inMinutes(600) });

    await expect(
      offerRide(host, { departAt: inMinutes(60), returnAt: inMinutes(620) }),
    ).rejects.toMatchObject({ code: 'return_overlaps' });
  });

  it('refuses more upcoming rides than the limit', async () => {
    const { rules } = server.ctx;
    const before = rules.carpool;
    rules.carpool = { ...before, maxUpcomingRides: 2 };
    onTestFinished(() => void (rules.carpool = before));
    const { host } = await anOfferedRide();

    await expect(
      offerRide(host, { departAt: inMinutes(1500), returnAt: inMinutes(2000) }),
    ).rejects.toMatchObject({ code: 'too_many_rides' });
  });

  it('returns through the same stops in reverse', async () => {
    const { host } = await anOfferedRide({
      stops: [hebbal, mgRoad, mandya, mysuru],
      returnAt: inMinutes(600),
    });

    const { items } = await host.listOfferedRides({ when: 'upcoming' });

    expect(items[1].stops).toEqual([mysuru, mandya, mgRoad, hebbal]);
  });

  it('gives each repeat its return, also on the next day', async () => {
    const { host } = await anOfferedRide({
      repeat: { weekdays: [2], weeks: 2 },
      returnAt: inMinutes(24 * 60),
    });

    const { items } = await host.listOfferedRides({ when: 'upcoming' });

    expect(items.map(({ departAt }) => istParts(new Date(departAt)))).toMatchObject([
      { day: 9, hour: 12 },
      { day: 10, hour: 9 },
      { day: 16, hour: 12 },
      { day: 17, hour: 9 },
    ]);
  });

  it('names the date of a repeat that would overlap', async () => {
    const { host } = await anOfferedRide({ departAt: '2027-03-16T12:30:00+05:30' });

    await expect(
      offerRide(host, { departAt: inMinutes(180), repeat: { weekdays: [2], weeks: 4 } }),
    ).rejects.toMatchObject({
      code: 'ride_overlaps',
      message: expect.stringContaining('16 March'),
    });
  });

  it('publishes nothing when one repeat would overlap', async () => {
    const { host } = await anOfferedRide({ departAt: '2027-03-16T12:30:00+05:30' });

    await Promise.allSettled([
      offerRide(host, { departAt: inMinutes(180), repeat: { weekdays: [2], weeks: 4 } }),
    ]);

    expect((await host.listOfferedRides({ when: 'upcoming' })).items).toHaveLength(1);
  });

  it('pages through a month of rides', async () => {
    const { host } = await anOfferedRide({ repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6], weeks: 4 } });
    const { nextCursor } = await host.listOfferedRides({ when: 'upcoming' });

    const { items } = await host.listOfferedRides({ when: 'upcoming', cursor: nextCursor });

    expect(items).toHaveLength(8);
  });
});

describe('planning', () => {
  it('suggests the towns on the way as stops', async () => {
    const host = await anApprovedUser();

    const { suggestedStops } = await host.planRide({ stops: [koramangala, mysuru] });

    expect(suggestedStops).toContainEqual({
      place: expect.objectContaining({ label: 'Mandya' }),
      insertAt: 1,
    });
  });

  it.each(['minPaise', 'suggestedPaise', 'maxPaise'] as const)(
    'gives a %s that can be published',
    async (choice) => {
      const { price } = await (await aUser()).planRide({ stops: [koramangala, mandya, mysuru] });

      const { ride } = await anOfferedRide({ pricePerSeatPaise: price[choice] });

      expect(ride.pricePerSeatPaise).toBe(price[choice]);
    },
  );
});

describe('editing', () => {
  it('lets search find a ride on its new day', async () => {
    const { host, ride } = await anOfferedRide();
    await host.changeRide({ ...ride, departAt: '2027-03-11T08:00:00+05:30' });

    const { items } = await (
      await aUser()
    ).searchRides({ ...journey(koramangala, mysuru), date: '2027-03-11' });

    expect(items).toMatchObject([{ id: ride.id }]);
  });

  it.each([
    ['route', { stops: [koramangala, mysuru] }],
    ['time', { departAt: '2027-03-11T08:00:00+05:30' }],
    ['price', { pricePerSeatPaise: 35_000 }],
  ])('fixes the %s once someone has booked', async (_what, change) => {
    const { host, ride } = await aBookedSeat();

    await expect(host.changeRide({ ...ride, ...change })).rejects.toMatchObject({
      code: 'ride_has_bookings',
    });
  });

  it('tells the passengers of a change of vehicle', async () => {
    const { host, ride, passenger } = await aBookedSeat();
    const { vehicleId } = await sendRc(host);
    await approvePending(await aVerifier(), host);

    await host.changeRide({ ...ride, vehicleId });

    expect(await passenger.notificationKinds()).toContain('ride_vehicle_changed');
  });

  it('reopens a full ride that gains a seat', async () => {
    const { host, ride } = await aBookedSeat({ seats: 3 });

    expect(await host.changeRide({ ...ride, seatsTotal: 4 })).toMatchObject({
      status: 'open',
      seatsLeft: 1,
    });
  });

  it('keeps the seats that are booked', async () => {
    const { host, ride } = await aBookedSeat({ seats: 2 });

    await expect(host.changeRide({ ...ride, seatsTotal: 1 })).rejects.toMatchObject({
      code: 'seats_already_taken',
    });
  });
});
