import type { Context } from '@humraah/backend/context';
import { bookSeats } from '@humraah/backend/service/carpool/book-seats';
import { addIstDays, istDate, istMoment } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { Cast } from './cast';
import { publishRide, type SampleRide } from './publish-ride';
import { rememberRoutes } from './remember-routes';
import { COMMUTE, TIMETABLE, type Run } from './timetable';
import { unlessRefused } from './unless-refused';

const WEEK_DAYS = 7;

/** Publishes whatever the timetable has for the coming week that is not yet published. */
export async function topUpRides(ctx: Context, cast: Cast): Promise<void> {
  await Promise.all(TIMETABLE.map((run) => topUpRun(rememberRoutes(ctx), cast, run)));
}

/**
 * Gives the sample host a ride that can be started at once, unless it would overlap another of
 * their rides.
 */
export function offerRideSoon(ctx: Context, hostId: string): Promise<void> {
  const departAt = roundToNearestMinutes(addMinutes(ctx.clock.now(), 20), { nearestTo: 5 });
  return unlessRefused(publishRide(ctx, hostId, COMMUTE, departAt));
}

async function topUpRun(ctx: Context, cast: Cast, run: Run): Promise<void> {
  const hostId = cast[run.host];
  const now = ctx.clock.now();
  const until = addHours(now, run.aheadHours ?? WEEK_DAYS * 24);
  const published = await ctx.db.rows<{ departAt: Date }>(
    'SELECT depart_at FROM carpool_rides WHERE host_id = $1 AND depart_at > $2',
    [hostId, now],
  );
  const publishedMs = new Set(published.map(({ departAt }) => departAt.getTime()));

  async function publish(input: SampleRide, departAt: Date): Promise<void> {
    const { id } = await publishRide(ctx, hostId, input, departAt);
    if (!run.passenger) return;
    const seat = { id, origin: input.from, destination: input.to, seats: 1 };
    await bookSeats(ctx, cast[run.passenger], { ...seat, paymentMethod: 'cash' });
  }

  async function publishAt(hours: number[], input: SampleRide): Promise<void> {
    for (const departAt of listDepartures(now, hours)) {
      if (departAt <= now || departAt > until || publishedMs.has(departAt.getTime())) continue;
      await unlessRefused(publish(input, departAt));
    }
  }
  await publishAt(run.outHours, run);
  await publishAt(run.backHours, { ...run, from: run.to, via: run.via.toReversed(), to: run.from });
}

function listDepartures(now: Date, hours: number[]): Date[] {
  const dates = Array.from({ length: WEEK_DAYS + 1 }, (_, day) => istDate(addIstDays(now, day)));
  return dates.flatMap((date) => hours.map((hour) => istMoment(date, hour)));
}
