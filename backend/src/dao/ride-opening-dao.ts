import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import type { RideRow } from './ride-dao';

/** An opening says that a ride may suit people whom it did not suit before. */
interface RideOpening {
  rideId: string;
  /** The legs up to this one have been offered the ride already. */
  afterLegSeq: number;
}

export async function reportOpeningForCommutes(
  tx: Tx,
  ride: RideRow,
  now: Date,
  afterLegSeq = 0,
): Promise<void> {
  if (ride.status !== 'open') return;
  await tx.run('INSERT INTO ride_openings (ride_id, due_at, after_leg_seq) VALUES ($1, $2, $3)', [
    ride.id,
    now,
    afterLegSeq,
  ]);
}

export function claimRideOpening(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, due_at FROM ride_openings WHERE due_at <= $1 AND id <> ALL($2)
     ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export function takeRideOpening(tx: Tx, id: string): Promise<RideOpening> {
  return tx.one('DELETE FROM ride_openings WHERE id = $1 RETURNING ride_id, after_leg_seq', [id]);
}
