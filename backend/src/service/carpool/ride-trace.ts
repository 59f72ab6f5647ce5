import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Db } from '../../dao/db';
import { isFitToShow, listPings } from '../../dao/ping-dao';
import type { RideRow } from '../../dao/ride-dao';
import { CLOCK_SLACK_MS } from '../tracking/plausible';
import { distanceToStopM } from '../tracking/stop-point';
import type { RideBooking } from './booking-status';
import type { RideTrace, BookedMatch } from './judge-booking';
import { listRideStopPoints } from './where-to-stop';

/** Mocked and vague fixes are left out, so they count as silence. */
export async function loadRideTrace(db: Db, ride: RideRow, now: Date): Promise<RideTrace> {
  const from = ride.startedAt ?? now;
  const pings = await listPings(db, {
    tripId: ride.id,
    driverId: ride.hostId,
    from: addMilliseconds(from, -CLOCK_SLACK_MS),
    to: addMilliseconds(now, CLOCK_SLACK_MS),
  });
  return {
    pings: pings.filter(isFitToShow),
    fromMs: from.getTime(),
    toMs: now.getTime(),
  };
}

export function bookedMatchOf({ ride, booking: { match, dropStop } }: RideBooking): BookedMatch {
  const { boardingPoint, pickupIdx, dropIdx } = match;
  const stops = listRideStopPoints(ride);
  const pickup = stops[pickupIdx];
  // A boarding point between two stops lies on the route already.
  const boardsAtStop = pickup && distanceToStopM(pickup, boardingPoint) === 0;
  return {
    boarding: boardsAtStop ? [pickup.place, pickup.roadside] : [boardingPoint, boardingPoint],
    drop: [dropStop, stops[dropIdx]?.roadside ?? dropStop],
    boardAtMs: Date.parse(match.boardAt),
  };
}
