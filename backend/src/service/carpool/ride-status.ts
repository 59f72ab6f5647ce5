import { isOnOffer, type RefusalCode, type RideStatus, type Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockRide, updateRideState, type RideRow, type RideState } from '../../dao/ride-dao';
import { removeFromSearch } from '../../dao/ride-search-dao';
import { Refusal } from '../../refusal/refusal';
import { emitTripStatus } from '../notifications/notify';

const MOVES: Record<RideStatus, RideStatus[]> = {
  open: ['full', 'started', 'cancelled'],
  full: ['open', 'started', 'cancelled'],
  started: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

/** When a ride's status forbids an action, the action is refused with this code. */
const REFUSALS: Record<RideStatus, RefusalCode> = {
  open: 'ride_not_started',
  full: 'ride_not_started',
  started: 'ride_has_left',
  completed: 'ride_completed',
  cancelled: 'ride_cancelled',
};

export function refusalForStatus({ status }: RideRow): Refusal {
  return new Refusal(REFUSALS[status]);
}

export async function lockHostedRide(tx: Tx, hostId: string, id: string): Promise<RideRow> {
  const ride = await lockRide(tx, id);
  if (ride?.hostId !== hostId) throw new Refusal('not_found');
  return ride;
}

/** Returns when a ride is cancelled if nobody has started it. */
export function startDeadline({ carpool }: Rules, departAt: Date): Date {
  return addSeconds(departAt, carpool.cancelUnstartedAfterS);
}

/** A ride on offer is full exactly while it has no seat left. */
export function withSeatsLeft(
  ride: RideRow,
  seatsLeft: number,
): Pick<RideState, 'status' | 'seatsLeft'> {
  if (!isOnOffer(ride)) return { seatsLeft, status: ride.status };
  return { seatsLeft, status: seatsLeft === 0 ? 'full' : 'open' };
}

/** Changes a locked ride's state, and returns the new row. */
export async function moveRide(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  changes: Partial<RideState> & Pick<RideState, 'status'>,
): Promise<RideRow> {
  if (changes.status !== ride.status && !MOVES[ride.status].includes(changes.status))
    throw refusalForStatus(ride);
  const moved = { ...ride, ...changes };
  await updateRideState(tx, moved);
  if (!isOnOffer(moved)) await removeFromSearch(tx, moved.id);
  emitRideStatus(ctx, tx, moved);
  return moved;
}

export function emitRideStatus(
  ctx: Context,
  tx: Tx,
  { id, hostId, status }: RideRow,
  passengerIds: string[] = [],
): void {
  emitTripStatus(ctx, tx, [hostId, ...passengerIds], { kind: 'ride', id, status });
}
