import type { Place, TaxiTrip, VehicleClass } from '@humraah/contract';
import { create } from 'zustand';

import { onSignOut } from './session-store';

/** The taxi trip that the rider is putting together, from Home to the Book button. */
export interface BookingDraft {
  /** Pickup first, drop-off last. Null is a stop not chosen yet. */
  stops: (Place | null)[];
  scheduledAt: string | null;
  vehicleClass: VehicleClass;
  pickupNote: string;
  /** The scheduled trip that this draft will replace. */
  changing: TaxiTrip | null;
}

const EMPTY_DRAFT: BookingDraft = {
  stops: [null, null],
  scheduledAt: null,
  vehicleClass: 'mini',
  pickupNote: '',
  changing: null,
};

export const useBookingDraft = create<BookingDraft>(() => EMPTY_DRAFT);

onSignOut(() => startDraft({}));

export function startDraft({
  stops = EMPTY_DRAFT.stops,
  scheduledAt = null,
  vehicleClass = EMPTY_DRAFT.vehicleClass,
  pickupNote = '',
  changing = null,
}: Partial<BookingDraft>): void {
  useBookingDraft.setState({ stops, scheduledAt, vehicleClass, pickupNote, changing });
}

export function editDraft(changes: Partial<BookingDraft>): void {
  useBookingDraft.setState(changes);
}

/** The stops to quote, without any left blank on the way. Null until both ends are chosen. */
export function routeOf(stops: BookingDraft['stops']): Place[] | null {
  return stops[0] && stops.at(-1) ? stops.filter((stop) => stop !== null) : null;
}
