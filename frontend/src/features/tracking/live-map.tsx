import { decodePolyline, distanceM, measureLine, sliceLine, type LatLon } from '@humraah/contract';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCarFeed, useWayAhead } from '@/api/tracking';
import { device } from '@/device/current';
import type { MapProps } from '@/device/device';
import { toEndsAndSmallStops } from '@/features/places/route-map';
import { t } from '@/i18n';
import { useTheme } from '@/theme';
import { followRoute } from './engine/follow-route';

/** The line is trimmed, and the camera moved, each time the car has gone this far. */
const REFRAME_EVERY_M = 150;
/** This much of the line is kept behind the car, because its animated marker lags by one ping. */
const BEHIND_M = 60;

interface LiveMapProps extends Pick<MapProps, 'padding' | 'dashedLine'> {
  tripId: string;
  /** The stops run from where the user boards to where they leave. */
  stops: readonly LatLon[];
  /** This planned route is shown until the car's live route has loaded. */
  polyline: string;
  /** While the user waits for a car that has sent no position, the map frames their pickup. */
  isAwaited?: boolean;
}

export function LiveMap({
  tripId,
  stops,
  polyline,
  isAwaited,
  dashedLine,
  padding,
}: LiveMapProps): ReactElement {
  const { Map } = device();
  const insets = useSafeAreaInsets();
  const { sizes, spacing } = useTheme();
  const feed = useCarFeed(tripId);
  const { data: way, refetch } = useWayAhead(tripId);
  const planned = useMemo(() => decodePolyline(polyline), [polyline]);
  const [frame, setFrame] = useState<Pick<MapProps, 'route' | 'fitTo'>>();

  // The server has no way ahead until the car's first ping, so that ping makes the map ask again.
  const hasCar = useSyncExternalStore(feed.subscribe, () => feed.current() !== null);
  const lacksWay = hasCar && way === null;
  useEffect(() => {
    if (lacksWay) void refetch({ cancelRefetch: false });
  }, [lacksWay, refetch]);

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
      stops={toEndsAndSmallStops(stops)}
      dashedLine={dashedLine}
      // Height is scarce above the panel, so the route keeps beside the back arrow and not under it.
      padding={{ ...padding, top: insets.top + spacing.sm, left: sizes.touch }}
      {...(way && frame
        ? frame
        : { route: planned, fitTo: isAwaited ? stops.slice(0, 1) : planned })}
    />
  );
}
