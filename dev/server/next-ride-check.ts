import type { Context } from '@humraah/backend/context';

/**
 * Returns when a trace is next read for ride checks, or Infinity. A skip pauses there, so that the
 * time to answer starts when it would have without the skip.
 */
export async function findNextRideCheckMs({ db }: Context): Promise<number> {
  const next = await db.one<{ at: Date | null }>('SELECT min(look_at) AS at FROM trip_watches');
  return next.at?.getTime() ?? Infinity;
}
