import type { BookingRow } from './booking-dao';
import type { Db, Tx } from './db';
import type { UserRow } from './user-dao';

/** Lists the requests that wait for a host's answer, from one passenger or from all, soonest first. */
export function listOpenRequests(
  db: Db,
  { hostId, passengerId }: { hostId: string; passengerId?: string },
  limit?: number,
): Promise<BookingRow[]> {
  return db.rows(
    `SELECT b.* FROM carpool_rides ride JOIN bookings b ON b.ride_id = ride.id
     WHERE host_id = $1 AND ride.ended_at IS NULL AND ($2::uuid IS NULL OR passenger_id = $2)
       AND b.ended_at IS NULL AND b.status = 'requested' AND NOT is_charging
     ORDER BY board_at, b.seq LIMIT $3`,
    [hostId, passengerId, limit],
  );
}

/** Locks those of the bookings' rides that are this host's. */
export async function lockRidesOfBookings(tx: Tx, hostId: string, ids: string[]): Promise<void> {
  await tx.run(
    `SELECT FROM carpool_rides
     WHERE host_id = $1 AND id IN (SELECT ride_id FROM bookings WHERE id = ANY($2))
     ORDER BY id FOR NO KEY UPDATE`,
    [hostId, ids],
  );
}

export async function hasAskedHost(db: Db, hostId: string, passengerId: string): Promise<boolean> {
  const booking = await db.row(
    `SELECT b.id FROM bookings b JOIN carpool_rides ride ON ride.id = ride_id
     WHERE host_id = $1 AND passenger_id = $2 LIMIT 1`,
    [hostId, passengerId],
  );
  return booking !== undefined;
}

export async function isRegular(db: Db, hostId: string, passengerId: string): Promise<boolean> {
  const regular = await db.row(
    'SELECT host_id FROM regulars WHERE host_id = $1 AND passenger_id = $2',
    [hostId, passengerId],
  );
  return regular !== undefined;
}

export function listRegularsOfHost(db: Db, hostId: string): Promise<UserRow[]> {
  return db.rows(
    'SELECT users.* FROM regulars JOIN users ON id = passenger_id WHERE host_id = $1 ORDER BY name',
    [hostId],
  );
}

export async function insertRegular(tx: Tx, hostId: string, passengerId: string): Promise<void> {
  await tx.run(
    'INSERT INTO regulars (host_id, passenger_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [hostId, passengerId],
  );
}

export async function deleteRegular(db: Db, hostId: string, passengerId: string): Promise<void> {
  await db.run('DELETE FROM regulars WHERE host_id = $1 AND passenger_id = $2', [
    hostId,
    passengerId,
  ]);
}

/** Counts the passenger's requests that this card has failed to pay for since a moment. */
export async function countCardFailures(
  db: Db,
  passengerId: string,
  cardId: string,
  since: Date,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM bookings
     WHERE passenger_id = $1 AND ended_at > $3 AND reason = 'payment_failed' AND card_id = $2`,
    [passengerId, cardId, since],
  );
  return count;
}
