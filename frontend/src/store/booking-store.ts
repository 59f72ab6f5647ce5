import type { PaymentChoice, Place, VehicleClass } from '@humraah/contract';
import { create } from 'zustand';

import { onSignOut } from './session-store';

/** The taxi trip that the rider is putting together, from Home to the Book button. */
export interface BookingDraft {
  /** Pickup first, drop-off last. Null is a stop not chosen yet. */
  stops: (Place | null)[];
  scheduledAt: string | null;
  vehicleClass: VehicleClass;
  pickupNote: string;
  /** How the quote starts out being paid, if not by the rider's default. */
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

onSignOut(() => startDraft({}));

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

/** The stops to quote, without any left blank on the way. Null until both ends are chosen. */
export function routeOf(stops: BookingDraft['stops']): Place[] | null {
  return stops[0] && stops.at(-1) ? stops.filter((stop) => stop !== null) : null;
}
