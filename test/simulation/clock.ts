import { setTimeout as pause } from 'node:timers/promises';

/** This many simulated seconds pass in a real one, so a five-minute drive takes a second. */
export const SPEED = 300;

export type CityClock = ReturnType<typeof createCityClock>;

/** Every process that is given the same real moment to start from tells the same time. */
export function createCityClock(startMs: number) {
  const nowMs = () => startMs + (Date.now() - startMs) * SPEED;
  return {
    now: () => new Date(nowMs()),
    async waitUntil(atMs: number) {
      while (nowMs() < atMs) await pause((atMs - nowMs()) / SPEED);
    },
  };
}
