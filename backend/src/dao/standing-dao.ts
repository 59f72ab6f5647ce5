import type { Standing, UserCase } from '@humraah/contract';
import type { Db, Tx } from './db';
import type { UserRow } from './user-dao';

export interface UserCaseRow extends UserRow, Pick<UserCase, 'comments' | 'earlierDebtPaise'> {
  listedAt: Date;
}

export const UNPAID_EARLIER_DEBTS = "payments WHERE kind = 'earlier_debt' AND status = 'pending'";

const LISTS: Record<Standing, { where: string; listedAt: string }> = {
  flagged: { where: 'flagged_at IS NOT NULL AND suspended_reason IS NULL', listedAt: 'flagged_at' },
  suspended: { where: 'suspended_reason IS NOT NULL', listedAt: 'created_at' },
  indebted: {
    where: `id IN (SELECT payer_id FROM ${UNPAID_EARLIER_DEBTS})`,
    listedAt: 'created_at',
  },
};

export function listUserCasesAfter(
  db: Db,
  staffId: string,
  standing: Standing,
  [afterTime, afterId]: [string, string],
  limit: number,
): Promise<UserCaseRow[]> {
  const { where, listedAt } = LISTS[standing];
  return db.rows(
    `SELECT *, ${listedAt} AS listed_at, to_json(ARRAY(
       SELECT json_build_object('stars', stars, 'comment', comment) FROM ratings
       WHERE ratee_id = users.id AND comment <> '' ORDER BY seq DESC LIMIT 3
     )) AS comments,
     (SELECT coalesce(sum(amount_paise), 0) FROM ${UNPAID_EARLIER_DEBTS} AND payer_id = users.id)
       AS earlier_debt_paise
     FROM users
     WHERE ${where} AND deleted_at IS NULL AND id <> $1 AND (${listedAt}, id) > ($2, $3)
     ORDER BY ${listedAt}, id LIMIT $4`,
    [staffId, afterTime, afterId, limit],
  );
}

export function lockUndeletedUser(tx: Tx, id: string): Promise<UserRow | undefined> {
  return tx.row('SELECT * FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE', [id]);
}

/** Clears the user's flag and sets their suspension. A null reason leaves them free to travel. */
export async function saveRuling(
  tx: Tx,
  id: string,
  suspendedReason: string | null,
): Promise<void> {
  await tx.run('UPDATE users SET flagged_at = NULL, suspended_reason = $2 WHERE id = $1', [
    id,
    suspendedReason,
  ]);
}

export function setVerifierRole(
  tx: Tx,
  phone: string,
  isVerifier: boolean,
): Promise<UserRow | undefined> {
  return tx.row('UPDATE users SET is_verifier = $2 WHERE phone = $1 RETURNING *', [
    phone,
    isVerifier,
  ]);
}
