import { istDate, type CarpoolRide, type InputOf, type LatLon } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { koramangala, mandya, mysuru } from '../places';

export type RideWish = Partial<InputOf<'offerRide'>>;
export type SeatWish = Partial<InputOf<'bookSeats'>>;

/** Koramangala to Mysuru by Mandya, with three instant seats at ₹300, unless told. */
export function aRideOffer(host: Person, wish: RideWish & { departAt: string }) {
  return {
    stops: [koramangala, mandya, mysuru],
    seatsTotal: 3,
    pricePerSeatPaise: 30_000,
    vehicleId: host.vehicle?.id ?? '',
    instantBook: true,
    ...wish,
  };
}

export function offerRide(host: Person, wish: RideWish & { departAt: string }) {
  return host.offerRide(aRideOffer(host, wish));
}

/** One seat for cash, from the first stop to the last, unless told. */
export function aSeatRequest(
  { id, stops }: CarpoolRide,
  wish: SeatWish = {},
): InputOf<'bookSeats'> {
  return {
    id,
    seats: 1,
    origin: stops[0],
    destination: stops[stops.length - 1],
    paymentMethod: 'cash',
    ...wish,
  };
}

export function bookSeats(passenger: Person, ride: CarpoolRide, wish: SeatWish = {}) {
  return passenger.bookSeats(aSeatRequest(ride, wish));
}

export function journey(from: LatLon, to: LatLon) {
  return { fromLat: from.lat, fromLon: from.lon, toLat: to.lat, toLon: to.lon };
}

export function dayOf({ departAt }: { departAt: string }) {
  return istDate(new Date(departAt));
}
