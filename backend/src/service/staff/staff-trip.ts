import { encodePolyline, type FoundTrip, type StaffTrip } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { isFitToShow, listPings, type Fix } from '../../dao/ping-dao';
import { findTripFacts, type TripFacts } from '../../dao/trip-facts-dao';
import { listTripParties, type TripPartyRow } from '../../dao/trip-party-dao';
import { findVehicle } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';
import { describeLastSeen } from '../places/reverse-place';
import { toReportedUser } from './report-cases';

/** A live screen fetches the driven line every few seconds, so a long one is thinned to this. */
const MAX_LINE_POINTS = 1000;

export interface OthersTrip extends TripFacts {
  parties: TripPartyRow[];
}

export async function getStaffTrip(
  ctx: Context,
  staffId: string,
  tripRef: string,
): Promise<StaffTrip> {
  return toStaffTrip(ctx, await requireOthersTrip(ctx.db, staffId, tripRef));
}

/** At the desk, a trip does not exist for a member of staff who had a part in it. */
export async function requireOthersTrip(
  db: Db,
  staffId: string,
  tripRef: string,
): Promise<OthersTrip> {
  const trip = await findTripFacts(db, tripRef);
  const parties = trip ? await listTripParties(db, trip.drivenId) : [];
  if (!trip || parties.some(({ id }) => id === staffId)) throw new Refusal('not_found');
  return { ...trip, parties };
}

/** A trip belongs to its rider or passenger, and a whole carpool ride to its host. */
export function ownerOf({ id, travellerId, driverId }: TripFacts): string {
  const ownerId = travellerId ?? driverId;
  if (!ownerId) throw new Error(`Nobody is on trip ${id}.`);
  return ownerId;
}

export async function toStaffTrip(ctx: Context, trip: OthersTrip): Promise<StaffTrip> {
  const [trace, vehicle] = await Promise.all([
    readTrace(ctx, trip),
    findVehicle(ctx.db, trip.vehicleId),
  ]);
  const latest = trace.at(-1);
  return {
    ...toFoundTrip(trip),
    polyline: trip.polyline,
    drivenPolyline: trace.length > 1 ? encodePolyline(thin(trace)) : null,
    car: latest ? await describeLastSeen(ctx.db, latest) : null,
    vehicle,
    guestName: trip.guest?.name ?? null,
    people: listShownParties(trip).map((party) => ({
      ...toReportedUser(party),
      role: party.role,
      hasLeft: party.hasLeft,
      hasPhone: party.phone !== null,
    })),
  };
}

export function toFoundTrip(trip: TripFacts): FoundTrip {
  const { kind, id, status, isLive, stops } = trip;
  const startsAt = trip.startsAt.toISOString();
  return {
    kind,
    id,
    status,
    isLive,
    stops,
    startsAt,
    endedAt: trip.endedAt?.toISOString() ?? null,
  };
}

/** Lists each person once, with the trip's two sides before anyone else who was in the car. */
function listShownParties({ parties, travellerId, driverId }: OthersTrip): TripPartyRow[] {
  const ids = new Set([travellerId, driverId, ...parties.map(({ id }) => id)]);
  return [...ids].flatMap((id) => parties.find((party) => party.id === id) ?? []);
}

async function readTrace(ctx: Context, { drivenId, driverId }: TripFacts): Promise<Fix[]> {
  if (!driverId) return [];
  const span = { from: new Date(0), to: ctx.clock.now() };
  const pings = await listPings(ctx.db, { tripId: drivenId, driverId, ...span });
  return pings.filter(isFitToShow);
}

/** Keeps evenly spaced fixes, counted from the last so that the line ends at the car. */
function thin(trace: Fix[]): Fix[] {
  const step = Math.ceil(trace.length / MAX_LINE_POINTS);
  return trace.filter((_, idx) => (trace.length - 1 - idx) % step === 0);
}
