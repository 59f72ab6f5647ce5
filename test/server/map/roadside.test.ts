import type { RouteStop } from '@humraah/backend/map/road-map';
import { describe, expect, it } from 'vitest';
import { aDrawnMap, at, dividedRoadWith, metresOf } from './drawn-map';

const departAt = new Date('2027-03-12');

const noStopping = [
  { road: 'flyover', tags: { bridge: 'yes' } },
  { road: 'viaduct', tags: { bridge: 'viaduct' } },
  { road: 'road that is named as a flyover', tags: { name: 'Hebbal Flyover' } },
  { road: 'tunnel', tags: { tunnel: 'yes' } },
  { road: 'motorway', tags: { highway: 'motorway' } },
  { road: 'ramp', tags: { highway: 'motorway_link' } },
];

/** A road counts as connected only if it leads to 50 junctions, so this one is in 60 pieces. */
const mainStreet = Array.from({ length: 60 }, (_, idx) => ({
  through: [at(idx * 50, 0), at(idx * 50 + 50, 0)],
  tags: { highway: 'residential' },
}));

async function legsOnDividedRoad(stops: RouteStop[]) {
  const roadMap = await aDrawnMap(dividedRoadWith());
  return (await roadMap.route(stops, { departAt })).legs;
}

describe('a roadside point', () => {
  it.each(noStopping)('is on the street for a pin on a $road', async ({ tags }) => {
    const roadMap = await aDrawnMap(dividedRoadWith(tags));

    const { legs } = await roadMap.route([at(0, 40), at(2000, 8)], { departAt });

    expect(metresOf(legs[0].road.from)).toEqual([0, 8]);
  });

  it('is on the side that saves a long turn, for a pin within GPS error of both', async () => {
    const [leg] = await legsOnDividedRoad([at(0, 5), at(-2000, -40)]);

    expect(metresOf(leg.road.from)).toEqual([0, -8]);
  });

  it('stays on the side of a pin that is clearly on one', async () => {
    const [leg] = await legsOnDividedRoad([at(0, -30), at(2000, 40)]);

    expect(metresOf(leg.road.from)).toEqual([0, -8]);
  });

  it('is the same for reaching a middle stop and for leaving it', async () => {
    const [there, back] = await legsOnDividedRoad([at(-2000, 40), at(0, 0), at(-2000, -40)]);

    expect(metresOf(back.road.from)).toEqual(metresOf(there.road.to));
  });

  it('is not used for a car that is on a flyover', async () => {
    const [leg] = await legsOnDividedRoad([{ ...at(0, 40), role: 'car' }, at(2000, 8)]);

    expect(metresOf(leg.road.from)).toEqual([0, 40]);
  });

  it('is on the nearest connected road, for a pin on a lane that leads nowhere', async () => {
    const lane = { through: [at(-100, -400), at(100, -400)], tags: { highway: 'residential' } };
    const roadMap = await aDrawnMap([...mainStreet, lane]);

    const { legs } = await roadMap.route([at(20, -400), at(2000, 0)], { departAt });

    expect(metresOf(legs[0].road.from)).toEqual([20, 0]);
  });

  it('is not on a one-way lane that no car can enter', async () => {
    const roadMap = await aDrawnMap([
      ...mainStreet,
      { through: [at(500, 100), at(500, 0)], tags: { highway: 'service', oneway: 'yes' } },
    ]);

    const { legs } = await roadMap.route([at(520, 80), at(2000, 0)], { departAt });

    expect(metresOf(legs[0].road.from)).toEqual([520, 0]);
  });

  it('is missing beside a motorway with no street near, so the stop is refused', async () => {
    const roadMap = await aDrawnMap([
      { through: [at(0, 0), at(9000, 0)], tags: { highway: 'motorway' } },
    ]);

    const routing = roadMap.route([at(3000, 0), at(6000, 0)], { departAt });

    await expect(routing).rejects.toMatchObject({ code: 'outside_service_area' });
  });
});

it('measures every car’s approach when some share a position', async () => {
  const roadMap = await aDrawnMap(dividedRoadWith());
  const cars = [at(1500, -8), at(1500, -8), at(500, -8)];

  const approaches = await roadMap.measureApproaches(cars, at(0, -8), departAt);

  expect(approaches.map(({ distanceM }) => Math.round(distanceM / 100))).toEqual([15, 15, 5]);
});

it.each(noStopping)('lets no car stop on a $road or its slopes', async ({ tags }) => {
  const roadMap = await aDrawnMap([
    { through: [at(0, 0), at(1000, 0)], tags: { highway: 'primary' } },
    { through: [at(1000, 0), at(2000, 0)], tags: { highway: 'primary', ...tags } },
    { through: [at(2000, 0), at(3000, 0)], tags: { highway: 'primary' } },
  ]);

  const route = await roadMap.route([at(0, 0), at(3000, 0)], { departAt, withStoppable: true });

  expect(route.stoppable).toEqual([
    [0, 850],
    [2150, 3000],
  ]);
});

it.each([
  ['1st', at(-500, 0)],
  ['2nd', at(0, 500)],
  ['3rd', at(500, 0)],
])('counts the %s exit of a roundabout clockwise', async (exit, destination) => {
  const ring = [at(0, -30), at(-30, 0), at(0, 30), at(30, 0)];
  const armEnds = [at(0, -500), at(-500, 0), at(0, 500), at(500, 0)];
  const roadMap = await aDrawnMap([
    { through: [...ring, ring[0]], tags: { highway: 'primary', junction: 'roundabout' } },
    ...ring.map((point, idx) => ({ through: [point, armEnds[idx]], tags: { highway: 'primary' } })),
  ]);

  const { steps } = await roadMap.route([at(0, -500), destination], { departAt, stepsIn: 'en' });

  expect(steps[1].instruction).toContain(`${exit} exit`);
});

it('finds where a car may stop on a long road with no bend', async () => {
  const ends = [at(-4000, 0), at(4000, 0)];
  const roadMap = await aDrawnMap([{ through: ends, tags: { highway: 'primary' } }]);

  const route = await roadMap.route(ends, {
    departAt: new Date('2027-03-12'),
    withStoppable: true,
  });

  expect(route.stoppable).toEqual([[0, route.distanceM]]);
});
