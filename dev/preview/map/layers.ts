import type { Coordinates } from '@humraah/frontend/src/device/device';
import { useTheme } from '@humraah/frontend/src/theme';
import * as L from 'leaflet';
import { useEffect, useState } from 'react';

import type { MapColours } from './colours';
import { drawLand } from './draw-land';
import { drawNames } from './draw-names';
import { drawRoads } from './draw-roads';
import { loadSketch, toLatLng, type Sketch } from './sketch';

export function SketchLayer({ map, colours }: { map: L.Map; colours: MapColours }): null {
  const [sketch, setSketch] = useState<Sketch>();
  useEffect(() => {
    void loadSketch().then(setSketch);
  }, []);

  useEffect(() => {
    if (!sketch) return undefined;
    const group = L.layerGroup().addTo(map);
    const draw = (): void => {
      group.clearLayers();
      [
        ...drawLand(sketch, colours),
        ...drawRoads(sketch, colours, map.getZoom()),
        ...drawNames(sketch, colours, map),
      ].forEach((layer) => group.addLayer(layer));
    };
    draw();
    map.on('moveend', draw);
    return () => {
      map.off('moveend', draw);
      group.remove();
    };
  }, [map, sketch, colours]);
  return null;
}

export function RouteLayer({ map, route }: { map: L.Map; route: readonly Coordinates[] }): null {
  const { colors } = useTheme();
  useEffect(() => {
    const points = route.map(toLatLng);
    const onTop = { pane: 'shadowPane', interactive: false };
    const group = L.layerGroup([
      L.polyline(points, { ...onTop, color: colors.surface, weight: 8 }),
      L.polyline(points, { ...onTop, color: colors.route, weight: 5 }),
    ]).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, route, colors]);
  return null;
}

export function WalkLayer({ map, walk }: { map: L.Map; walk: readonly Coordinates[] }): null {
  const { colors } = useTheme();
  useEffect(() => {
    const dashes = { color: colors.text, weight: 3, dashArray: '2 8' };
    const line = L.polyline(walk.map(toLatLng), {
      ...dashes,
      pane: 'shadowPane',
      interactive: false,
    });
    line.addTo(map);
    return () => {
      line.remove();
    };
  }, [map, walk, colors]);
  return null;
}
