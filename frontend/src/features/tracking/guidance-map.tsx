import { decodePolyline, sliceLine, type LatLon } from '@humraah/contract';
import { useMemo, type ReactElement } from 'react';

import { device } from '@/device/current';
import type { MapProps } from '@/device/device';
import { toMapStops } from '@/features/places/route-map';
import { t } from '@/i18n';
import { ownCar } from './engine/own-car';
import { useProgress, type Guidance } from './use-guidance';

/** The map shows this much road past the next turn, up to `FARTHEST_VIEW_M` ahead of the car. */
const PAST_TURN_M = 200;
const FARTHEST_VIEW_M = 1500;
/** The map shows this much road behind the car, because its animated marker lags by one fix. */
const BEHIND_M = 100;

interface GuidanceMapProps extends Pick<MapProps, 'padding'> {
  guidance: Guidance;
  stops: readonly LatLon[];
  /** This line is drawn while there are no directions, as with no signal. */
  plannedPolyline?: string;
}

export function GuidanceMap({
  guidance,
  stops,
  plannedPolyline = '',
  padding,
}: GuidanceMapProps): ReactElement {
  const { Map } = device();
  const progress = useProgress(guidance);
  const planned = useMemo(() => decodePolyline(plannedPolyline), [plannedPolyline]);

  let inView = stops.slice(Math.max(0, guidance.stopIdx - 1), guidance.stopIdx + 1);
  if (progress) {
    const { line, alongM, toTurnM, car } = progress;
    const aheadM = Math.min(toTurnM + PAST_TURN_M, FARTHEST_VIEW_M);
    inView = [car, ...sliceLine(line, alongM - BEHIND_M, alongM + aheadM)];
  }

  const pins = toMapStops(stops);
  // A host may be heading for a passenger's boarding point, which is none of the ride's stops.
  const goal = guidance.directions?.stop;
  if (goal && !pins.some(({ lat, lon }) => lat === goal.lat && lon === goal.lon)) {
    pins.push({ lat: goal.lat, lon: goal.lon, kind: 'pickup' });
  }

  return (
    <Map
      accessibilityLabel={t('tracking.maps.guidance')}
      car={ownCar}
      stops={pins}
      route={progress?.line ?? planned}
      fitTo={inView}
      padding={padding}
    />
  );
}
