import type { CarpoolRide, RideMatch } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { RouteRail } from '@/components';
import { describeBoarding, describeLeaving, stopsOfMatch } from './describe-match';
import { formatTimeOn } from './format-time-on';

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
export function MatchStops({ ride, match }: { ride: CarpoolRide; match: RideMatch }): ReactElement {
  const places = stopsOfMatch(ride, match);
  const times = [match.boardAt, ...ride.stopTimes.slice(match.pickupIdx + 1)].map((at) =>
    formatTimeOn(match.boardAt, at),
  );
  const captions = { 0: describeBoarding(match), [places.length - 1]: describeLeaving(match) };
  return (
    <RouteRail
      stops={places.map(({ label }, idx) => ({ label, time: times[idx], caption: captions[idx] }))}
    />
  );
}

interface MatchEndsProps {
  ride: CarpoolRide;
  match: RideMatch;
  /** The passenger expects to travel on this day, so a time on any other names its day. */
  day: Date | string;
  compact?: boolean;
}

/** Shows only where and when a passenger boards and gets off. */
export function MatchEnds({ ride, match, day, compact }: MatchEndsProps): ReactElement {
  const ends = [
    {
      label: match.boardingPoint.label,
      time: formatTimeOn(day, match.boardAt),
      caption: describeBoarding(match),
    },
    {
      label: ride.stops[match.dropIdx]?.label ?? '',
      time: formatTimeOn(day, match.dropAt),
      caption: describeLeaving(match),
    },
  ];
  return <RouteRail compact={compact} stops={ends} />;
}
