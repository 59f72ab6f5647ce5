import { addIstDays, istMoment } from '@humraah/contract';
import { max } from 'date-fns/max';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Context } from '../../context';
import type { RideRow } from '../../dao/ride-dao';
import { findCandidateRides, type RideSearch } from '../../dao/ride-search-dao';
import { ROWS_TO_FETCH } from '../requests/paging';
import { matchJourney, type Journey, type JourneyMatch } from './match-journey';

/** The index knows only a box around each route, so some of its rides turn out not to fit. */
const SPARE_CANDIDATES = 3;

/** A hit is a ride that fits a search. */
export interface Hit {
  ride: RideRow;
  match: JourneyMatch;
}

/** Limits a search to the rides that leave on a day, or on the rest of it from `fromAt`. */
export function leavingOn(
  date: string,
  fromAt?: string,
): Pick<RideSearch, 'departsAfter' | 'departsUntil'> {
  const dayStart = istMoment(date);
  return {
    departsAfter: subMilliseconds(max([dayStart, fromAt ?? dayStart]), 1),
    departsUntil: subMilliseconds(addIstDays(dayStart, 1), 1),
  };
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
export async function findHits(
  ctx: Context,
  search: RideSearch,
  enough: number,
  isWanted: (hit: Hit) => boolean = () => true,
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
