import {
  encodePolyline,
  formatRupees,
  seatPriceRange,
  type Place,
  type RideDetails,
  type Rules,
  type RefusalCode,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { violates, type Db } from '../../dao/db';
import type { RideTerms } from '../../dao/ride-dao';
import type { UserRow } from '../../dao/user-dao';
import { lineOf, toCourse } from '../../map/course';
import { Refusal } from '../../refusal/refusal';
import { routeTrip } from '../places/route-trip';
import { requireApprovedVehicle } from '../user/standing';

export type RideRoute = Pick<
  RideTerms,
  'stops' | 'departAt' | 'arriveAt' | 'distanceM' | 'polyline' | 'course'
>;

export async function routeRide(ctx: Context, stops: Place[], departAt: Date): Promise<RideRoute> {
  const route = await routeTrip(ctx, stops, departAt, { withStoppable: true });
  const { distanceM, durationS } = route;
  const course = toCourse(route);
  return {
    stops,
    departAt,
    arriveAt: addSeconds(departAt, durationS),
    distanceM,
    // The line is simplified, since a page of search results carries twenty of them.
    polyline: encodePolyline(lineOf(course)),
    course,
  };
}

export async function checkVehicle(
  db: Db,
  host: UserRow,
  { vehicleId, seatsTotal }: Pick<RideDetails, 'vehicleId' | 'seatsTotal'>,
): Promise<void> {
  const vehicle = await requireApprovedVehicle(db, host, vehicleId);
  if (seatsTotal >= vehicle.seats)
    throw new Refusal('too_many_seats', { seats: vehicle.seats - 1 });
}

export function checkDeparture({ carpool }: Rules, departAt: Date, now: Date): void {
  if (departAt <= now) throw new Refusal('departure_past');
  if (departAt > addSeconds(now, carpool.publishMaxAheadS)) {
    throw new Refusal('departure_too_far', { days: Math.floor(carpool.publishMaxAheadS / 86_400) });
  }
}

export function checkPrice(
  rules: Rules,
  pricePaise: number,
  distanceM: number,
  code: RefusalCode = 'price_out_of_range',
): void {
  const exact = seatPriceRange(rules, distanceM);
  if (pricePaise >= exact.minPaise && pricePaise <= exact.maxPaise) return;
  const { minPaise, maxPaise } = wholeRupeeRange(rules, distanceM);
  throw new Refusal(code, { min: formatRupees(minPaise), max: formatRupees(maxPaise) });
}

/** Returns the allowed prices as people are shown them, in whole rupees. */
export function wholeRupeeRange(
  rules: Rules,
  distanceM: number,
): { minPaise: number; maxPaise: number } {
  const { minPaise, maxPaise } = seatPriceRange(rules, distanceM);
  return { minPaise: Math.ceil(minPaise / 100) * 100, maxPaise: Math.floor(maxPaise / 100) * 100 };
}

/**
 * A database constraint keeps a host's rides from overlapping, and this turns its error into a
 * refusal.
 */
export async function refuseOverlap<Result>(
  departAt: Date,
  write: Promise<Result>,
  code: RefusalCode = 'ride_overlaps',
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (!violates(error, 'rides_of_a_host_do_not_overlap')) throw error;
    throw new Refusal(code, { date: departAt });
  }
}
