import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../context';
import {
  listCompletedTrips,
  lockTaxiTrip,
  saveTripProgress,
  type TaxiTripRow,
} from '../../dao/taxi-trip-dao';
import { openCase } from '../cases/open-case';
import { cleanTrace } from '../tracking/clean-trace';
import { findDropOffVisit } from './drop-off-visit';
import { measureTrip, pingsUntil, type EndRequest } from './measure-trip';
import { requireTrip } from './trip-access';
import { listRidePings } from './trip-pings';

/** Pings are kept for at least this long, so the rest of the trace is still there to be read. */
const RECHECK_DAYS = 7;

/**
 * Meters completed trips again with the pings that came after their end. The bill stays as it is.
 */
export async function checkLatePings(
  ctx: Context,
  driverId: string,
  pings: { tripId: string; atMs: number }[],
): Promise<void> {
  const ids = [...new Set(pings.map(({ tripId }) => tripId))];
  const since = subDays(ctx.clock.now(), RECHECK_DAYS);

  for (const trip of await listCompletedTrips(ctx.db, { driverId, ids, since })) {
    const { id, ending, endAskedAt: at } = trip;
    if (!ending || !at) continue;
    const isDuringTrip = pings.some(({ tripId, atMs }) => tripId === id && atMs <= at.getTime());
    if (!isDuringTrip && ending.reason !== 'billed_by_road') continue;
    await recordLateFare(ctx, id, await meterAgain(ctx, trip, { ...ending, at }));
  }
}

async function meterAgain(ctx: Context, trip: TaxiTripRow, request: EndRequest): Promise<number> {
  const all = await listRidePings(ctx.db, trip, ctx.clock.now());
  // A driver with no signal does not hear that the trip was ended, and drives on to the drop-off.
  const wasUnaware = trip.ending?.reason === 'billed_by_road';
  const visit = wasUnaware ? findDropOffVisit(ctx.rules, trip, cleanTrace(all)) : undefined;
  const at = max([request.at, visit?.arrivedAtMs ?? 0]);

  const pings = pingsUntil(all, at);
  return (await measureTrip(ctx, { trip, pings }, { ...request, at })).finalFarePaise;
}

function recordLateFare(ctx: Context, id: string, meteredPaise: number): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    const billedPaise = trip.finalFarePaise ?? 0;
    const earlierPaise = trip.lateFarePaise ?? billedPaise;
    if (meteredPaise === earlierPaise) return;
    await saveTripProgress(tx, trip, { lateFarePaise: meteredPaise });

    const isFarFromBill = (paise: number): boolean =>
      Math.abs(paise - billedPaise) * 100 > billedPaise * ctx.rules.taxi.fareNotePercent;
    // A backlog comes in batches, so a case that one of them opened takes each later figure too.
    if (!isFarFromBill(meteredPaise) && !isFarFromBill(earlierPaise)) return;
    await openCase(ctx, tx, {
      trip: { kind: 'taxi', id },
      userId: trip.riderId,
      cause: 'late_pings',
      figures: { billedPaise, meteredPaise },
    });
  });
}
