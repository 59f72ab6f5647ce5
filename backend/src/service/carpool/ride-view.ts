import type { CarpoolRide, Rules } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import { summariseBookings, type HostingRow } from '../../dao/booking-dao';
import type { RideRow } from '../../dao/ride-dao';
import { listUsers } from '../../dao/user-dao';
import { listVehiclesById } from '../../dao/vehicle-dao';
import { toPublicUser } from '../user/user-view';
import { sumEarnings } from './ride-earnings';
import { timeAt } from './ride-times';

/** Loads what these rides refer to in one go, and returns the function that shows any of them. */
export async function loadRideView(
  ctx: Context,
  rides: RideRow[],
  viewerId: string,
): Promise<(ride: RideRow) => CarpoolRide> {
  const hostedIds = rides.filter(({ hostId }) => hostId === viewerId).map(({ id }) => id);
  const [hosts, vehicles, hostings] = await Promise.all([
    listUsers(
      ctx.db,
      rides.map(({ hostId }) => hostId),
    ),
    listVehiclesById(
      ctx.db,
      rides.map(({ vehicleId }) => vehicleId),
    ),
    hostedIds.length > 0 ? summariseBookings(ctx.db, hostedIds) : [],
  ]);

  return (ride) => {
    const host = hosts.find(({ id }) => id === ride.hostId);
    const vehicle = vehicles.find(({ id }) => id === ride.vehicleId);
    if (!host || !vehicle) throw new Error(`Ride ${ride.id} was not loaded`);
    const hosting = hostings.find(({ rideId }) => rideId === ride.id);

    return {
      id: ride.id,
      status: ride.status,
      hostId: host.id,
      host: toPublicUser(host),
      vehicleId: vehicle.id,
      vehicle,
      seatsTotal: ride.seatsTotal,
      seatsLeft: ride.seatsLeft,
      acceptsUpi: Boolean(host.upiId),
      pricePerSeatPaise: ride.pricePerSeatPaise,
      instantBook: ride.instantBook,
      verifiedOnly: ride.verifiedOnly,
      womenOnly: ride.womenOnly,
      coPassengers: null,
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
      seriesId: ride.hostId === viewerId ? ride.seriesId : null,
      hosting: hosting ? toHosting(ctx.rules, hosting) : null,
    };
  };
}

function toHosting(rules: Rules, row: HostingRow): CarpoolRide['hosting'] {
  return {
    openRequests: row.openRequests,
    canEditRoute: row.liveBookings === 0,
    ...sumEarnings(rules, row.paidBookings),
  };
}
