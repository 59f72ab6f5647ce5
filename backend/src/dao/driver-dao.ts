import { lonScaleAt, METRES_PER_DEGREE, type LatLon, type VehicleClass } from '@humraah/contract';
import { unsized, type Db } from './db';
import {
  distanceFrom,
  HAS_NO_OFFER_OR_TRIP,
  MAY_DRIVE,
  mayBeAsked,
  SQUARE_DEG,
  suitsRider,
} from './free-driver-sql';

/** Reads like `drivers`, with each one moved to the middle of their square, which is in the same cell. */
const BLURRED_DRIVERS = `(
  SELECT user_id, online, vehicle_id, vehicle_class, cell, heard_at,
    (floor(lat / ${SQUARE_DEG}) + 0.5) * ${SQUARE_DEG} AS lat,
    (floor(lon / ${SQUARE_DEG}) + 0.5) * ${SQUARE_DEG} AS lon
  FROM drivers
)`;

export interface DriverRow extends LatLon {
  userId: string;
  online: boolean;
  vehicleId: string;
  vehicleClass: VehicleClass;
  heardAt: Date;
}

export interface FreeDriver extends LatLon {
  driverId: string;
  vehicleClass: VehicleClass;
}

export interface WantedDrivers {
  riderId: string;
  classes: VehicleClass[];
  perClass: number;
  womanDriver?: boolean;
  /** Leaves out drivers who have turned this trip down, or let too many offers of it lapse. */
  trip?: { id: string; lapsesUnder: number };
  /** Finds and places drivers by their square alone. Set it for anything that a rider will see. */
  isBlurred?: boolean;
}

interface DriverSearch extends WantedDrivers {
  centre: LatLon;
  radiusM: number;
  now: Date;
  heardSince: Date;
}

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

/** Finds the nearest drivers of each class who are within the circle and may be offered a trip. */
export function listNearestFreeDrivers(db: Db, search: DriverSearch): Promise<FreeDriver[]> {
  const { centre, radiusM, classes, perClass, riderId, trip, now, heardSince } = search;
  const drivers = search.isBlurred ? BLURRED_DRIVERS : 'drivers';
  // OFFSET 0 makes PostgreSQL sort first, so the costly checks stop once enough drivers have passed.
  // Among 5,000 drivers this measured 14 times as fast.
  return db.rows(
    `SELECT nearest.vehicle_class, user_id AS driver_id, lat, lon
     FROM unnest(${unsized('$1::text[]')}) AS wanted (vehicle_class), LATERAL (
       SELECT * FROM (
         SELECT user_id, vehicle_id, vehicle_class, lat, lon, distance_m
         FROM ${drivers} AS driver,
           LATERAL (SELECT ${distanceFrom('$3', '$4')}) AS line (distance_m)
         WHERE online AND vehicle_class = wanted.vehicle_class
           AND cell = ANY(${unsized('$2::int[]')})
           AND distance_m <= $5 AND heard_at >= $6 AND user_id <> $7
         ORDER BY distance_m OFFSET 0
       ) AS driver
       WHERE ${HAS_NO_OFFER_OR_TRIP} AND ${mayBeAsked('(SELECT $8::uuid)', '$9', '$10')}
         AND ${suitsRider('(SELECT $12::boolean)')} AND ${MAY_DRIVE}
       ORDER BY distance_m LIMIT (SELECT $11::int)
     ) AS nearest`,
    [
      classes,
      cellsAround(centre, radiusM),
      centre.lat,
      centre.lon,
      radiusM,
      heardSince,
      riderId,
      trip?.id,
      now,
      trip?.lapsesUnder ?? 1,
      perClass,
      search.womanDriver ?? false,
    ],
  );
}

/** Lists the values of `drivers.cell` that cover a circle. */
export function cellsAround(centre: LatLon, radiusM: number): number[] {
  const reachDeg = radiusM / METRES_PER_DEGREE;
  // Without the lower bound, a pickup near a pole would ask for millions of cells.
  const columns = hundredthsAround(centre.lon, reachDeg / Math.max(0.1, lonScaleAt(centre.lat)));
  return hundredthsAround(centre.lat, reachDeg).flatMap((row) =>
    columns.map((column) => row * 100_000 + column),
  );
}

function hundredthsAround(middleDeg: number, reachDeg: number): number[] {
  const first = Math.floor((middleDeg - reachDeg) * 100);
  const last = Math.floor((middleDeg + reachDeg) * 100);
  return Array.from({ length: last - first + 1 }, (_, idx) => first + idx);
}
