import { findPlacesAlong } from '@humraah/backend/service/carpool/places-along';
import { distanceM, locateOnLine, measureLine, type LatLon } from '@humraah/contract';
import { expect, it } from 'vitest';
import { koramangala, mandya, mysuru, server, whitefield } from '../harness';

const marathahalli = { lat: 12.957, lon: 77.701 };
const ramanagaraBypass = { lat: 12.735, lon: 77.27 };
const toMysuru = [koramangala, ramanagaraBypass, mandya, mysuru];

async function labelsAlong(points: LatLon[]) {
  return (await findPlacesAlong(server.ctx, points)).map(({ label }) => label);
}

it('lists the towns of a long route in the order that it passes them', async () => {
  expect((await labelsAlong(toMysuru)).join()).toMatch(/Ramanagara.*Mandya/);
});

it('lists the localities of a route across town', async () => {
  expect(await labelsAlong([koramangala, marathahalli, whitefield])).toContain('Marathahalli');
});

it.each(['Koramangala', 'Bengaluru', 'Mysuru'])(
  'leaves out %s, where the route starts or ends',
  async (end) => {
    expect(await labelsAlong(toMysuru)).not.toContain(end);
  },
);

it('puts a stop on the route where the route goes round the town', async () => {
  const stops = await findPlacesAlong(server.ctx, toMysuru);

  const offM = stops.map((stop) => locateOnLine(measureLine(toMysuru), stop).offM);
  expect(Math.round(Math.max(...offM))).toBe(0);
});

it('lists at most eight places', async () => {
  const roundTown = [
    whitefield,
    marathahalli,
    koramangala,
    { lat: 12.925, lon: 77.56 },
    { lat: 13.022, lon: 77.553 },
    { lat: 13.042, lon: 77.624 },
    { lat: 12.992, lon: 77.716 },
  ];

  expect(await labelsAlong(roundTown)).toHaveLength(8);
});

it('lists nothing for a route of no length', async () => {
  expect(await labelsAlong([koramangala, koramangala])).toEqual([]);
});

it('leaves out a locality that is passed where no car may stop', async () => {
  expect(await findPlacesAlong(server.ctx, [koramangala, marathahalli, whitefield], [])).toEqual(
    [],
  );
});

it('puts a stop in the town itself where no car may stop on its bypass', async () => {
  const stops = await findPlacesAlong(server.ctx, toMysuru, []);

  const stop = stops.find(({ label }) => label.includes('Ramanagara'));
  expect(distanceM(stop, await server.ctx.roads.findRoadside(stop))).toBeLessThan(1);
});
