import { fontFamilies } from '@humraah/frontend/src/theme/typography';
import * as L from 'leaflet';

import type { MapColours } from './colours';
import { toLatLng, type MapName } from './map-data';

/** Where two names would overlap, the earlier kind is kept. */
const NAME_STYLES = [
  { kinds: ['city'], zooms: [0, 11.5], size: 14, colour: 'city' },
  { kinds: ['town'], zooms: [7, 20], size: 11, colour: 'locality' },
  { kinds: ['locality'], zooms: [9.5, 20], size: 11, colour: 'locality' },
  { kinds: ['airport', 'station', 'spot'], zooms: [13, 20], size: 10, colour: 'landmark' },
] as const;

const WIDEST_NAME_PX = 110;
const GAP_PX = 16;

type NameStyle = (typeof NAME_STYLES)[number];

function estimateBox(middle: L.Point, name: string, { size }: NameStyle): L.Bounds {
  const lengthPx = name.length * size * 0.58;
  const heightPx = Math.ceil(lengthPx / WIDEST_NAME_PX) * size * 1.2;
  const half = L.point(Math.min(lengthPx, WIDEST_NAME_PX) + GAP_PX, heightPx + GAP_PX).divideBy(2);
  return L.bounds(middle.subtract(half), middle.add(half));
}

function writeName(name: string, { size, colour }: NameStyle, colours: MapColours): L.DivIcon {
  const html = document.createElement('div');
  // Drawn by a style rule, so that a search of the page for a place finds only the app's own text.
  html.dataset.mapName = name;
  Object.assign(html.style, {
    // Under its place, where a pin or the user's dot does not cover it.
    transform: 'translateY(14px)',
    textAlign: 'center',
    font: `${size}px/1.2 ${fontFamilies.medium}`,
    color: colours[colour],
    webkitTextStroke: `4px ${colours.builtUp}`,
    paintOrder: 'stroke',
  });
  return L.divIcon({ html, className: '', iconSize: [WIDEST_NAME_PX, 0] });
}

export function drawNames(places: MapName[], colours: MapColours, map: L.Map): L.Layer[] {
  const zoom = map.getZoom();
  const taken: L.Bounds[] = [];
  const names: L.Layer[] = [];

  for (const style of NAME_STYLES.filter(({ zooms }) => zoom >= zooms[0] && zoom < zooms[1])) {
    for (const place of places.filter(({ kind }) => style.kinds.some((each) => each === kind))) {
      const box = estimateBox(map.project(toLatLng(place)), place.label, style);
      if (taken.some((other) => other.intersects(box))) continue;
      taken.push(box);
      const icon = writeName(place.label, style, colours);
      names.push(
        L.marker(toLatLng(place), {
          icon,
          interactive: false,
          keyboard: false,
          zIndexOffset: -10_000,
        }),
      );
    }
  }
  return names;
}
