import { pointAlong } from '@humraah/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Db } from '../../dao/db';
import { listPings, SHOWN_ACCURACY_M } from '../../dao/ping-dao';
import type { RideRow } from '../../dao/ride-dao';
import { CLOCK_SLACK_MS } from '../tracking/plausible';
import type { RideBooking } from './booking-status';
import { lineOf } from '../../map/course';
import type { RideTrace, BookingLeg } from './judge-booking';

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
    pings: pings.filter(({ mocked, accuracyM }) => !mocked && accuracyM <= SHOWN_ACCURACY_M),
    fromMs: from.getTime(),
    toMs: now.getTime(),
  };
}

export function legOf({
  ride: { stops, course },
  booking: { match, dropStop },
}: RideBooking): BookingLeg {
  const { boardingPoint, pickupIdx, dropIdx } = match;
  const line = lineOf(course);
  const roadsides = course.stopsAlongM.map((alongM) => pointAlong(line, alongM));
  const pickup = stops[pickupIdx];
  // A boarding point between two stops lies on the route already.
  const boardsAtStop = boardingPoint.lat === pickup?.lat && boardingPoint.lon === pickup.lon;
  const boardingRoadside = boardsAtStop ? roadsides[pickupIdx] : undefined;
  return {
    boarding: [boardingPoint, boardingRoadside ?? boardingPoint],
    drop: [dropStop, roadsides[dropIdx] ?? dropStop],
    boardAtMs: Date.parse(match.boardAt),
  };
}
