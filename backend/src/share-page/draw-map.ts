import type { LatLon, Place } from '@humraah/contract';
import simplify from 'simplify-js';
import type { SharedTrip } from '../service/trips/share-trip';
import { html, type Html } from './html';

const WIDTH = 400;
const HEIGHT = 300;
const MARGIN = 40;
const MAX_NAMES = 8;
const LETTER_WIDTH = 6;
const NAME_GAP = 14;

interface Point {
  x: number;
  y: number;
}

interface Name extends Point {
  name: string;
  halfWidth: number;
}

export function drawMap({ route, stops, car, landmarks }: SharedTrip, label: string): Html {
  const project = fitProjection([...route, ...stops, ...(car ? [car] : [])]);
  const line = route.map(project);
  const points = simplify(line, 0.5)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  const obstacles = car ? [...line, project(car)] : line;

  return html`<svg class="map" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${label}">
    ${placeNames(landmarks, project, obstacles).map(({ x, y, name }) => html`<text x="${x}" y="${y}">${name}</text>`)}
    <polyline class="casing" points="${points}" />
    <polyline class="route" points="${points}" />
    ${stops.map((stop, idx) => drawStop(project(stop), idx, stops.length))}
    ${car && drawCar(project(car), car.heading)}
  </svg>`;
}

/** Returns a projection that has north at the top and fits all of `positions` in the frame. */
function fitProjection(positions: LatLon[]): (position: LatLon) => Point {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const lonScale = Math.cos((middle.lat * Math.PI) / 180);
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / ((east - west) * lonScale),
    (HEIGHT - 2 * MARGIN) / (north - south),
  );
  const round = (value: number): number => Math.round(value * 10) / 10;
  return ({ lat, lon }) => ({
    x: round(WIDTH / 2 + (lon - middle.lon) * lonScale * scale),
    y: round(HEIGHT / 2 - (lat - middle.lat) * scale),
  });
}

/**
 * Places the first few landmark names that fit in the frame without covering the route or each
 * other.
 */
function placeNames(
  landmarks: Place[],
  project: (position: LatLon) => Point,
  obstacles: Point[],
): Name[] {
  const placed: Name[] = [];
  for (const landmark of landmarks) {
    const { x, y } = project(landmark);
    const halfWidth = (landmark.label.length * LETTER_WIDTH) / 2 + NAME_GAP;
    const isNear = (other: Point, roomX: number, roomY: number): boolean =>
      Math.abs(other.x - x) < halfWidth + roomX && Math.abs(other.y - y) < NAME_GAP + roomY;
    const isClear =
      Math.abs(x - WIDTH / 2) < WIDTH / 2 - halfWidth &&
      Math.abs(y - HEIGHT / 2) < HEIGHT / 2 - 2 * NAME_GAP &&
      !placed.some((other) => isNear(other, other.halfWidth, NAME_GAP)) &&
      !obstacles.some((other) => isNear(other, 0, 0));
    if (isClear) placed.push({ x, y, halfWidth, name: landmark.label });
    if (placed.length === MAX_NAMES) break;
  }
  return placed;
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
