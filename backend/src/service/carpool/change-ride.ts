import { isOnOffer, type CarpoolRide, type Place, type RideDetails } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { updateRideTerms, type RideRow } from '../../dao/ride-dao';
import { addToSearch, removeFromSearch } from '../../dao/ride-search-dao';
import { Refusal } from '../../refusal/refusal';
import { lockUserInGoodStanding, requireWomanRecord } from '../user/standing';
import { rejectRequestsThatNoLongerFit } from './confirm-booking';
import { getRide } from './get-rides';
import { notifyMatchingAlerts } from './notify-alerts';
import { notifyPassenger } from './notify-sides';
import { reportOpening } from './report-opening';
import {
  emitRideStatus,
  lockHostedRide,
  refusalForStatus,
  startDeadline,
  withSeatsLeft,
} from './ride-status';
import {
  checkDeparture,
  checkPrice,
  checkVehicle,
  refuseOverlap,
  routeRide,
  type RideRoute,
} from './ride-terms';
import { requireWomenOnlyChangeable } from './women-only';

export async function changeRide(
  ctx: Context,
  hostId: string,
  { id, ...details }: RideDetails & { id: string },
): Promise<CarpoolRide> {
  const route = await routeRide(ctx, details.stops, new Date(details.departAt));
  await ctx.db.transaction(async (tx) => {
    await changeLockedRide(ctx, tx, await lockHostedRide(tx, hostId, id), { details, route });
  });
  return getRide(ctx, hostId, { id });
}

/** Holds a ride's new details, and the route that was found for them. */
export interface RideEdit {
  details: RideDetails;
  route: RideRoute;
}

/** Every refusal but an overlap comes before anything is written. */
export async function changeLockedRide(
  ctx: Context,
  tx: Tx,
  before: RideRow,
  { details, route }: RideEdit,
): Promise<void> {
  const { id, hostId } = before;
  if (!isOnOffer(before)) throw refusalForStatus(before);
  const host = await lockUserInGoodStanding(tx, hostId);
  await checkVehicle(tx, host, details);
  const { womenOnly = before.womenOnly } = details;
  if (womenOnly) requireWomanRecord(host);
  if (womenOnly !== before.womenOnly) await requireWomenOnlyChangeable(tx, before);

  const bookings = await listLiveBookings(tx, id);
  const isRerouted = !isSameRoute(before, route);
  if (isRerouted || details.pricePerSeatPaise !== before.pricePerSeatPaise) {
    if (bookings.length > 0) throw new Refusal('ride_has_bookings');
    checkDeparture(ctx.rules, route.departAt, ctx.clock.now());
    checkPrice(ctx.rules, details.pricePerSeatPaise, route.distanceM);
  }
  const seatsTaken = before.seatsTotal - before.seatsLeft;
  if (details.seatsTotal < seatsTaken)
    throw new Refusal('seats_already_taken', { seats: seatsTaken });

  const ride = {
    ...before,
    ...details,
    stops: before.stops,
    departAt: before.departAt,
    womenOnly,
    ...(isRerouted && route),
    ...withSeatsLeft(before, details.seatsTotal - seatsTaken),
    dueAt: startDeadline(ctx.rules, route.departAt),
  };
  await refuseOverlap(ride.departAt, updateRideTerms(tx, ride));
  await rejectRequestsThatNoLongerFit(ctx, tx, ride);
  if (ride.vehicleId !== before.vehicleId) {
    for (const booking of await listLiveBookings(tx, id))
      await notifyPassenger(ctx, tx, { ride, booking }, 'ride_vehicle_changed');
  }
  if (isRerouted) {
    await removeFromSearch(tx, id);
    await addToSearch(tx, ride);
  }
  const suitsOthers = isRerouted || womenOnly !== before.womenOnly;
  await notifyMatchingAlerts(ctx, tx, ride, suitsOthers ? 0 : before.seatsLeft);
  await reportOpening(ctx, tx, ride);
  emitRideStatus(
    ctx,
    tx,
    ride,
    bookings.map(({ passengerId }) => passengerId),
  );
}

function isSameRoute(ride: RideRow, route: RideRoute): boolean {
  const positions = (stops: Place[]): string => stops.map(({ lat, lon }) => [lat, lon]).join();
  return (
    ride.departAt.getTime() === route.departAt.getTime() &&
    positions(ride.stops) === positions(route.stops)
  );
}
