import type { TaxiTrip } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockTaxiTrip, saveTripProgress, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { startWatch } from '../../dao/trip-watch-dao';
import { Refusal } from '../../refusal/refusal';
import { shareWithContacts } from '../tracking/share-with-contacts';
import { emitTaxiStatus, notifyRider } from './notify-sides';
import { requireDriversTrip } from './trip-access';
import { moveTrip, requireMove } from './trip-status';
import { getTaxiTrip } from './trip-view';

export async function startTaxiTrip(
  ctx: Context,
  driverId: string,
  { id, pin }: { id: string; pin: string },
): Promise<TaxiTrip> {
  // A wrong PIN is refused only after the commit, or the count of wrong tries would roll back.
  const miss = await ctx.db.transaction(async (tx) => {
    const trip = requireDriversTrip(await lockTaxiTrip(tx, id), driverId);
    const now = ctx.clock.now();
    if (trip.status === 'in_progress' && pin === trip.pin) return null;

    requireMove(trip, 'start');
    if (trip.pinLockedUntil && now < trip.pinLockedUntil) throw lockedOut(trip.pinLockedUntil, now);
    if (pin !== trip.pin) return countMiss(ctx, tx, trip);

    const checkAt = addSeconds(now, trip.durationS);
    await moveTrip(ctx, tx, trip, 'start', { startedAt: now, nextStopIdx: 1, checkAt });
    const { riderId: userId, vehicleId } = trip;
    if (!trip.guest) {
      await shareWithContacts(ctx, tx, { userId, tripRef: id, vehicleId, arriveAt: checkAt });
    }
    await startWatch(tx, 'taxi', id, now);
    return null;
  });
  if (miss) throw miss;
  return getTaxiTrip(ctx, driverId, id);
}

async function countMiss(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<Refusal> {
  const pinMisses = trip.pinMisses + 1;
  const triesLeft = ctx.rules.taxi.pinAttempts - pinMisses;
  if (triesLeft > 0) {
    await saveTripProgress(tx, trip, { pinMisses });
    return new Refusal('wrong_pin', { triesLeft });
  }

  const now = ctx.clock.now();
  const pinLockedUntil = addSeconds(now, ctx.rules.taxi.pinLockS);
  emitTaxiStatus(ctx, tx, await saveTripProgress(tx, trip, { pinMisses: 0, pinLockedUntil }));
  await notifyRider(ctx, tx, trip, 'pin_locked');
  return lockedOut(pinLockedUntil, now);
}

function lockedOut(until: Date, now: Date): Refusal {
  const minutes = differenceInMinutes(until, now, { roundingMethod: 'ceil' });
  return new Refusal('pin_locked', { minutes });
}
