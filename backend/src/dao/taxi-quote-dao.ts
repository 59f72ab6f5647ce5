import type { Place, Rules, Wait } from '@humraah/contract';
import type { Route } from '../map/route';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

/** A quote prices this journey, and a trip that is booked from the quote keeps it. */
export interface QuotedJourney extends Pick<
  Route,
  'distanceM' | 'durationS' | 'polyline' | 'legs' | 'timeline'
> {
  stops: Place[];
  scheduledAt: Date | null;
  /** The journey's `durationS` includes this wait, while its legs and timeline do not. */
  wait: Wait | null;
}

export interface QuoteRow extends QuotedJourney {
  id: string;
  riderId: string;
  rates: Rules['fares'];
  expiresAt: Date;
}

export const JOURNEY_COLUMNS =
  'stops, scheduled_at, distance_m, duration_s, polyline, legs, timeline, wait';

/**
 * The values are in the order of `JOURNEY_COLUMNS`. Arrays go as JSON text, since pg would send
 * them as PostgreSQL arrays.
 */
export function journeyValues(journey: QuotedJourney): unknown[] {
  return [
    JSON.stringify(journey.stops),
    journey.scheduledAt,
    journey.distanceM,
    journey.durationS,
    journey.polyline,
    JSON.stringify(journey.legs),
    JSON.stringify(journey.timeline),
    journey.wait,
  ];
}

export async function insertQuote(db: Db, quote: Omit<QuoteRow, 'id'>): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO taxi_quotes (rider_id, rates, expires_at, ${JOURNEY_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING id`,
    [quote.riderId, quote.rates, quote.expiresAt, ...journeyValues(quote)],
  );
  return id;
}

export function findHeldQuote(
  db: Db,
  riderId: string,
  id: string,
  now: Date,
): Promise<QuoteRow | undefined> {
  return db.row('SELECT * FROM taxi_quotes WHERE id = $1 AND rider_id = $2 AND expires_at >= $3', [
    id,
    riderId,
    now,
  ]);
}

export function claimExpiredQuote(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, expires_at AS due_at FROM taxi_quotes
     WHERE expires_at < $1 AND id <> ALL($2)
     ORDER BY expires_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export async function deleteExpiredQuotes(tx: Tx, now: Date): Promise<void> {
  await tx.run(
    `DELETE FROM taxi_quotes
     WHERE id IN (SELECT id FROM taxi_quotes WHERE expires_at < $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
}
