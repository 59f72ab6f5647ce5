import type { Db } from './db';

export interface GivenUpCarRow {
  driverId: string;
  vehicleId: string;
  hadArrived: boolean;
  givenUpAt: Date;
}

/** Lists the drivers who gave a taxi trip up: first those who had arrived, then the latest. */
export function listGivenUpCars(db: Db, tripId: string): Promise<GivenUpCarRow[]> {
  return db.rows(
    `SELECT driver_id, vehicle_id, had_arrived, given_up_at FROM taxi_offers
     WHERE trip_id = $1 AND given_up_at IS NOT NULL ORDER BY had_arrived DESC, seq DESC`,
    [tripId],
  );
}
