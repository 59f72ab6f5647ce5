import { isDeepStrictEqual } from 'node:util';
import { addIstDays, istDate, istMoment, type Page, type RideSeries } from '@humraah/contract';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { millisecondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { listUnendedRideTimes } from '../../dao/ride-dao';
import {
  claimEndingSeries,
  findSeries,
  listSeriesOfHost,
  lockSeries,
  saveSeries,
  type DayOffer,
  type SeriesRow,
} from '../../dao/ride-series-dao';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { onePage } from '../requests/paging';
import { checkRuns, publishRuns } from './publish-runs';
import { postponeOffer, routeRuns, type Run } from './route-runs';

/** A host is told at this hour, this many days before their last ride, that a series is ending. */
const WARNING = { days: 3, hour: 12 };
/** A host who comes back from a few days away can still extend a series that has run out. */
const LISTED_AFTER_END_DAYS = 7;

/** Works out where a series carries on after these runs of an offer, and when to tell its host. */
export function planNextWeeks(
  offer: DayOffer,
  { weeks }: SeriesRow['repeat'],
  runs: Run[],
): Pick<SeriesRow, 'nextOffer' | 'endingFrom'> {
  const departures = runs.map(({ departAt }) => departAt);
  const warnAt = istMoment(istDate(addIstDays(max(departures), -WARNING.days)), WARNING.hour);
  return { nextOffer: postponeOffer(offer, weeks * 7), endingFrom: max([warnAt, min(departures)]) };
}

export async function listRideSeries(ctx: Context, hostId: string): Promise<Page<RideSeries>> {
  return onePage(await loadSeries(ctx.db, hostId, ctx.clock.now()));
}

async function loadSeries(db: Db, hostId: string, now: Date): Promise<RideSeries[]> {
  const rows = await listSeriesOfHost(db, hostId, addIstDays(now, -LISTED_AFTER_END_DAYS));
  return rows.map(({ id, repeat, nextOffer, endingFrom, lastDepartAt }) => {
    const destination = nextOffer.outward.stops.at(-1);
    if (!destination) throw new Error(`Series ${id} has no stops`);
    const isAboutToEnd = endingFrom !== null && endingFrom <= now;
    return { id, ...repeat, destination, lastDepartAt: lastDepartAt.toISOString(), isAboutToEnd };
  });
}

export async function extendRideSeries(
  ctx: Context,
  hostId: string,
  id: string,
  key?: IdempotencyKey,
): Promise<RideSeries> {
  const seen = await findSeries(ctx.db, id);
  if (seen?.hostId !== hostId) throw new Refusal('not_found');
  const offer = bringUpToDate(seen.nextOffer, ctx.clock.now());
  const runs = await routeRuns(ctx, offer, seen.repeat);

  await createOnce(ctx, key, async (tx) => {
    const series = await lockSeries(tx, id);
    if (!series?.endingFrom) throw new Refusal('series_cancelled');
    // Another of the host's phones extended or edited the series while these runs were routed.
    if (!isDeepStrictEqual(series.nextOffer, seen.nextOffer)) throw new Refusal('series_changed');
    await checkRuns(ctx, tx, hostId, runs);

    const free = await leaveOutOverlaps(tx, hostId, runs);
    await publishRuns(ctx, tx, { hostId, seriesId: id }, free);
    await saveSeries(tx, {
      ...series,
      ...planNextWeeks(offer, series.repeat, free),
      isHostTold: false,
    });
    return id;
  });

  const extended = (await loadSeries(ctx.db, hostId, ctx.clock.now())).find(
    (each) => each.id === id,
  );
  if (!extended) throw new Refusal('series_cancelled');
  return extended;
}

/** Moves an offer whose first day has passed on by whole days. */
function bringUpToDate(offer: DayOffer, now: Date): DayOffer {
  const lateMs = now.getTime() - Date.parse(offer.outward.departAt);
  return postponeOffer(offer, Math.max(0, Math.floor(lateMs / millisecondsInDay) + 1));
}

/** One tap gives the host no way to resolve a clash, so the ride that they already have wins. */
async function leaveOutOverlaps(tx: Tx, hostId: string, runs: Run[]): Promise<Run[]> {
  const taken = await listUnendedRideTimes(tx, hostId);
  const free = runs.filter(({ departAt: start, arriveAt: end }) =>
    taken.every((other) => !areIntervalsOverlapping(other, { start, end })),
  );
  if (free.length > 0) return free;
  throw new Refusal('ride_overlaps', { date: min(runs.map(({ departAt }) => departAt)) });
}

export const seriesEnding: Deadline = {
  name: 'ride series ending',
  claim: claimEndingSeries,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const row = await lockSeries(tx, id);
    if (!row) return;
    await saveSeries(tx, { ...row, isHostTold: true });

    // A host whose remaining rides were all cancelled is not asked to add more.
    const now = ctx.clock.now();
    const series = (await loadSeries(tx, row.hostId, now)).find((each) => each.id === id);
    if (!series || istDate(new Date(series.lastDepartAt)) < istDate(now)) return;
    await notify(ctx, tx, {
      userId: row.hostId,
      kind: 'series_ending',
      values: { place: series.destination.label, at: series.lastDepartAt },
    });
  },
};
