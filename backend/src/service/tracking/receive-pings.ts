import type { Ping } from '@humraah/contract';
import type { Context } from '../../context';
import { findPart } from '../../dao/drive-dao';
import type { PingRow } from '../../dao/ping-dao';
import { Refusal } from '../../refusal/refusal';
import { followCar } from './follow-car';
import { CLOCK_SLACK_MS } from './plausible';

/**
 * Resolves once the pings are safe in the database. A ping that cannot be used, such as one for a
 * trip that has ended, is let go without a refusal, so that it holds up none of the others.
 */
export async function receivePings(
  ctx: Context,
  userId: string,
  sent: Ping[],
): Promise<{ isDriving: boolean }> {
  const pings = toRows(userId, sent, ctx.clock.now().getTime());
  const drives = await ctx.pings.write(pings);

  const tripIds = new Set(pings.map(({ tripId }) => tripId));
  let isDriving = false;
  for (const tripId of tripIds) {
    if (!tripId) continue;
    const drive = drives.get(tripId);
    if (drive?.driverId === userId) {
      isDriving = true;
      const ofTrip = pings.filter((ping) => ping.tripId === tripId);
      await followCar(ctx, drive, ofTrip);
    } else if (tripIds.size === 1 && (await findPart(ctx.db, userId, tripId)) !== 'drives') {
      throw new Refusal('not_found');
    }
  }
  return { isDriving };
}

/** In time order. */
function toRows(userId: string, sent: Ping[], nowMs: number): PingRow[] {
  const rows = sent.map((ping) => toRow(userId, ping));
  const isFromFuture = ({ atMs }: PingRow): boolean => atMs > nowMs + CLOCK_SLACK_MS;

  // Whatever a phone's clock says, its last word tells where it is now. The rest cannot be dated.
  const last = rows.at(-1);
  if (last && isFromFuture(last)) last.atMs = nowMs;

  return rows.filter((row) => !isFromFuture(row) && hasFix(row)).sort((a, b) => a.atMs - b.atMs);
}

function toRow(userId: string, ping: Ping): PingRow {
  return {
    userId,
    tripId: ping.tripId,
    atMs: Date.parse(ping.at),
    lat: ping.lat,
    lon: ping.lon,
    heading: ping.heading === null || ping.heading < 0 ? null : Math.round(ping.heading) % 360,
    accuracyM: Math.ceil(ping.accuracyM ?? 0),
    mocked: ping.mocked ?? false,
  };
}

/** A receiver that has no position reports (0, 0), which is open sea. */
function hasFix({ lat, lon }: PingRow): boolean {
  return Math.abs(lat) > 0.001 || Math.abs(lon) > 0.001;
}
