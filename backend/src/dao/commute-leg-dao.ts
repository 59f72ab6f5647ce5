import { istDate, type CommuteLeg } from '@humraah/contract';
import { fromSteps } from '../map/line-steps';
import type { DueRow } from '../sweep/deadline';
import { boxAround } from './boxes';
import type { Db, Tx } from './db';
import type { RideRow } from './ride-dao';

/** Says when and where a leg goes. */
export interface LegPlan extends Pick<CommuteLeg, 'date' | 'direction' | 'origin' | 'destination'> {
  at: Date;
}

export interface LegRow extends LegPlan, Omit<CommuteLeg, 'at' | 'seat' | 'pricePaise'> {
  seq: number;
  commuteId: string;
  reviewAt: Date | null;
  version: number;
}

/** Adds the legs that the commute does not have yet, and returns those. */
export function insertMissingLegs(
  tx: Tx,
  commuteId: string,
  legs: (LegPlan & Pick<LegRow, 'status'>)[],
): Promise<LegRow[]> {
  return tx.rows(
    `INSERT INTO commute_legs (commute_id, date, direction, at, origin, destination, status)
     SELECT $1, date, direction, at, origin, destination, status
     FROM jsonb_populate_recordset(NULL::commute_legs, $2)
     ON CONFLICT (commute_id, date, direction) DO NOTHING RETURNING *`,
    [commuteId, JSON.stringify(legs)],
  );
}

export async function updateLeg(tx: Tx, leg: LegRow): Promise<void> {
  const { id, at, origin, destination, status, bookingId, taxiTripId } = leg;
  const findings = [
    leg.question,
    leg.obstacle,
    leg.wantedSeatPaise,
    leg.taxiFarePaise,
    leg.reviewAt,
  ];
  await tx.run(
    `UPDATE commute_legs SET at = $2, origin = $3, destination = $4, status = $5, booking_id = $6,
       taxi_trip_id = $7, question = $8, obstacle = $9, wanted_seat_paise = $10,
       taxi_fare_paise = $11, review_at = $12, version = version + 1
     WHERE id = $1`,
    [id, at, origin, destination, status, bookingId, taxiTripId, ...findings],
  );
}

export async function deleteLeg(tx: Tx, id: string): Promise<void> {
  await tx.run('DELETE FROM commute_legs WHERE id = $1', [id]);
}

export function findLeg(db: Db, id: string): Promise<LegRow | undefined> {
  return db.row('SELECT * FROM commute_legs WHERE id = $1', [id]);
}

export function lockLeg(tx: Tx, id: string): Promise<LegRow | undefined> {
  return tx.row('SELECT * FROM commute_legs WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

/** Lists a commute's legs soonest first, leaving out those that were over days ago. */
export function listRecentLegs(db: Db, commuteId: string, today: string): Promise<LegRow[]> {
  return db.rows(
    'SELECT * FROM commute_legs WHERE commute_id = $1 AND date >= $2::date - 2 ORDER BY at',
    [commuteId, today],
  );
}

/** This also makes any review of these legs that is under way start again. */
export async function setReviewAt(tx: Tx, ids: string[], reviewAt: Date): Promise<void> {
  await tx.run('UPDATE commute_legs SET review_at = $2, version = version + 1 WHERE id = ANY($1)', [
    ids,
    reviewAt,
  ]);
}

export async function wakeOpenLegs(db: Db, userId: string, now: Date): Promise<void> {
  await db.run(
    `UPDATE commute_legs SET review_at = $2, version = version + 1 FROM commutes
     WHERE commutes.id = commute_id AND user_id = $1
       AND status IN ('looking', 'asking', 'seat', 'taxi')`,
    [userId, now],
  );
}

/**
 * Lists a user's legs that the sweeper is about to review, soonest first: their review is due by this
 * moment, their seat or taxi has ended, or a ride at their time is waiting to be offered.
 */
export function listLaggingLegs(db: Db, userId: string, dueBy: Date): Promise<{ id: string }[]> {
  return db.rows(
    `SELECT leg.id FROM commutes c JOIN commute_legs leg ON leg.commute_id = c.id
     WHERE c.user_id = $1 AND leg.date >= $3::date - 2 AND (
       leg.review_at <= $2
       OR (SELECT ended_at FROM bookings WHERE id = leg.booking_id) IS NOT NULL
       OR (SELECT ended_at FROM taxi_trips WHERE id = leg.taxi_trip_id) IS NOT NULL
       OR leg.status IN ('looking', 'asking') AND EXISTS (
         SELECT FROM ride_openings JOIN carpool_rides ride ON ride.id = ride_id
         WHERE leg.at BETWEEN depart_at - interval '1 hour' AND arrive_at + interval '1 hour'
       )
     )
     ORDER BY leg.at`,
    [userId, dueBy, istDate(dueBy)],
  );
}

export function claimLegToReview(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, review_at AS due_at FROM commute_legs WHERE review_at <= $1 AND id <> ALL($2)
     ORDER BY review_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

interface LegSearch {
  afterSeq: number;
  radiusM: number;
  withinS: number;
  limit: number;
}

/** Finds the legs without a seat that a ride may fit, longest waiting first, and misses none. */
export function findCandidateLegs(db: Db, ride: RideRow, search: LegSearch): Promise<LegRow[]> {
  const { afterSeq, radiusM, withinS, limit } = search;
  return db.rows(
    `SELECT DISTINCT ON (leg.seq) leg.* FROM unnest($1::text[]) AS reach
     JOIN commute_legs leg ON destination_point <@ reach::box AND origin_point <@ $2::box
       AND at BETWEEN $3 AND $4 AND status IN ('looking', 'asking')
     WHERE leg.seq > $5
       AND (SELECT max_seat_price_paise FROM commutes WHERE id = commute_id) >= $6
     ORDER BY leg.seq LIMIT $7`,
    [
      ride.stops.slice(1).map((stop) => boxAround([stop], radiusM)),
      boxAround([...ride.stops, ...fromSteps(ride.course.steps)], radiusM),
      new Date(ride.departAt.getTime() - withinS * 1000),
      new Date(ride.arriveAt.getTime() + withinS * 1000),
      afterSeq,
      ride.pricePerSeatPaise,
      limit,
    ],
  );
}
