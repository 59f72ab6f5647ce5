import type { Vehicle, VehicleDetails } from '@humraah/contract';
import type { Db } from './db';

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

/** Approved vehicles, and none unless their owner is approved too. */
export function listDrivableVehicles(db: Db, ownerId: string): Promise<Vehicle[]> {
  return db.rows(
    `SELECT ${COLUMNS} FROM vehicles
     WHERE owner_id = (SELECT id FROM users WHERE id = $1 AND verification_status = 'approved')
       AND status = 'approved' AND removed_at IS NULL
     ORDER BY created_at, plate`,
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
