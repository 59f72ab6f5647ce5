import type { Clock } from '@humraah/backend/gateway/clock';

export interface DevClock extends Clock {
  skip(seconds: number): void;
}

/** Follows `base`, ahead by however much has been skipped. */
export function createDevClock(base: Clock): DevClock {
  let skippedMs = 0;
  return {
    now: () => new Date(base.now().getTime() + skippedMs),
    skip(seconds: number): void {
      skippedMs += seconds * 1000;
    },
  };
}
