import { advanceClock } from '@humraah/dev-server/client/http';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aUser,
  anUntrackedRide,
  bookSeats,
  bookTaxi,
  clock,
  koramangala,
  mysuru,
  northOf,
  resetServer,
  server,
  whitefield,
} from '../harness';
import {
  aCommuter,
  aHost,
  at,
  EVERY_DAY,
  expectNothingBroken,
  offerCommuteRide,
  sweep,
} from './builders';

beforeEach(resetServer);
afterEach(expectNothingBroken);

describe('taking a seat', () => {
  it('has booked every leg that has a ride when the commute is answered', async () => {
    await aHost({ repeat: { weekdays: EVERY_DAY, weeks: 2 } });

    const { commute } = await aCommuter({ weekdays: EVERY_DAY });

    expect(commute.legs.map(({ seat }) => seat?.isConfirmed)).toEqual(Array(7).fill(true));
  });

  it('takes a ride that is published later', async () => {
    const { booking } = await aCommuter();
    const { ride } = await aHost();

    await sweep();

    expect(await booking()).toMatchObject({ rideId: ride.id, status: 'confirmed' });
  });

  it('takes a seat that another passenger gives up', async () => {
    const { ride } = await aHost({ seatsTotal: 1 });
    const other = await aUser();
    const { id } = await bookSeats(other, ride);
    const { leg } = await aCommuter();
    await sweep();

    await other.cancelBooking({ id });
    await sweep();

    expect((await leg()).status).toBe('seat');
  });

  it('gives the seats of a new ride to those who have waited longest', async () => {
    const commuters = [await aCommuter(), await aCommuter(), await aCommuter()];
    await aHost({ seatsTotal: 2 });

    await sweep();

    const legs = await Promise.all(commuters.map(({ leg }) => leg()));
    expect(legs.map(({ status }) => status)).toEqual(['seat', 'seat', 'looking']);
  });

  it('passes a seat on when the first in line cannot pay for it', async () => {
    await aCommuter({ paymentMethod: 'wallet' });
    const second = await aCommuter();
    await aHost({ seatsTotal: 1 });

    await sweep();

    expect((await second.leg()).status).toBe('seat');
  });

  it.each([
    ['11:29', 'looking'],
    ['11:30', 'seat'],
    ['12:30', 'seat'],
    ['12:31', 'looking'],
  ])('leaves a leg at noon with a ride that passes at %s as %s', async (time, status) => {
    await aHost({ departAt: at(time) });

    const { commute } = await aCommuter();

    expect(commute.legs[0].status).toBe(status);
  });

  it('says so when the only seats cost more than the limit', async () => {
    await aHost();

    const { commute } = await aCommuter({ maxSeatPricePaise: 5900 });

    expect(commute.legs[0]).toMatchObject({ bookingId: null, obstacle: 'seats_cost_more' });
  });

  it('goes on to the next ride when the best one is not open to the passenger', async () => {
    await aHost({ verifiedOnly: true });
    const { ride } = await aHost({ departAt: at('12:20') });

    const { booking } = await aCommuter();

    expect((await booking()).rideId).toBe(ride.id);
  });
});

describe('a commute that is read before the next sweep', () => {
  it('has a seat on the ride that was just published', async () => {
    const { passenger, commute } = await aCommuter();
    await aHost();

    const { legs } = await passenger.getCommute({ id: commute.id });

    expect(legs[0].status).toBe('seat');
  });

  it('has a taxi for the seat that was just cancelled', async () => {
    const { host, ride } = await aHost();
    const { passenger, commute } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:30'));
    await host.cancelRide({ id: ride.id });

    const { legs } = await passenger.getCommute({ id: commute.id });

    expect(legs[0].status).toBe('taxi');
  });
});

describe('choosing among rides', () => {
  const aWalkAway = [northOf(koramangala, 1200), whitefield];

  async function aPastRide() {
    const { host, passenger, booking } = await anUntrackedRide({ ride: { departAt: at('09:10') } });
    return {
      host,
      passenger,
      rate: (stars: number) => passenger.rateTrip({ tripRef: booking.id, stars }),
    };
  }

  it('prefers the least walking', async () => {
    await aHost({ stops: aWalkAway });
    const { ride } = await aHost({ departAt: at('12:20') });

    const { booking } = await aCommuter();

    expect((await booking()).rideId).toBe(ride.id);
  });

  it('prefers instant booking to less walking', async () => {
    await aHost({ instantBook: false });
    const { ride } = await aHost({ stops: aWalkAway });

    const { booking } = await aCommuter();

    expect((await booking()).rideId).toBe(ride.id);
  });

  it('prefers a host whom the passenger liked to instant booking', async () => {
    const { host, passenger, rate } = await aPastRide();
    await rate(4);
    await aHost();
    const ride = await offerCommuteRide(host, { departAt: at('12:00'), instantBook: false });

    const { booking } = await aCommuter({}, passenger);

    expect((await booking()).rideId).toBe(ride.id);
  });

  it('never takes a host whom the passenger gave two stars', async () => {
    const { host, passenger, rate } = await aPastRide();
    await rate(2);
    await offerCommuteRide(host, { departAt: at('12:00') });

    const { commute } = await aCommuter({}, passenger);

    expect(commute.legs[0].bookingId).toBeNull();
  });

  it('gives up the seats with a host once the passenger gives them two stars', async () => {
    const { host, passenger, rate } = await aPastRide();
    await offerCommuteRide(host, { departAt: at('12:00') });
    const { leg } = await aCommuter({}, passenger);

    await rate(2);
    await sweep();

    expect((await leg()).bookingId).toBeNull();
  });
});

describe('a request', () => {
  it('is followed by the next ride when it is rejected', async () => {
    const { host } = await aHost({ instantBook: false });
    const { ride } = await aHost({ instantBook: false, departAt: at('12:15') });
    const { booking } = await aCommuter();

    await host.rejectBooking({ id: (await booking()).id });
    await sweep();

    expect((await booking()).rideId).toBe(ride.id);
  });

  it('is followed by the next ride when it expires', async () => {
    await aHost({ instantBook: false });
    const { ride } = await aHost({ instantBook: false, departAt: at('12:15') });
    const { booking } = await aCommuter();

    await clock.advance({ hours: 2 });

    expect((await booking()).rideId).toBe(ride.id);
  });

  it('expires at its own moment when the development clock skips past it', async () => {
    await aHost({ instantBook: false, departAt: at('12:00', 1) });
    await aHost({ instantBook: false, departAt: at('12:15', 1) });
    const { leg } = await aCommuter({ weekdays: [3] });

    await advanceClock(server.url, 5 * 3600);

    expect((await leg()).bookingId).toBeNull();
  });

  it('never goes again to a host who has refused one', async () => {
    const { host } = await aHost({ instantBook: false });
    const { booking, leg } = await aCommuter({ weekdays: [2, 3] });
    await host.rejectBooking({ id: (await booking()).id });

    await offerCommuteRide(host, { departAt: at('12:00', 1) });
    await sweep();

    expect((await leg(1)).bookingId).toBeNull();
  });

  it('that expired is followed by a seat once the host makes the passenger a regular', async () => {
    const { host } = await aHost({ instantBook: false });
    const { passenger, leg } = await aCommuter();
    await clock.advance({ hours: 2 });

    await host.addRegular({ id: passenger.id });
    await sweep();

    expect((await leg()).seat?.isConfirmed).toBe(true);
  });

  it('is not sent to a host who has two more of them than seats', async () => {
    for (let count = 0; count < 4; count++) await aCommuter();
    const { host, ride } = await aHost({ instantBook: false, seatsTotal: 1 });

    await sweep();

    expect((await host.listRideBookings({ id: ride.id })).items).toHaveLength(3);
  });
});

describe('a trip that the passenger books by hand', () => {
  it('becomes the leg’s seat when the commute is made from it', async () => {
    const passenger = await aUser();
    const { id } = await bookSeats(passenger, (await aHost()).ride);

    const { commute } = await aCommuter({}, passenger);

    expect(commute.legs[0].bookingId).toBe(id);
  });

  it('becomes the leg’s taxi when it makes the same journey', async () => {
    const { passenger, leg } = await aCommuter();

    const { id } = await bookTaxi(passenger, {
      stops: [koramangala, whitefield],
      scheduledAt: at('11:45'),
    });
    await sweep();

    expect((await leg()).taxiTripId).toBe(id);
  });

  it('goes to only one of two legs that it lies between', async () => {
    const { passenger, leg } = await aCommuter();
    const later = await aCommuter({ leaveAt: '13:00' }, passenger);

    await bookTaxi(passenger, { stops: [koramangala, whitefield], scheduledAt: at('12:20') });
    await sweep();

    expect([(await leg()).obstacle, (await later.leg()).obstacle]).toContain('other_plans');
  });

  it.each([
    [true, 'seat'],
    [false, 'taxi'],
  ])(
    'with instant booking %s, leaves a leg that had booked a taxi by itself with the %s',
    async (instantBook, status) => {
      const { passenger, leg } = await aCommuter({ fallback: 'taxi' });
      await clock.advanceTo(at('11:15'));

      await bookSeats(passenger, (await aHost({ instantBook })).ride);
      await sweep();

      expect((await leg()).status).toBe(status);
    },
  );

  it('keeps the leg from booking when it goes elsewhere at that time', async () => {
    const passenger = await aUser();
    await bookTaxi(passenger, { stops: [koramangala, mysuru], scheduledAt: at('11:00') });
    await aHost();

    const { commute } = await aCommuter({}, passenger);

    expect(commute.legs[0]).toMatchObject({ bookingId: null, obstacle: 'other_plans' });
  });

  it('replaces the leg’s taxi when the passenger cancels that for it', async () => {
    const { passenger, leg, taxi } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:15'));
    const { id } = await bookSeats(passenger, (await aHost()).ride);

    await passenger.cancelTaxiTrip({ id: (await taxi()).id, reason: 'other' });
    await sweep();

    expect(await leg()).toMatchObject({ bookingId: id, taxiTripId: null });
  });
});
