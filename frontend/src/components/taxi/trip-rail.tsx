import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { RouteRail } from '..';
import { formatTime } from '../../i18n/format';

/** A taxi trip's stops and, once it is complete, when it began and ended. */
export function TripRail({ trip }: { trip: TaxiTrip }): ReactElement {
  const { stops, status, startedAt, endedAt } = trip;

  function timeAt(idx: number): string | undefined {
    if (status !== 'completed' || !startedAt || !endedAt) return undefined;
    if (idx === 0) return formatTime(startedAt);
    return idx === stops.length - 1 ? formatTime(endedAt) : undefined;
  }

  return (
    <RouteRail
      stops={stops.map(({ label, area }, idx) => ({ label, caption: area, time: timeAt(idx) }))}
    />
  );
}
