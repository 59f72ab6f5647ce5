import {
  idSchema,
  timestampSchema,
  type MatchedRide,
  type Page,
  type ParsedInputOf,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import type { Context } from '../../context';
import { onePage, readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { findHits, leavingOn, toJourney, type Hit } from './find-hits';
import { toMatchedRides } from './matched-ride-view';

const SUGGESTION_COUNT = 3;
/** A suggested seat passes within an hour of the wanted time. */
const SUGGESTION_SLACK_MS = 3_600_000;
/** A suggested ride may have set off this long before it passes the passenger. */
const SUGGESTION_LOOKBACK_HOURS = 3;

const sortKeySchema = z.object({ departAt: timestampSchema, toBoardingM: z.int(), id: idSchema });
type SortKey = z.infer<typeof sortKeySchema>;

export async function searchRides(
  ctx: Context,
  passengerId: string,
  query: ParsedInputOf<'searchRides'>,
): Promise<Page<MatchedRide>> {
  const cursor = readCursor(query.cursor, sortKeySchema);
  const search = {
    ...toJourney(query),
    passengerId,
    seats: query.seats,
    only: query.only,
    ...leavingOn(query.date, cursor?.departAt),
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
  const pricedJourney = query.taxiFares === 'include' ? search : null;
  return { ...page, items: await toMatchedRides(ctx, page.items, passengerId, pricedJourney) };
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
  const isWanted = (hit: Hit): boolean => gapMs(hit) <= SUGGESTION_SLACK_MS;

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

  const nearest = [...earlier, ...later]
    .sort((a, b) => gapMs(a) - gapMs(b))
    .slice(0, ROWS_TO_FETCH);
  const rides = await toMatchedRides(ctx, nearest, passengerId, search);
  const cheaper = rides.filter((ride) => ride.pricePerSeatPaise < ride.match.taxiFarePaise);
  return onePage(cheaper.filter((ride) => !ride.ownBooking).slice(0, SUGGESTION_COUNT));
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
