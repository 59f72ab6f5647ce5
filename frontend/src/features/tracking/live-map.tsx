import { decodePolyline, distanceM, measureLine, sliceLine, type LatLon } from '@humraah/contract';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useCarFeed, useWayAhead } from '@/api/tracking';
import { device } from '@/device/current';
import type { MapProps } from '@/device/device';
import { t } from '@/i18n';
import { followRoute } from './engine/follow-route';
import { toMapStops } from '@/features/places/route-map';

/** The line is trimmed, and the camera moved, each time the car has gone this far. */
const REFRAME_EVERY_M = 150;
/** This much of the line is kept behind the car, because its animated marker lags by one ping. */
const BEHIND_M = 60;

interface LiveMapProps extends Pick<MapProps, 'padding'> {
  tripId: string;
  /** The stops run from where the user boards to where they leave. */
  stops: readonly LatLon[];
  /** This planned route is shown until the car's live route has loaded. */
  polyline: string;
}

export function LiveMap({ tripId, stops, polyline, padding }: LiveMapProps): ReactElement {
  const { Map } = device();
  const feed = useCarFeed(tripId);
  const { data: way, refetch } = useWayAhead(tripId);
  const planned = useMemo(() => decodePolyline(polyline), [polyline]);
  const [frame, setFrame] = useState<Pick<MapProps, 'route' | 'fitTo'>>();

  useEffect(() => {
    if (!way) return;
    const line = measureLine(decodePolyline(way));
    let framedAt: LatLon | undefined;
    return followRoute(feed, line, {
      onMove({ alongM }, car) {
        if (framedAt && distanceM(framedAt, car) < REFRAME_EVERY_M) return;
        framedAt = car;
        const route = sliceLine(line, alongM - BEHIND_M, Infinity);
        setFrame({ route, fitTo: [car, ...route] });
      },
      onLeave: () => void refetch({ cancelRefetch: false }),
    });
  }, [way, feed, refetch]);

  return (
    <Map
      accessibilityLabel={t('tracking.maps.live')}
      car={feed}
      stops={toMapStops(stops)}
      padding={padding}
      {...(way && frame ? frame : { route: planned, fitTo: planned })}
    />
  );
}
