import type { Demand, LatLon } from '@humraah/contract';
import type { ReactElement } from 'react';

import { serverNow } from '@/clock/server-clock';
import { device } from '@/device/current';
import type { MapProps } from '@/device/device';
import { ownCar } from '@/features/tracking';
import { t } from '@/i18n';
import type { NearbyDemand } from './use-nearby-demand';

const HALF_HOUR_MS = 30 * 60_000;

interface DemandMapProps extends Pick<MapProps, 'padding'> {
  position: LatLon | null;
  demand: NearbyDemand[];
  /** The map keeps the car and this many of the nearest areas in view. */
  areasInView: number;
}

/** Draws the driver's car among the busy areas. Each area shows the hour that is closest to now. */
export function DemandMap({
  position,
  demand,
  areasInView,
  padding,
}: DemandMapProps): ReactElement {
  const { Map } = device();
  const areas = [...demand]
    .sort((a, b) => a.awayM - b.awayM || msFromNow(a.hourAt) - msFromNow(b.hourAt))
    .filter((area, idx, all) => all.findIndex((other) => isSameArea(area, other)) === idx);

  return (
    <Map
      accessibilityLabel={t('tracking.maps.own')}
      car={ownCar}
      demand={areas}
      fitTo={position ? [position, ...areas.slice(0, areasInView)] : undefined}
      padding={padding}
    />
  );
}

/** Measures to the middle of the hour that begins at this time. */
function msFromNow(hourAt: string): number {
  return Math.abs(Date.parse(hourAt) + HALF_HOUR_MS - serverNow().getTime());
}

function isSameArea(a: Demand, b: Demand): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}
