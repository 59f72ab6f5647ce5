import type { RideDetails, RideOffer } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import type { RideRow } from './ride-dao';

/** Holds one day's outward ride, and its return if it has one. */
export interface DayOffer {
  outward: RideDetails;
  back: RideDetails | null;
}

export interface SeriesRow {
  id: string;
  hostId: string;
  repeat: NonNullable<RideOffer['repeat']>;
  /** This is the offer for the first day that is not yet published. */
  nextOffer: DayOffer;
  /** The series is about to end from this time. It is null once the host has cancelled the rest. */
  endingFrom: Date | null;
  isHostTold: boolean;
}

export function insertSeries(
  tx: Tx,
  { hostId, repeat, nextOffer, endingFrom }: Omit<SeriesRow, 'id' | 'isHostTold'>,
): Promise<SeriesRow> {
  return tx.one(
    `INSERT INTO ride_series (host_id, repeat, next_offer, ending_from) VALUES ($1, $2, $3, $4)
     RETURNING *`,
    [hostId, repeat, nextOffer, endingFrom],
  );
}

export async function saveSeries(tx: Tx, series: SeriesRow): Promise<void> {
  await tx.run(
    'UPDATE ride_series SET next_offer = $2, ending_from = $3, is_host_told = $4 WHERE id = $1',
    [series.id, series.nextOffer, series.endingFrom, series.isHostTold],
  );
}

export function findSeries(db: Db, id: string): Promise<SeriesRow | undefined> {
  return db.row('SELECT * FROM ride_series WHERE id = $1', [id]);
}

/** A series is locked before any of its rides. */
export function lockSeries(tx: Tx, id: string): Promise<SeriesRow | undefined> {
  return tx.row('SELECT * FROM ride_series WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

/**
 * Lists a host's series whose last ride leaves after a moment. A ride that was never started still
 * counts, because a host has no reason to start one that nobody has booked.
 */
export function listSeriesOfHost(
  db: Db,
  hostId: string,
  lastsBeyond: Date,
): Promise<(SeriesRow & { lastDepartAt: Date })[]> {
  return db.rows(
    `SELECT series.*, last_depart_at FROM ride_series series, LATERAL (
       SELECT max(depart_at) AS last_depart_at FROM carpool_rides
       WHERE series_id = series.id AND (cancellation IS NULL OR cancellation ->> 'by' = 'not_started')
     ) AS rides
     WHERE host_id = $1 AND last_depart_at > $2 ORDER BY last_depart_at`,
    [hostId, lastsBeyond],
  );
}

/** Lists the rides of the same series that are on offer and leave later, soonest first. */
export function listLaterRides(db: Db, { seriesId, departAt }: RideRow): Promise<RideRow[]> {
  return db.rows(
    `SELECT * FROM carpool_rides
     WHERE series_id = $1 AND depart_at > $2 AND status IN ('open', 'full') ORDER BY depart_at`,
    [seriesId, departAt],
  );
}

export async function lockRidesOfSeries(tx: Tx, seriesId: string): Promise<void> {
  await tx.run(
    'SELECT FROM carpool_rides WHERE series_id = $1 AND ended_at IS NULL ORDER BY id FOR NO KEY UPDATE',
    [seriesId],
  );
}

export function claimEndingSeries(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, ending_from AS due_at FROM ride_series
     WHERE ending_from <= $1 AND NOT is_host_told AND id <> ALL($2)
     ORDER BY ending_from LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}
