import type { EmergencyContact } from '@humraah/contract';
import type { Db, Tx } from './db';

const COLUMNS = 'id, name, phone, auto_share';

export function listContactsOf(db: Db, userId: string): Promise<EmergencyContact[]> {
  return db.rows(`SELECT ${COLUMNS} FROM emergency_contacts WHERE user_id = $1 ORDER BY seq`, [
    userId,
  ]);
}

export function insertContact(
  tx: Tx,
  userId: string,
  { name, phone }: Pick<EmergencyContact, 'name' | 'phone'>,
): Promise<EmergencyContact> {
  return tx.one(
    `INSERT INTO emergency_contacts (user_id, name, phone) VALUES ($1, $2, $3)
     RETURNING ${COLUMNS}`,
    [userId, name, phone],
  );
}

export function saveAutoShare(
  db: Db,
  userId: string,
  { id, autoShare }: Pick<EmergencyContact, 'id' | 'autoShare'>,
): Promise<EmergencyContact | undefined> {
  return db.row(
    `UPDATE emergency_contacts SET auto_share = $3 WHERE id = $1 AND user_id = $2
     RETURNING ${COLUMNS}`,
    [id, userId, autoShare],
  );
}

export async function deleteContact(db: Db, userId: string, id: string): Promise<boolean> {
  const sql = 'DELETE FROM emergency_contacts WHERE id = $1 AND user_id = $2';
  return (await db.run(sql, [id, userId])) > 0;
}
