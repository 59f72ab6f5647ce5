import type { Context } from '@humraah/backend/context';

/**
 * Returns when a skip must next pause, or Infinity. A ride check, a commute's fallback and its
 * evening summary each act differently when they are late, so they are given their own moment.
 */
export async function findNextPauseMs({ db }: Context): Promise<number> {
  const next = await db.one<{ at: Date | null }>(
    `SELECT least(
       (SELECT min(look_at) FROM trip_watches),
       (SELECT min(review_at) FROM commute_legs WHERE question IS NULL),
       (SELECT min(summary_at) FROM commutes)
     ) AS at`,
  );
  return next.at?.getTime() ?? Infinity;
}
