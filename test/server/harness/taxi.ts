import type { LatLon, TaxiTrip } from '@humraah/contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import type { Person } from '@humraah/dev-server/client/person';
import { koramangala, northOf } from '../../places';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  type TaxiWish,
} from '../../steps/taxi';
import { topUp } from './money';
import { anApprovedUser, aUser, type TestPerson } from './people';
import { clock, inMinutes, server } from './server';

export * from '../../steps/taxi';

interface TripWish extends TaxiWish {
  rider?: TestPerson;
  driver?: TestPerson;
  /** Added to the rider's wallet before booking. */
  balancePaise?: number;
}

/** A Mini two kilometres from Koramangala unless told. */
export async function anOnlineDriver({ at, ...wish }: DevUserInput & { at?: LatLon } = {}) {
  const driver = await anApprovedUser(wish);
  await goOnline(driver, at);
  return driver;
}

/** One ping, now. Without a trip it is a waiting driver's. */
export function pingFrom(driver: Person, { lat, lon }: LatLon, tripId: string | null = null) {
  return driver.sendPings({ pings: [{ tripId, lat, lon, at: clock.now().toISOString() }] });
}

// In what follows, `trip` is the rider's copy.

export async function aRequestedTrip({
  rider: given,
  balancePaise,
  ...wish
}: Omit<TripWish, 'driver'> = {}) {
  const rider = given ?? (await aUser());
  if (balancePaise) await topUp(rider, balancePaise);
  return { rider, trip: await bookTaxi(rider, wish) };
}

/** An hour ahead unless told. */
export function aScheduledTrip(wish: Omit<TripWish, 'driver'> = {}) {
  return aRequestedTrip({ scheduledAt: inMinutes(60), ...wish });
}

/** Other drivers of the class must be farther than 2 km from the pickup, busy or offline. */
export async function anOfferedTrip({ driver: given, ...wish }: TripWish = {}) {
  const driver = given ?? (await anApprovedUser({ vehicleClass: wish.vehicleClass ?? 'mini' }));
  await goOnline(driver, northOf(wish.stops?.[0] ?? koramangala, 2000));
  return { driver, ...(await aRequestedTrip(wish)) };
}

export async function anAssignedTrip(wish: TripWish = {}) {
  const offered = await anOfferedTrip(wish);
  await acceptTrip(offered.driver, offered.trip);
  return refreshed(offered);
}

/** The car is at the pickup. */
export async function anArrivingTrip(wish: TripWish = {}) {
  const assigned = await anAssignedTrip(wish);
  await pingFrom(assigned.driver, wish.stops?.[0] ?? koramangala, assigned.trip.id);
  await assigned.driver.arriveAtPickup({ id: assigned.trip.id });
  return refreshed(assigned);
}

export async function aTripInProgress(wish: TripWish = {}) {
  const assigned = await anAssignedTrip(wish);
  await startTrip(assigned.driver, assigned.trip);
  return refreshed(assigned);
}

/** Driven along its route in its quoted time, by which the clock moves on. */
export async function aCompletedTrip(wish: TripWish = {}) {
  const started = await aTripInProgress(wish);
  await driveTrip(server.url, started.driver, started.trip);
  await started.driver.endTaxiTrip({ id: started.trip.id });
  return refreshed(started);
}

async function refreshed<People extends { rider: Person; trip: TaxiTrip }>(people: People) {
  return { ...people, trip: await people.rider.getTaxiTrip({ id: people.trip.id }) };
}
