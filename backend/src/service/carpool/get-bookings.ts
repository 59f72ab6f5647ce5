import type { Booking, Page } from '@humraah/contract';
import type { Context } from '../../context';
import { findBooking, listBookingsOfRides, type BookingRow } from '../../dao/booking-dao';
import { findRide } from '../../dao/ride-dao';
import { listUsers } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { listPaymentsByTrip } from '../money/payment-view';
import { onePage } from '../requests/paging';
import { toPublicUser } from '../user/user-view';

export async function getBooking(ctx: Context, viewerId: string, id: string): Promise<Booking> {
  const booking = await findBooking(ctx.db, id);
  if (booking?.passengerId !== viewerId && booking?.hostId !== viewerId)
    throw new Refusal('not_found');
  const view = await loadBookingView(ctx, [booking], viewerId);
  return view(booking);
}

export async function listRideBookings(
  ctx: Context,
  viewerId: string,
  rideId: string,
): Promise<Page<Booking>> {
  const [ride, bookings] = await Promise.all([
    findRide(ctx.db, rideId),
    listBookingsOfRides(ctx.db, [rideId]),
  ]);
  if (!ride) throw new Refusal('not_found');
  const visible = bookings.filter(({ passengerId }) =>
    [ride.hostId, passengerId].includes(viewerId),
  );
  return onePage(visible.map(await loadBookingView(ctx, visible, viewerId)));
}

export async function loadBookingView(
  ctx: Context,
  bookings: BookingRow[],
  viewerId: string,
): Promise<(booking: BookingRow) => Booking> {
  const [passengers, payments] = await Promise.all([
    listUsers(
      ctx.db,
      bookings.map(({ passengerId }) => passengerId),
    ),
    listPaymentsByTrip(
      ctx,
      ctx.db,
      bookings.map(({ id }) => id),
      viewerId,
    ),
  ]);

  return (booking) => {
    const passenger = passengers.find(({ id }) => id === booking.passengerId);
    if (!passenger) throw new Error(`Booking ${booking.id} was not loaded`);

    return {
      ...booking.match,
      id: booking.id,
      status: booking.status,
      reason: booking.reason,
      rideId: booking.rideId,
      passengerId: passenger.id,
      passenger: toPublicUser(passenger),
      seats: booking.seats,
      dropStop: booking.dropStop,
      journey: passenger.id === viewerId ? booking.journey : null,
      verdict: booking.verdict,
      strandedPlace: booking.strandedPlace,
      deniedAt: passenger.id === viewerId ? (booking.deniedAt?.toISOString() ?? null) : null,
      replacesTripId: passenger.id === viewerId ? booking.replacesTripId : null,
      business: passenger.id === viewerId ? booking.business : null,
      amountPaise: booking.amountPaise,
      paymentMethod: booking.paymentMethod,
      payments: payments.get(booking.id) ?? [],
      isCharging: booking.isCharging,
      expiresAt: booking.expiresAt?.toISOString() ?? null,
      createdAt: booking.createdAt.toISOString(),
      endedAt: booking.endedAt?.toISOString() ?? null,
    };
  };
}
