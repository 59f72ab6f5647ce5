import { wakeOpenLegs } from '@humraah/backend/dao/commute-leg-dao';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  anOrder,
  bookTaxi,
  clock,
  db,
  hebbal,
  koramangala,
  resetServer,
  server,
  whitefield,
} from '../harness';
import { aCommuter, aHost, at, expectNothingBroken, sweep } from './builders';

beforeEach(resetServer);
afterEach(expectNothingBroken);

const atNoon = { stops: [koramangala, whitefield], scheduledAt: at('12:00') };

/** Today's leg holds a taxi, and tomorrow's is looking for a seat. */
async function aLegWithTaxi() {
  const commuter = await aCommuter({ weekdays: [2, 3] });
  const { legs } = await commuter.passenger.bookLegTaxi({ id: commuter.legId });
  return { ...commuter, taxiTripId: String(legs[0].taxiTripId) };
}

describe('choosing a seat for a leg that has a taxi', () => {
  async function aChosenSeat({ instantBook }: { instantBook: boolean }) {
    const commuter = await aLegWithTaxi();
    const { host, ride } = await aHost({ instantBook });
    const { legs } = await commuter.passenger.swapLegSeat({ id: commuter.legId, rideId: ride.id });
    return { ...commuter, host, legs };
  }

  it('replaces the taxi at once with an instant seat', async () => {
    const { legs } = await aChosenSeat({ instantBook: true });

    expect(legs[0]).toMatchObject({ seat: { isConfirmed: true }, taxiTripId: null });
  });

  it('keeps the taxi until the host answers', async () => {
    const { legs, taxiTripId } = await aChosenSeat({ instantBook: false });

    expect(legs[0]).toMatchObject({ bookingId: null, taxiTripId });
  });

  it('replaces the taxi when the host accepts', async () => {
    const { host, leg } = await aChosenSeat({ instantBook: false });
    const [{ id }] = (await host.listSeatRequests()).items;

    await host.acceptBooking({ id });
    await sweep();

    expect(await leg()).toMatchObject({ bookingId: id, taxiTripId: null });
  });

  it('leaves no request behind when the leg is skipped', async () => {
    const { passenger, legId } = await aChosenSeat({ instantBook: false });

    await passenger.skipLeg({ id: legId });

    expect((await passenger.listTrips({ when: 'upcoming' })).items).toEqual([]);
  });
});

it('keeps a taxi that was booked for a leg over an hour after its time', async () => {
  const { passenger, legId, leg } = await aCommuter();
  server.clock.skip(4.5 * 3600);
  await passenger.bookLegTaxi({ id: legId });

  await wakeOpenLegs(db, passenger.id, clock.now());
  await sweep();

  expect(await leg()).toMatchObject({ id: legId, status: 'taxi' });
});

describe('a leg’s taxi that the passenger changes', () => {
  async function aChangedTaxi(changes: Partial<typeof atNoon>) {
    const commuter = await aLegWithTaxi();
    const order = await anOrder(commuter.passenger, { ...atNoon, ...changes });
    await commuter.passenger.changeTaxiTrip({ ...order, id: commuter.taxiTripId });
    await sweep();
    return commuter;
  }

  it('stays the leg’s when it leaves a little later', async () => {
    const { leg, taxiTripId } = await aChangedTaxi({ scheduledAt: at('12:40') });

    expect((await leg()).taxiTripId).toBe(taxiTripId);
  });

  it('passes to the leg of the day that it is moved to', async () => {
    const { reload, taxiTripId } = await aChangedTaxi({ scheduledAt: at('12:00', 1) });

    expect((await reload()).legs).toMatchObject([{ status: 'skipped' }, { taxiTripId }]);
  });

  it('outlives the commute once it goes elsewhere', async () => {
    const { passenger, commute, taxiTripId } = await aChangedTaxi({ stops: [koramangala, hebbal] });

    await passenger.stopCommute({ id: commute.id });

    expect((await passenger.getTaxiTrip({ id: taxiTripId })).status).toBe('scheduled');
  });
});

describe('a leg’s taxi that keeps searching', () => {
  /** It is ten minutes before noon, and the first search has just found nobody. */
  async function aSecondSearch() {
    const commuter = await aLegWithTaxi();
    const order = await anOrder(commuter.passenger, atNoon);
    await commuter.passenger.changeTaxiTrip({
      ...order,
      id: commuter.taxiTripId,
      keepSearching: true,
    });
    await clock.advance({ hours: 2, minutes: 45 });
    await clock.advance({ minutes: 5 });
    return commuter;
  }

  it('stays the leg’s', async () => {
    const { taxi } = await aSecondSearch();

    expect((await taxi()).status).toBe('requested');
  });

  it('is let go if a leg of another commute has taken the new search first', async () => {
    const { passenger, commute, legId, taxiTripId, taxi } = await aSecondSearch();
    const { id: newTripId } = await taxi();
    const other = await aCommuter({ leaveAt: '13:15' }, passenger);
    // The other leg can win only between two steps of one sweep, so its win is written here.
    const hold =
      "UPDATE commute_legs SET status = 'taxi', question = NULL, taxi_trip_id = $2 WHERE id = $1";
    await db.run(hold, [legId, taxiTripId]);
    await db.run(hold, [other.legId, newTripId]);
    await db.run('UPDATE taxi_trips SET leg_id = $2 WHERE id = $1', [newTripId, other.legId]);

    const { legs } = await passenger.getCommute({ id: commute.id });

    expect(legs[0]).toMatchObject({ status: 'asking', taxiTripId: null });
  });

  it('stops searching when the leg is skipped', async () => {
    const { passenger, legId } = await aSecondSearch();

    await passenger.skipLeg({ id: legId });

    expect((await passenger.listTrips({ when: 'upcoming' })).items).toEqual([]);
  });
});

describe('a taxi that the passenger prefers to a seat', () => {
  it('takes the place of the leg’s unanswered request', async () => {
    await aHost({ instantBook: false });
    const { passenger, leg } = await aCommuter();

    const { id } = await bookTaxi(passenger, atNoon);
    await sweep();

    expect(await leg()).toMatchObject({ bookingId: null, taxiTripId: id });
  });

  it('is not told of the seat that was given up for it', async () => {
    await aHost();
    const { passenger, legId } = await aCommuter();

    await passenger.bookLegTaxi({ id: legId });
    await sweep();

    expect(await passenger.notificationKinds()).not.toContain('seat_for_taxi');
  });
});
