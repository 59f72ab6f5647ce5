import {
  addIstDays,
  istDate,
  istMoment,
  istParts,
  listRepeatDays,
  MAX_SEATS,
  type CarpoolRide,
  type Place,
  type RideOffer,
  type Vehicle,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';

import { serverNow } from '@/clock/server-clock';
import { toTypedRupees } from '@/features/money/amount-schema';

/** Three passengers leave the middle of the back seat free. */
const USUAL_SEATS = 3;
const HALF_HOUR_MS = 1_800_000;

export type Repeat = NonNullable<RideOffer['repeat']>;

/** The form holds these values while a ride is being offered or edited. */
export interface RideDraft {
  /** An end of the route is null until it is chosen. */
  stops: (Place | null)[];
  departAt: string;
  repeat: Repeat | null;
  returnAt: string | null;
  vehicleId: string;
  seatsTotal: number;
  /**
   * The price is in rupees, as typed. It is null until the host types, and the route's suggestion
   * is used.
   */
  price: string | null;
  instantBook: boolean;
  verifiedOnly: boolean;
  note: string;
}

export function startDraft(vehicles: Vehicle[], origin: Place | null = null): RideDraft {
  return {
    stops: [origin, null],
    departAt: roundUpToHalfHour(addHours(serverNow(), 1)),
    repeat: null,
    returnAt: null,
    ...fitSeats(vehicles[0], USUAL_SEATS),
    price: null,
    instantBook: false,
    verifiedOnly: false,
    note: '',
  };
}

export function toDraft(vehicles: Vehicle[], ride: CarpoolRide): RideDraft {
  const { stops, departAt, instantBook, verifiedOnly, note } = ride;
  const vehicle = vehicles.find(({ id }) => id === ride.vehicleId) ?? vehicles[0];
  return {
    stops,
    departAt,
    repeat: null,
    returnAt: null,
    ...fitSeats(vehicle, ride.seatsTotal),
    price: toTypedRupees(ride.pricePerSeatPaise),
    instantBook,
    verifiedOnly,
    note,
  };
}

/** Returns a draft of the same ride at the same time tomorrow. */
export function copyRide(vehicles: Vehicle[], ride: CarpoolRide): RideDraft {
  const { hour, minute } = istParts(new Date(ride.departAt));
  const tomorrow = istDate(addIstDays(serverNow(), 1));
  return { ...toDraft(vehicles, ride), departAt: istMoment(tomorrow, hour, minute).toISOString() };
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

/** Lists the departure time of every outward ride, including the first. */
export function listDepartures(departAt: string, repeat: Repeat | null): Date[] {
  const firstAt = new Date(departAt);
  return [0, ...listRepeatDays(firstAt, repeat ?? undefined)].map((day) =>
    addIstDays(firstAt, day),
  );
}
