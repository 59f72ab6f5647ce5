import type { Guest, PaymentChoice, Place, VehicleClass } from '@humraah/contract';
import { create } from 'zustand';

/** The taxi trip that the rider is putting together, from Home to the Book button. */
export interface BookingDraft {
  /** The pickup is first and the drop-off is last. A stop that is not chosen yet is null. */
  stops: (Place | null)[];
  scheduledAt: string | null;
  vehicleClass: VehicleClass;
  womanDriver: boolean;
  /** The line of a saved place at the pickup applies while this is null. */
  pickupNote: string | null;
  /** The rider's default way to pay applies while this is null. */
  payment: PaymentChoice | null;
  /** A trip there and back waits this long at its last stop. It is null for a one-way trip. */
  waitS: number | null;
  guest: Guest | null;
  keepSearching: boolean;
  /** The scheduled trip that this draft will change. */
  changingId: string | null;
  /** Home carries on with a draft that was begun there, until it is booked. */
  isKeptOnHome: boolean;
}

const EMPTY_DRAFT: BookingDraft = {
  stops: [null, null],
  scheduledAt: null,
  vehicleClass: 'mini',
  womanDriver: false,
  pickupNote: null,
  payment: null,
  waitS: null,
  guest: null,
  keepSearching: false,
  changingId: null,
  isKeptOnHome: false,
};

export const useBookingDraft = create<BookingDraft>(() => EMPTY_DRAFT);

export function startDraft({
  stops = EMPTY_DRAFT.stops,
  scheduledAt = null,
  vehicleClass = EMPTY_DRAFT.vehicleClass,
  womanDriver = false,
  pickupNote = null,
  payment = null,
  waitS = null,
  guest = null,
  keepSearching = false,
  changingId = null,
}: Partial<BookingDraft>): void {
  useBookingDraft.setState({
    stops,
    scheduledAt,
    vehicleClass,
    womanDriver,
    pickupNote,
    payment,
    waitS,
    guest,
    keepSearching,
    changingId,
    isKeptOnHome: false,
  });
}

export function editDraft(changes: Partial<BookingDraft>): void {
  useBookingDraft.setState(changes);
}

/** Makes Home start afresh. The draft itself stays, because its quote is still sliding away. */
export function finishDraft(): void {
  editDraft({ isKeptOnHome: false });
}

export function homeDraftOf(draft: BookingDraft): BookingDraft {
  return draft.isKeptOnHome ? draft : EMPTY_DRAFT;
}

/** Changes the draft that was begun on Home, or begins one. */
export function editHomeDraft(changes: Partial<BookingDraft>): void {
  useBookingDraft.setState((draft) => ({ ...homeDraftOf(draft), ...changes, isKeptOnHome: true }));
}

/** Returns the chosen stops without the blank ones, or null until both ends are chosen. */
export function routeOf(stops: BookingDraft['stops']): Place[] | null {
  return stops[0] && stops.at(-1) ? stops.filter((stop) => stop !== null) : null;
}
