import {
  addIstDays,
  listRepeatDays,
  MAX_SEATS,
  type CarpoolRide,
  type Place,
  type RideOffer,
  type Vehicle,
  type WayBack,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

import { serverNow } from '@/clock/server-clock';
import { toTypedRupees } from '@/features/money/amount-schema';
import type { RideDraft } from '@/store/stored-shapes';

/** Three passengers leave the middle of the back seat free. */
const USUAL_SEATS = 3;
/** This gives a driver a break, and passengers some time to find the ride. */
const BREAK_MINUTES = 30;
const HALF_HOUR_MS = 1_800_000;

export type Repeat = NonNullable<RideOffer['repeat']>;

export function startDraft(vehicles: Vehicle[], origin: Place | null = null): RideDraft {
  return {
    stops: [origin, null],
    addsStops: true,
    departAt: roundUpToHalfHour(addHours(serverNow(), 1)),
    repeat: null,
    returnAt: null,
    ...fitSeats(vehicles[0], USUAL_SEATS),
    price: null,
    instantBook: false,
    verifiedOnly: false,
    womenOnly: false,
    note: '',
  };
}

/** Seats are booked instantly, because the driver may be at the wheel when someone asks. */
export function toWayBackDraft(vehicles: Vehicle[], { stops, vehicleId }: WayBack): RideDraft {
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0];
  return {
    ...startDraft(vehicles),
    ...fitSeats(vehicle, USUAL_SEATS),
    stops,
    departAt: roundUpToHalfHour(addMinutes(serverNow(), BREAK_MINUTES)),
    instantBook: true,
  };
}

export function toDraft(vehicles: Vehicle[], ride: CarpoolRide): RideDraft {
  const { stops, departAt, instantBook, verifiedOnly, womenOnly, note } = ride;
  const vehicle = vehicles.find(({ id }) => id === ride.vehicleId) ?? vehicles[0];
  return {
    stops,
    addsStops: false,
    departAt,
    repeat: null,
    returnAt: null,
    ...fitSeats(vehicle, ride.seatsTotal),
    price: toTypedRupees(ride.pricePerSeatPaise),
    instantBook,
    verifiedOnly,
    womenOnly,
    note,
  };
}

/**
 * Brings a stored draft up to date. If its time has passed, it moves on by whole days, and a vehicle
 * that is no longer approved is replaced.
 */
export function resumeDraft(vehicles: Vehicle[], draft: RideDraft): RideDraft {
  const daysOld = Math.max(
    0,
    Math.ceil((serverNow().getTime() - Date.parse(draft.departAt)) / millisecondsInDay),
  );
  const moveOn = (at: string): string => addIstDays(new Date(at), daysOld).toISOString();
  const vehicle = vehicles.find(({ id }) => id === draft.vehicleId) ?? vehicles[0];
  return {
    addsStops: true,
    ...draft,
    departAt: moveOn(draft.departAt),
    returnAt: draft.returnAt && moveOn(draft.returnAt),
    ...fitSeats(vehicle, draft.seatsTotal),
  };
}

function fitSeats(
  vehicle: Vehicle | undefined,
  seats: number,
): Pick<RideDraft, 'vehicleId' | 'seatsTotal'> {
  return { vehicleId: vehicle?.id ?? '', seatsTotal: Math.min(seats, countSeatsIn(vehicle)) };
}

/** Returns how many seats of the vehicle can be offered to passengers. */
export function countSeatsIn(vehicle: Vehicle | undefined): number {
  return vehicle ? Math.min(MAX_SEATS, vehicle.seats - 1) : MAX_SEATS;
}

export function roundUpToHalfHour(moment: Date): string {
  return new Date(Math.ceil(moment.getTime() / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();
}

/** Lists the departure time of every outward ride. */
export function listDepartures(departAt: string, repeat: Repeat | null): Date[] {
  const fromAt = new Date(departAt);
  return listRepeatDays(fromAt, repeat ?? undefined).map((day) => addIstDays(fromAt, day));
}
