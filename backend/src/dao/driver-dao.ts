import type { LatLon, VehicleClass } from '@humraah/contract';
import { unsized, type Db } from './db';

export interface DriverRow extends LatLon {
  userId: string;
  online: boolean;
  vehicleId: string;
  vehicleClass: VehicleClass;
  heardAt: Date;
}

export interface FreeDriver {
  driverId: string;
  vehicleClass: VehicleClass;
  distanceM: number;
}

interface DriverSearch {
  centre: LatLon;
  radiusM: number;
  classes: VehicleClass[];
  heardSince: Date;
  exceptIds: string[];
}

const METRES_PER_DEGREE = 111_195;

export function findDriver(db: Db, userId: string): Promise<DriverRow | undefined> {
  return db.row('SELECT * FROM drivers WHERE user_id = $1', [userId]);
}

export async function saveOnlineDriver(
  db: Db,
  { userId, vehicleId, vehicleClass, lat, lon, heardAt }: Omit<DriverRow, 'online'>,
): Promise<void> {
  await db.run(
    `INSERT INTO drivers (user_id, online, vehicle_id, vehicle_class, lat, lon, heard_at)
     VALUES ($1, true, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE
     SET online = true, vehicle_id = $2, vehicle_class = $3, lat = $4, lon = $5, heard_at = $6`,
    [userId, vehicleId, vehicleClass, lat, lon, heardAt],
  );
}

export async function setDriverOffline(db: Db, userId: string): Promise<void> {
  await db.run('UPDATE drivers SET online = false WHERE user_id = $1', [userId]);
}

export async function deleteDriver(db: Db, userId: string): Promise<void> {
  await db.run('DELETE FROM drivers WHERE user_id = $1', [userId]);
}

/** Finds the nearest driver of each class who is within the circle and may be offered a trip. */
export function listNearestFreeDrivers(db: Db, search: DriverSearch): Promise<FreeDriver[]> {
  const { centre, radiusM, classes, heardSince, exceptIds } = search;
  // OFFSET 0 makes PostgreSQL sort first, so the costly checks stop at the first driver to pass.
  // Among 5,000 drivers this measured 14 times as fast.
  return db.rows(
    `SELECT wanted.vehicle_class, nearest.user_id AS driver_id, round(distance_m) AS distance_m
     FROM unnest(${unsized('$1::text[]')}) AS wanted (vehicle_class), LATERAL (
       SELECT * FROM (
         SELECT user_id, vehicle_id, distance_m
         FROM drivers, LATERAL (
           SELECT ${METRES_PER_DEGREE} * (point(lat - $3, (lon - $4) * $5) <-> point(0, 0))
         ) AS straight_line (distance_m)
         WHERE online AND vehicle_class = wanted.vehicle_class
           AND cell = ANY(${unsized('$2::int[]')})
           AND distance_m <= $6 AND heard_at >= $7 AND user_id <> ALL($8)
         ORDER BY distance_m OFFSET 0
       ) AS near
       WHERE (
         SELECT users.verification_status = 'approved' AND users.suspended_reason IS NULL
           AND vehicles.status = 'approved' AND vehicles.removed_at IS NULL
           AND vehicles.class = wanted.vehicle_class
           AND NOT EXISTS (
             SELECT FROM taxi_offers
             WHERE driver_id = near.user_id AND status IN ('open', 'accepted')
           )
           AND NOT EXISTS (
             SELECT FROM carpool_rides WHERE host_id = near.user_id AND status = 'started'
           )
         FROM vehicles JOIN users ON users.id = vehicles.owner_id
         WHERE vehicles.id = near.vehicle_id
       )
       ORDER BY distance_m LIMIT 1
     ) AS nearest`,
    [
      classes,
      cellsAround(centre, radiusM),
      centre.lat,
      centre.lon,
      lonScaleAt(centre),
      radiusM,
      heardSince,
      exceptIds,
    ],
  );
}

/** Lists the values of `drivers.cell` that cover a circle. */
function cellsAround(centre: LatLon, radiusM: number): number[] {
  const reachDeg = radiusM / METRES_PER_DEGREE;
  const columns = hundredthsAround(centre.lon, reachDeg / lonScaleAt(centre));
  return hundredthsAround(centre.lat, reachDeg).flatMap((row) =>
    columns.map((column) => row * 100_000 + column),
  );
}

function hundredthsAround(middleDeg: number, reachDeg: number): number[] {
  const first = Math.floor((middleDeg - reachDeg) * 100);
  const last = Math.floor((middleDeg + reachDeg) * 100);
  return Array.from({ length: last - first + 1 }, (_, idx) => first + idx);
}

/** Returns the length of a degree of longitude here, as a share of a degree of latitude. */
function lonScaleAt({ lat }: LatLon): number {
  // Without the lower bound, a pickup near a pole would ask for millions of cells.
  return Math.max(0.1, Math.cos((lat * Math.PI) / 180));
}
