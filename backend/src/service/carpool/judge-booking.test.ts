import { METRES_PER_DEGREE, standardRules } from '@humraah/contract';
import { describe, expect, it } from 'vitest';
import { judgeBooking, wasSeenToLeave } from './judge-booking';

const MINUTE_MS = 60_000;
const atKm = (km) => ({ lat: 13 + (km * 1000) / METRES_PER_DEGREE, lon: 77.6 });

/** Boards 10 km north at minute 20, and gets out 20 km north. */
const leg = {
  boarding: [atKm(10), atKm(10)],
  drop: [atKm(20), atKm(20)],
  boardAtMs: 20 * MINUTE_MS,
};

/** Pings every five seconds, at an even speed from each [minute, km] to the next. */
function drive(...marks) {
  return marks.slice(1).flatMap(([toMinute, toKm], idx) => {
    const [fromMinute, fromKm] = marks[idx];
    const count = (toMinute - fromMinute) * 12;
    return Array.from({ length: count + 1 }, (_, step) => ({
      ...atKm(fromKm + ((toKm - fromKm) * step) / count),
      atMs: fromMinute * MINUTE_MS + step * 5000,
      accuracyM: 10,
      mocked: false,
    }));
  });
}

function aTrace(pings, { fromMinute = 0, toMinute = pings.at(-1).atMs / MINUTE_MS } = {}) {
  return { pings, fromMs: fromMinute * MINUTE_MS, toMs: toMinute * MINUTE_MS };
}

const judge = (pings, minutes) => judgeBooking(standardRules, leg, aTrace(pings, minutes));

describe('a seat is carried', () => {
  it('when the car waits at the boarding point and reaches the stop', () => {
    expect(judge(drive([0, 0], [19, 10], [20, 10], [40, 20]))).toBe('carried');
  });

  it('when the car leaves five minutes early', () => {
    expect(judge(drive([0, 0], [14, 10], [15, 10], [40, 20]))).toBe('carried');
  });

  it('when the car is an hour late', () => {
    expect(judge(drive([0, 0], [79, 10], [80, 10], [99, 20]))).toBe('carried');
  });

  it('when the host taps Start at the boarding point and drives straight off', () => {
    expect(judge(drive([20, 10], [40, 20]), { fromMinute: 20 })).toBe('carried');
  });

  it('when the car gets as near to the stop as the road goes', () => {
    const offRoad = { ...leg, drop: [atKm(21), atKm(20)] };
    const trace = aTrace(drive([0, 0], [19, 10], [20, 10], [40, 20]));

    expect(judgeBooking(standardRules, offRoad, trace)).toBe('carried');
  });
});

describe('the car never came', () => {
  it('when it stays at home', () => {
    expect(judge(drive([0, 0], [60, 0]))).toBe('never_came');
  });

  it('when it turns back just over 2 km short', () => {
    expect(judge(drive([0, 0], [15, 7.9], [30, 0]))).toBe('never_came');
  });

  it('when its silence is too short to get there and back', () => {
    expect(judge([...drive([0, 0], [18, 0]), ...drive([24, 0], [30, 0])])).toBe('never_came');
  });
});

describe('a seat is unknown', () => {
  it('with no pings', () => {
    expect(judge([], { toMinute: 1 })).toBe('unknown');
  });

  it('when the car drives past without stopping', () => {
    expect(judge(drive([0, 0], [40, 20]))).toBe('unknown');
  });

  it('when the car leaves six minutes early', () => {
    expect(judge(drive([0, 0], [13, 10], [14, 10], [40, 20]))).toBe('unknown');
  });

  it('when the car stops short of the passenger’s stop', () => {
    expect(judge(drive([0, 0], [19, 10], [20, 10], [40, 19]))).toBe('unknown');
  });

  it('when the car reaches the stop only before the boarding point', () => {
    expect(judge(drive([0, 20], [19, 10], [20, 10]))).toBe('unknown');
  });

  it('when the car comes within 2 km', () => {
    expect(judge(drive([0, 0], [15, 8.1], [30, 0]))).toBe('unknown');
  });

  it('when a silence was long enough to get there and back', () => {
    expect(judge([...drive([0, 0], [5, 0]), ...drive([55, 0], [60, 0])])).toBe('unknown');
  });

  it('when the phone fell silent for the rest of the ride', () => {
    expect(judge(drive([0, 0], [5, 0]), { toMinute: 60 })).toBe('unknown');
  });

  it('when the host tapped Start only after that part of the route', () => {
    expect(judge(drive([50, 25], [60, 30]), { fromMinute: 50 })).toBe('unknown');
  });
});

describe('a car is seen to leave', () => {
  it('once it has driven off', () => {
    expect(wasSeenToLeave(atKm(0), aTrace(drive([0, 0], [5, 1])))).toBe(true);
  });

  it('not by standing far from the first stop', () => {
    expect(wasSeenToLeave(atKm(0), aTrace(drive([0, 3], [5, 3])))).toBe(false);
  });
});
