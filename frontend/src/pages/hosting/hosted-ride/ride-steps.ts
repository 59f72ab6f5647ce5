import {
  distanceM,
  type Booking,
  type CarpoolRide,
  type Directions,
  type LatLon,
  type Place,
} from '@humraah/contract';

import { boardsAt, PIN_TO_ROAD_M } from './ride-with-bookings';

interface StepPlace {
  id: string;
  place: Place;
  /** A boarding point between two stops has the index of the stop that follows it. */
  stopIdx: number;
  isAtStop: boolean;
}

/** A step is one thing for the host to do. At the last stop, everyone left gets out together. */
export type RideStep = StepPlace &
  (
    | { kind: 'pickUp' | 'dropOff'; bookings: [Booking] }
    | { kind: 'stop' | 'end'; bookings: Booking[] }
  );

/** Lists a ride's steps in driving order, given its confirmed bookings in boarding order. */
export function listRideSteps(
  { id, stops }: Pick<CarpoolRide, 'id' | 'stops'>,
  bookings: Booking[],
): RideStep[] {
  return stops.flatMap((place, stopIdx): RideStep[] => {
    const atStop = { id: `${id} ${stopIdx}`, place, stopIdx, isAtStop: true };
    const toStep = (kind: 'pickUp' | 'dropOff', booking: Booking): RideStep => ({
      ...atStop,
      id: `${booking.id} ${kind}`,
      kind,
      bookings: [booking],
    });
    const leaving = bookings.filter(({ dropIdx }) => dropIdx === stopIdx);
    if (stopIdx === stops.length - 1) return [{ ...atStop, kind: 'end', bookings: leaving }];

    const here = leaving.map((booking) => toStep('dropOff', booking));
    const onTheWay: RideStep[] = [];
    for (const booking of bookings.filter(({ pickupIdx }) => pickupIdx === stopIdx)) {
      const pickUp = toStep('pickUp', booking);
      if (boardsAt(booking, place)) here.push(pickUp);
      else
        onTheWay.push({
          ...pickUp,
          place: booking.boardingPoint,
          stopIdx: stopIdx + 1,
          isAtStop: false,
        });
    }
    if (here.length === 0) here.push({ ...atStop, kind: 'stop', bookings: [] });
    return [...here, ...onTheWay];
  });
}

interface RideProgress {
  doneIds: string[];
  nextStopIdx: number;
  directions: Directions | null;
  car: LatLon | null;
}

/**
 * Finds the first step after the last that the host ticked off. A host can forget to tap, so a step
 * is also over once the car has passed it, except that a passenger's stays until the car drives away.
 */
export function findCurrentStep(
  steps: RideStep[],
  { doneIds, nextStopIdx, directions, car }: RideProgress,
): RideStep | undefined {
  const lastDoneIdx = steps.map(({ id }) => doneIds.includes(id)).lastIndexOf(true);
  const guidedIdx = steps.findIndex((step) => leadsTo(directions, step));
  return steps.find((step, idx) => {
    if (idx <= lastDoneIdx) return false;
    const isPassed = idx < guidedIdx || step.stopIdx < nextStopIdx;
    return !isPassed || (step.kind !== 'stop' && isAtStep(car, step));
  });
}

export function leadsTo(directions: Directions | null, { place, stopIdx }: RideStep): boolean {
  return (
    directions?.stopIdx === stopIdx &&
    directions.stop.lat === place.lat &&
    directions.stop.lon === place.lon
  );
}

export function isAtStep(car: LatLon | null, { place }: RideStep): boolean {
  return car !== null && distanceM(car, place) <= PIN_TO_ROAD_M;
}
