import type { StreetClass } from './read-streets';
import { TILE_PX } from './tile-grid';
import { TILE_UNITS, type StreetPaths } from './trace-streets';

export const MAP_THEMES = ['light', 'dark'] as const;
type MapTheme = (typeof MAP_THEMES)[number];

interface StreetStyle extends Record<MapTheme, { fill: string; edge?: string }> {
  streetClass: StreetClass;
  /** This is the width at zoom 14. */
  widthPx: number;
}

/** These are in drawing order. */
const STYLES: StreetStyle[] = [
  { streetClass: 'service', widthPx: 0.8, light: { fill: '#F5F7F8' }, dark: { fill: '#252F3B' } },
  { streetClass: 'local', widthPx: 1.5, light: { fill: '#FAFBFC' }, dark: { fill: '#293441' } },
  {
    streetClass: 'tertiary',
    widthPx: 2.8,
    light: { fill: '#FFFFFF', edge: '#D3D9DF' },
    dark: { fill: '#323E4D' },
  },
  {
    streetClass: 'secondary',
    widthPx: 3.8,
    light: { fill: '#FFFFFF', edge: '#C8CFD8' },
    dark: { fill: '#394657' },
  },
  {
    streetClass: 'primary',
    widthPx: 5,
    light: { fill: '#FFFFFF', edge: '#BCC5D0' },
    dark: { fill: '#465467' },
  },
  {
    streetClass: 'highway',
    widthPx: 6.5,
    light: { fill: '#FDEBB5', edge: '#E2C67C' },
    dark: { fill: '#6B6549' },
  },
];
const WIDENING_PER_ZOOM = 1.35;
const THINNEST_PX = 1;
const EDGES_PX = 1.2;

/** Draws a tile as an SVG picture with a clear background. */
export function drawStreets(paths: StreetPaths, zoom: number, theme: MapTheme): string {
  const shapes: string[] = [];
  const edges: string[] = [];
  const fills: string[] = [];
  for (const { streetClass, widthPx, [theme]: colours } of STYLES) {
    if (!paths[streetClass]) continue;
    const fillPx = Math.max(THINNEST_PX, widthPx * WIDENING_PER_ZOOM ** (zoom - 14));
    shapes.push(`<path id="${streetClass}" d="${paths[streetClass]}"/>`);
    if (colours.edge) edges.push(stroke(streetClass, colours.edge, fillPx + EDGES_PX));
    fills.push(stroke(streetClass, colours.fill, fillPx));
  }
  // Every edge lies under every fill, so that streets join where they cross.
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_UNITS} ${TILE_UNITS}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    <defs>${shapes.join('')}</defs>${edges.join('')}${fills.join('')}
  </svg>`;
}

function stroke(streetClass: StreetClass, colour: string, widthPx: number): string {
  const width = ((widthPx * TILE_UNITS) / TILE_PX).toFixed(1);
  return `<use href="#${streetClass}" stroke="${colour}" stroke-width="${width}"/>`;
}
