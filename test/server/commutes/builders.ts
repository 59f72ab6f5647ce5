import { findBrokenInvariants } from '@humraah/backend/dao/invariants-dao';
import { expect } from 'vitest';
import { commuteTerms, offerCommuteRide, type CommuteOverrides } from '../../steps/commutes';
import { anApprovedUser, aUser, clock, db, type RideOverrides, type TestPerson } from '../harness';

export { commuteTerms, EVERY_DAY, offerCommuteRide } from '../../steps/commutes';

/** Returns a time of day in India, on the Tuesday when the tests begin or so many days later. */
export function at(time: string, daysLater = 0) {
  return new Date(Date.parse(`2027-03-09T${time}+05:30`) + daysLater * 86_400_000).toISOString();
}

export function sweep() {
  return clock.advance({ seconds: 0 });
}

/** By default the ride leaves at noon today. */
export async function aHost(overrides: RideOverrides = {}) {
  const host = await anApprovedUser();
  return { host, ride: await offerCommuteRide(host, { departAt: at('12:00'), ...overrides }) };
}

/** By default the commute leaves at noon on Tuesdays, so its one leg is three hours away. */
export async function aCommuter(overrides: CommuteOverrides = {}, given?: TestPerson) {
  const passenger = given ?? (await aUser());
  const terms = commuteTerms(at('12:00'), { weekdays: [2], ...overrides });
  const commute = await passenger.createCommute(terms);
  // The list shows only what the sweeper has done, while reading one commute also reviews its legs.
  const reload = async () =>
    (await passenger.listCommutes()).items.filter(({ id }) => id === commute.id)[0];
  const leg = async (idx = 0) => (await reload()).legs[idx];
  const booking = async (idx = 0) =>
    passenger.getBooking({ id: String((await leg(idx)).bookingId) });
  const taxi = async () => passenger.getTaxiTrip({ id: String((await leg()).taxiTripId) });
  return { passenger, terms, commute, legId: commute.legs[0].id, reload, leg, booking, taxi };
}

export async function expectNothingBroken() {
  expect(await findBrokenInvariants(db, clock.now())).toEqual([]);
}
