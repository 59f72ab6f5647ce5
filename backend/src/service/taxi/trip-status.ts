import type { TaxiStatus } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { saveTripProgress, type TaxiTripRow, type TripProgress } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { emitTaxiStatus } from './notify-sides';
import { withdrawRiderSms } from './rider-sms';

/** A taxi trip's status may change only in these ways. */
const moves = {
  change: { from: ['scheduled'], to: 'scheduled' },
  beginSearch: { from: ['scheduled'], to: 'requested' },
  endSearch: { from: ['requested'], to: 'no_driver' },
  accept: { from: ['requested'], to: 'assigned' },
  arrive: { from: ['assigned'], to: 'arriving' },
  start: { from: ['arriving'], to: 'in_progress' },
  end: { from: ['in_progress'], to: 'completed' },
  giveUp: { from: ['assigned', 'arriving'], to: 'requested' },
  cancel: { from: ['scheduled', 'requested', 'assigned', 'arriving'], to: 'cancelled' },
} satisfies Record<string, { from: TaxiStatus[]; to: TaxiStatus }>;

type Move = keyof typeof moves;

/** After these moves, the rider is no longer waiting for the driver who was coming. */
const ENDS_OF_WAITING: Move[] = ['start', 'giveUp', 'cancel'];

export function requireMove(trip: TaxiTripRow, move: Move): void {
  const from: TaxiStatus[] = moves[move].from;
  if (!from.includes(trip.status)) throw new Refusal(`taxi_is_${trip.status}`);
}

/**
 * Changes the status of a locked trip, emits it to the people on the trip, and returns the new row.
 */
export async function moveTrip(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  move: Move,
  changes: Partial<Omit<TripProgress, 'status'>>,
): Promise<TaxiTripRow> {
  requireMove(trip, move);
  const moved = await saveTripProgress(tx, trip, { ...changes, status: moves[move].to });
  if (ENDS_OF_WAITING.includes(move)) await withdrawRiderSms(tx, trip);
  // The event also goes to a driver who has just left the trip.
  emitTaxiStatus(ctx, tx, { ...moved, driverId: moved.driverId ?? trip.driverId });
  return moved;
}
