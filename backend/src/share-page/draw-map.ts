import { measureLine, pointAlong, type LatLon } from '@humraah/contract';
import simplify from 'simplify-js';
import {
  FRAME_HEIGHT_PX,
  FRAME_WIDTH_PX,
  listFrameTiles,
  toFramePx,
  type Frame,
} from '../map/streets/frame';
import { cornersOf, toWorld, type Point, type StreetTile } from '../map/streets/tile-grid';
import type { SharedMap } from '../service/trips/shared-map';
import { html, type Html } from './html';
import { placeNames } from './place-names';

const VIEW_BOX = `0 0 ${FRAME_WIDTH_PX} ${FRAME_HEIGHT_PX}`;
/** Names keep clear of this many evenly spaced points on the route. */
const ROUTE_SAMPLES = 60;

/** The streets are a picture of their own, so that a phone need not paint them as the car moves. */
export function drawMap(map: SharedMap, label: string): Html {
  const { frame, route, stops, car, phone, landmarks } = map;
  const moving = [car, phone].flatMap((position) => position ?? []);
  const project = (position: LatLon): Point => toFramePx(frame, toWorld(position));
  const points = simplify(route.map(project), 0.5)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  const names = placeNames(
    landmarks.map((landmark) => ({ ...project(landmark), label: landmark.label })),
    [...sampleRoute(route), ...stops, ...moving].map(project),
  );

  return html`<svg class="streets" viewBox="${VIEW_BOX}" aria-hidden="true">
      ${listFrameTiles(frame).map((tile) => placeTile(frame, tile))}
    </svg>
    <svg class="map" viewBox="${VIEW_BOX}" role="img" aria-label="${label}">
      ${names.map((name) => html`<text x="${name.x}" y="${name.y}">${name.label}</text>`)}
      <polyline class="casing" points="${points}" />
      <polyline class="route" points="${points}" />
      ${stops.map((stop, idx) => drawStop(project(stop), idx, stops.length))}
      ${car && drawCar(project(car), car.heading)} ${phone && drawPhone(project(phone))}
    </svg>`;
}

/** The page's script fills in the address, because only the browser knows the theme. */
function placeTile(frame: Frame, tile: StreetTile): Html {
  const [northWest, southEast] = cornersOf(tile);
  const { x, y } = toFramePx(frame, northWest);
  const size = (toFramePx(frame, southEast).x - x).toFixed(1);
  const name = `${tile.z}/${tile.x}/${tile.y}`;
  return html`<image data-tile="${name}" x="${x}" y="${y}" width="${size}" height="${size}" />`;
}

function sampleRoute(route: readonly LatLon[]): LatLon[] {
  if (route.length === 0) return [];
  const line = measureLine(route);
  const stepM = (line.at(-1)?.alongM ?? 0) / ROUTE_SAMPLES;
  return Array.from({ length: ROUTE_SAMPLES }, (_, idx) => pointAlong(line, idx * stepM));
}

function drawStop({ x, y }: Point, idx: number, count: number): Html {
  const at = `translate(${x} ${y})`;
  if (idx === 0) return html`<circle class="pickup" transform="${at}" r="6" />`;
  if (idx < count - 1) return html`<circle class="stop" transform="${at}" r="5" />`;
  return html`<rect
    class="drop-off"
    transform="${at}"
    x="-8"
    y="-8"
    width="16"
    height="16"
    rx="4"
  />`;
}

function drawCar({ x, y }: Point, heading: number | null): Html {
  return html`<g class="car" transform="translate(${x} ${y}) rotate(${Math.round(heading ?? 0)})">
    <circle class="halo" r="22" />
    <circle class="body" r="13" />
    ${heading === null ? html`<circle r="4" />` : html`<path d="M0-7 5.5 6 0 3-5.5 6Z" />`}
  </g>`;
}

function drawPhone({ x, y }: Point): Html {
  return html`<g class="phone" transform="translate(${x} ${y})">
    <circle class="halo" r="28" />
    <circle class="body" r="9" />
  </g>`;
}
