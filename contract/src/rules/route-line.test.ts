import { expect, it } from 'vitest';
import { METRES_PER_DEGREE } from './geo';
import { followLine, locateOnLine, measureLine, pointAlong, sliceLine } from './route-line';

const at = (eastM: number, northM: number) => ({
  lat: northM / METRES_PER_DEGREE,
  lon: eastM / METRES_PER_DEGREE,
});

/** One kilometre north, 100 m east, and back south. */
const hairpin = measureLine([at(0, 0), at(0, 1000), at(100, 1000), at(100, 0)]);

it('measures a line from its start', () => {
  expect(hairpin.map(({ alongM }) => Math.round(alongM))).toEqual([0, 1000, 1100, 2100]);
});

it('finds the point part of the way along a segment', () => {
  expect(pointAlong(hairpin, 400).lat).toBeCloseTo(at(0, 400).lat, 6);
});

it('holds a point past the end at the end', () => {
  expect(pointAlong(hairpin, 9000)).toMatchObject(at(100, 0));
});

it('meets the line at its nearest point', () => {
  expect(locateOnLine(hairpin, at(20, 300))).toMatchObject({
    alongM: expect.closeTo(300, 0),
    offM: expect.closeTo(20, 0),
  });
});

it('meets the way back when the way out is behind', () => {
  expect(locateOnLine(hairpin, at(20, 300), { fromM: 900 }).alongM).toBeCloseTo(1800, 0);
});

it('keeps a car on the way out though it drifts nearer the way back', () => {
  expect(followLine(hairpin, at(60, 300), 250).alongM).toBeCloseTo(300, 0);
});

it('finds a car that has gone far since it was last seen', () => {
  expect(followLine(hairpin, at(100, 300), 0).alongM).toBeCloseTo(1800, 0);
});

it('cuts out a stretch with the corners in it', () => {
  const stretch = sliceLine(hairpin, 900, 1050);

  expect(stretch.map(({ alongM }) => Math.round(alongM))).toEqual([900, 1000, 1050]);
});
