import type { Vehicle, VehicleDetails, VerificationStatus } from '@humraah/contract';
import type { Db, Tx } from './db';

const COLUMNS = 'id, owner_id, make, model, plate, colour, seats, class, status';

/** Removed vehicles too, since past trips show them. */
export function listVehiclesById(db: Db, ids: string[]): Promise<Vehicle[]> {
  return db.rows(`SELECT ${COLUMNS} FROM vehicles WHERE id = ANY($1)`, [ids]);
}

export function findOwnVehicle(db: Db, ownerId: string, id: string): Promise<Vehicle | undefined> {
  return db.row(
    `SELECT ${COLUMNS} FROM vehicles WHERE id = $1 AND owner_id = $2 AND removed_at IS NULL`,
    [id, ownerId],
  );
}

export function listOwnVehicles(db: Db, ownerId: string): Promise<Vehicle[]> {
  return db.rows(
    `SELECT ${COLUMNS} FROM vehicles WHERE owner_id = $1 AND removed_at IS NULL ORDER BY seq`,
    [ownerId],
  );
}

/** Approved vehicles, and none unless their owner is approved too. */
export function listDrivableVehicles(db: Db, ownerId: string): Promise<Vehicle[]> {
  return db.rows(
    `SELECT ${COLUMNS} FROM vehicles
     WHERE owner_id = (SELECT id FROM users WHERE id = $1 AND verification_status = 'approved')
       AND status = 'approved' AND removed_at IS NULL
     ORDER BY seq`,
    [ownerId],
  );
}

export function insertVehicle(
  db: Db,
  ownerId: string,
  details: VehicleDetails,
  now: Date,
): Promise<Vehicle> {
  const { make, model, plate, colour, seats } = details;
  return db.one(
    `INSERT INTO vehicles (owner_id, make, model, plate, colour, seats, class, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${COLUMNS}`,
    [ownerId, make, model, plate, colour, seats, details.class, now],
  );
}

export async function isPlateApprovedForAnother(
  db: Db,
  plate: string,
  userId: string,
): Promise<boolean> {
  const claim = await db.row(
    `SELECT id FROM vehicles
     WHERE plate = $1 AND owner_id <> $2 AND removed_at IS NULL AND status = 'approved'`,
    [plate, userId],
  );
  return claim !== undefined;
}

/** Whether its owner is online in it, or it has a taxi trip or a ride that has not ended. */
export async function isVehicleInUse(db: Db, { id, ownerId }: Vehicle): Promise<boolean> {
  const { isInUse } = await db.one<{ isInUse: boolean }>(
    `SELECT EXISTS (SELECT FROM drivers WHERE user_id = $2 AND vehicle_id = $1 AND online)
       OR EXISTS (SELECT FROM taxi_trips WHERE driver_id = $2 AND vehicle_id = $1 AND ended_at IS NULL)
       OR EXISTS (SELECT FROM carpool_rides WHERE host_id = $2 AND vehicle_id = $1 AND ended_at IS NULL)
       AS is_in_use`,
    [id, ownerId],
  );
  return isInUse;
}

export async function setVehicleStatus(
  tx: Tx,
  id: string,
  status: VerificationStatus,
): Promise<void> {
  await tx.run('UPDATE vehicles SET status = $2 WHERE id = $1', [id, status]);
}

export async function markVehicleRemoved(tx: Tx, id: string, now: Date): Promise<void> {
  await tx.run('UPDATE vehicles SET removed_at = $2 WHERE id = $1', [id, now]);
}
