import type { Db } from '@humraah/backend/dao/db';
import type { Clock } from '@humraah/backend/gateway/clock';

export interface DevClock extends Clock {
  skip(seconds: number): void;
  skippedS(): number;
  /** Stores the skipped time in the database. Only a clock that survives a restart has this. */
  keep?(db: Db): Promise<unknown>;
}

/** Creates a clock that runs with `base`, but ahead of it by all the time that has been skipped. */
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
