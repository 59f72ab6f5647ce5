import type { StopChange, StopRequest } from '@humraah/contract';
import type { StoredStopChange } from '../../dao/stop-change-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { stopRequestOf } from './trip-rules';

export function toStopChange(change: StoredStopChange): StopChange {
  const { at, previousStops, stops, previousEstimatePaise, fareEstimatePaise } = change;
  return { at, previousStops, stops, previousEstimatePaise, fareEstimatePaise };
}

export function toStopRequest(trip: TaxiTripRow): StopRequest | null {
  const request = stopRequestOf(trip);
  if (!request) return null;
  const { id, status, endsAt, plan } = request;
  const { stops, fareEstimatePaise } = plan;
  return { id, status, endsAt, stops, fareEstimatePaise, addedM: plan.distanceM - trip.distanceM };
}
