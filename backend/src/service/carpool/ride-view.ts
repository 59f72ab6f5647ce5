import { commissionPaise, type CarpoolRide, type Rules } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import { listBookingsOfRides, type BookingRow } from '../../dao/booking-dao';
import type { RideRow } from '../../dao/ride-dao';
import { listUsers } from '../../dao/user-dao';
import { listVehiclesById } from '../../dao/vehicle-dao';
import { toPublicUser } from '../account/user-view';
import { timeAt } from './course';

/** Loads what these rides refer to in one go, and gives the function that shows any of them. */
export async function loadRideView(
  ctx: Context,
  rides: RideRow[],
  viewerId: string,
): Promise<(ride: RideRow) => CarpoolRide> {
  const hostedIds = rides.filter(({ hostId }) => hostId === viewerId).map(({ id }) => id);
  const [hosts, vehicles, bookings] = await Promise.all([
    listUsers(
      ctx.db,
      rides.map(({ hostId }) => hostId),
    ),
    listVehiclesById(
      ctx.db,
      rides.map(({ vehicleId }) => vehicleId),
    ),
    hostedIds.length > 0 ? listBookingsOfRides(ctx.db, hostedIds) : [],
  ]);

  return (ride) => {
    const host = hosts.find(({ id }) => id === ride.hostId);
    const vehicle = vehicles.find(({ id }) => id === ride.vehicleId);
    if (!host || !vehicle) throw new Error(`Ride ${ride.id} was not loaded`);
    const ownBookings = bookings.filter(({ rideId }) => rideId === ride.id);

    return {
      id: ride.id,
      status: ride.status,
      hostId: host.id,
      host: toPublicUser(host),
      vehicleId: vehicle.id,
      vehicle,
      seatsTotal: ride.seatsTotal,
      seatsLeft: ride.seatsLeft,
      pricePerSeatPaise: ride.pricePerSeatPaise,
      instantBook: ride.instantBook,
      verifiedOnly: ride.verifiedOnly,
      note: ride.note,
      stops: ride.stops,
      stopTimes: ride.course.stopsAlongM.map((alongM) => timeAt(ride, alongM)),
      nextStopIdx: ride.nextStopIdx,
      departAt: ride.departAt.toISOString(),
      distanceM: ride.distanceM,
      durationS: differenceInSeconds(ride.arriveAt, ride.departAt),
      polyline: ride.polyline,
      drivenPolyline: ride.drivenPolyline,
      startedAt: ride.startedAt?.toISOString() ?? null,
      endedAt: ride.endedAt?.toISOString() ?? null,
      cancellation: ride.cancellation,
      match: null,
      hosting: host.id === viewerId ? summariseHosting(ctx.rules, ownBookings) : null,
    };
  };
}

function summariseHosting(rules: Rules, bookings: BookingRow[]): CarpoolRide['hosting'] {
  const amounts = bookings
    .filter(({ status }) => status === 'confirmed' || status === 'completed')
    .map(({ amountPaise }) => amountPaise);
  const grossPaise = amounts.reduce((sum, amount) => sum + amount, 0);
  const commission = amounts.reduce((sum, amount) => sum + commissionPaise(rules, amount), 0);

  return {
    openRequests: bookings.filter(({ status, isCharging }) => status === 'requested' && !isCharging)
      .length,
    canEditRoute: bookings.every(({ endedAt }) => endedAt),
    grossPaise,
    commissionPaise: commission,
    earningsPaise: grossPaise - commission,
  };
}
