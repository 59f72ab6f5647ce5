import type { LatLon } from '@humraah/contract';
import { useMemo } from 'react';

import type { MapStop } from '../../device/device';
import { stopKindAt } from '../stop-dot';

export function useMapStops(stops: readonly LatLon[]): MapStop[] {
  return useMemo(
    () => stops.map(({ lat, lon }, idx) => ({ lat, lon, kind: stopKindAt(idx, stops.length) })),
    [stops],
  );
}
