import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compactTimeline, secondsAt, type Timeline } from './timeline';

const cityThenHighway: Timeline = [
  [0, 0],
  [10_000, 2400],
  [70_000, 6000],
];

describe('the time to a point of a route', () => {
  it('follows the speed of the stretch that the point is on', () => {
    expect(secondsAt(cityThenHighway, 40_000)).toBe(4200);
  });

  it('is zero before the start', () => {
    expect(secondsAt(cityThenHighway, -5)).toBe(0);
  });

  it('is the whole duration past the end', () => {
    expect(secondsAt(cityThenHighway, 80_000)).toBe(6000);
  });

  it('is zero on a route that goes nowhere', () => {
    expect(secondsAt(compactTimeline([[0, 0]]), 10)).toBe(0);
  });
});

describe('a compacted timeline', () => {
  it('keeps only the ends of a steady drive', () => {
    const marks: Timeline = Array.from({ length: 101 }, (_, km) => [km * 1000, km * 60]);

    expect(compactTimeline(marks)).toEqual([
      [0, 0],
      [100_000, 6000],
    ]);
  });

  it('tells the time of every dropped mark to within ten seconds', () => {
    const stretch = fc.tuple(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 0, max: 90 }));
    const property = fc.property(fc.array(stretch, { size: 'medium' }), (stretches) => {
      let [alongM, elapsedS] = [0, 0];
      const marks: Timeline = stretches.map(([m, s]) => [(alongM += m), (elapsedS += s)]);

      const compact = compactTimeline([[0, 0], ...marks]);

      expect(marks.filter(([m, s]) => Math.abs(secondsAt(compact, m) - s) > 10)).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});
