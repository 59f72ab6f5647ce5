import type { Db, Tx } from './db';
import type { UserRow } from './user-dao';

export interface PhotoRow {
  ownerId: string;
  kind: 'portrait' | 'document';
  jpeg: Buffer;
}

export async function insertPhoto(tx: Tx, { ownerId, kind, jpeg }: PhotoRow): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    'INSERT INTO photos (owner_id, kind, jpeg) VALUES ($1, $2, $3) RETURNING id',
    [ownerId, kind, jpeg],
  );
  return id;
}

export function findPhoto(db: Db, id: string): Promise<PhotoRow | undefined> {
  return db.row('SELECT owner_id, kind, jpeg FROM photos WHERE id = $1', [id]);
}

export async function deletePhoto(tx: Tx, id: string): Promise<void> {
  await tx.run('DELETE FROM photos WHERE id = $1', [id]);
}

export function setPortrait(tx: Tx, userId: string, photoId: string | null): Promise<UserRow> {
  return tx.one('UPDATE users SET photo_id = $2 WHERE id = $1 RETURNING *', [userId, photoId]);
}
