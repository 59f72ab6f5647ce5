import {
  decodePolyline,
  measureLine,
  pointAlong,
  type LatLon,
  type Place,
  type TaxiOrder,
  type TaxiTrip,
} from '@humraah/contract';
import { advanceClock } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';
import { indiranagar, koramangala, northOf } from '../places';
import { playPings } from './pings';

export interface TaxiOverrides extends Partial<Omit<TaxiOrder, 'quoteId'>> {
  stops?: Place[];
  scheduledAt?: string;
  waitS?: number;
}

/** By default the driver waits two kilometres from Koramangala. */
export function goOnline(driver: Person, { lat, lon }: LatLon = northOf(koramangala, 2000)) {
  return driver.emit('driver:online', {
    online: true,
    vehicleId: driver.vehicle?.id ?? '',
    lat,
    lon,
  });
}

/**
 * Gets a quote and builds its order: by default a cash Mini from Koramangala to Indiranagar, now.
 */
export async function anOrder(rider: Person, overrides: TaxiOverrides = {}): Promise<TaxiOrder> {
  const { stops = [koramangala, indiranagar], scheduledAt, waitS, ...order } = overrides;
  const quote = await rider.createQuote({ stops, scheduledAt, waitS });
  return { quoteId: quote.id, vehicleClass: 'mini', paymentMethod: 'cash', ...order };
}

export async function bookTaxi(rider: Person, overrides: TaxiOverrides = {}) {
  return rider.bookTaxi(await anOrder(rider, overrides));
}

/** The driver must hold the offer: the nearest online driver does, as soon as the trip is booked. */
export function acceptTrip(driver: Person, trip: { id: string }) {
  return driver.emit('request:accept', { tripId: trip.id });
}

export function declineTrip(driver: Person, trip: { id: string }) {
  return driver.emit('request:decline', { tripId: trip.id });
}

/** Arrives and enters the PIN. `trip` is the rider's copy, which has it. */
export async function startTrip(driver: Person, { id, pin = '' }: TaxiTrip) {
  await driver.arriveAtPickup({ id });
  return driver.startTaxiTrip({ id, pin });
}

/** Pings along a started trip's route every five seconds, moving the dev clock by the time it takes. */
export async function driveTrip(
  serverUrl: string,
  driver: Person,
  trip: TaxiTrip,
  { durationS = trip.durationS, untilM = trip.distanceM } = {},
) {
  const line = measureLine(decodePolyline(trip.polyline));
  const endMs = (await advanceClock(serverUrl, 0)).getTime() + durationS * 1000;
  const count = Math.ceil(durationS / 5);
  const pings = Array.from({ length: count + 1 }, (_, idx) => {
    const { lat, lon } = pointAlong(line, (untilM * idx) / count);
    const at = new Date(endMs - durationS * 1000 * (1 - idx / count)).toISOString();
    return { tripId: trip.id, lat, lon, at };
  });
  await playPings(serverUrl, driver, pings);
}

/**
 * Takes an accepted trip to its end. With `serverUrl`, the car drives the route in its quoted time.
 */
export async function completeTrip(driver: Person, trip: TaxiTrip, serverUrl?: string) {
  await startTrip(driver, trip);
  if (serverUrl) await driveTrip(serverUrl, driver, trip);
  return driver.endTaxiTrip({ id: trip.id });
}

export function wrongPinFor({ pin }: TaxiTrip) {
  return pin === '1111' ? '2222' : '1111';
}
