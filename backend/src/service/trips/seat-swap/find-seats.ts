import type { Place, SeatSwap } from '@humraah/contract';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import type { Context } from '../../../context';
import { listLiveBookingsOfPassenger } from '../../../dao/booking-dao';
import { findOpenSwap } from '../../../dao/seat-swap-dao';
import { findTaxiTrip, type TaxiTripRow } from '../../../dao/taxi-trip-dao';
import { getUser, listUsers } from '../../../dao/user-dao';
import { Refusal } from '../../../refusal/refusal';
import { getBooking } from '../../carpool/get-bookings';
import { toMatchedRides } from '../../carpool/matched-ride-view';
import { listSeatChoices, type SeatChoice } from '../../commutes/choose-seat';
import { dropOffOf, pickupOf } from '../../taxi/trip-rules';

export async function getSeatSwap(ctx: Context, riderId: string, id: string): Promise<SeatSwap> {
  const trip = requireRidersTrip(await findTaxiTrip(ctx.db, id), riderId);
  const request = await findOpenSwap(ctx.db, id);
  if (request) return { ride: null, request: await getBooking(ctx, riderId, request.id) };

  const seats = await listSeatsForTaxi(ctx, trip);
  const [best] = await toMatchedRides(ctx, seats.slice(0, 1), riderId, null);
  if (!best) return { ride: null, request: null };
  const match = { ...best.match, taxiFarePaise: trip.fareEstimatePaise };
  return { ride: { ...best, match }, request: null };
}

export function requireRidersTrip(trip: TaxiTripRow | undefined, riderId: string): TaxiTripRow {
  if (trip?.riderId !== riderId) throw new Refusal('not_found');
  return trip;
}

export function journeyOf(trip: TaxiTripRow): { origin: Place; destination: Place } {
  return { origin: pickupOf(trip), destination: dropOffOf(trip) };
}

/** Lists the seats that the rider could book at one tap for less than their taxi, the best first. */
export async function listSeatsForTaxi(ctx: Context, trip: TaxiTripRow): Promise<SeatChoice[]> {
  // A shared car makes no stops for one passenger, and takes nobody who has no account.
  if (trip.status !== 'scheduled' || trip.stops.length > 2 || trip.guest) return [];

  const choices = await listSeatChoices(ctx, trip.riderId, {
    ...journeyOf(trip),
    at: trip.startsAt,
    womenOnly: trip.womanDriver,
  });
  const cheaper = choices.filter(
    ({ ride, history }) => ride.pricePerSeatPaise < trip.fareEstimatePaise && !history.hasIgnored,
  );
  cheaper.sort((a, b) => Number(a.history.wasGivenUp) - Number(b.history.wasGivenUp));
  return cheaper.length > 0 ? keepBookable(ctx, trip, cheaper) : [];
}

async function keepBookable(
  { db }: Context,
  trip: TaxiTripRow,
  hits: SeatChoice[],
): Promise<SeatChoice[]> {
  const rider = await getUser(db, trip.riderId);
  const hosts = await listUsers(
    db,
    hits.map(({ ride }) => ride.hostId),
  );
  const bookings = await listLiveBookingsOfPassenger(db, trip.riderId);

  return hits.filter(({ ride, match }) => {
    const takesUpi = hosts.some(({ id, upiId }) => id === ride.hostId && upiId);
    const isBusy = bookings.some((booking) =>
      areIntervalsOverlapping(
        { start: booking.match.boardAt, end: booking.match.dropAt },
        { start: match.boardAt, end: match.dropAt },
      ),
    );
    return (
      !isBusy &&
      (rider.idVerified || !ride.verifiedOnly) &&
      (takesUpi || trip.paymentMethod !== 'upi')
    );
  });
}
