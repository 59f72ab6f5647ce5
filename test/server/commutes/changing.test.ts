import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aPassenger,
  aUser,
  clock,
  db,
  hebbal,
  koramangala,
  resetServer,
  whitefield,
} from '../harness';
import {
  aCommuter,
  aHost,
  at,
  commuteTerms,
  EVERY_DAY,
  expectNothingBroken,
  sweep,
} from './builders';

beforeEach(resetServer);
afterEach(expectNothingBroken);

/** The passenger has paid for Tuesday to Thursday from a wallet of ₹1,000. */
async function aPaidWeek() {
  const hosting = await aHost({ repeat: { weekdays: EVERY_DAY, weeks: 1 } });
  const commuter = await aCommuter(
    { weekdays: [2, 3, 4], paymentMethod: 'wallet' },
    await aPassenger(),
  );
  return { ...hosting, ...commuter, id: commuter.commute.id };
}

describe('setting up a commute', () => {
  it('plans the next seven days, soonest first', async () => {
    const { commute } = await aCommuter({ weekdays: [1, 2], leaveAt: '08:30', returnAt: '18:00' });

    expect(commute.legs.map((leg) => leg.at)).toEqual([
      at('18:00'),
      at('08:30', 6),
      at('18:00', 6),
      at('08:30', 7),
    ]);
  });

  it('puts the return of a night shift on the next morning', async () => {
    const { commute } = await aCommuter({ leaveAt: '21:00', returnAt: '06:00' });

    expect(commute.legs[1]).toMatchObject({ at: at('06:00', 1), origin: whitefield });
  });

  it('keeps seven days planned as the days pass', async () => {
    const { reload } = await aCommuter({ weekdays: EVERY_DAY });

    await clock.advance({ days: 10 });

    expect((await reload()).legs.map((leg) => leg.at)).toEqual(
      EVERY_DAY.map((day) => at('12:00', 10 + day)),
    );
  });

  it.each([
    [{ leaveAt: '25:00' }, 'invalid_time'],
    [{ weekdays: [] }, 'no_weekdays'],
    [{ destination: koramangala }, 'stops_too_close'],
    [{ returnAt: '12:05' }, 'return_too_early'],
    [{ paymentMethod: 'card' as const }, 'card_needed'],
  ])('refuses %o as %s', async (overrides, code) => {
    await expect(aCommuter(overrides)).rejects.toMatchObject({ code });
  });

  it('makes one commute of two that are sent together for the same time', async () => {
    const passenger = await aUser();
    const terms = commuteTerms(at('12:00'));

    await Promise.allSettled([passenger.createCommute(terms), passenger.createCommute(terms)]);

    expect((await passenger.listCommutes()).items).toHaveLength(1);
  });
});

describe('skipping', () => {
  it('refunds the leg’s seat, and does not take it again', async () => {
    const { passenger, legId } = await aPaidWeek();

    await passenger.skipLeg({ id: legId });
    await sweep();

    expect(await passenger.balancePaise()).toBe(88_000);
  });

  it('is what cancelling the booking itself does too', async () => {
    const { passenger, booking, leg } = await aPaidWeek();

    await passenger.cancelBooking({ id: (await booking()).id });
    await sweep();

    expect((await leg()).status).toBe('skipped');
  });

  it('cancels the leg’s taxi', async () => {
    const { passenger, legId, taxi } = await aCommuter({ fallback: 'taxi' });
    await clock.advanceTo(at('11:15'));
    const { id } = await taxi();

    await passenger.skipLeg({ id: legId });

    expect((await passenger.getTaxiTrip({ id })).status).toBe('cancelled');
  });

  it('is refused once the ride has started', async () => {
    const { host, ride, passenger, legId } = await aPaidWeek();
    await clock.advanceTo(at('12:00'));
    await host.startRide({ id: ride.id });

    await expect(passenger.skipLeg({ id: legId })).rejects.toMatchObject({ code: 'ride_has_left' });
  });

  it('a day skips both of its legs', async () => {
    const { passenger, commute } = await aCommuter({ weekdays: [2, 3], returnAt: '19:00' });

    const { legs } = await passenger.skipCommuteDay({ id: commute.id, date: '2027-03-09' });

    expect(legs.map(({ status }) => status)).toEqual(['skipped', 'skipped', 'looking', 'looking']);
  });

  it('can be undone', async () => {
    const { passenger, legId } = await aPaidWeek();
    await passenger.skipLeg({ id: legId });

    const { legs } = await passenger.restoreLeg({ id: legId });

    expect(legs[0].status).toBe('seat');
  });
});

describe('swapping a seat', () => {
  it('offers the other rides that pass in time', async () => {
    const { passenger, legId } = await aPaidWeek();
    const { ride } = await aHost({ departAt: at('12:20') });
    await aHost({ departAt: at('13:00') });

    const { items } = await passenger.listLegSeats({ id: legId });

    expect(items.map(({ id }) => id)).toEqual([ride.id]);
  });

  it('refunds the old seat and charges for the new one', async () => {
    const { passenger, legId } = await aPaidWeek();
    const { ride } = await aHost({ pricePerSeatPaise: 5000 });

    await passenger.swapLegSeat({ id: legId, rideId: ride.id });

    expect(await passenger.balancePaise()).toBe(83_000);
  });

  it('keeps the old seat when the new one is refused', async () => {
    const { passenger, commute, legId, leg } = await aPaidWeek();
    const { ride } = await aHost({ verifiedOnly: true });

    await Promise.allSettled([passenger.swapLegSeat({ id: legId, rideId: ride.id })]);

    expect((await leg()).bookingId).toBe(commute.legs[0].bookingId);
  });
});

describe('pausing', () => {
  it('gives up the seats of the holiday, and no others', async () => {
    const { passenger, id } = await aPaidWeek();

    const { legs } = await passenger.pauseCommute({ id, from: '2027-03-10', until: '2027-03-10' });

    expect(legs.map(({ status }) => status)).toEqual(['seat', 'paused', 'seat']);
  });

  it('ends by itself after its last day', async () => {
    const { passenger, commute, reload } = await aCommuter();
    await passenger.pauseCommute({ id: commute.id, until: '2027-03-25' });

    await clock.advance({ days: 17 });

    expect(await reload()).toMatchObject({ pause: null, legs: [{ status: 'looking' }] });
  });

  it('is ended by resuming, which books the seats again', async () => {
    const { passenger, id } = await aPaidWeek();
    await passenger.pauseCommute({ id });

    const { legs } = await passenger.resumeCommute({ id });

    expect(legs.map(({ status }) => status)).toEqual(['seat', 'seat', 'seat']);
  });
});

describe('editing', () => {
  it('keeps the seats that still fit', async () => {
    const { passenger, commute, terms, id } = await aPaidWeek();

    const { legs } = await passenger.changeCommute({ ...terms, id, leaveAt: '12:15' });

    expect(legs[0]).toMatchObject({ at: at('12:15'), bookingId: commute.legs[0].bookingId });
  });

  it.each([{ leaveAt: '15:00' }, { destination: hebbal }, { maxSeatPricePaise: 5000 }])(
    'refunds the seats that no longer fit %o',
    async (change) => {
      const { passenger, terms, id } = await aPaidWeek();

      await passenger.changeCommute({ ...terms, ...change, id });

      expect(await passenger.balancePaise()).toBe(100_000);
    },
  );

  it('keeps today’s seat when it fits a new time that has just passed', async () => {
    const { passenger, commute, terms, id } = await aPaidWeek();
    await clock.advanceTo(at('11:50'));

    const { legs } = await passenger.changeCommute({ ...terms, id, leaveAt: '11:45' });

    expect(legs[0].bookingId).toBe(commute.legs[0].bookingId);
  });

  it('leaves a skipped leg skipped', async () => {
    const { passenger, terms, id, legId } = await aPaidWeek();
    await passenger.skipLeg({ id: legId });

    const { legs } = await passenger.changeCommute({ ...terms, id, leaveAt: '12:15' });

    expect(legs[0].status).toBe('skipped');
  });

  it('asks again by the new method for a seat that is not paid yet', async () => {
    await aHost({ instantBook: false });
    const { passenger, commute, terms, booking } = await aCommuter(
      { paymentMethod: 'wallet' },
      await aPassenger(),
    );

    await passenger.changeCommute({ ...terms, id: commute.id, paymentMethod: 'cash' });

    expect((await booking()).paymentMethod).toBe('cash');
  });
});

describe('stopping', () => {
  it('refunds every seat, and books no more', async () => {
    const { passenger, id } = await aPaidWeek();

    await passenger.stopCommute({ id });
    await clock.advance({ hours: 1 });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('leaves a ride that has started alone', async () => {
    const { host, ride, passenger, commute, id } = await aPaidWeek();
    await clock.advanceTo(at('12:00'));
    await host.startRide({ id: ride.id });

    const { legs } = await passenger.stopCommute({ id });

    expect(legs).toMatchObject([{ bookingId: commute.legs[0].bookingId }]);
  });

  it('happens, with every leg erased, when the account is deleted', async () => {
    await aHost();
    const { passenger } = await aCommuter();

    await passenger.deleteMe();

    expect(await db.rows('SELECT id FROM commutes UNION ALL SELECT id FROM commute_legs')).toEqual(
      [],
    );
  });
});
