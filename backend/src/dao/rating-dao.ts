import type { Rating } from '@humraah/contract';
import type { Db, Tx } from './db';

const COLUMNS = 'id, trip_ref, rater_id, ratee_id, stars, comment';

/** Returns nothing when this side has rated the trip already. */
export function insertRating(
  tx: Tx,
  rating: Omit<Rating, 'id'>,
  now: Date,
): Promise<Rating | undefined> {
  const { tripRef, raterId, rateeId, stars, comment } = rating;
  return tx.row(
    `INSERT INTO ratings (trip_ref, rater_id, ratee_id, stars, comment, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT ON CONSTRAINT one_rating_per_side DO NOTHING
     RETURNING ${COLUMNS}`,
    [tripRef, raterId, rateeId, stars, comment, now],
  );
}

export function findRating(db: Db, tripRef: string, raterId: string): Promise<Rating | undefined> {
  return db.row(`SELECT ${COLUMNS} FROM ratings WHERE trip_ref = $1 AND rater_id = $2`, [
    tripRef,
    raterId,
  ]);
}

/** Adds in the database, so that ratings which arrive together are all counted. */
export function addStars(
  tx: Tx,
  userId: string,
  stars: number,
): Promise<{ ratingSum: number; ratingCount: number }> {
  return tx.one(
    `UPDATE users SET rating_sum = rating_sum + $2, rating_count = rating_count + 1
     WHERE id = $1 RETURNING rating_sum, rating_count`,
    [userId, stars],
  );
}

export async function flagUser(tx: Tx, userId: string, now: Date): Promise<void> {
  await tx.run(
    'UPDATE users SET flagged_at = $2 WHERE id = $1 AND flagged_at IS NULL AND deleted_at IS NULL',
    [userId, now],
  );
}
