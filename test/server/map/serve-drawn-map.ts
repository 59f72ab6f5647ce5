import { onTestFinished } from 'vitest';
import { server } from '../harness';
import { aDrawnMap, type DrawnRoad } from './drawn-map';

/** Puts these roads into service until the test ends. */
export async function serveDrawnMap(roads: DrawnRoad[]) {
  const starter = server.ctx.roads;
  server.ctx.roads = await aDrawnMap(roads);
  onTestFinished(() => {
    server.ctx.roads = starter;
  });
}
