import {
  idSchema,
  timestampSchema,
  type Page,
  type ParsedInputOf,
  type Rules,
  type TripSummary,
} from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { listLiveTripRows, listTripRows, type TripListRow } from '../../dao/trip-list-dao';
import { toPublicUser } from '../user/user-view';
import { sumEarnings } from '../carpool/ride-earnings';
import { onePage, readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { ratingClosesAt } from './ratings';

const tripKeySchema = z.tuple([timestampSchema, z.int(), idSchema]);

export async function listTrips(
  ctx: Context,
  userId: string,
  { when, role, cursor }: ParsedInputOf<'listTrips'>,
): Promise<Page<TripSummary>> {
  const rows = await listTripRows(ctx.db, userId, {
    isUpcoming: when === 'upcoming',
    role,
    after: readCursor(cursor, tripKeySchema),
    limit: ROWS_TO_FETCH,
  });
  const page = toPage(rows, ({ listedAt, seq, id }) => [listedAt, seq, id]);
  return { ...page, items: summarise(ctx, page.items) };
}

export async function getLiveTrips(ctx: Context, userId: string): Promise<Page<TripSummary>> {
  return onePage(summarise(ctx, await listLiveTripRows(ctx.db, userId)));
}

function summarise(ctx: Context, trips: TripListRow[]): TripSummary[] {
  return trips.map((trip) => ({
    id: trip.id,
    kind: trip.kind,
    status: trip.status,
    role: trip.role,
    rideId: trip.rideId,
    isLive: trip.isLive,
    startsAt: trip.startsAt.toISOString(),
    endedAt: trip.endedAt?.toISOString() ?? null,
    stops: trip.stops,
    durationS: trip.durationS,
    amountPaise: sumAmounts(ctx.rules, trip),
    refundedPaise: trip.refundedPaise,
    waivedPaise: trip.waivedPaise,
    seats: trip.seats,
    otherUser: trip.otherUser && toPublicUser(trip.otherUser),
    vehicleClass: trip.vehicleClass,
    vehicle: trip.vehicle,
    giveUpReason: trip.giveUpReason,
    openRequests: trip.openRequests,
    nextAction: chooseNextAction(ctx, trip),
  }));
}

function sumAmounts(rules: Rules, trip: TripListRow): number {
  const { role, amountPaise, paidBookings, refundedPaise, waivedPaise } = trip;
  if (role === 'host') return sumEarnings(rules, paidBookings).earningsPaise;
  // A cancelled booking has a refund although its amount is already zero.
  return Math.max(0, amountPaise - refundedPaise - waivedPaise);
}

function chooseNextAction(ctx: Context, trip: TripListRow): TripSummary['nextAction'] {
  if (trip.isLive) return 'track';
  if (trip.openRequests > 0) return 'answer_requests';
  if (trip.endedAt && trip.hasBillToPay) return 'pay';
  if (trip.endedAt && trip.hasBillToCollect) return 'collect';

  const closesAt = ratingClosesAt(ctx.rules, trip);
  return trip.isUnrated && closesAt && ctx.clock.now() <= closesAt ? 'rate' : null;
}
