import {
  formatRupees,
  type GiveUpReason,
  type ParsedInputOf,
  type TaxiTrip,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { deleteMessageNotification } from '../../dao/notification-dao';
import { lockLatestTaxiTrip } from '../../dao/rebooked-trip-dao';
import { giveUpOffer, settleOffer } from '../../dao/taxi-offer-dao';
import { findTaxiTrip, lockTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { billCancellationFee } from '../money/taxi-bills';
import { toTaxiBill } from './bill';
import { askNextDriverAfterCommit, searchFrom, withdrawOffer } from './dispatch';
import { judgeNoShow } from './judge-pickup';
import { notifyDriver, notifyRider } from './notify-sides';
import { readApproach, type ApproachPing } from './read-approach';
import { textGuestCarIsNotComing } from './text-guest';
import { requireOwnTrip, requireTrip } from './trip-access';
import { cancelFeePaise, generatePin, driverOf, dropOffOf, isFetchedBy } from './trip-rules';
import { moveTrip, requireMove } from './trip-status';
import { toTaxiTrip } from './trip-view';

type CancelInput = ParsedInputOf<'cancelTaxiTrip'>;

export async function cancelTaxiTrip(
  ctx: Context,
  userId: string,
  input: CancelInput,
): Promise<TaxiTrip> {
  const trace =
    input.reason === 'rider_no_show' ? await readOwnApproach(ctx, userId, input.id) : [];
  const left = await ctx.db.transaction(async (tx) => {
    const trip = requireOwnTrip(await lockLatestTaxiTrip(tx, input.id), userId);
    if (trip.status === 'cancelled') return trip;
    if (trip.riderId === userId) return cancelAsRider(ctx, tx, trip, input);
    if (input.reason === 'rider_no_show') return cancelAsNoShow(ctx, tx, trip, trace);
    return giveUpTrip(ctx, tx, trip, input.reason);
  });
  return toTaxiTrip(ctx, left, userId);
}

export async function cancelTripAsStaff(ctx: Context, tx: Tx, id: string): Promise<void> {
  const trip = requireTrip(await lockTaxiTrip(tx, id));
  await closeAsCancelled(ctx, tx, trip, { by: 'staff', reason: 'other', feePaise: 0 });

  const values = { place: dropOffOf(trip).label };
  await notifyRider(ctx, tx, trip, 'trip_cancelled_by_staff', values);
  await notifyDriver(ctx, tx, trip, 'trip_cancelled_by_staff', values);
}

/** Cancels a locked trip, frees its driver, and bills any fee. */
export async function closeAsCancelled(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  cancellation: NonNullable<TaxiTrip['cancellation']>,
): Promise<TaxiTripRow> {
  const changes = { cancellation, dispatchAt: null, endedAt: ctx.clock.now() };
  const cancelled = await moveTrip(ctx, tx, trip, 'cancel', changes);

  if (trip.driverId) await settleOffer(tx, trip.id, 'closed');
  else await withdrawOffer(ctx, tx, trip.id, 'closed');

  await textGuestCarIsNotComing(ctx, tx, trip);
  const { feePaise } = cancellation;
  if (feePaise > 0) await billCancellationFee(ctx, tx, toTaxiBill(trip, feePaise));
  return cancelled;
}

export async function cancelAsRider(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  { reason, acceptedFeePaise = Infinity }: Omit<CancelInput, 'id'>,
): Promise<TaxiTripRow> {
  requireMove(trip, 'cancel');
  if (reason === 'rider_no_show') throw new Refusal('driver_only');
  const feePaise = cancelFeePaise(ctx.rules, trip, ctx.clock.now());
  if (feePaise > acceptedFeePaise) {
    throw new Refusal('cancel_fee_applies', { fee: formatRupees(feePaise) });
  }

  const cancelled = await closeAsCancelled(ctx, tx, trip, { by: 'rider', reason, feePaise });
  await notifyDriver(ctx, tx, trip, 'rider_cancelled');
  return cancelled;
}

async function readOwnApproach(
  ctx: Context,
  driverId: string,
  id: string,
): Promise<ApproachPing[]> {
  const trip = await findTaxiTrip(ctx.db, id);
  return trip && isFetchedBy(trip, driverId) ? readApproach(ctx, trip) : [];
}

async function cancelAsNoShow(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  trace: ApproachPing[],
): Promise<TaxiTripRow> {
  requireMove(trip, 'cancel');
  const { cancelFeePaise: feePaise, noShowWaitS } = ctx.rules.taxi;
  const reason = judgeNoShow(ctx.rules, trip, trace, ctx.clock.now());
  if (reason !== 'rider_no_show') {
    throw new Refusal('no_show_too_early', { minutes: Math.ceil(noShowWaitS / 60) });
  }

  const cancellation = { by: 'driver', reason, feePaise } as const;
  const cancelled = await closeAsCancelled(ctx, tx, trip, cancellation);
  await notifyRider(ctx, tx, trip, 'rider_no_show', { amountPaise: feePaise });
  return cancelled;
}

/** Takes the driver off the trip, and starts a new search as if they had never accepted. */
export async function giveUpTrip(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  reason: GiveUpReason,
): Promise<TaxiTripRow> {
  const searching = await moveTrip(ctx, tx, trip, 'giveUp', {
    ...searchFrom(ctx.rules, ctx.clock.now()),
    driverId: null,
    vehicleId: null,
    assignedAt: null,
    arrivedAt: null,
    waitingSince: null,
    checkAt: null,
    pin: generatePin(trip.pin),
    pinMisses: 0,
    pinLockedUntil: null,
  });
  await giveUpOffer(tx, trip, reason, ctx.clock.now());
  // The rider and this driver can no longer open their chat, so its notifications are removed.
  await deleteMessageNotification(tx, trip.riderId, trip.id);
  await deleteMessageNotification(tx, driverOf(trip), trip.id);
  askNextDriverAfterCommit(ctx, tx, searching);
  await notifyRider(ctx, tx, trip, 'driver_cancelled');
  await textGuestCarIsNotComing(ctx, tx, trip);
  return searching;
}
