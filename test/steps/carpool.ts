import {
  decodePolyline,
  istDate,
  locateOnLine,
  measureLine,
  pointAlong,
  type CarpoolRide,
  type InputOf,
  type LatLon,
} from '@humraah/contract';
import { advanceClock } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';
import { koramangala, mandya, mysuru } from '../places';
import { playPings } from './pings';

export type RideOverrides = Partial<InputOf<'offerRide'>>;
export type SeatOverrides = Partial<InputOf<'bookSeats'>>;

/**
 * By default the ride goes from Koramangala to Mysuru by Mandya, with three instant seats at ₹300.
 */
export function aRideOffer(host: Person, overrides: RideOverrides & { departAt: string }) {
  return {
    stops: [koramangala, mandya, mysuru],
    seatsTotal: 3,
    pricePerSeatPaise: 30_000,
    vehicleId: host.vehicle?.id ?? '',
    instantBook: true,
    ...overrides,
  };
}

export function offerRide(host: Person, overrides: RideOverrides & { departAt: string }) {
  return host.offerRide(aRideOffer(host, overrides));
}

/** By default the request is for one seat, paid in cash, from the first stop to the last. */
export function aSeatRequest(
  { id, stops }: CarpoolRide,
  overrides: SeatOverrides = {},
): InputOf<'bookSeats'> {
  return {
    id,
    seats: 1,
    origin: stops[0],
    destination: stops[stops.length - 1],
    paymentMethod: 'cash',
    ...overrides,
  };
}

export function bookSeats(passenger: Person, ride: CarpoolRide, overrides: SeatOverrides = {}) {
  return passenger.bookSeats(aSeatRequest(ride, overrides));
}

/**
 * Drives a started ride from its departure, moving the dev clock by the time that it takes. The
 * car pings once a minute, and waits a minute at each stop that it leaves.
 */
export async function driveRide(
  serverUrl: string,
  host: Person,
  ride: CarpoolRide,
  { untilStopIdx = ride.stops.length - 1 } = {},
) {
  const line = measureLine(decodePolyline(ride.polyline));
  const minuteM = (60 * ride.distanceM) / ride.durationS;
  const positionsM = [0];
  for (const stop of ride.stops.slice(1, untilStopIdx + 1)) {
    const fromM = positionsM.at(-1) ?? 0;
    const toM = locateOnLine(line, stop, { fromM }).alongM;
    for (let alongM = fromM; alongM < toM; alongM += minuteM) positionsM.push(alongM);
    positionsM.push(toM);
  }

  const nowMs = (await advanceClock(serverUrl, 0)).getTime();
  const startMs = Math.max(nowMs, Date.parse(ride.departAt));
  const pings = positionsM.map((alongM, minute) => {
    const { lat, lon } = pointAlong(line, alongM);
    return { tripId: ride.id, lat, lon, at: new Date(startMs + minute * 60_000).toISOString() };
  });
  await playPings(serverUrl, host, pings);
}

export function journey(from: LatLon, to: LatLon) {
  return { fromLat: from.lat, fromLon: from.lon, toLat: to.lat, toLon: to.lon };
}

export function dayOf({ departAt }: { departAt: string }) {
  return istDate(new Date(departAt));
}
