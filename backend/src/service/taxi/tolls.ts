import { formatRupees, mayHaveTolls, type Payment, type Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listPaymentsOfTrip } from '../../dao/payment-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { billTolls } from '../money/taxi-bills';
import { toTaxiBill } from './bill';

/** A car that started less than this long ago cannot have paid a toll yet. */
const STILL_AT_KERB_S = 120;

/** A rider who shortens the route lowers the limit, but cannot rule out a toll that was paid. */
export function tollsLimitPaise(rules: Rules, trip: TaxiTripRow): number {
  const mayHavePaidEarlier = trip.stopChanges.some((change) => change.mayHavePaidTolls);
  if (!mayHavePaidEarlier && !mayRouteHaveTolls(rules, trip)) return 0;
  return rules.tolls.maxBasePaise + Math.round((rules.tolls.maxPerKmPaise * trip.distanceM) / 1000);
}

/** Tells whether the driver may have paid a toll on the trip's present route by now. */
export function mayHavePaidTolls(rules: Rules, trip: TaxiTripRow, now: Date): boolean {
  const hasSetOff = trip.startedAt !== null && now > addSeconds(trip.startedAt, STILL_AT_KERB_S);
  return hasSetOff && mayRouteHaveTolls(rules, trip);
}

function mayRouteHaveTolls(rules: Rules, { legs, distanceM }: TaxiTripRow): boolean {
  return mayHaveTolls(rules, { hasTolls: legs.some((leg) => leg.hasTolls), distanceM });
}

export function requireTollsWithinLimit(rules: Rules, trip: TaxiTripRow, tollsPaise: number): void {
  const limitPaise = tollsLimitPaise(rules, trip);
  if (tollsPaise <= limitPaise) return;
  if (limitPaise === 0)
    throw new Refusal('no_tolls_on_trip', { km: rules.tolls.onAnyTripOverM / 1000 });
  throw new Refusal('tolls_too_high', { amount: formatRupees(limitPaise) });
}

/**
 * A driver adds tolls with their End. If someone else ended the trip first, that End still counts
 * for a while, or a rider could avoid the tolls by being quicker.
 */
export function isOpenForTolls(
  { rules, clock }: Context,
  trip: TaxiTripRow,
  payments: Pick<Payment, 'kind' | 'tripRef'>[],
): boolean {
  if (!trip.endedAt) return true;
  if (!trip.ending || trip.ending.by === 'driver') return false;
  const hasTolls = payments.some(({ kind, tripRef }) => kind === 'tolls' && tripRef === trip.id);
  return !hasTolls && clock.now() <= addSeconds(trip.endedAt, rules.tolls.addAfterEndS);
}

/** Adds tolls to a locked trip that is already completed. A repeated End changes nothing. */
export async function addTollsAfterEnd(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  tollsPaise: number,
): Promise<void> {
  if (!isOpenForTolls(ctx, trip, await listPaymentsOfTrip(tx, trip.id))) return;
  requireTollsWithinLimit(ctx.rules, trip, tollsPaise);
  await billTolls(ctx, tx, toTaxiBill(trip, tollsPaise));
}
