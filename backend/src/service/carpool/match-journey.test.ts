import { METRES_PER_DEGREE, standardRules } from '@humraah/contract';
import { expect, it } from 'vitest';
import { toCourse } from '../../map/course';
import { matchJourney, type MatchableRide } from './match-journey';

const KM_PER_DEGREE = METRES_PER_DEGREE / 1000;
const km = (north: number, east = 0) => ({
  label: `km ${north}`,
  lat: north / KM_PER_DEGREE,
  lon: east / KM_PER_DEGREE,
});

/** Leaves at 08:00 UTC and covers a kilometre a minute. */
function aRide(points: ReturnType<typeof km>[], stopIdxs = [...points.keys()]): MatchableRide {
  const legs = stopIdxs.slice(1).map((endIdx) => ({ endIdx, distanceM: 0, durationS: 0 }));
  return {
    stops: stopIdxs.map((idx) => points[idx]),
    departAt: new Date('2027-03-09T08:00:00Z'),
    course: toCourse({ points, legs, timeline: [[100_000, 6000]] }),
  };
}

const straight = aRide([km(0), km(5), km(20)]);
const match = (origin, destination, ride = straight) =>
  matchJourney(standardRules, ride, { origin, destination });

it('boards at the stop where the passenger stands', () => {
  expect(match(km(5), km(20))).toMatchObject({ pickupIdx: 1, dropIdx: 2, boardingPoint: km(5) });
});

it('counts a boarding point between stops from the stop before it', () => {
  expect(match(km(12, 1), km(20))).toMatchObject({ pickupIdx: 1, toBoardingM: 1000 });
});

it('gives the time at the boarding point', () => {
  expect(match(km(12), km(20))).toMatchObject({ boardAt: '2027-03-09T08:12:00.000Z' });
});

it('boards at a stop that is a few steps away', () => {
  expect(match(km(5.08), km(20))).toMatchObject({ boardingPoint: km(5) });
});

it('boards on the way back from a side trip, though the way out is a little nearer', () => {
  const outAndBack = aRide([km(0), km(10), km(10, 0.02), km(2, 0.02), km(2, 20)], [0, 1, 4]);

  expect(match(km(5, -0.1), km(2, 20), outAndBack)).toMatchObject({
    pickupIdx: 1,
    toBoardingM: 120,
  });
});

it('boards on the way out to a stop on the side trip', () => {
  const outAndBack = aRide([km(0), km(10), km(2)]);

  expect(match(km(9.5), km(10), outAndBack)).toMatchObject({ pickupIdx: 0, dropIdx: 1 });
});

it('reaches just under 2 km at both ends', () => {
  expect(match(km(10, 1.99), km(20, 1.99))).toMatchObject({ toBoardingM: 1990, fromDropM: 1990 });
});

it.each([
  ['an origin over 2 km from the line', km(10, 2.01), km(20)],
  ['a destination over 2 km from a stop', km(0), km(20, 2.01)],
  ['a destination on the line but far from a stop', km(0), km(12)],
  ['a journey the other way', km(20), km(0)],
  ['a short journey backwards past a stop', km(4.5), km(3.5)],
  ['a ride that leaves as far to walk as the whole trip', km(4, 1.5), km(5, 1.5)],
])('does not match %s', (_case, origin, destination) => {
  expect(match(origin, destination)).toBeNull();
});

it('matches a U-shaped route on its way back', () => {
  const uShaped = aRide([km(0), km(10), km(10, 1), km(0, 1)], [0, 3]);

  expect(match(km(8, 1), km(0, 1), uShaped)).toMatchObject({ boardAt: '2027-03-09T08:13:00.000Z' });
});

it('boards at the nearest place where the car may stop', () => {
  const ride = aRide([km(0), km(20)]);
  ride.course.stoppable = [[0, 9000]];

  expect(match(km(10), km(20), ride)).toMatchObject({ boardAt: '2027-03-09T08:09:00.000Z' });
});

it('does not match where the car may not stop for over 2 km', () => {
  const ride = aRide([km(0), km(20)]);
  ride.course.stoppable = [[0, 7900]];

  expect(match(km(10), km(20), ride)).toBeNull();
});

it('matches within 2 km of a stop whose roadside point is farther', () => {
  const fromAPark = { ...aRide([km(0), km(20)]), stops: [km(0, 0.3), km(20)] };

  expect(match(km(0, 2.2), km(20), fromAPark)).toMatchObject({ pickupIdx: 0 });
});

it('boards at the roadside point of a stop that is far from the road', () => {
  const fromAPark = { ...aRide([km(0), km(20)]), stops: [km(0, 0.3), km(20)] };

  expect(match(km(0, 0.3), km(20), fromAPark)).toMatchObject({ boardingPoint: km(0) });
});
