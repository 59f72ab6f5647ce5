import * as L from 'leaflet';

import type { MapColours } from './colours';
import { toLatLng, type Sketch } from './sketch';

/** In drawing order. A width is in pixels at zoom 14. */
const ROAD_STYLES = [
  { kind: 'residential', fromZoom: 12, width: 2.2, isHighway: false },
  { kind: 'tertiary', fromZoom: 10, width: 3.4, isHighway: false },
  { kind: 'secondary', fromZoom: 9, width: 4.4, isHighway: false },
  { kind: 'primary', fromZoom: 8, width: 5.6, isHighway: false },
  { kind: 'trunk', fromZoom: 0, width: 7, isHighway: true },
  { kind: 'motorway', fromZoom: 0, width: 8, isHighway: true },
];

export function drawRoads({ roads }: Sketch, colours: MapColours, zoom: number): L.Layer[] {
  const kinds = ROAD_STYLES.filter(({ fromZoom }) => zoom >= fromZoom).map((style) => ({
    lines: roads.filter(({ kind }) => kind === style.kind).map((road) => road.points.map(toLatLng)),
    weight: Math.max(1, style.width * 1.3 ** (zoom - 14)),
    fill: style.isHighway ? colours.highway : colours.street,
    edge: style.isHighway ? colours.highwayEdge : colours.streetEdge,
  }));
  // Every edge lies under every fill, so that roads join where they cross.
  return [
    ...kinds.map(({ lines, weight, edge }) => ({ lines, weight: weight + 1.5, color: edge })),
    ...kinds.map(({ lines, weight, fill }) => ({ lines, weight, color: fill })),
  ].map(({ lines, ...stroke }) => L.polyline(lines, { ...stroke, interactive: false }));
}
