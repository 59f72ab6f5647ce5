import type { Page, TripDetails } from '@humraah/contract';
import type { Context } from '../../context';
import { hasGivenUpTrip } from '../../dao/trip-sides-dao';
import { getBooking, listRideBookings } from '../carpool/get-bookings';
import { getRide } from '../carpool/get-rides';
import { onePage } from '../requests/paging';
import { getTaxiTrip } from '../taxi/trip-view';
import { findOwnTrip, type OwnTrip } from './own-trip';
import { getRating } from './ratings';
import { listReports } from './reports';

type Parts = Pick<TripDetails, 'taxiTrip' | 'booking' | 'ride' | 'rideBookings'>;

export async function listTripDetails(
  ctx: Context,
  userId: string,
  ids: string[],
): Promise<Page<TripDetails>> {
  const items: TripDetails[] = [];
  // The trips load one at a time, so that this background work leaves connections for other calls.
  for (const id of new Set(ids)) {
    const details = await findTripDetails(ctx, userId, id);
    if (details) items.push(details);
  }
  return onePage(items);
}

async function findTripDetails(
  ctx: Context,
  userId: string,
  id: string,
): Promise<TripDetails | undefined> {
  const trip = await findOwnTrip(ctx.db, userId, id);
  if (!trip && !(await hasGivenUpTrip(ctx.db, userId, id))) return undefined;
  const reports = (await listReports(ctx, userId, id)).items;
  if (!trip) return { id, ratings: [], reports };

  const parts = await loadParts(ctx, userId, trip);
  // A host rates each completed booking, and not the ride.
  const rated = parts.rideBookings?.filter(({ status }) => status === 'completed') ?? [trip];
  const ratings = await Promise.all(
    rated.map(async ({ id: tripRef }) => ({ tripRef, ...(await getRating(ctx, userId, tripRef)) })),
  );
  return { id, ...parts, ratings, reports };
}

async function loadParts(ctx: Context, userId: string, { kind, id }: OwnTrip): Promise<Parts> {
  switch (kind) {
    case 'taxi':
      return { taxiTrip: await getTaxiTrip(ctx, userId, id) };
    case 'booking': {
      const booking = await getBooking(ctx, userId, id);
      return { booking, ride: await getRide(ctx, userId, { id: booking.rideId }) };
    }
    case 'ride':
      return {
        ride: await getRide(ctx, userId, { id }),
        rideBookings: (await listRideBookings(ctx, userId, id)).items,
      };
  }
}
