import type { Vehicle, VehicleDetails, VerificationStatus } from '@humraah/contract';
import { unsized, type Db, type Tx } from './db';

const COLUMNS = 'id, owner_id AS "ownerId", make, model, plate, colour, seats, class, status';

/** Returns SQL that selects a `Vehicle` as one column of another query. */
export function vehicleAsJson(idSql: string): string {
  return `(SELECT to_json(vehicle) FROM (SELECT ${COLUMNS} FROM vehicles WHERE id = ${idSql}) vehicle)`;
}

/** Includes removed vehicles, since past trips show them. */
export function listVehiclesById(db: Db, ids: string[]): Promise<Vehicle[]> {
  return db.rows(`SELECT ${COLUMNS} FROM vehicles WHERE id = ANY(${unsized('$1::uuid[]')})`, [ids]);
}

export async function findVehicle(db: Db, id: string | null): Promise<Vehicle | null> {
  if (!id) return null;
  const [vehicle = null] = await listVehiclesById(db, [id]);
  return vehicle;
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

/** Lists the owner's approved vehicles, or none unless the owner is approved too. */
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

interface PlateHolder {
  claimingVehicleId: string;
  userId: string;
  name: string;
  vehicleId: string;
}

/** Lists the other accounts on which these vehicles' plates are approved. */
export function listPlateHolders(db: Db, claimingVehicleIds: string[]): Promise<PlateHolder[]> {
  return db.rows(
    `SELECT claiming.id AS claiming_vehicle_id, u.id AS user_id, u.name, held.id AS vehicle_id
     FROM vehicles claiming
     JOIN vehicles held ON held.plate = claiming.plate AND held.owner_id <> claiming.owner_id
     JOIN users u ON u.id = held.owner_id
     WHERE claiming.id = ANY($1) AND held.removed_at IS NULL AND held.status = 'approved'`,
    [claimingVehicleIds],
  );
}

/**
 * Tells whether the owner is online in this vehicle, or it has a taxi trip or a ride that has not
 * ended.
 */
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
