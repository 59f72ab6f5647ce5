import type { Db, Tx } from './db';

export interface SignInCodeRow {
  phone: string;
  codeHash: Buffer;
  attemptsLeft: number;
  resendAt: Date;
  expiresAt: Date;
}

/** Replaces the number's last code. Returns false if that one is still too fresh to replace. */
export async function saveCode(db: Db, code: SignInCodeRow, now: Date): Promise<boolean> {
  const saved = await db.run(
    `INSERT INTO sign_in_codes (phone, code_hash, attempts_left, resend_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (phone) DO UPDATE
       SET code_hash = $2, attempts_left = $3, resend_at = $4, expires_at = $5
       WHERE sign_in_codes.resend_at <= $6`,
    [code.phone, code.codeHash, code.attemptsLeft, code.resendAt, code.expiresAt, now],
  );
  return saved === 1;
}

export function lockCode(tx: Tx, phone: string): Promise<SignInCodeRow | undefined> {
  return tx.row('SELECT * FROM sign_in_codes WHERE phone = $1 FOR UPDATE', [phone]);
}

export async function spendAttempt(db: Db, phone: string): Promise<void> {
  await db.run('UPDATE sign_in_codes SET attempts_left = attempts_left - 1 WHERE phone = $1', [
    phone,
  ]);
}

export function deleteCode(db: Db, phone: string): Promise<SignInCodeRow | undefined> {
  return db.row('DELETE FROM sign_in_codes WHERE phone = $1 RETURNING *', [phone]);
}
