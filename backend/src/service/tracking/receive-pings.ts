import type { Ping } from '@humraah/contract';
import type { Context } from '../../context';
import { saveDriverPosition, type PingRow } from '../../dao/ping-dao';
import { findRole } from '../../dao/tracked-trip-dao';
import { Refusal } from '../../refusal/refusal';
import type { Caller } from '../user/sessions';
import { followCar, type CarReport } from './follow-car';
import { CLOCK_SLACK_MS, hasFix } from './plausible';

/** This reports what the pings of one call showed. */
interface PingsReport {
  cars: CarReport[];
  /** These pings name a trip that this phone is not driving, such as one that has ended. */
  untrackedPings: (PingRow & { tripId: string })[];
}

/**
 * Resolves once the pings are stored. A ping that cannot be used, such as one from a phone that is
 * not on duty, is dropped without a refusal, so that it holds up none of the others.
 */
export async function receivePings(
  ctx: Context,
  caller: Caller,
  sent: Ping[],
): Promise<PingsReport> {
  await ctx.limiter.spend('pingsPerMinute', caller.userId, Math.max(1, sent.length));
  const pings = toRows(caller, sent, ctx.clock.now().getTime());
  const batch = await ctx.pings.write(pings);

  const tripIds = new Set(pings.map(({ tripId }) => tripId));
  const report: PingsReport = { cars: [], untrackedPings: [] };
  for (const tripId of tripIds) {
    if (!tripId) continue;
    const trip = batch.findTrip(caller.sessionId, tripId);
    const ofTrip = pings.filter((ping) => ping.tripId === tripId);
    if (trip) {
      report.cars.push(await followCar(ctx, trip, ofTrip));
    } else if (tripIds.size === 1 && (await findRole(ctx.db, caller.userId, tripId)) !== 'driver') {
      // A call that is only about someone else's trip has no usable pings to hold up.
      throw new Refusal('not_found');
    } else {
      report.untrackedPings.push(...ofTrip.map((ping) => ({ ...ping, tripId })));
    }
  }

  // This comes last, so that a rider sees the car move while its driver's row is locked.
  const unsaved = batch.unsavedPositions.find(({ userId }) => userId === caller.userId);
  if (unsaved) await saveDriverPosition(ctx.db, unsaved);
  return report;
}

/** Returns the usable pings in time order. */
function toRows(caller: Caller, sent: Ping[], nowMs: number): PingRow[] {
  const rows = sent.map((ping) => toRow(caller, ping));
  const latestMs = nowMs + CLOCK_SLACK_MS;

  // When a phone's clock runs ahead, its last ping still says where it is now. Its other pings
  // cannot be dated, and are dropped.
  const last = rows.at(-1);
  if (last && last.atMs > latestMs) last.atMs = nowMs;

  return rows.filter((row) => row.atMs <= latestMs && hasFix(row)).sort((a, b) => a.atMs - b.atMs);
}

function toRow({ userId, sessionId }: Caller, ping: Ping): PingRow {
  return {
    userId,
    sessionId,
    tripId: ping.tripId,
    atMs: Date.parse(ping.at),
    lat: ping.lat,
    lon: ping.lon,
    heading: ping.heading === null || ping.heading < 0 ? null : Math.round(ping.heading) % 360,
    accuracyM: Math.ceil(ping.accuracyM ?? 0),
    mocked: ping.mocked ?? false,
  };
}
