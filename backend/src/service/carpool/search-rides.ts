import {
  addIstDays,
  idSchema,
  istMoment,
  timestampSchema,
  type MatchedRide,
  type Page,
  type ParsedInputOf,
  type RideMatch,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { z } from 'zod';
import type { Context } from '../../context';
import type { RideRow } from '../../dao/ride-dao';
import { findCandidateRides, type RideSearch } from '../../dao/ride-search-dao';
import { onePage, readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { matchJourney, type Journey } from './match-journey';
import { nameBoardingPoints } from './name-boarding-points';
import { loadRideView } from './ride-view';

/** The index knows only a box around each route, so some of its rides turn out not to fit. */
const SPARE_CANDIDATES = 3;
const SUGGESTION_COUNT = 3;
/** A suggested seat passes within an hour of the wanted time. */
const SUGGESTION_SLACK_MS = 3_600_000;
/** A suggested ride may have set off this long before it passes the passenger. */
const SUGGESTION_LOOKBACK_HOURS = 3;

const sortKeySchema = z.object({ departAt: timestampSchema, toBoardingM: z.int(), id: idSchema });
type SortKey = z.infer<typeof sortKeySchema>;

interface Hit {
  ride: RideRow;
  match: RideMatch;
}

export async function searchRides(
  ctx: Context,
  passengerId: string,
  query: ParsedInputOf<'searchRides'>,
): Promise<Page<MatchedRide>> {
  const cursor = readCursor(query.cursor, sortKeySchema);
  const dayStart = istMoment(query.date);
  const search = {
    ...toJourney(query),
    passengerId,
    seats: query.seats,
    departsAfter: subMilliseconds(max([dayStart, cursor?.departAt ?? dayStart]), 1),
    departsUntil: subMilliseconds(addIstDays(dayStart, 1), 1),
  };
  const hits = await findHits(
    ctx,
    search,
    ROWS_TO_FETCH,
    (hit) => !cursor || compareKeys(sortKeyOf(hit), cursor) > 0,
  );

  const page = toPage(
    hits.map((hit) => ({ ...hit, key: sortKeyOf(hit) })).sort((a, b) => compareKeys(a.key, b.key)),
    ({ key }) => key,
  );
  return { ...page, items: await toMatchedRides(ctx, page.items, passengerId) };
}

/** Suggests single seats that cost less than a taxi, with the nearest to the wanted time first. */
export async function suggestSeats(
  ctx: Context,
  passengerId: string,
  query: ParsedInputOf<'suggestSeats'>,
): Promise<Page<MatchedRide>> {
  const wantedAt = query.at ? new Date(query.at) : ctx.clock.now();
  const gapMs = ({ match }: Hit): number =>
    Math.abs(Date.parse(match.boardAt) - wantedAt.getTime());
  const isWanted = (hit: Hit): boolean =>
    gapMs(hit) <= SUGGESTION_SLACK_MS && hit.ride.pricePerSeatPaise < hit.match.taxiFarePaise;

  const search = { ...toJourney(query), passengerId, seats: 1 };
  const from = addHours(wantedAt, -SUGGESTION_LOOKBACK_HOURS);
  const until = new Date(wantedAt.getTime() + SUGGESTION_SLACK_MS);
  // Any ride that sets off earlier may pass at the wanted time. Of the later ones, the first will
  // do.
  const [earlier, later] = await Promise.all([
    findHits(ctx, { ...search, departsAfter: from, departsUntil: wantedAt }, Infinity, isWanted),
    findHits(
      ctx,
      { ...search, departsAfter: wantedAt, departsUntil: until },
      ROWS_TO_FETCH,
      isWanted,
    ),
  ]);

  const best = [...earlier, ...later]
    .sort((a, b) => gapMs(a) - gapMs(b))
    .slice(0, SUGGESTION_COUNT);
  return onePage(await toMatchedRides(ctx, best, passengerId));
}

export function toJourney(
  query: Record<'fromLat' | 'fromLon' | 'toLat' | 'toLon', number>,
): Journey {
  return {
    origin: { lat: query.fromLat, lon: query.fromLon },
    destination: { lat: query.toLat, lon: query.toLon },
  };
}

/**
 * Goes through the rides that have yet to leave, by departure, until it has found `enough` wanted
 * matches.
 */
async function findHits(
  ctx: Context,
  search: RideSearch,
  enough: number,
  isWanted: (hit: Hit) => boolean,
): Promise<Hit[]> {
  const radiusM = ctx.rules.carpool.matchRadiusM;
  const hits: Hit[] = [];
  let departsAfter = max([search.departsAfter, ctx.clock.now()]);

  for (let limit = ROWS_TO_FETCH + SPARE_CANDIDATES; hits.length < enough; limit *= 2) {
    const rides = await findCandidateRides(ctx.db, { ...search, departsAfter }, { radiusM, limit });
    for (const ride of rides) {
      if (hits.length >= enough && ride.departAt > departsAfter) break;
      const match = matchJourney(ctx.rules, ride, search);
      if (match && isWanted({ ride, match })) hits.push({ ride, match });
      departsAfter = ride.departAt;
    }
    if (rides.length < limit) break;
  }
  return hits;
}

function sortKeyOf({ ride, match }: Hit): SortKey {
  return { departAt: ride.departAt.toISOString(), toBoardingM: match.toBoardingM, id: ride.id };
}

function compareKeys(a: SortKey, b: SortKey): number {
  return (
    Date.parse(a.departAt) - Date.parse(b.departAt) ||
    a.toBoardingM - b.toBoardingM ||
    a.id.localeCompare(b.id)
  );
}

async function toMatchedRides(ctx: Context, hits: Hit[], viewerId: string): Promise<MatchedRide[]> {
  if (hits.length === 0) return [];
  const rides = hits.map(({ ride }) => ride);
  const matches = hits.map(({ match }) => match);
  const [view, namedMatches] = await Promise.all([
    loadRideView(ctx, rides, viewerId),
    nameBoardingPoints(ctx.db, matches),
  ]);
  return hits.map(({ ride, match }, idx) => ({ ...view(ride), match: namedMatches[idx] ?? match }));
}
