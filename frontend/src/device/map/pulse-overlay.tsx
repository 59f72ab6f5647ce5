import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type MapView from 'react-native-maps';
import type { Point } from 'react-native-maps';

import { Pulse } from '@/components/drawings/pulse';
import type { Coordinates } from '../device';
import { toLatLng } from './to-native';

const SIZE = 200;

interface PulseOverlayProps {
  map: RefObject<MapView | null>;
  at: Coordinates;
}

/** The pulse lies over the map, because Android draws a marker as a still picture. */
export function PulseOverlay({ map, at: { lat, lon } }: PulseOverlayProps): ReactElement | null {
  const [point, setPoint] = useState<Point | null>(null);
  useEffect(() => {
    map.current?.pointForCoordinate(toLatLng({ lat, lon })).then(setPoint, () => setPoint(null));
  }, [map, lat, lon]);

  if (!point) return null;
  return (
    <View testID="map-pulse" style={[styles.centred, { left: point.x, top: point.y }]}>
      <Pulse size={SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { position: 'absolute', margin: -SIZE / 2, pointerEvents: 'none' },
});
