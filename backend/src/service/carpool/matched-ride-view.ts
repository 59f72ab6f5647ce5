import type { MatchedRide } from '@humraah/contract';
import type { Context } from '../../context';
import { listBlockingBookings } from '../../dao/booking-dao';
import { NO_TAXI_FARE, quoteMini } from './compare-taxi';
import type { Hit } from './find-hits';
import type { Journey } from './match-journey';
import { nameBoardingPoints } from './name-boarding-points';
import { loadRideView } from './ride-view';

/** Shows hits to a passenger. They get a taxi fare only if the journey to price is given. */
export async function toMatchedRides(
  ctx: Context,
  hits: Hit[],
  viewerId: string,
  pricedJourney: Journey | null,
): Promise<MatchedRide[]> {
  if (hits.length === 0) return [];
  const rides = hits.map(({ ride }) => ride);
  const matches = hits.map(({ match }) => match);
  const [view, namedMatches, bookings, fareAt] = await Promise.all([
    loadRideView(ctx, rides, viewerId),
    nameBoardingPoints(ctx.db, matches),
    listBlockingBookings(ctx.db, viewerId),
    pricedJourney && quoteMini(ctx, pricedJourney, matches[0]?.boardAt),
  ]);
  return hits.map(({ ride, match }, idx) => ({
    ...view(ride),
    match: {
      ...(namedMatches[idx] ?? match),
      taxiFarePaise: fareAt?.(match.boardAt) ?? NO_TAXI_FARE,
    },
    ownBooking: bookings.find(({ rideId }) => rideId === ride.id)?.status ?? null,
  }));
}
