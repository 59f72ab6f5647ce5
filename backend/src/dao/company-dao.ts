import type { Company } from '@humraah/contract';
import type { Db } from './db';

export function findCompany(db: Db, userId: string): Promise<Company | undefined> {
  return db.row('SELECT name, gstin FROM companies WHERE user_id = $1', [userId]);
}

/** Locking the user keeps a save from outliving a deletion of the account at the same moment. */
export async function upsertCompany(
  db: Db,
  userId: string,
  { name, gstin }: Company,
): Promise<void> {
  await db.run(
    `INSERT INTO companies (user_id, name, gstin)
     SELECT id, $2, $3 FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE
     ON CONFLICT (user_id) DO UPDATE SET name = $2, gstin = $3`,
    [userId, name, gstin],
  );
}
