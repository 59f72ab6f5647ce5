import type { Place } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useFreshEta } from '@/api/tracking';
import { RouteRail } from '@/components/route-rail';
import { formatTime } from '@/i18n/format';

interface StopTimesProps {
  tripId: string;
  /** The stops run from where the user boards to where they leave. */
  stops: readonly Place[];
  /** For a carpool passenger, this is the ride's last stop at or before their boarding point. */
  firstStopIdx?: number;
}

/** Lists the user's stops with their arrival times. Stops that the car has passed are greyed. */
export function StopTimes({ tripId, stops, firstStopIdx = 0 }: StopTimesProps): ReactElement {
  const eta = useFreshEta(tripId);
  if (!eta) return <RouteRail stops={stops} />;

  const toBoardingS = eta.target === 'pickup' ? eta.etaS : undefined;
  const timed = stops.map(({ label }, idx) => {
    const ahead = eta.stops.find(({ stopIdx }) => stopIdx === firstStopIdx + idx);
    const etaS = idx === 0 ? toBoardingS : ahead?.etaS;
    if (etaS === undefined) return { label, muted: true };
    return { label, time: formatTime(addSeconds(eta.at, etaS)) };
  });
  return <RouteRail stops={timed} />;
}
