import { distanceM, hasReachedDrop } from '@humraah/contract';
import type { Context } from '../../../context';
import { listBookingsOfRides, type BookingRow } from '../../../dao/booking-dao';
import type { Tx } from '../../../dao/db';
import type { TimedPoint } from '../../../dao/ping-dao';
import { findRide } from '../../../dao/ride-dao';
import type { TrackedTrip } from '../../../dao/tracked-trip-dao';
import type { TripWatch } from '../../../dao/trip-watch-dao';
import type { RideBooking } from '../../carpool/booking-status';
import { hasStoppedAndLeft, type RideTrace, type Spot } from '../../carpool/judge-booking';
import { loadRideRoute } from '../../carpool/load-route';
import { bookedMatchOf, loadRideTrace } from '../../carpool/ride-trace';
import { isGap } from '../../tracking/clean-trace';
import { distanceToStopM, type StopPoint } from '../../tracking/stop-point';
import { isBetweenCities, type Journey } from './judge-journey';
import { isAtStop, mayHaveHaltedAt, nearestApproachM, sinceNearest } from './read-trace';
import { describeRoute, type Traveller } from './traveller';

/** A host and a passenger may agree to meet this far from the boarding point. */
const MET_NEARBY_M = 1000;
/** A car that has come this much nearer to the boarding point is still on its way there. */
const COMING_BACK_M = 300;
/** After "Not here", the trace is read this often to see whether the car has driven on. */
const LOOK_AGAIN_MS = 60_000;

export async function readPassengers(
  ctx: Context,
  tx: Tx,
  { tripId, endedBy }: TripWatch,
  tracked: TrackedTrip | undefined,
): Promise<Traveller[]> {
  const ride = await findRide(tx, tripId);
  const bookings = (await listBookingsOfRides(tx, [tripId])).filter(hadSeatOnTheRoad);
  if (!ride || bookings.length === 0) return [];
  const rideTrace = await loadRideTrace(tx, ride, ride.endedAt ?? ctx.clock.now());
  const planned = tracked && (await loadRideRoute(tx, tripId));

  return bookings.map((booking): Traveller => {
    const aboard = findTimeAboard({ ride, booking }, rideTrace);
    const { trace } = aboard;
    const passenger: Traveller = {
      userId: booking.passengerId,
      trip: { kind: 'booking', id: booking.id },
      dropOffLabel: booking.dropStop.label,
      isBetweenCities: isBetweenCities(ctx.rules, ride.stops),
      trace,
    };
    if (booking.reason === 'not_picked_up') {
      return { ...passenger, ...readNotPickedUp(ctx, { ride, booking }, rideTrace) };
    }
    const drop = toStopPoint(bookedMatchOf({ ride, booking }).drop);

    // The host's "Reached stop" ends the journey of those who get out there, wherever it is tapped.
    if (endedBy || hasReachedDrop(ride, booking.match)) {
      const hasArrived = trace.some((ping) => isAtStop(drop, ping));
      // The server ends a forgotten ride hours late, which is nothing to one who has arrived.
      const by = endedBy && !hasArrived ? endedBy : 'driver';
      const shortM = measureShortM([drop, { place: booking.journey.destination }], trace);
      return { ...passenger, end: { by, atMs: rideTrace.toMs, trace, shortM } };
    }
    if (!planned || mayHaveHaltedAt(drop, trace)) return passenger;
    const route = describeRoute(planned, tracked, booking.passengerId);
    return {
      ...passenger,
      journey: { ...route, ...aboard, isBetweenCities: passenger.isBetweenCities },
    };
  });
}

function hadSeatOnTheRoad({ status, reason }: BookingRow): boolean {
  const wasEndedByHost = reason === 'host_cancelled' || reason === 'not_picked_up';
  return status === 'confirmed' || status === 'completed' || wasEndedByHost;
}

/** A host's "Not here" may be false, so it counts as ending short if the passenger could have got in. */
function readNotPickedUp(
  { rules }: Context,
  rideBooking: RideBooking,
  rideTrace: RideTrace,
): Pick<Traveller, 'end' | 'lookAgainAtMs'> {
  const { pings, toMs } = rideTrace;
  const match = bookedMatchOf(rideBooking);
  if (hasStoppedAndLeft(match, rideTrace)) {
    return { end: { by: 'driver', atMs: toMs, trace: pings, shortM: Infinity } };
  }

  // The car may still be at the boarding point, or its pings may still be on their way.
  const boarding = toStopPoint(match.boarding);
  const lastNearby = pings.findLast((ping) => distanceToStopM(boarding, ping) <= MET_NEARBY_M);
  const sinceMs = Math.max(lastNearby?.atMs ?? 0, rideBooking.booking.endedAt?.getTime() ?? 0);
  const isRecent = toMs - sinceMs < rules.rideCheck.silenceS * 1000;
  return isRecent ? { lookAgainAtMs: toMs + LOOK_AGAIN_MS } : {};
}

/** Finds when a passenger got in, and the trace since, which is empty while they are waiting. */
function findTimeAboard(
  rideBooking: RideBooking,
  { pings, fromMs }: RideTrace,
): Pick<Journey, 'boardedAtMs' | 'trace'> {
  const { boarding, drop, boardAtMs } = bookedMatchOf(rideBooking);
  const trace = sinceBoarding(toStopPoint(boarding), toStopPoint(drop), pings);
  if (trace[0]) return { boardedAtMs: trace[0].atMs, trace };

  // A host who stops sending positions may have picked the passenger up since, so silence counts.
  return { boardedAtMs: Math.max(pings.at(-1)?.atMs ?? fromMs, boardAtMs), trace };
}

function sinceBoarding(boarding: StopPoint, drop: StopPoint, pings: TimedPoint[]): TimedPoint[] {
  const boardedIdx = pings.findIndex(
    (ping, idx) => isAtStop(boarding, ping) || passedUnseen(boarding, pings[idx - 1], ping),
  );
  if (boardedIdx >= 0) return pings.slice(boardedIdx);
  if (wasFirstSeenBeyond(boarding, drop, pings)) return pings;

  const trace = sinceNearest(boarding, pings);
  const isNearby = (ping: TimedPoint): boolean => distanceToStopM(boarding, ping) <= MET_NEARBY_M;
  return trace.some(isNearby) && !trace.every(isNearby) ? trace : [];
}

/**
 * A host may tap Start some way down the road. The car is then first seen nearer to the drop-off
 * than the boarding point is, and it does not come back.
 */
function wasFirstSeenBeyond(boarding: StopPoint, drop: StopPoint, pings: TimedPoint[]): boolean {
  const [first] = pings;
  if (!first) return false;
  const cameBackM = distanceToStopM(boarding, first) - nearestApproachM(boarding, pings);
  return (
    distanceToStopM(drop, first) < distanceToStopM(drop, boarding.place) &&
    cameBackM < COMING_BACK_M
  );
}

function measureShortM(places: StopPoint[], trace: TimedPoint[]): number {
  const mayHaveStoppedAt = (place: StopPoint): boolean =>
    trace.some((ping, idx) => passedUnseen(place, trace[idx - 1], ping));
  // With no trace at all, the passenger is asked whether they rode instead.
  if (trace.length === 0 || places.some(mayHaveStoppedAt)) return 0;
  return Math.min(...places.map((place) => nearestApproachM(place, trace)));
}

/** Tells whether a place lies between the two ends of a gap in the pings. */
function passedUnseen(place: StopPoint, from: TimedPoint | undefined, to: TimedPoint): boolean {
  if (!from || !isGap(from, to)) return false;
  return (
    Math.hypot(distanceToStopM(place, from), distanceToStopM(place, to)) <= distanceM(from, to)
  );
}

function toStopPoint([pin, roadside]: Spot): StopPoint {
  return { place: { label: '', ...pin }, roadside };
}
