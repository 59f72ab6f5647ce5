import { METRES_PER_DEGREE } from '@humraah/contract';
import * as L from 'leaflet';

import type { MapColours } from './colours';
import type { MapName } from './map-data';

type Patch = [lat: number, lon: number, widthKm: number, heightKm: number];

const LOWEST_PANE = 'tilePane';
const KM_PER_DEGREE = METRES_PER_DEGREE / 1000;
const OUTLINE_POINTS = 48;

const BUILT_UP_WIDTH_KM: Record<string, number> = { city: 14, town: 4, locality: 6, airport: 4 };

const LAKES: Record<string, Patch> = {
  Agara: [12.9205, 77.6412, 0.7, 0.45],
  Bellandur: [12.9365, 77.667, 3, 1.1],
  Hebbal: [13.0465, 77.5865, 0.9, 0.6],
  Jakkur: [13.087, 77.611, 0.6, 1.1],
  Madiwala: [12.907, 77.617, 0.6, 1.3],
  Sankey: [13.0095, 77.5742, 0.3, 0.55],
  Ulsoor: [12.9825, 77.6195, 0.6, 0.75],
  Varthur: [12.948, 77.738, 1.8, 0.9],
  Yelahanka: [13.111, 77.595, 0.9, 1.1],
};

const GREENS: Record<string, Patch> = {
  'Army grounds': [12.944, 77.645, 2.2, 1.5],
  'Cubbon Park': [12.9755, 77.593, 0.7, 1.2],
  'Farm university': [13.081, 77.572, 1.8, 2.4],
  'Golf course': [12.955, 77.648, 0.8, 0.6],
  Jnanabharathi: [12.944, 77.507, 1.6, 2.4],
  Lalbagh: [12.9495, 77.586, 0.9, 1],
  'Palace grounds': [13.003, 77.589, 0.9, 1.7],
  'St John’s': [12.9295, 77.6185, 0.6, 0.5],
};

/** An oval with an uneven edge, which differs from place to place. */
function drawPatch([lat, lon, widthKm, heightKm]: Patch, fillColor: string): L.Layer {
  const outline = Array.from({ length: OUTLINE_POINTS }, (_, idx) => {
    const angle = (2 * Math.PI * idx) / OUTLINE_POINTS;
    const wobble =
      0.13 * Math.sin(3 * angle + lat * 1000) + 0.06 * Math.sin(5 * angle + lon * 1000);
    const reach = (1 + wobble) / 2 / KM_PER_DEGREE;
    return L.latLng(
      lat + heightKm * reach * Math.sin(angle),
      lon + widthKm * reach * Math.cos(angle),
    );
  });
  return L.polygon(outline, {
    pane: LOWEST_PANE,
    stroke: false,
    fillColor,
    fillOpacity: 1,
    smoothFactor: 0.2,
  });
}

/** Sketches towns, parks and lakes. They are too rough for any streets but the starter map's. */
export function drawLand(places: MapName[], colours: MapColours): L.Layer[] {
  return [
    ...places.flatMap(({ lat, lon, kind }) => {
      const widthKm = BUILT_UP_WIDTH_KM[kind];
      return widthKm ? [drawPatch([lat, lon, widthKm, widthKm], colours.builtUp)] : [];
    }),
    ...Object.values(GREENS).map((patch) => drawPatch(patch, colours.green)),
    ...Object.values(LAKES).map((patch) => drawPatch(patch, colours.water)),
  ];
}
