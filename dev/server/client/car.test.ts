import { distanceM, encodePolyline } from '@humraah/contract';
import { indiranagar, koramangala, whitefield } from '@humraah/test/places';
import { expect, it } from 'vitest';

import { startCar } from './car';

const minutes = (count) => count * 60_000;

/**
 * Fakes a trip in which each leg is a straight line that takes ten minutes. A ping at a stop moves
 * the directions on to the next stop.
 */
function aTripThrough(...stops) {
  const batches = [];
  const isVisited = (stop) => batches.flat().some((ping) => distanceM(ping, stop) < 1);
  const server = {
    async getDirections(from) {
      const stop = stops.find((each) => !isVisited(each)) ?? stops.at(-1);
      const stopIdx = stops.indexOf(stop) + 1;
      return { stop, stopIdx, durationS: 600, polyline: encodePolyline([from, stop]) };
    },
    sendPings: async ({ pings }) => batches.push(pings),
  };
  return { car: startCar(server, 'trip', koramangala, 0), server, batches };
}

it('is half way after half of the time that the directions give', async () => {
  const { car } = aTripThrough(indiranagar);

  const pose = await car.driveUntil(minutes(5));

  expect(distanceM(koramangala, pose)).toBeCloseTo(distanceM(pose, indiranagar), -1);
});

it('leaves pinging to the app while no time is skipped', async () => {
  const { car, batches } = aTripThrough(indiranagar);

  await car.driveUntil(5200);

  expect(batches).toEqual([]);
});

it('sends a ping for every five seconds that were skipped', async () => {
  const { car, batches } = aTripThrough(indiranagar);

  await car.driveUntil(20_000);

  expect(batches.flat().map(({ at }) => Date.parse(at))).toEqual([5000, 10_000, 15_000]);
});

it('splits a long skip into batches that the server takes', async () => {
  const { car, batches } = aTripThrough(indiranagar);

  await car.driveUntil(minutes(120));

  expect(Math.max(...batches.map((batch) => batch.length))).toBe(500);
});

it('halts for half a minute at a stop that it reaches during a skip, and carries on', async () => {
  const { car } = aTripThrough(indiranagar, whitefield);

  const pose = await car.driveUntil(minutes(15.5));

  expect(distanceM(indiranagar, pose)).toBeCloseTo(distanceM(pose, whitefield), -1);
});

it('waits at the last stop', async () => {
  const { car } = aTripThrough(indiranagar);

  expect(distanceM(await car.driveUntil(minutes(30)), indiranagar)).toBe(0);
});

it('drives on when the signal is lost', async () => {
  const { car, server } = aTripThrough(indiranagar);
  server.sendPings = () => Promise.reject(new Error('offline'));

  expect(distanceM(await car.driveUntil(minutes(10)), indiranagar)).toBe(0);
});
