import { device } from '@humraah/frontend/src/device/current';
import type { Coordinates } from '@humraah/frontend/src/device/device';
import { useTheme } from '@humraah/frontend/src/theme';
import * as L from 'leaflet';
import { useEffect } from 'react';

import type { MapColours } from './colours';
import { drawLand } from './draw-land';
import { drawNames } from './draw-names';
import { loadNames, toLatLng, type MapName } from './map-data';

/** The server draws street tiles at these zooms. */
const STREET_ZOOMS = { minZoom: 5, maxNativeZoom: 15 };

interface LayerProps {
  map: L.Map;
  colours: MapColours;
}

export function LandLayer({ map, colours, places }: LayerProps & { places: MapName[] }): null {
  useEffect(() => {
    const group = L.layerGroup(drawLand(places, colours)).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, places, colours]);
  return null;
}

export function StreetLayer({ map }: { map: L.Map }): null {
  const theme = useTheme().isDark ? 'dark' : 'light';
  useEffect(() => {
    const url = `${device().apiUrl}/dev/map/streets/${theme}/{z}/{x}/{y}`;
    const tiles = L.tileLayer(url, { ...STREET_ZOOMS, pane: 'overlayPane', crossOrigin: true });
    tiles.addTo(map);
    return () => {
      tiles.remove();
    };
  }, [map, theme]);
  return null;
}

export function NameLayer({ map, colours }: LayerProps): null {
  useEffect(() => {
    const group = L.layerGroup().addTo(map);
    let latestRequest = 0;
    async function draw(): Promise<void> {
      const request = ++latestRequest;
      const names = await loadNames(map);
      if (!names || request !== latestRequest || !map.hasLayer(group)) return;
      group.clearLayers();
      drawNames(names, colours, map).forEach((name) => group.addLayer(name));
    }
    const redraw = (): void => void draw();
    redraw();
    map.on('moveend', redraw);
    return () => {
      map.off('moveend', redraw);
      group.remove();
    };
  }, [map, colours]);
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

export function DashedLayer({ map, points }: { map: L.Map; points: readonly Coordinates[] }): null {
  const { colors } = useTheme();
  useEffect(() => {
    const dashes = { color: colors.text, weight: 3, dashArray: '2 8' };
    const line = L.polyline(points.map(toLatLng), {
      ...dashes,
      pane: 'shadowPane',
      interactive: false,
    });
    line.addTo(map);
    return () => {
      line.remove();
    };
  }, [map, points, colors]);
  return null;
}
