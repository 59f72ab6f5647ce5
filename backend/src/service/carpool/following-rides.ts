import {
  isOnOffer,
  istDate,
  type CarpoolRide,
  type FollowingRides,
  type ParsedInputOf,
  type RefusalCode,
  type RideDetails,
  type SeriesEdit,
} from '@humraah/contract';
import type { Context } from '../../context';
import { summariseBookings } from '../../dao/booking-dao';
import type { Db, Tx } from '../../dao/db';
import { findRide, type RideRow } from '../../dao/ride-dao';
import {
  listLaterRides,
  lockRidesOfSeries,
  lockSeries,
  saveSeries,
  type SeriesRow,
} from '../../dao/ride-series-dao';
import { Refusal } from '../../refusal/refusal';
import { cancelLockedRide } from './cancel-ride';
import { changeLockedRide, type RideEdit } from './change-ride';
import { getRide } from './get-rides';
import { lockHostedRide } from './ride-status';
import { createWeeklyRouter } from './route-runs';
import { applyChanges, detailsOf, findChanges } from './series-changes';

/** An edit is refused with one of these when it would break a promise to a passenger. */
const FIXED_BY_BOOKINGS: RefusalCode[] = [
  'ride_has_bookings',
  'seats_already_taken',
  'women_only_fixed',
];

export async function countFollowingRides(
  ctx: Context,
  hostId: string,
  id: string,
): Promise<FollowingRides> {
  const { toEdit, toCancel } = await listFollowing(ctx.db, await getHostedRide(ctx.db, hostId, id));
  const bookings = await summariseBookings(
    ctx.db,
    toCancel.map((ride) => ride.id),
  );
  return {
    ridesToEdit: toEdit.length,
    ridesToCancel: toCancel.length,
    bookingsToCancel: bookings.reduce((sum, { liveBookings }) => sum + liveBookings, 0),
  };
}

export async function changeFollowingRides(
  ctx: Context,
  hostId: string,
  { id, ...details }: ParsedInputOf<'changeFollowingRides'>,
): Promise<SeriesEdit> {
  const ride = await getHostedRide(ctx.db, hostId, id);
  if (istDate(new Date(details.departAt)) !== istDate(ride.departAt))
    throw new Refusal('series_date_fixed');
  const changes = findChanges(ride, details);

  const route = createWeeklyRouter(ctx);
  const toEdit = async (edited: RideDetails): Promise<RideEdit> => ({
    details: edited,
    route: await route(edited.stops, new Date(edited.departAt)),
  });
  const ownEdit = await toEdit(details);
  const laterEdits = new Map<string, RideEdit>();
  for (const later of (await listFollowing(ctx.db, ride)).toEdit)
    laterEdits.set(later.id, await toEdit(applyChanges(detailsOf(later), changes)));

  const unchangedDepartures = await ctx.db.transaction(async (tx) => {
    const series = await lockSeriesOf(tx, ride);
    if (series) await saveSeries(tx, withChanges(series, ride, changes));
    await changeLockedRide(ctx, tx, await lockHostedRide(tx, hostId, id), ownEdit);
    return changeUnlessBooked(ctx, tx, hostId, laterEdits);
  });
  return { ride: await getRide(ctx, hostId, { id }), unchangedDepartures };
}

/** Returns the departure times of the rides whose bookings kept them from changing. */
async function changeUnlessBooked(
  ctx: Context,
  tx: Tx,
  hostId: string,
  editsByRideId: Map<string, RideEdit>,
): Promise<string[]> {
  const unchanged: string[] = [];
  for (const [id, edit] of editsByRideId) {
    const ride = await lockHostedRide(tx, hostId, id);
    try {
      if (isOnOffer(ride)) await changeLockedRide(ctx, tx, ride, edit);
    } catch (error) {
      if (!(error instanceof Refusal && FIXED_BY_BOOKINGS.includes(error.code))) throw error;
      unchanged.push(ride.departAt.toISOString());
    }
  }
  return unchanged;
}

export async function cancelFollowingRides(
  ctx: Context,
  hostId: string,
  { id, reason }: ParsedInputOf<'cancelFollowingRides'>,
): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const series = await lockSeriesOf(tx, await getHostedRide(tx, hostId, id));
    const ride = await lockHostedRide(tx, hostId, id);
    for (const each of [ride, ...(await listFollowing(tx, ride)).toCancel]) {
      if (each.status !== 'cancelled')
        await cancelLockedRide(ctx, tx, each, { by: 'host', reason });
    }
    if (series) await saveSeries(tx, cancelledFrom(series, ride));
  });
  return getRide(ctx, hostId, { id });
}

/** An edit keeps to one direction, but a host who no longer drives out does not drive back either. */
async function listFollowing(
  db: Db,
  ride: RideRow,
): Promise<Record<'toEdit' | 'toCancel', RideRow[]>> {
  const later = await listLaterRides(db, ride);
  const sameWay = later.filter(({ isReturn }) => isReturn === ride.isReturn);
  return { toEdit: sameWay, toCancel: ride.isReturn ? sameWay : later };
}

function withChanges(series: SeriesRow, ride: RideRow, changes: Partial<RideDetails>): SeriesRow {
  const direction = ride.isReturn ? 'back' : 'outward';
  const details = series.nextOffer[direction];
  const nextOffer = { ...series.nextOffer, [direction]: details && applyChanges(details, changes) };
  return { ...series, nextOffer };
}

/** Cancelling from a return ends only the returns, so the series can still be extended. */
function cancelledFrom(series: SeriesRow, { isReturn }: RideRow): SeriesRow {
  if (isReturn) return { ...series, nextOffer: { ...series.nextOffer, back: null } };
  return { ...series, endingFrom: null };
}

async function getHostedRide(db: Db, hostId: string, id: string): Promise<RideRow> {
  const ride = await findRide(db, id);
  if (ride?.hostId !== hostId) throw new Refusal('not_found');
  return ride;
}

async function lockSeriesOf(tx: Tx, { seriesId }: RideRow): Promise<SeriesRow | undefined> {
  if (!seriesId) return undefined;
  const series = await lockSeries(tx, seriesId);
  await lockRidesOfSeries(tx, seriesId);
  return series;
}
