import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  aCompletedRide,
  aCompletedTrip,
  anAssignedTrip,
  anOfferedRide,
  aRequestedSeat,
  aScheduledTrip,
  aStartedRide,
  aUser,
  bookSeats,
  bookTaxi,
  clock,
  inMinutes,
  offerRide,
  resetServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

async function lastTripOf(person: TestPerson) {
  return (await person.listTrips({ when: 'past' })).items[0];
}

/** A taxi in one hour, a seat in three and a ride of their own in ten. */
async function someoneInThreeRoles() {
  const { host: person, ride } = await anOfferedRide({ departAt: inMinutes(600) });
  const booking = await bookSeats(person, (await anOfferedRide()).ride);
  const taxi = await bookTaxi(person, { scheduledAt: inMinutes(60) });
  return { person, ride, booking, taxi };
}

describe('the list of trips', () => {
  it('is empty for a new user, whatever others have booked', async () => {
    await aScheduledTrip();
    const user = await aUser();

    expect(await user.listTrips()).toEqual({ items: [], nextCursor: null });
  });

  it('puts taxis and carpools together, soonest first', async () => {
    const { person, ride, booking, taxi } = await someoneInThreeRoles();

    expect((await person.listTrips()).items).toMatchObject([
      { id: taxi.id, kind: 'taxi', role: 'rider', status: 'scheduled' },
      { id: booking.id, kind: 'booking', role: 'passenger', status: 'confirmed' },
      { id: ride.id, kind: 'ride', role: 'host', status: 'open' },
    ]);
  });

  it('narrows to one role', async () => {
    const { person, booking } = await someoneInThreeRoles();

    expect((await person.listTrips({ role: 'passenger' })).items).toMatchObject([
      { id: booking.id },
    ]);
  });

  it('drops a trip from upcoming once it is over', async () => {
    const { rider } = await aCompletedTrip();

    expect((await rider.listTrips()).items).toEqual([]);
  });

  it('orders past trips by when they ended, and not by when they were booked for', async () => {
    const rider = await aUser();
    const tomorrows = await bookTaxi(rider, { scheduledAt: inMinutes(24 * 60) });
    await rider.cancelTaxiTrip({ id: tomorrows.id });
    const todays = await bookTaxi(rider, { scheduledAt: inMinutes(60) });
    await clock.advance({ minutes: 1 });
    await rider.cancelTaxiTrip({ id: todays.id });

    const { items } = await rider.listTrips({ when: 'past' });

    expect(items.map(({ id }) => id)).toEqual([todays.id, tomorrows.id]);
  });

  it('shows a driver the rider and the final fare', async () => {
    const { rider, driver, trip } = await aCompletedTrip();

    expect(await lastTripOf(driver)).toMatchObject({
      role: 'driver',
      otherUser: { id: rider.id },
      amountPaise: trip.finalFarePaise,
    });
  });

  it('never holds a phone number', async () => {
    const { rider, driver } = await aCompletedTrip();

    expect(JSON.stringify(await lastTripOf(rider))).not.toContain(driver.user.phone.slice(-10));
  });

  it('shows a cancelled taxi’s fee in place of its fare', async () => {
    const { rider, trip } = await anAssignedTrip();
    await clock.advance({ minutes: 4 });
    await rider.cancelTaxiTrip({ id: trip.id });

    expect(await lastTripOf(rider)).toMatchObject({ status: 'cancelled', amountPaise: 3000 });
  });

  it('shows a host the seats booked and what they earn', async () => {
    const { host } = await aBookedSeat({ seats: 2 });

    expect((await host.listTrips()).items).toMatchObject([{ seats: 2, amountPaise: 54_000 }]);
  });

  it('keeps a booking whose host cancelled', async () => {
    const { host, ride, passenger, booking } = await aBookedSeat();
    await host.cancelRide({ id: ride.id });

    expect(await lastTripOf(passenger)).toMatchObject({ id: booking.id, status: 'cancelled' });
  });

  it('pages through trips of one moment, of two kinds, without a gap or a repeat', async () => {
    const { host } = await anOfferedRide({ departAt: inMinutes(900) });
    const ids = [];
    for (let count = 0; count < 13; count++) {
      const taxi = await bookTaxi(host, { scheduledAt: inMinutes(60) });
      await host.cancelTaxiTrip({ id: taxi.id });
      const ride = await offerRide(host, { departAt: inMinutes(60) });
      await host.cancelRide({ id: ride.id });
      ids.push(taxi.id, ride.id);
    }

    const first = await host.listTrips({ when: 'past' });
    const second = await host.listTrips({ when: 'past', cursor: first.nextCursor ?? '' });

    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  it('refuses a cursor that it did not give', async () => {
    const user = await aUser();

    await expect(user.listTrips({ cursor: 'page-2' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('a trip’s next action', () => {
  it('is to track it while it is live', async () => {
    const { rider } = await anAssignedTrip();

    expect((await rider.listTrips()).items).toMatchObject([{ nextAction: 'track' }]);
  });

  it('is to answer while someone asks for a seat', async () => {
    const { host } = await aRequestedSeat();

    expect((await host.listTrips()).items).toMatchObject([
      { nextAction: 'answer_requests', openRequests: 1 },
    ]);
  });

  it('is to pay while a UPI fare is open', async () => {
    const { rider } = await aCompletedTrip({ paymentMethod: 'upi' });

    expect(await lastTripOf(rider)).toMatchObject({ nextAction: 'pay' });
  });

  it('is to collect until the host marks the cash', async () => {
    const { host } = await aCompletedRide();

    expect(await lastTripOf(host)).toMatchObject({ nextAction: 'collect' });
  });

  it('is to rate once nothing is left to pay', async () => {
    const { host } = await aCompletedRide({ paymentMethod: 'wallet' });

    expect(await lastTripOf(host)).toMatchObject({ nextAction: 'rate' });
  });

  it('is nothing once it is rated', async () => {
    const { rider, trip } = await aCompletedTrip();
    await rider.rateTrip({ tripRef: trip.id, stars: 5 });

    expect(await lastTripOf(rider)).toMatchObject({ nextAction: null });
  });

  it('is nothing once rating has closed', async () => {
    const { rider } = await aCompletedTrip();
    await clock.advance({ days: 7, seconds: 1 });

    expect(await lastTripOf(rider)).toMatchObject({ nextAction: null });
  });
});

describe('live trips', () => {
  it('leave out whatever has not begun', async () => {
    const { person } = await someoneInThreeRoles();

    expect((await person.getLiveTrips()).items).toEqual([]);
  });

  it.each(['rider', 'driver'] as const)('hold an assigned taxi for its %s', async (role) => {
    const taxi = await anAssignedTrip();

    expect((await taxi[role].getLiveTrips()).items).toMatchObject([{ id: taxi.trip.id, role }]);
  });

  it.each(['passenger', 'host'] as const)('hold a started carpool for its %s', async (role) => {
    const carpool = await aStartedRide();

    expect((await carpool[role].getLiveTrips()).items).toMatchObject([
      { rideId: carpool.ride.id, role },
    ]);
  });
});
