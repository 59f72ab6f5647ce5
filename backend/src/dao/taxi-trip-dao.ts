import type {
  Bill,
  BusinessTag,
  FareRates,
  Guest,
  MeterStop,
  PaymentMethod,
  TaxiStatus,
  TaxiTrip,
  TripEnding,
  VehicleClass,
} from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import type { StoredStopChange, StoredStopRequest } from './stop-change-dao';
import { JOURNEY_COLUMNS, journeyValues, type QuotedJourney } from './taxi-quote-dao';

/** This is what the rider booked. */
export interface TripOrder extends QuotedJourney {
  vehicleClass: VehicleClass;
  pickupNote: string;
  womanDriver: boolean;
  rates: FareRates;
  fareEstimatePaise: number;
  paymentMethod: PaymentMethod;
  cardId: string | null;
  guest: Guest | null;
  guestBookedAt: Date | null;
  keepSearching: boolean;
}

/** These change as the trip goes on. */
export interface TripProgress {
  status: TaxiStatus;
  driverId: string | null;
  vehicleId: string | null;
  /**
   * A scheduled trip's search starts at this time. During a search it equals `searchEndsAt`, so
   * that one invariant finds a trip that is stuck at either deadline.
   */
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
  checkAt: Date | null;
  meterStop: MeterStop | null;
  stillRidingAt: Date | null;
  ending: TripEnding | null;
  endAskedAt: Date | null;
  lateFarePaise: number | null;
}

/** Maps a stop's index to the time at which it was reached. */
export type StopTimes = Partial<Record<number, string>>;

export interface TaxiTripRow extends TripOrder, TripProgress {
  id: string;
  seq: number;
  /** Every change to what the rider booked raises this. */
  routeVersion: number;
  riderId: string;
  /** Says whether the rider's earlier dues are added to this trip's bill. */
  collectsDues: boolean;
  createdAt: Date;
  startsAt: Date;
  stopsReachedAt: StopTimes;
  stopChanges: StoredStopChange[];
  stopRequest: StoredStopRequest | null;
  rebookedAsId: string | null;
  business: BusinessTag | null;
}

type NewTrip = Pick<
  TaxiTripRow,
  'riderId' | 'status' | 'pin' | 'dispatchAt' | 'searchEndsAt' | 'createdAt' | 'collectsDues'
>;

const ORDER_COLUMNS = `vehicle_class, pickup_note, rates, fare_estimate_paise, payment_method,
  card_id, woman_driver, guest, guest_booked_at, keep_searching, ${JOURNEY_COLUMNS}`;

function orderValues(order: TripOrder): unknown[] {
  const { vehicleClass, pickupNote, rates, fareEstimatePaise, paymentMethod, cardId } = order;
  const terms = [vehicleClass, pickupNote, rates, fareEstimatePaise, paymentMethod, cardId];
  const options = [order.womanDriver, order.guest, order.guestBookedAt, order.keepSearching];
  return [...terms, ...options, ...journeyValues(order)];
}

/** Returns `$1, $2` and so on, with one placeholder for each value. */
function placeholdersFor(values: unknown[]): string {
  return values.map((_, idx) => `$${idx + 1}`).join(', ');
}

export function insertTaxiTrip(tx: Tx, trip: NewTrip, order: TripOrder): Promise<TaxiTripRow> {
  const { riderId, status, pin, dispatchAt, searchEndsAt, createdAt, collectsDues } = trip;
  const state = [riderId, status, pin, dispatchAt, searchEndsAt, createdAt, collectsDues];
  const values = [...state, ...orderValues(order)];
  return tx.one(
    `INSERT INTO taxi_trips
       (rider_id, status, pin, dispatch_at, search_ends_at, created_at, collects_dues,
         ${ORDER_COLUMNS})
     VALUES (${placeholdersFor(values)}) RETURNING *`,
    values,
  );
}

export function saveTripOrder(
  tx: Tx,
  id: string,
  order: TripOrder & Pick<TaxiTripRow, 'collectsDues'>,
): Promise<TaxiTripRow> {
  const values = [order.collectsDues, ...orderValues(order)];
  return tx.one(
    `UPDATE taxi_trips
     SET (collects_dues, ${ORDER_COLUMNS}) = (${placeholdersFor(values)}),
       route_version = route_version + 1
     WHERE id = $${values.length + 1} RETURNING *`,
    [...values, id],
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
       status = $2, driver_id = $3, vehicle_id = $4, dispatch_at = $5,
       search_ends_at = $6, pin = $7, pin_misses = $8, pin_locked_until = $9, next_stop_idx = $10,
       assigned_at = $11, arrived_at = $12, waiting_since = $13, started_at = $14, ended_at = $15,
       cancellation = $16, final_fare_paise = $17, tracked_distance_m = $18,
       tracked_duration_s = $19, distance_source = $20, driven_polyline = $21, check_at = $22,
       meter_stop = $23, still_riding_at = $24, ending = $25, end_asked_at = $26,
       late_fare_paise = $27
     WHERE id = $1`,
    [
      trip.id,
      trip.status,
      trip.driverId,
      trip.vehicleId,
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
      trip.checkAt,
      trip.meterStop,
      trip.stillRidingAt,
      trip.ending,
      trip.endAskedAt,
      trip.lateFarePaise,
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

/** Counts a trip that was booked again by itself only once. */
export async function countGuestTrips(db: Db, riderId: string, since: Date): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*)::int FROM taxi_trips
     WHERE rider_id = $1 AND guest_booked_at >= $2 AND rebooked_as_id IS NULL`,
    [riderId, since],
  );
  return count;
}

/** Lists the rider's scheduled and live trips. */
export function listOpenTripsOfRider(db: Db, riderId: string): Promise<TaxiTripRow[]> {
  return db.rows('SELECT * FROM taxi_trips WHERE rider_id = $1 AND ended_at IS NULL ORDER BY seq', [
    riderId,
  ]);
}

/**
 * Lists those of these trips that the driver has completed since a given time. A deleted rider's
 * are left out, since their traces are erased.
 */
export function listCompletedTrips(
  db: Db,
  { driverId, ids, since }: { driverId: string; ids: string[]; since: Date },
): Promise<TaxiTripRow[]> {
  return db.rows(
    `SELECT * FROM taxi_trips
     WHERE id = ANY($1) AND driver_id = $2 AND status = 'completed' AND ended_at > $3
       AND (SELECT deleted_at IS NULL FROM users WHERE id = rider_id)`,
    [ids, driverId, since],
  );
}

export async function bringCheckForward(db: Db, id: string, checkAt: Date): Promise<void> {
  await db.run('UPDATE taxi_trips SET check_at = least(check_at, $2) WHERE id = $1', [id, checkAt]);
}

export function claimTripToCheck(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, check_at AS due_at FROM taxi_trips WHERE check_at <= $1 AND id <> ALL($2)
     ORDER BY check_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}
