import pLimit from 'p-limit';
import pg from 'pg';
import type { DatabaseLimits } from './pool';

const LOCK_NOT_AVAILABLE = '55P03';

/** Runs `attempt`, which may wait `lockMs` for a lock. It may be run a second time. */
type LockQueue = <Result>(attempt: (lockMs: number) => Promise<Result>) => Promise<Result>;

/**
 * Lets fewer than half of a pool's connections wait long for locks, so that calls which pile up
 * behind one locked row leave connections for everyone else. When those places are taken, work
 * still starts at once, and queues for a place only if it meets a lock.
 */
export function createLockQueue(poolSize: number, limits: DatabaseLimits): LockQueue {
  const places = pLimit(Math.max(1, Math.floor((poolSize - 1) / 2)));

  return async (attempt) => {
    const givesUpAtMs = performance.now() + limits.lockMs;
    if (places.activeCount + places.pendingCount >= places.concurrency) {
      try {
        return await attempt(limits.briefLockMs);
      } catch (error) {
        if (!isLockTimeout(error)) throw error;
      }
    }
    return places(() => attempt(Math.max(1, Math.round(givesUpAtMs - performance.now()))));
  };
}

export function isLockTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
}
