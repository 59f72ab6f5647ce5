import type { TripRole } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { listGivenUpCars, type GivenUpCarRow } from '../../dao/given-up-car-dao';
import type { AlertRow } from '../../dao/safety-alert-dao';
import { findTripFacts, type TripFacts } from '../../dao/trip-facts-dao';
import { Refusal } from '../../refusal/refusal';

type Car = Pick<TripFacts, 'driverId' | 'vehicleId'>;

/** Describes one person's part in a trip, with the car that they are most likely to be in. */
export interface SafetyTrip
  extends Car, Pick<TripFacts, 'drivenId' | 'isLive' | 'startsAt' | 'endedAt'> {
  userId: string;
  tripRef: string;
  role: TripRole;
  otherUserId: string | null;
}

export async function findSafetyTrip(
  db: Db,
  userId: string,
  tripRef: string,
): Promise<SafetyTrip | undefined> {
  const trip = await findTripFacts(db, tripRef);
  if (!trip) return undefined;
  const { drivenId, isLive, startsAt, endedAt } = trip;
  const shared = { userId, tripRef, drivenId, isLive, startsAt, endedAt };
  const isTaxi = trip.kind === 'taxi';

  if (trip.driverId === userId) {
    const role = isTaxi ? 'driver' : 'host';
    return { ...shared, ...toCar(trip), role, otherUserId: trip.travellerId };
  }

  const givenUpCars = isTaxi ? await listGivenUpCars(db, tripRef) : [];
  if (trip.travellerId === userId) {
    const car = chooseTravellersCar(trip, givenUpCars[0]);
    return { ...shared, ...car, role: isTaxi ? 'rider' : 'passenger', otherUserId: car.driverId };
  }

  // A driver may have cancelled because they felt unsafe. They learn nothing more of the trip.
  const own = givenUpCars.find(({ driverId }) => driverId === userId);
  if (!own) return undefined;
  const ended = { isLive: false, endedAt: own.givenUpAt };
  return { ...shared, ...ended, ...toCar(own), role: 'driver', otherUserId: null };
}

export async function requireSafetyTrip(
  db: Db,
  userId: string,
  tripRef: string,
): Promise<SafetyTrip> {
  const trip = await findSafetyTrip(db, userId, tripRef);
  if (!trip) throw new Refusal('not_found');
  return trip;
}

/**
 * Returns the car in which the alert was raised. If there was none yet, it returns the trip's
 * present car.
 */
export async function findAlertsCar(db: Db, alert: AlertRow): Promise<Car> {
  if (alert.driverId) return toCar(alert);
  return toCar(await requireSafetyTrip(db, alert.userId, alert.tripRef));
}

/** A driver can cancel with the rider on board, so their car counts until another one arrives. */
function chooseTravellersCar(trip: TripFacts, givenUp: GivenUpCarRow | undefined): Car {
  if (!givenUp) return toCar(trip);
  const mayBeInGivenUpCar = !trip.driverId || (givenUp.hadArrived && trip.isCarComing);
  return toCar(mayBeInGivenUpCar ? givenUp : trip);
}

function toCar({ driverId, vehicleId }: Car): Car {
  return { driverId, vehicleId };
}
