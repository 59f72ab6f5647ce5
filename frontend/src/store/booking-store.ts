import type { PaymentChoice, Place, VehicleClass } from '@humraah/contract';
import { create } from 'zustand';

/** The taxi trip that the rider is putting together, from Home to the Book button. */
export interface BookingDraft {
  /** The pickup is first and the drop-off is last. A stop that is not chosen yet is null. */
  stops: (Place | null)[];
  scheduledAt: string | null;
  vehicleClass: VehicleClass;
  pickupNote: string;
  /** The quote opens with this way to pay, or with the rider's default if it is null. */
  payment: PaymentChoice | null;
  /** The scheduled trip that this draft will change. */
  changingId: string | null;
}

const EMPTY_DRAFT: BookingDraft = {
  stops: [null, null],
  scheduledAt: null,
  vehicleClass: 'mini',
  pickupNote: '',
  payment: null,
  changingId: null,
};

export const useBookingDraft = create<BookingDraft>(() => EMPTY_DRAFT);

export function startDraft({
  stops = EMPTY_DRAFT.stops,
  scheduledAt = null,
  vehicleClass = EMPTY_DRAFT.vehicleClass,
  pickupNote = '',
  payment = null,
  changingId = null,
}: Partial<BookingDraft>): void {
  useBookingDraft.setState({ stops, scheduledAt, vehicleClass, pickupNote, payment, changingId });
}

export function editDraft(changes: Partial<BookingDraft>): void {
  useBookingDraft.setState(changes);
}

/** Returns the chosen stops without the blank ones, or null until both ends are chosen. */
export function routeOf(stops: BookingDraft['stops']): Place[] | null {
  return stops[0] && stops.at(-1) ? stops.filter((stop) => stop !== null) : null;
}
