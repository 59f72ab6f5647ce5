import { setTimeout as pause } from 'node:timers/promises';

/** This many simulated seconds pass in a real one, so a five-minute drive takes a second. */
export const SPEED = 300;

/** Traffic and the rules for the night go by the hour, so every run begins on the same morning. */
const OPENS_AT_MS = Date.parse('2027-03-09T09:00:00+05:30');

export type CityClock = ReturnType<typeof createCityClock>;

/** Every process that is given the same real moment to start from tells the same time. */
export function createCityClock(startMs: number) {
  const nowMs = () => OPENS_AT_MS + (Date.now() - startMs) * SPEED;
  return {
    now: () => new Date(nowMs()),
    async waitUntil(atMs: number) {
      while (nowMs() < atMs) await pause((atMs - nowMs()) / SPEED);
    },
  };
}
