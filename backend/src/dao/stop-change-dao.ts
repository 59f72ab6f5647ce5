import type { StopChange, StopRequest } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import { JOURNEY_COLUMNS, journeyValues, type QuotedJourney } from './taxi-quote-dao';

/** Says where a new route leaves the old one. */
interface Branch {
  /** This is the first stop that differs. What the car did earlier does not count as calling there. */
  stopIdx: number;
  /** The car was this far along the new route. */
  alongM: number;
}

/** A plan is the whole journey that a trip would have after a change of stops. */
export interface StopsPlan extends QuotedJourney {
  fareEstimatePaise: number;
  branch: Branch;
}

export interface StoredStopChange extends StopChange {
  branch: Branch;
  driverId: string;
  /** The driver agreed to this request, if they had to be asked. */
  requestId?: string;
  /** The changes so far have added this much without that driver being asked. */
  unagreedM: number;
  /** The driver may already have paid tolls on the old route. */
  mayHavePaidTolls?: boolean;
}

export interface StoredStopRequest extends Pick<StopRequest, 'id' | 'status' | 'endsAt'> {
  driverId: string;
  plan: StopsPlan;
}

/** Rewrites a locked trip's route, adds the change to its history, and drops any request. */
export async function saveStopChange(
  tx: Tx,
  tripId: string,
  plan: StopsPlan,
  change: StoredStopChange,
): Promise<void> {
  await tx.run(
    `UPDATE taxi_trips
     SET stop_changes = stop_changes || $2::jsonb, fare_estimate_paise = $3,
       (${JOURNEY_COLUMNS}) = ($4, $5, $6, $7, $8, $9, $10, $11),
       stop_request = NULL, stop_request_ends_at = NULL, route_version = route_version + 1
     WHERE id = $1`,
    [tripId, change, plan.fareEstimatePaise, ...journeyValues(plan)],
  );
}

/** Raises the route's version too, since that is how the reply to a ping knows to look for news. */
export async function saveStopRequest(
  tx: Tx,
  tripId: string,
  request: StoredStopRequest | null,
): Promise<void> {
  await tx.run(
    `UPDATE taxi_trips
     SET stop_request = $2, stop_request_ends_at = $3, route_version = route_version + 1
     WHERE id = $1`,
    [tripId, request, request?.status === 'open' ? request.endsAt : null],
  );
}

export function claimUnansweredStopRequest(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, stop_request_ends_at AS due_at FROM taxi_trips
     WHERE stop_request_ends_at <= $1 AND id <> ALL($2)
     ORDER BY stop_request_ends_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}
