// A past trip goes through the real services, under a clock that is turned back to its day.
import type { Context } from '@humraah/backend/context';
import { bookSeats } from '@humraah/backend/service/carpool/book-seats';
import { completeRide } from '@humraah/backend/service/carpool/complete-ride';
import { listRideBookings } from '@humraah/backend/service/carpool/get-bookings';
import { markReceived } from '@humraah/backend/service/money/mark-received';
import { acceptOffer } from '@humraah/backend/service/taxi/answer-offer';
import { arriveAtPickup } from '@humraah/backend/service/taxi/arrive';
import { bookTaxi } from '@humraah/backend/service/taxi/book-taxi';
import { endTaxiTrip } from '@humraah/backend/service/taxi/end-trip';
import { setPresence } from '@humraah/backend/service/taxi/presence';
import { createQuote } from '@humraah/backend/service/taxi/quote-trip';
import { startTaxiTrip } from '@humraah/backend/service/taxi/start-trip';
import { rateTrip } from '@humraah/backend/service/trips/ratings';
import { startRide } from '@humraah/backend/service/trips/start-ride';
import { takePings } from '@humraah/backend/service/trips/take-pings';
import { identifyCaller, openSession } from '@humraah/backend/service/user/sessions';
import {
  addIstDays,
  decodePolyline,
  istDate,
  istMoment,
  measureLine,
  pointAlong,
  type Payment,
  type PaymentMethod,
  type Place,
  type TaxiTrip,
} from '@humraah/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { createDevClock, type DevClock } from '../dev-clock';
import { publishRide, vehicleOf, type SampleRide } from './publish-ride';

/**
 * This many pings are enough to meter a trip across town, and still quick to store for a day-long
 * drive.
 */
const PINGS_PER_TRIP = 300;

interface Past extends Context {
  clock: DevClock;
}

export interface PastTaxiTrip {
  riderId: string;
  driverId: string;
  stops: [Place, ...Place[]];
  /** The driver leaves the quoted route to pass this place. */
  detourVia?: Place;
  paymentMethod?: PaymentMethod;
  tollsPaise?: number;
  /** If this is left out, the rider has not rated the trip yet. */
  stars?: number;
  comment?: string;
}

interface PastSeat {
  passengerId: string;
  paymentMethod: PaymentMethod;
  stars: number;
  comment?: string;
}

export function daysAgo(ctx: Context, days: number, hour = 9, minute = 0): Past {
  const moment = istMoment(istDate(addIstDays(ctx.clock.now(), -days)), hour, minute);
  return { ...ctx, clock: createDevClock({ now: () => moment }) };
}

export function minutesAgo(ctx: Context, minutes: number): Past {
  const moment = subMinutes(ctx.clock.now(), minutes);
  return { ...ctx, clock: createDevClock({ now: () => moment }) };
}

/** Runs a whole taxi trip in the past, and returns its id. */
export async function takePastTaxi(past: Past, input: PastTaxiTrip): Promise<string> {
  const { riderId, driverId, stops, paymentMethod = 'cash', stars, comment } = input;
  const vehicle = await vehicleOf(past, driverId);
  await setPresence(past, driverId, { ...stops[0], online: true, vehicleId: vehicle.id });
  const quote = await createQuote(past, riderId, { stops });
  const order = { quoteId: quote.id, vehicleClass: vehicle.class, paymentMethod };
  const trip = await bookTaxi(past, riderId, order);

  await acceptOffer(past, driverId, trip.id);
  await setPresence(past, driverId, { online: false });
  await arriveAtPickup(past, driverId, trip.id);
  await startTaxiTrip(past, driverId, { id: trip.id, pin: String(trip.pin) });
  const [pickup, ...rest] = stops;
  const detour =
    input.detourVia &&
    (await createQuote(past, riderId, { stops: [pickup, input.detourVia, ...rest] }));
  await driveRoute(past, driverId, { ...(detour ?? trip), id: trip.id });
  const ended = await endTaxiTrip(past, driverId, { id: trip.id, tollsPaise: input.tollsPaise });
  await collect(past, driverId, ended.payments);

  await rateTrip(past, driverId, { tripRef: trip.id, stars: 5 });
  if (stars) await rateTrip(past, riderId, { tripRef: trip.id, stars, comment });
  return trip.id;
}

export async function sharePastRide(
  past: Past,
  hostId: string,
  input: SampleRide,
  seats: PastSeat[],
): Promise<void> {
  const departAt = past.clock.now();
  past.clock.skip(-3600);
  const ride = await publishRide(past, hostId, { ...input, instantBook: true }, departAt);
  const journey = { id: ride.id, origin: input.from, destination: input.to, seats: 1 };
  for (const { passengerId, paymentMethod } of seats) {
    await bookSeats(past, passengerId, { ...journey, paymentMethod });
  }

  past.clock.skip(3600);
  await startRide(past, hostId, ride.id);
  await driveRoute(past, hostId, ride);
  await completeRide(past, hostId, ride.id);

  const { items: bookings } = await listRideBookings(past, hostId, ride.id);
  for (const { id: tripRef, passengerId, payments } of bookings) {
    const { stars = 5, comment } = seats.find((seat) => seat.passengerId === passengerId) ?? {};
    await collect(past, hostId, payments);
    await rateTrip(past, hostId, { tripRef, stars: 5 });
    await rateTrip(past, passengerId, { tripRef, stars, comment });
  }
}

async function driveRoute(
  past: Past,
  driverId: string,
  trip: Pick<TaxiTrip, 'id' | 'polyline' | 'distanceM' | 'durationS'>,
): Promise<void> {
  const line = measureLine(decodePolyline(trip.polyline));
  const startMs = past.clock.now().getTime();
  const stepS = trip.durationS / PINGS_PER_TRIP;
  const pings = Array.from({ length: PINGS_PER_TRIP + 1 }, (_, idx) => ({
    ...pointAlong(line, (trip.distanceM * idx) / PINGS_PER_TRIP),
    tripId: trip.id,
    heading: null,
    at: new Date(startMs + idx * stepS * 1000).toISOString(),
  }));
  past.clock.skip(trip.durationS);
  const phone = await identifyCaller(past, await openSession(past.db, driverId, past.clock.now()));
  await takePings(past, phone, pings);
}

async function collect(past: Past, payeeId: string, payments: Payment[]): Promise<void> {
  const unpaid = payments.find(
    (each) => each.status === 'pending' && !each.isDue && each.payeeId === payeeId,
  );
  if (unpaid) await markReceived(past, payeeId, { id: unpaid.id });
}
