import type { Language, PaymentMethod, VerificationStatus } from '@humraah/contract';
import { unsized, type Db, type Tx } from './db';

/** Other users may see these fields. */
export interface PublicUserRow {
  id: string;
  name: string;
  photoId: string | null;
  idVerified: boolean;
  ratingSum: number;
  ratingCount: number;
}

export interface UserRow extends PublicUserRow {
  phone: string | null;
  language: Language;
  upiId: string | null;
  defaultPaymentMethod: PaymentMethod;
  walletBalancePaise: number;
  verificationStatus: VerificationStatus;
  isVerifier: boolean;
  /** This is null until the user has been asked. */
  allowsCalls: boolean | null;
  womanRecord: VerificationStatus;
  /** A verifier recorded this from her ID, at her request. */
  isWoman: boolean;
  flaggedAt: Date | null;
  suspendedReason: string | null;
  createdAt: Date;
  deletedAt: Date | null;
}

/** Returns SQL that selects a `PublicUserRow` as one column of another query. */
export function publicUserAsJson(idSql: string): string {
  return `(SELECT to_json(person) FROM (
    SELECT id, name, photo_id AS "photoId", id_verified AS "idVerified",
      rating_sum AS "ratingSum", rating_count AS "ratingCount"
    FROM users WHERE id = ${idSql}) person)`;
}

export function getUser(db: Db, id: string): Promise<UserRow> {
  return db.one('SELECT * FROM users WHERE id = $1', [id]);
}

/**
 * Makes other changes to this user wait. Rows that merely refer to the user can still be inserted.
 */
export function lockUser(tx: Tx, id: string): Promise<UserRow> {
  return tx.one('SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

export function listUsers(db: Db, ids: string[]): Promise<UserRow[]> {
  return db.rows(`SELECT * FROM users WHERE id = ANY(${unsized('$1::uuid[]')})`, [ids]);
}

export function findOrCreateUser(db: Db, phone: string, now: Date): Promise<UserRow> {
  return db.one(
    `INSERT INTO users (phone, created_at) VALUES ($1, $2)
     ON CONFLICT (phone) DO UPDATE SET name = users.name
     RETURNING *`,
    [phone, now],
  );
}

export function updateProfile(
  db: Db,
  { id, name, upiId }: Pick<UserRow, 'id' | 'name' | 'upiId'>,
): Promise<UserRow> {
  return db.one('UPDATE users SET name = $2, upi_id = $3 WHERE id = $1 RETURNING *', [
    id,
    name,
    upiId,
  ]);
}

export async function saveUserLanguage(db: Db, id: string, language: Language): Promise<void> {
  await db.run('UPDATE users SET language = $2 WHERE id = $1 AND language <> $2', [id, language]);
}

export async function saveCallConsent(db: Db, id: string, allowsCalls: boolean): Promise<void> {
  await db.run('UPDATE users SET allows_calls = $2 WHERE id = $1', [id, allowsCalls]);
}
