import { decodePolyline, returnsToPickup, type LatLon, type Place } from '@humraah/contract';
import { useMemo, type ReactElement } from 'react';

import { stopKindAt } from '@/components';
import { device } from '@/device/current';
import type { MapProps, MapStop } from '@/device/device';
import { t } from '@/i18n';

interface RouteMapProps extends Omit<MapProps, 'stops' | 'route'> {
  stops: readonly Place[];
  /** Passengers board at these points between the stops. */
  boardingPoints?: readonly LatLon[];
  polyline?: string | null;
  /** With a height, the map cannot be moved, which suits a card. */
  height?: number;
  /** Draws the ends as small as the stops between, so that no end's pin covers a stop. */
  smallEnds?: boolean;
}

/** A trip that returns to its pickup has no drop-off pin, which would hide the pickup's. */
export function toMapStops(stops: readonly LatLon[]): MapStop[] {
  const pins = stops.map(({ lat, lon }, idx) => ({
    lat,
    lon,
    kind: stopKindAt(idx, stops.length),
  }));
  return stops.length > 1 && returnsToPickup(stops) ? pins.slice(0, -1) : pins;
}

/** The two ends keep their pins, and the stops between them are small. */
export function toEndsAndSmallStops(stops: readonly LatLon[]): MapStop[] {
  return toMapStops(stops).map((stop) =>
    stop.kind === 'stop' ? { ...stop, isSmall: true } : stop,
  );
}

/** Draws the stops and the route between them, zoomed so that all of it is in view. */
export function RouteMap({
  stops,
  boardingPoints,
  polyline,
  height,
  smallEnds,
  style,
  ...map
}: RouteMapProps): ReactElement {
  const { Map } = device();
  const route = useMemo(() => decodePolyline(polyline ?? ''), [polyline]);
  const pins = useMemo(() => {
    const boarding = (boardingPoints ?? []).map(({ lat, lon }): MapStop => ({
      lat,
      lon,
      kind: 'pickup',
      isSmall: true,
    }));
    const ownStops = smallEnds
      ? toMapStops(stops).map((stop) => ({ ...stop, isSmall: true }))
      : toEndsAndSmallStops(stops);
    return [...ownStops, ...boarding];
  }, [stops, boardingPoints, smallEnds]);
  const everything = useMemo(
    () => [...pins, ...route, ...(map.dashedLine ?? [])],
    [pins, route, map.dashedLine],
  );
  const isStill = height !== undefined;
  return (
    <Map
      stops={pins}
      route={route}
      fitTo={everything}
      interactive={!isStill}
      accessibilityLabel={t('places.routeMap', {
        from: stops[0]?.label ?? '',
        to: stops.at(-1)?.label ?? '',
      })}
      style={[isStill && { height, flexGrow: 0 }, style]}
      {...map}
    />
  );
}
