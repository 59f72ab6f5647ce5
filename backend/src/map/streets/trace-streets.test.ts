import { expect, it } from 'vitest';
import type { Street } from './read-streets';
import { TILE_UNITS, traceStreets } from './trace-streets';

const WHOLE_WORLD = { z: 0, x: 0, y: 0 };

function aStreet(...points: [number, number][]): Street {
  return {
    streetClass: 'local',
    points: points.map(([x, y]) => ({ x: x / TILE_UNITS, y: y / TILE_UNITS })),
  };
}

it('joins the pieces of a straight street into one line, in whatever order they come', () => {
  const pieces = [aStreet([10, 0], [20, 0]), aStreet([20, 0], [30, 0]), aStreet([0, 0], [10, 0])];

  expect(traceStreets(pieces, WHOLE_WORLD)).toEqual({ local: 'M0 0l30 0' });
});

it('goes round a ring road once', () => {
  const pieces = [aStreet([0, 0], [50, 0], [50, 50]), aStreet([50, 50], [0, 0])];

  expect(traceStreets(pieces, WHOLE_WORLD)).toEqual({ local: 'M0 0l50 0l0 50l-50 -50' });
});
