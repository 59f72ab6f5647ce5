import type { CommutePause, CommuteTerms } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

export interface CommuteRow extends CommuteTerms {
  id: string;
  userId: string;
  pause: CommutePause | null;
  missedInARow: number;
  stoppedAt: Date | null;
  planAt: Date | null;
  summaryAt: Date | null;
  /** The latest evening summary was about this day. */
  summarisedDate: string | null;
}

const TERM_COLUMNS = `origin, destination, weekdays, leave_at, return_at, max_seat_price_paise,
  payment_method, card_id, fallback, max_taxi_fare_paise, women_only`;

function termValues(terms: CommuteTerms): unknown[] {
  const { origin, destination, weekdays, leaveAt, returnAt } = terms;
  const { maxSeatPricePaise, paymentMethod, cardId, fallback, maxTaxiFarePaise } = terms;
  const paying = [maxSeatPricePaise, paymentMethod, cardId, fallback, maxTaxiFarePaise];
  return [origin, destination, weekdays, leaveAt, returnAt, ...paying, terms.womenOnly ?? false];
}

export function insertCommute(
  tx: Tx,
  userId: string,
  terms: CommuteTerms,
  summaryAt: Date,
): Promise<CommuteRow> {
  return tx.one(
    `INSERT INTO commutes (user_id, summary_at, ${TERM_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) RETURNING *`,
    [userId, summaryAt, ...termValues(terms)],
  );
}

/** Writes back a commute that this transaction has locked. */
export async function saveCommute(tx: Tx, commute: CommuteRow): Promise<void> {
  const { id, pause, missedInARow, stoppedAt, planAt, summaryAt } = commute;
  await tx.run(
    `UPDATE commutes SET (pause, missed_in_a_row, stopped_at, plan_at, summary_at, ${TERM_COLUMNS})
       = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     WHERE id = $1`,
    [id, pause, missedInARow, stoppedAt, planAt, summaryAt, ...termValues(commute)],
  );
}

export async function saveSummary(
  tx: Tx,
  id: string,
  { summarisedDate, summaryAt }: Pick<CommuteRow, 'summarisedDate' | 'summaryAt'>,
): Promise<void> {
  const sql = 'UPDATE commutes SET summarised_date = $2, summary_at = $3 WHERE id = $1';
  await tx.run(sql, [id, summarisedDate, summaryAt]);
}

export function findCommute(db: Db, id: string): Promise<CommuteRow | undefined> {
  return db.row('SELECT * FROM commutes WHERE id = $1', [id]);
}

export function lockCommute(tx: Tx, id: string): Promise<CommuteRow | undefined> {
  return tx.row('SELECT * FROM commutes WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

const RUNNING_COMMUTES =
  'SELECT * FROM commutes WHERE user_id = $1 AND stopped_at IS NULL ORDER BY seq';

export function listRunningCommutes(db: Db, userId: string): Promise<CommuteRow[]> {
  return db.rows(RUNNING_COMMUTES, [userId]);
}

export function lockRunningCommutes(tx: Tx, userId: string): Promise<CommuteRow[]> {
  return tx.rows(`${RUNNING_COMMUTES} FOR NO KEY UPDATE`, [userId]);
}

export function claimCommuteToPlan(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, plan_at AS due_at FROM commutes WHERE plan_at <= $1 AND id <> ALL($2)
     ORDER BY plan_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

/** Returns a user's id. One summary covers all of their commutes, so only the oldest is claimed. */
export function claimUserToSummarise(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT user_id AS id, summary_at AS due_at FROM commutes c
     WHERE summary_at <= $1 AND user_id <> ALL($2)
       AND seq = (SELECT min(seq) FROM commutes WHERE user_id = c.user_id AND summary_at <= $1)
     ORDER BY summary_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

/** Adds up how much less the commute's completed seats cost than taxis would have. */
export async function sumCommuteSavings(db: Db, commuteId: string): Promise<number> {
  const { savedPaise } = await db.one<{ savedPaise: number }>(
    `SELECT coalesce(sum(greatest((match ->> 'taxiFarePaise')::integer - amount_paise, 0)), 0)
       AS saved_paise
     FROM commute_legs leg JOIN bookings b ON b.leg_id = leg.id
     WHERE commute_id = $1 AND b.status = 'completed'`,
    [commuteId],
  );
  return savedPaise;
}
