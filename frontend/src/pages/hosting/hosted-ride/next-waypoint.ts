import type { Booking, CarpoolRide, Directions, Place } from '@humraah/contract';

import { boardsAt, isSamePoint } from './ride-with-bookings';

/** The car halts next at one of the ride's stops, or at a boarding point before that stop. */
export interface NextWaypoint {
  place: Place;
  isStop: boolean;
  boarding: Booking[];
  leaving: Booking[];
}

export function findNextWaypoint(
  { stops, nextStopIdx }: CarpoolRide,
  riding: Booking[],
  directions: Directions | null,
): NextWaypoint | null {
  const stop = stops[nextStopIdx];
  if (!stop) return null;

  // The directions come first, because they include boarding points and skip a stop that the car
  // started beyond.
  const { stop: place, stopIdx } = directions ?? { stop, stopIdx: nextStopIdx };
  const isStop = isSamePoint(place, stops[stopIdx]);
  return {
    place,
    isStop,
    boarding: riding.filter((booking) => boardsAt(booking, place)),
    leaving: riding.filter(({ dropIdx }) => isStop && dropIdx === stopIdx),
  };
}
