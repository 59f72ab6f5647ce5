import {
  idSchema,
  timestampSchema,
  type Page,
  type ParsedInputOf,
  type Rules,
  type TripSummary,
} from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import { z } from 'zod';
import type { Context } from '../../context';
import { summariseBookings, type HostingRow } from '../../dao/booking-dao';
import { listLiveTripRows, type TripListRow } from '../../dao/trip-list-dao';
import { sumEarnings } from '../carpool/ride-earnings';
import { onePage, readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { toPublicUser } from '../user/user-view';

const tripKeySchema = z.tuple([timestampSchema, z.int(), idSchema]);

export async function listTrips(
  ctx: Context,
  userId: string,
  { when, role, month, tag, cursor }: ParsedInputOf<'listTrips'>,
): Promise<Page<TripSummary>> {
  const rows = await ctx.loadTripPage(
    { isUpcoming: when === 'upcoming', role, month, tag, limit: ROWS_TO_FETCH },
    { userId, after: readCursor(cursor, tripKeySchema), rateableSince: rateableSince(ctx) },
  );
  const page = toPage(rows, ({ listedAt, seq, id }) => [listedAt, seq, id]);
  return { ...page, items: await summarise(ctx, page.items) };
}

export async function getLiveTrips(ctx: Context, userId: string): Promise<Page<TripSummary>> {
  const rows = await listLiveTripRows(ctx.db, userId, rateableSince(ctx));
  return onePage(await summarise(ctx, rows));
}

function rateableSince(ctx: Context): Date {
  return subSeconds(ctx.clock.now(), ctx.rules.ratings.windowS);
}

async function summarise(ctx: Context, trips: TripListRow[]): Promise<TripSummary[]> {
  const hostedIds = trips.filter(({ role }) => role === 'host').map(({ id }) => id);
  const hostings = hostedIds.length > 0 ? await summariseBookings(ctx.db, hostedIds) : [];
  return trips.map((trip) => {
    const hosting = hostings.find(({ rideId }) => rideId === trip.id);
    return toSummary(ctx.rules, trip, hosting);
  });
}

function toSummary(rules: Rules, trip: TripListRow, hosting?: HostingRow): TripSummary {
  const openRequests = hosting?.openRequests ?? 0;
  return {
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
    amountPaise: sumAmounts(rules, trip, hosting),
    refundedPaise: trip.refundedPaise,
    waivedPaise: trip.waivedPaise,
    seats: trip.seats,
    guestName: trip.guestName,
    isBusiness: trip.isBusiness,
    otherUser: trip.otherUser && toPublicUser(trip.otherUser),
    vehicleClass: trip.vehicleClass,
    vehicle: trip.vehicle,
    giveUpReason: trip.giveUpReason,
    openRequests,
    nextAction: chooseNextAction(trip, openRequests),
  };
}

function sumAmounts(rules: Rules, trip: TripListRow, hosting?: HostingRow): number {
  const { amountPaise, tollsPaise, refundedPaise, waivedPaise } = trip;
  if (hosting) return sumEarnings(rules, hosting.paidBookings).earningsPaise;
  // A cancelled booking has a refund although its amount is already zero.
  return Math.max(0, amountPaise + tollsPaise - refundedPaise - waivedPaise);
}

function chooseNextAction(trip: TripListRow, openRequests: number): TripSummary['nextAction'] {
  if (trip.isLive) return 'track';
  if (openRequests > 0) return 'answer_requests';
  if (trip.endedAt && trip.hasBillToPay) return 'pay';
  if (trip.endedAt && trip.hasBillToCollect) return 'collect';
  return trip.canBeRated ? 'rate' : null;
}
