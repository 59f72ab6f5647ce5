import { expect, it } from 'vitest';
import { FRAME_HEIGHT_PX, FRAME_WIDTH_PX, frameAround, listFrameTiles, toFramePx } from './frame';
import { MAX_STREET_ZOOM, toWorld } from './tile-grid';

const pickup = { lat: 12.9352, lon: 77.6245 };
const route = [pickup, { lat: 12.9719, lon: 77.6412 }];

it.each([
  { lat: 12.9, lon: 77.62 },
  { lat: 12.95, lon: 78.4 },
  { lat: 19.07, lon: 72.88 },
])('keeps a car at $lat, $lon well inside the frame', (car) => {
  const { x, y } = toFramePx(frameAround([...route, car]), toWorld(car));

  expect(Math.min(x, y, FRAME_WIDTH_PX - x, FRAME_HEIGHT_PX - y)).toBeGreaterThan(30);
});

it('moves only a few times while a car drives a kilometre away from the route', () => {
  const cars = Array.from({ length: 30 }, (_, idx) => ({ ...pickup, lat: 12.93 - idx * 0.0003 }));

  const frames = new Set(cars.map((car) => JSON.stringify(frameAround([...route, car]))));

  expect(frames.size).toBeLessThan(5);
});

it('shows a single position at the closest zoom', () => {
  expect(frameAround([pickup]).zoom).toBe(MAX_STREET_ZOOM);
});

it('has no streets when it reaches a pole', () => {
  expect(listFrameTiles(frameAround([...route, { lat: 90, lon: 0 }]))).toEqual([]);
});
