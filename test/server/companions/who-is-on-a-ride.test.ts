import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anOfferedRide,
  anUntrackedRide,
  aUser,
  bookSeats,
  inMinutes,
  offerRide,
  resetServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

describe('a host’s profile', () => {
  async function profileOf(host: TestPerson) {
    const { id } = await offerRide(host, { departAt: inMinutes(1440) });
    return (await aUser()).getHostProfile({ id });
  }

  it('gives the rides given and the month of joining', async () => {
    const { host } = await anUntrackedRide();

    expect(await profileOf(host)).toMatchObject({ ridesGiven: 1, memberSince: '2027-03-01' });
  });

  it('does not count a ride that had no passenger', async () => {
    const { host, ride } = await anOfferedRide({ departAt: inMinutes(10) });
    await host.startRide({ id: ride.id });
    await host.completeRide({ id: ride.id });

    expect((await profileOf(host)).ridesGiven).toBe(0);
  });

  it('shows a passenger’s comment without their name or the day', async () => {
    const { host, passenger, booking } = await anUntrackedRide();

    await passenger.rateTrip({ tripRef: booking.id, stars: 5, comment: 'On time.' });

    expect((await profileOf(host)).comments).toEqual([
      { stars: 5, comment: 'On time.', month: '2027-03-01' },
    ]);
  });

  it.each(['Ring her on 98450 12345', 'नंबर ९८४५०१२३४५', 'Cheaper at www.example.org'])(
    'leaves out the comment "%s"',
    async (comment) => {
      const { host, passenger, booking } = await anUntrackedRide();

      await passenger.rateTrip({ tripRef: booking.id, stars: 5, comment });

      expect((await profileOf(host)).comments).toEqual([]);
    },
  );
});

describe('the others on a ride', () => {
  async function aRideForTwo() {
    const seat = await aBookedSeat({ ride: { departAt: inMinutes(10) } });
    await bookSeats(await aUser({ name: 'Sneha Pillai', idVerified: true }), seat.ride, {
      seats: 2,
    });
    return seat;
  }

  it('have only a rating, a tick and their seats before it starts', async () => {
    const { passenger, ride } = await aRideForTwo();

    const { coPassengers } = await passenger.getRide({ id: ride.id });

    expect(coPassengers).toEqual([
      { firstName: null, ratingAvg: 0, ratingCount: 0, idVerified: true, seats: 2 },
    ]);
  });

  it('have first names once it has started', async () => {
    const { host, passenger, ride } = await aRideForTwo();

    await host.startRide({ id: ride.id });

    expect((await passenger.getRide({ id: ride.id })).coPassengers).toMatchObject([
      { firstName: 'Sneha' },
    ]);
  });

  it('are hidden after the start from someone who gave up their seat', async () => {
    const { host, passenger, ride, booking } = await aRideForTwo();
    await passenger.cancelBooking({ id: booking.id });

    await host.startRide({ id: ride.id });

    expect((await passenger.getRide({ id: ride.id })).coPassengers).toEqual([]);
  });
});
