import {
  addIstDays,
  istDate,
  istMoment,
  type OtherRideDays,
  type ParsedInputOf,
} from '@humraah/contract';
import type { Context } from '../../context';
import { listCandidateDays, type RideSearch } from '../../dao/ride-search-dao';
import { findHits, leavingOn, toJourney, type Hit } from './find-hits';
import { toMatchedRides } from './matched-ride-view';

const OVERNIGHT_COUNT = 3;
/** A ride across the country can reach a passenger this many days after it left. */
const OVERNIGHT_LOOKBACK_DAYS = 2;

type SearchOnAnyDay = Omit<RideSearch, 'departsAfter' | 'departsUntil'>;

export async function searchOtherDays(
  ctx: Context,
  passengerId: string,
  query: ParsedInputOf<'searchOtherDays'>,
): Promise<OtherRideDays> {
  const search = { ...toJourney(query), passengerId, seats: query.seats, only: query.only };
  const [nearestDate, overnight] = await Promise.all([
    findNearestDate(ctx, search, query.date),
    findOvernightHits(ctx, search, query.date),
  ]);
  return { nearestDate, overnightRides: await toMatchedRides(ctx, overnight, passengerId, search) };
}

/** Of two days that are equally near, the later one is chosen. */
async function findNearestDate(
  ctx: Context,
  search: SearchOnAnyDay,
  wantedDate: string,
): Promise<string | null> {
  const hasRides = async (date: string): Promise<boolean> =>
    (await findHits(ctx, { ...search, ...leavingOn(date) }, 1)).length > 0;
  if (await hasRides(wantedDate)) return wantedDate;

  const gapMs = (date: string): number => Math.abs(Date.parse(date) - Date.parse(wantedDate));
  const dates = await listCandidateDays(ctx.db, search, ctx.rules.carpool.matchRadiusM);
  for (const date of dates.toSorted((a, b) => gapMs(a) - gapMs(b) || b.localeCompare(a))) {
    if (await hasRides(date)) return date;
  }
  return null;
}

async function findOvernightHits(
  ctx: Context,
  search: SearchOnAnyDay,
  date: string,
): Promise<Hit[]> {
  const dayStart = istMoment(date);
  const onTheRoadAtMidnight = {
    departsAfter: addIstDays(dayStart, -OVERNIGHT_LOOKBACK_DAYS),
    departsUntil: leavingOn(date).departsAfter,
    arrivesAfter: dayStart,
  };
  const hits = await findHits(
    ctx,
    { ...search, ...onTheRoadAtMidnight },
    OVERNIGHT_COUNT,
    ({ match }) => istDate(new Date(match.boardAt)) === date,
  );
  return hits.slice(0, OVERNIGHT_COUNT);
}
