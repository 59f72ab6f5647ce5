import type { Db } from '@humraah/backend/dao/db';
import type { Clock } from '@humraah/backend/gateway/clock';

export interface DevClock extends Clock {
  skip(seconds: number): void;
  skippedS(): number;
  /** Stores the skipped time, for a clock that outlives its process. */
  keep?(db: Db): Promise<unknown>;
}

/** Follows `base`, ahead by however much has been skipped. */
export function createDevClock(base: Clock): DevClock {
  let skippedMs = 0;
  return {
    now: () => new Date(base.now().getTime() + skippedMs),
    skippedS: () => skippedMs / 1000,
    skip(seconds: number): void {
      skippedMs += seconds * 1000;
    },
  };
}
