import type { CarpoolRide, RideMatch } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { RouteRail } from '@/components';
import { formatTimeOn } from './format-time-on';
import { describeBoarding, describeLeaving, stopsOfLeg } from './leg';

interface RideStopsProps {
  ride: CarpoolRide;
  compact?: boolean;
  /** Renders extra content under a stop, such as the people who board there. */
  renderExtra?: (stopIdx: number) => ReactNode;
}

/** Lists all of a ride's stops, with the time at which the car is expected at each. */
export function RideStops({ ride, compact, renderExtra }: RideStopsProps): ReactElement {
  const times = ride.stopTimes.map((at) => formatTimeOn(ride.departAt, at));
  const stops = ride.stops.map(({ label }, idx) => ({
    label,
    time: times[idx],
    extra: renderExtra?.(idx),
  }));
  return <RouteRail stops={stops} compact={compact} />;
}

/** Lists one passenger's stops, with their times and the walk at each end. */
export function LegStops({ ride, leg }: { ride: CarpoolRide; leg: RideMatch }): ReactElement {
  const places = stopsOfLeg(ride, leg);
  const times = [leg.boardAt, ...ride.stopTimes.slice(leg.pickupIdx + 1)].map((at) =>
    formatTimeOn(leg.boardAt, at),
  );
  const captions = { 0: describeBoarding(leg), [places.length - 1]: describeLeaving(leg) };
  return (
    <RouteRail
      stops={places.map(({ label }, idx) => ({ label, time: times[idx], caption: captions[idx] }))}
    />
  );
}

interface LegEndsProps {
  ride: CarpoolRide;
  leg: RideMatch;
  /** The passenger expects to travel on this day, so a time on any other names its day. */
  day: Date | string;
  compact?: boolean;
}

/** Shows only where and when a passenger boards and gets off. */
export function LegEnds({ ride, leg, day, compact }: LegEndsProps): ReactElement {
  const ends = [
    {
      label: leg.boardingPoint.label,
      time: formatTimeOn(day, leg.boardAt),
      caption: describeBoarding(leg),
    },
    {
      label: ride.stops[leg.dropIdx]?.label ?? '',
      time: formatTimeOn(day, leg.dropAt),
      caption: describeLeaving(leg),
    },
  ];
  return <RouteRail compact={compact} stops={ends} />;
}
