import type {
  Bill,
  FareRates,
  PaymentMethod,
  TaxiStatus,
  TaxiTrip,
  VehicleClass,
} from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import { JOURNEY_COLUMNS, journeyValues, type QuotedJourney } from './taxi-quote-dao';

/** What the rider asked for. */
export interface TripOrder extends QuotedJourney {
  vehicleClass: VehicleClass;
  pickupNote: string;
  rates: FareRates;
  fareEstimatePaise: number;
  paymentMethod: PaymentMethod;
  cardId: string | null;
}

/** What changes as the trip goes on. */
export interface TripProgress {
  status: TaxiStatus;
  driverId: string | null;
  vehicleId: string | null;
  duesPaise: number;
  dispatchAt: Date | null;
  searchEndsAt: Date | null;
  pin: string;
  pinMisses: number;
  pinLockedUntil: Date | null;
  nextStopIdx: number;
  assignedAt: Date | null;
  arrivedAt: Date | null;
  waitingSince: Date | null;
  startedAt: Date | null;
  endedAt: Date | null;
  cancellation: TaxiTrip['cancellation'];
  finalFarePaise: number | null;
  trackedDistanceM: number | null;
  trackedDurationS: number | null;
  distanceSource: Bill['distanceSource'] | null;
  drivenPolyline: string | null;
}

/** Timestamps, by the index of a stop. */
export type StopTimes = Partial<Record<number, string>>;

export interface TaxiTripRow extends TripOrder, TripProgress {
  id: string;
  seq: number;
  riderId: string;
  createdAt: Date;
  startsAt: Date;
  stopsReachedAt: StopTimes;
}

type NewTrip = Pick<
  TaxiTripRow,
  'riderId' | 'status' | 'pin' | 'dispatchAt' | 'searchEndsAt' | 'createdAt'
>;

const ORDER_COLUMNS = `vehicle_class, pickup_note, rates, fare_estimate_paise, payment_method,
  card_id, ${JOURNEY_COLUMNS}`;

function orderValues(order: TripOrder): unknown[] {
  const { vehicleClass, pickupNote, rates, fareEstimatePaise, paymentMethod, cardId } = order;
  const terms = [vehicleClass, pickupNote, rates, fareEstimatePaise, paymentMethod, cardId];
  return [...terms, ...journeyValues(order)];
}

export function insertTaxiTrip(tx: Tx, trip: NewTrip, order: TripOrder): Promise<TaxiTripRow> {
  const { riderId, status, pin, dispatchAt, searchEndsAt, createdAt } = trip;
  return tx.one(
    `INSERT INTO taxi_trips
       (rider_id, status, pin, dispatch_at, search_ends_at, created_at, ${ORDER_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
     RETURNING *`,
    [riderId, status, pin, dispatchAt, searchEndsAt, createdAt, ...orderValues(order)],
  );
}

export function saveTripOrder(tx: Tx, id: string, order: TripOrder): Promise<TaxiTripRow> {
  return tx.one(
    `UPDATE taxi_trips
     SET (${ORDER_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     WHERE id = $1 RETURNING *`,
    [id, ...orderValues(order)],
  );
}

/** Writes back a trip that this transaction has locked, with some changes. */
export async function saveTripProgress(
  tx: Tx,
  locked: TaxiTripRow,
  changes: Partial<TripProgress>,
): Promise<TaxiTripRow> {
  const trip = { ...locked, ...changes };
  await tx.run(
    `UPDATE taxi_trips SET
       status = $2, driver_id = $3, vehicle_id = $4, dues_paise = $5, dispatch_at = $6,
       search_ends_at = $7, pin = $8, pin_misses = $9, pin_locked_until = $10, next_stop_idx = $11,
       assigned_at = $12, arrived_at = $13, waiting_since = $14, started_at = $15, ended_at = $16,
       cancellation = $17, final_fare_paise = $18, tracked_distance_m = $19,
       tracked_duration_s = $20, distance_source = $21, driven_polyline = $22
     WHERE id = $1`,
    [
      trip.id,
      trip.status,
      trip.driverId,
      trip.vehicleId,
      trip.duesPaise,
      trip.dispatchAt,
      trip.searchEndsAt,
      trip.pin,
      trip.pinMisses,
      trip.pinLockedUntil,
      trip.nextStopIdx,
      trip.assignedAt,
      trip.arrivedAt,
      trip.waitingSince,
      trip.startedAt,
      trip.endedAt,
      trip.cancellation,
      trip.finalFarePaise,
      trip.trackedDistanceM,
      trip.trackedDurationS,
      trip.distanceSource,
      trip.drivenPolyline,
    ],
  );
  return trip;
}

/** A stop keeps the first time that it was given. */
export async function saveStopTimes(db: Db, id: string, times: StopTimes): Promise<void> {
  await db.run('UPDATE taxi_trips SET stops_reached_at = $2 || stops_reached_at WHERE id = $1', [
    id,
    times,
  ]);
}

export function findTaxiTrip(db: Db, id: string): Promise<TaxiTripRow | undefined> {
  return db.row('SELECT * FROM taxi_trips WHERE id = $1', [id]);
}

export function lockTaxiTrip(tx: Tx, id: string): Promise<TaxiTripRow | undefined> {
  return tx.row('SELECT * FROM taxi_trips WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

/** Scheduled and live trips. */
export function listOpenTripsOfRider(db: Db, riderId: string): Promise<TaxiTripRow[]> {
  return db.rows('SELECT * FROM taxi_trips WHERE rider_id = $1 AND ended_at IS NULL ORDER BY seq', [
    riderId,
  ]);
}

export function claimTripToDispatch(
  tx: Tx,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return tx.row(
    `SELECT id, dispatch_at AS due_at FROM taxi_trips
     WHERE dispatch_at <= $1 AND id <> ALL($2)
     ORDER BY dispatch_at, seq LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}
