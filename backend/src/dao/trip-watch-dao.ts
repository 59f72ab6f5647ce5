import type { TripEnding } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import type { TrackedTrip } from './tracked-trip-dao';

/** A watch says when a started trip's trace is next read for ride checks. */
export interface TripWatch extends Pick<TrackedTrip, 'tripId' | 'kind'> {
  /** This is null until the trip has ended. A host counts as the driver. */
  endedBy: TripEnding['by'] | null;
}

export async function startWatch(
  tx: Tx,
  kind: TripWatch['kind'],
  tripId: string,
  now: Date,
): Promise<void> {
  await tx.run('INSERT INTO trip_watches (trip_id, kind, look_at) VALUES ($1, $2, $3)', [
    tripId,
    kind,
    now,
  ]);
}

/** Asks for a last look, which judges how the trip ended. */
export async function endWatch(
  tx: Tx,
  tripId: string,
  endedBy: TripEnding['by'],
  now: Date,
): Promise<void> {
  await tx.run('UPDATE trip_watches SET ended_by = $2, look_at = $3 WHERE trip_id = $1', [
    tripId,
    endedBy,
    now,
  ]);
}

export async function setLookAt(db: Db, tripId: string, lookAt: Date | null): Promise<void> {
  await db.run('UPDATE trip_watches SET look_at = $2 WHERE trip_id = $1', [tripId, lookAt]);
}

export function claimWatch(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    `SELECT trip_id AS id, look_at AS due_at FROM trip_watches
     WHERE look_at <= $1 AND trip_id <> ALL($2) ORDER BY look_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export function getWatch(tx: Tx, tripId: string): Promise<TripWatch> {
  return tx.one('SELECT trip_id, kind, ended_by FROM trip_watches WHERE trip_id = $1', [tripId]);
}

export async function deleteWatch(tx: Tx, tripId: string): Promise<void> {
  await tx.run('DELETE FROM trip_watches WHERE trip_id = $1', [tripId]);
}
