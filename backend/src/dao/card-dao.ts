import type { Card, PaymentMethod } from '@humraah/contract';
import type { Db } from './db';
import type { UserRow } from './user-dao';

export interface CardRow extends Card {
  token: string;
}

export function listCardsOf(db: Db, userId: string): Promise<CardRow[]> {
  return db.rows(
    `SELECT id, token, brand, last4,
       row_number() OVER (ORDER BY is_chosen DESC, seq) = 1 AS is_default
     FROM cards WHERE user_id = $1 ORDER BY seq`,
    [userId],
  );
}

export function insertCard(
  db: Db,
  userId: string,
  { token, brand, last4 }: Pick<CardRow, 'token' | 'brand' | 'last4'>,
): Promise<Omit<Card, 'isDefault'>> {
  return db.one(
    `INSERT INTO cards (user_id, token, brand, last4) VALUES ($1, $2, $3, $4)
     RETURNING id, brand, last4`,
    [userId, token, brand, last4],
  );
}

export async function chooseCard(db: Db, userId: string, cardId: string): Promise<void> {
  await db.run('UPDATE cards SET is_chosen = (id = $2) WHERE user_id = $1', [userId, cardId]);
}

export async function deleteCard(db: Db, userId: string, cardId: string): Promise<boolean> {
  return (await db.run('DELETE FROM cards WHERE user_id = $1 AND id = $2', [userId, cardId])) > 0;
}

export async function deleteCardsOf(db: Db, userId: string): Promise<void> {
  await db.run('DELETE FROM cards WHERE user_id = $1', [userId]);
}

export function updateDefaultMethod(
  db: Db,
  userId: string,
  method: PaymentMethod,
): Promise<UserRow> {
  return db.one('UPDATE users SET default_payment_method = $2 WHERE id = $1 RETURNING *', [
    userId,
    method,
  ]);
}
