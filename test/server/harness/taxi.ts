import type { Api, LatLon, TaxiTrip } from '@humraah/contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import type { Person } from '@humraah/dev-server/client/person';
import { koramangala, northOf } from '../../places';
import {
  acceptTrip,
  bookTaxi,
  driveTrip,
  goOnline,
  startTrip,
  type TaxiOverrides,
} from '../../steps/taxi';
import { topUp } from './money';
import { anApprovedUser, aUser, type TestPerson } from './people';
import { clock, inMinutes, server } from './server';

export * from '../../steps/taxi';

interface TripOverrides extends TaxiOverrides {
  rider?: TestPerson;
  driver?: TestPerson;
  /** Added to the rider's wallet before booking. */
  balancePaise?: number;
}

/** By default the driver has a Mini and waits two kilometres from Koramangala. */
export async function anOnlineDriver({ at, ...overrides }: DevUserInput & { at?: LatLon } = {}) {
  const driver = await anApprovedUser(overrides);
  await goOnline(driver, at);
  return driver;
}

/** Sends one ping, dated now. Leave out the trip for a driver who is waiting for one. */
export function pingFrom(driver: Api, { lat, lon }: LatLon, tripId: string | null = null) {
  return driver.sendPings({ pings: [{ tripId, lat, lon, at: clock.now().toISOString() }] });
}

// The builders below return the rider's view of the trip, which includes the PIN.

export async function aRequestedTrip({
  rider: given,
  balancePaise,
  ...overrides
}: Omit<TripOverrides, 'driver'> = {}) {
  const rider = given ?? (await aUser());
  if (balancePaise) await topUp(rider, balancePaise);
  return { rider, trip: await bookTaxi(rider, overrides) };
}

/** By default the pickup is an hour ahead. */
export function aScheduledTrip(overrides: Omit<TripOverrides, 'driver'> = {}) {
  return aRequestedTrip({ scheduledAt: inMinutes(60), ...overrides });
}

/** Other drivers of the class must be farther than 2 km from the pickup, busy or offline. */
export async function anOfferedTrip({ driver: given, ...overrides }: TripOverrides = {}) {
  const driver =
    given ?? (await anApprovedUser({ vehicleClass: overrides.vehicleClass ?? 'mini' }));
  await goOnline(driver, northOf(overrides.stops?.[0] ?? koramangala, 2000));
  return { driver, ...(await aRequestedTrip(overrides)) };
}

export async function anAssignedTrip(overrides: TripOverrides = {}) {
  const offered = await anOfferedTrip(overrides);
  await acceptTrip(offered.driver, offered.trip);
  return refreshed(offered);
}

/** The car is at the pickup. */
export async function anArrivingTrip(overrides: TripOverrides = {}) {
  const assigned = await anAssignedTrip(overrides);
  await pingFrom(assigned.driver, overrides.stops?.[0] ?? koramangala, assigned.trip.id);
  await assigned.driver.arriveAtPickup({ id: assigned.trip.id });
  return refreshed(assigned);
}

export async function aTripInProgress(overrides: TripOverrides = {}) {
  const assigned = await anAssignedTrip(overrides);
  await startTrip(assigned.driver, assigned.trip);
  return refreshed(assigned);
}

/** The trip is driven along its route, and the clock moves forward by its quoted time. */
export async function aCompletedTrip(overrides: TripOverrides = {}) {
  const started = await aTripInProgress(overrides);
  await driveTrip(server.url, started.driver, started.trip);
  await started.driver.endTaxiTrip({ id: started.trip.id });
  return refreshed(started);
}

async function refreshed<People extends { rider: Person; trip: TaxiTrip }>(people: People) {
  return { ...people, trip: await people.rider.getTaxiTrip({ id: people.trip.id }) };
}
