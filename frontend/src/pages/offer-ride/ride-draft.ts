import {
  addIstDays,
  distanceM,
  formatRupees,
  istDate,
  istMoment,
  istParts,
  listRepeatDays,
  MAX_SEATS,
  parseRupees,
  rideOfferSchema,
  type CarpoolRide,
  type Place,
  type RideOffer,
  type RidePlan,
  type Vehicle,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import { serverNow } from '../../api/server-clock';
import { toTypedRupees } from '../../components/money/amount-schema';
import { t } from '../../i18n';

/** Leaves the middle of the back seat free. */
const USUAL_SEATS = 3;
const HALF_HOUR_MS = 1_800_000;

export type Repeat = NonNullable<RideOffer['repeat']>;

/** A ride as its form holds it. */
export interface RideDraft {
  /** Null is an end that has yet to be chosen. */
  stops: (Place | null)[];
  departAt: string;
  repeat: Repeat | null;
  returnAt: string | null;
  vehicleId: string;
  seatsTotal: number;
  /** In rupees, as typed. Until then it is null, and follows the route's suggestion. */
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

/** The same ride at the same time tomorrow. */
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

/** How many passengers it can be offered to. */
export function countSeatsIn(vehicle: Vehicle | undefined): number {
  return vehicle ? Math.min(MAX_SEATS, vehicle.seats - 1) : MAX_SEATS;
}

export function insertStop(
  stops: RideDraft['stops'],
  idx: number,
  place: Place,
): RideDraft['stops'] {
  return [...stops.slice(0, idx), place, ...stops.slice(idx)];
}

/** The index at which a new stop makes the shortest detour, as the crow flies. */
export function findBestSlot(stops: Place[], place: Place): number {
  const detoursM = stops.map((to, idx) => {
    const from = stops[idx - 1];
    return from ? distanceM(from, place) + distanceM(place, to) - distanceM(from, to) : Infinity;
  });
  return detoursM.indexOf(Math.min(...detoursM));
}

export function roundUpToHalfHour(moment: Date): string {
  return new Date(Math.ceil(moment.getTime() / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();
}

/** When each outward ride sets off, the first one too. */
export function listDepartures(departAt: string, repeat: Repeat | null): Date[] {
  const firstAt = new Date(departAt);
  return [0, ...listRepeatDays(firstAt, repeat ?? undefined)].map((day) =>
    addIstDays(firstAt, day),
  );
}

export function showPrice(price: RideDraft['price'], range: RidePlan['price'] | undefined): string {
  return price ?? (range ? toTypedRupees(range.suggestedPaise) : '');
}

export function describeRange({ minPaise, maxPaise }: RidePlan['price']): {
  min: string;
  max: string;
} {
  return { min: formatRupees(minPaise), max: formatRupees(maxPaise) };
}

export function isInRange(pricePaise: number, { minPaise, maxPaise }: RidePlan['price']): boolean {
  return pricePaise >= minPaise && pricePaise <= maxPaise;
}

/** Turns a draft into an offer. With a `range`, the price must lie in it. */
export function rideDraftSchema(
  range: RidePlan['price'] | undefined,
): z.ZodType<RideOffer, RideDraft> {
  const { departAt, vehicleId, seatsTotal, instantBook, verifiedOnly, note } =
    rideOfferSchema.shape;
  const paiseSchema = z.number('invalid_amount').superRefine((pricePaise, context) => {
    if (range && !isInRange(pricePaise, range))
      context.addIssue(t('hosting.price.outOfRange', describeRange(range)));
  });

  return z
    .object({
      stops: z
        .custom<RideDraft['stops']>()
        .refine((stops) => !stops.includes(null), t('hosting.route.missing'))
        .refine(() => range?.maxPaise !== 0, t('hosting.route.tooShort')),
      departAt,
      repeat: z
        .custom<RideDraft['repeat']>()
        .refine((repeat) => repeat?.weekdays.length !== 0, t('hosting.when.noWeekday')),
      returnAt: departAt.nullable(),
      vehicleId,
      seatsTotal,
      price: z
        .string()
        .nullable()
        .transform((price) => parseRupees(showPrice(price, range)))
        .pipe(paiseSchema),
      instantBook,
      verifiedOnly: verifiedOnly.unwrap(),
      note: note.unwrap(),
    })
    .transform(({ stops, price, repeat, returnAt, ...terms }) => ({
      ...terms,
      stops: stops.filter((stop) => stop !== null),
      pricePerSeatPaise: price,
      repeat: repeat ?? undefined,
      returnAt: returnAt ?? undefined,
    }));
}
