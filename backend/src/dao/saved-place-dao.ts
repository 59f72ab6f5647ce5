import type { SavedPlace } from '@humraah/contract';
import type { Db, Tx } from './db';

/** Lists Home, Work, and then the others in the order that they were added. */
export function listPlacesSavedBy(db: Db, userId: string): Promise<SavedPlace[]> {
  return db.rows(
    `SELECT id, kind, name, place, pickup_note FROM saved_places WHERE user_id = $1
     ORDER BY array_position(ARRAY['home', 'work', 'other'], kind), seq`,
    [userId],
  );
}

export function upsertSavedPlace(
  tx: Tx,
  userId: string,
  { kind, name, place, pickupNote }: Omit<SavedPlace, 'id'>,
): Promise<SavedPlace> {
  return tx.one(
    `INSERT INTO saved_places (user_id, kind, name, place, pickup_note) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, kind, name)
       DO UPDATE SET place = excluded.place, pickup_note = excluded.pickup_note
     RETURNING id, kind, name, place, pickup_note`,
    [userId, kind, name, place, pickupNote],
  );
}

export async function deleteSavedPlace(db: Db, userId: string, id: string): Promise<boolean> {
  return (
    (await db.run('DELETE FROM saved_places WHERE id = $1 AND user_id = $2', [id, userId])) > 0
  );
}
