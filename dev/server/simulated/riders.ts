import { routeTrip } from '@humraah/backend/service/places/route-trip';
import { distanceM, measureLine, pointAlong, type LatLon, type Place } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Person } from '../client/person';
import { places } from '../samples/places';
import { listRealDriversOnline, takeFleetOffline, type RealDriverOnline } from './fleet';
import type { Turn } from './turn';
import type { World } from './world';

const BOOK_AFTER_S = 8;
/**
 * This pause gives the driver time to take the cash and rate the rider, or to go offline after
 * declining.
 */
const PAUSE_BETWEEN_TRIPS_S = 30;
/**
 * Simulated riders do not book for this long after a real person asks for a quote, so that the
 * person gets the driver.
 */
const REAL_RIDER_PRIORITY_S = 60;
const GIVE_UP_AFTER_S = 5;
const PICKUP_M = 600;
const USUAL_TRIP = { shortestM: 3000, longestM: 9000 };
const FAR_TRIP = { shortestM: 30_000, longestM: 150_000 };
const WAIT_AT_TURN_S = 900;
/** This is the shortest notice for a scheduled trip, so its search begins within seconds. */
const SCHEDULED_IN_S = 905;
const GUEST = { name: 'Kamala Rao', phone: '9000000099' };

/** Books a taxi near each real person who has been waiting online as a driver. */
export async function bookTaxisNearRealDrivers(world: World, turn: Turn): Promise<void> {
  const online = await listRealDriversOnline(world);
  if (online.length > 0) await takeFleetOffline(world);

  const free = online.filter(({ isFree }) => isFree);
  const waitingSince = (userId: string): Date => world.freeSince.get(userId) ?? turn.now;
  world.freeSince = new Map(free.map(({ userId }) => [userId, waitingSince(userId)]));

  await turn.forEach(free, async (driver) => {
    if (turn.now < addSeconds(waitingSince(driver.userId), BOOK_AFTER_S)) return;
    const rider = await findRider(world, turn.now);
    if (!rider) return;
    world.freeSince.delete(driver.userId);
    await bookNear(world, await world.phoneOf(rider.id), driver);
  });
}

export async function sendPinsInChat({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const trips = await ctx.db.rows<{ id: string; riderId: string; pin: string }>(
    `SELECT id, rider_id, pin FROM taxi_trips AS trip
     WHERE ended_at IS NULL AND status = 'arriving' AND rider_id = ANY($1) AND NOT EXISTS (
       SELECT FROM messages
       WHERE trip_ref = trip.id AND sender_id = rider_id AND sent_at >= arrived_at
     )`,
    [ids.travellers],
  );
  await turn.forEach(trips, async ({ id, riderId, pin }) => {
    const text = `I can see you. My PIN is ${pin}.`;
    await (await phoneOf(riderId)).emit('chat:send', { tripRef: id, text });
  });
}

/**
 * Cancels a simulated rider's search once the real driver it was meant for has declined the offer
 * or let it expire. A rider who keeps searching gives up only if the driver turns the trip down.
 */
export async function giveUpSearches({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const trips = await ctx.db.rows<{ id: string; riderId: string; createdAt: Date }>(
    `SELECT id, rider_id, created_at FROM taxi_trips
     WHERE dispatch_at IS NOT NULL AND rider_id = ANY($1)
       AND NOT EXISTS (SELECT FROM taxi_offers WHERE trip_id = id AND status = 'open')
       AND (NOT keep_searching OR EXISTS (
         SELECT FROM taxi_offers WHERE trip_id = id AND status IN ('declined', 'given_up')
       ))`,
    [ids.travellers],
  );
  await turn.forEach(trips, async ({ id, riderId, createdAt }) => {
    if (!turn.isTime(createdAt, GIVE_UP_AFTER_S)) return;
    await (await phoneOf(riderId)).cancelTaxiTrip({ id, reason: 'wait_too_long' });
  });
}

function findRider({ ctx, ids }: World, now: Date): Promise<{ id: string } | undefined> {
  return ctx.db.row(
    `SELECT id FROM unnest($1::uuid[]) AS rider (id)
     WHERE NOT EXISTS (SELECT FROM taxi_trips WHERE rider_id = rider.id AND ended_at IS NULL)
       AND NOT EXISTS (SELECT FROM taxi_trips WHERE rider_id = ANY($1) AND ended_at > $2)
       AND NOT EXISTS (
         SELECT FROM taxi_trips WHERE rider_id = ANY($1) AND keep_searching AND dispatch_at IS NOT NULL
       )
       AND NOT EXISTS (SELECT FROM taxi_quotes WHERE rider_id <> ALL($1) AND expires_at > $3)
     ORDER BY random() LIMIT 1`,
    [
      ids.travellers,
      addSeconds(now, -PAUSE_BETWEEN_TRIPS_S),
      addSeconds(now, ctx.rules.taxi.quoteHoldS - REAL_RIDER_PRIORITY_S),
    ],
  );
}

async function bookNear(
  { ctx, taxiRiders }: World,
  rider: Person,
  driver: RealDriverOnline,
): Promise<void> {
  const { plan, goFar } = taxiRiders;
  const { shortestM, longestM } = goFar ? FAR_TRIP : USUAL_TRIP;
  const from = { label: 'The driver', lat: driver.lat, lon: driver.lon };
  const route = await routeTrip(ctx, [from, chooseDestination(from, shortestM)], ctx.clock.now());
  const line = measureLine(route.points);
  const stops = await Promise.all(
    [PICKUP_M, longestM].map((alongM) => {
      const { lat, lon } = pointAlong(line, alongM);
      return rider.reversePlace({ lat, lon });
    }),
  );
  const waitS = plan === 'there_and_back' ? WAIT_AT_TURN_S : null;
  const guest = plan === 'for_a_guest' ? GUEST : null;
  const keepSearching = plan === 'keeps_searching';
  const scheduledAt = keepSearching
    ? addSeconds(ctx.clock.now(), SCHEDULED_IN_S).toISOString()
    : null;
  const { id: quoteId } = await rider.createQuote({ stops, waitS, scheduledAt });
  await rider.bookTaxi({
    quoteId,
    vehicleClass: driver.vehicleClass,
    paymentMethod: 'cash',
    guest,
    keepSearching,
  });
}

function chooseDestination(from: LatLon, shortestM: number): Place {
  return Object.values<Place>(places)
    .filter((place) => distanceM(from, place) >= shortestM)
    .reduce((best, place) => (distanceM(from, place) < distanceM(from, best) ? place : best));
}
