import {
  decodePolyline,
  encodePolyline,
  idSchema,
  isOnOffer,
  journeyQuerySchema,
  locateOnLine,
  measureLine,
  sliceLine,
  timestampSchema,
  type CarpoolRide,
  type Page,
  type ParsedInputOf,
  type RideMatch,
} from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { listBookingsOfRides } from '../../dao/booking-dao';
import { findRide, listRidesOfHost, type RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { listCoPassengers } from './co-passengers';
import { quoteMini } from './compare-taxi';
import { toJourney } from './find-hits';
import { matchJourney, type Journey } from './match-journey';
import { nameBoardingPoints } from './name-boarding-points';
import { loadRideView } from './ride-view';
import { isRideOpenTo } from './women-only';

export async function getRide(
  ctx: Context,
  viewerId: string,
  { id, ...query }: ParsedInputOf<'getRide'>,
): Promise<CarpoolRide> {
  const ride = await findVisibleRide(ctx, viewerId, id);
  const journey = journeyQuerySchema.safeParse(query).data;
  const [view, match, coPassengers] = await Promise.all([
    loadRideView(ctx, [ride], viewerId),
    journey ? loadMatch(ctx, ride, toJourney(journey)) : null,
    listCoPassengers(ctx.db, ride, viewerId),
  ]);
  return { ...view(ride), match, coPassengers };
}

async function loadMatch(ctx: Context, ride: RideRow, journey: Journey): Promise<RideMatch | null> {
  const match = matchJourney(ctx.rules, ride, journey);
  if (!match) return null;
  const [[namedMatch = match], fareAt] = await Promise.all([
    nameBoardingPoints(ctx.db, [match]),
    quoteMini(ctx, journey, match.boardAt),
  ]);
  return { ...namedMatch, taxiFarePaise: fareAt(match.boardAt) };
}

export async function listOfferedRides(
  ctx: Context,
  hostId: string,
  { when, cursor }: ParsedInputOf<'listOfferedRides'>,
): Promise<Page<CarpoolRide>> {
  const after = readCursor(cursor, z.tuple([timestampSchema, idSchema]));
  const rides = await listRidesOfHost(ctx.db, hostId, {
    isUpcoming: when === 'upcoming',
    after,
    limit: ROWS_TO_FETCH,
  });
  const page = toPage(rides, ({ endedAt, departAt, id }) => [endedAt ?? departAt, id]);
  return { ...page, items: page.items.map(await loadRideView(ctx, page.items, hostId)) };
}

/**
 * Anyone who could book a ride may see it while it is on offer. Afterwards only those who booked
 * may see it, and only those who rode may see its trace.
 */
export async function findVisibleRide(
  ctx: Context,
  viewerId: string,
  id: string,
): Promise<RideRow> {
  const ride = await findRide(ctx.db, id);
  if (!ride) throw new Refusal('not_found');
  if (ride.hostId === viewerId) return ride;
  if (isOnOffer(ride) && (await isRideOpenTo(ctx.db, ride, viewerId))) return ride;

  const own = (await listBookingsOfRides(ctx.db, [id])).filter(
    ({ passengerId }) => passengerId === viewerId,
  );
  if (own.length === 0) throw new Refusal(isOnOffer(ride) ? 'women_only' : 'ride_gone');
  const ridden = own.find(({ status }) => status === 'completed');
  return { ...ride, drivenPolyline: ridden ? traceOwnStretch(ride, ridden.match) : null };
}

/**
 * Cuts the driven line to the passenger's own part, since where the host drove before and after is
 * private.
 */
function traceOwnStretch({ drivenPolyline, stops }: RideRow, match: RideMatch): string | null {
  const drop = stops[match.dropIdx];
  if (!drivenPolyline || !drop) return null;
  const line = measureLine(decodePolyline(drivenPolyline));
  const fromM = locateOnLine(line, match.boardingPoint).alongM;
  const toM = locateOnLine(line, drop, { fromM }).alongM;
  if (toM <= fromM) return null;
  return encodePolyline([match.boardingPoint, ...sliceLine(line, fromM, toM), drop]);
}
