// An edit of a series carries over only what the host changed, so a ride keeps its other one-off edits.
import { isDeepStrictEqual } from 'node:util';
import { istDate, istMoment, istParts, type RideDetails } from '@humraah/contract';
import type { RideRow } from '../../dao/ride-dao';

export function detailsOf(ride: RideRow): Required<RideDetails> {
  return {
    stops: ride.stops,
    departAt: ride.departAt.toISOString(),
    seatsTotal: ride.seatsTotal,
    pricePerSeatPaise: ride.pricePerSeatPaise,
    vehicleId: ride.vehicleId,
    instantBook: ride.instantBook,
    note: ride.note,
    verifiedOnly: ride.verifiedOnly,
    womenOnly: ride.womenOnly,
  };
}

export function findChanges(ride: RideRow, edited: RideDetails): Partial<RideDetails> {
  const before: Record<string, unknown> = detailsOf(ride);
  const after = { ...edited, departAt: new Date(edited.departAt).toISOString() };
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !isDeepStrictEqual(value, before[field])),
  );
}

/** A changed departure gives the time of day, and the ride keeps its own date. */
export function applyChanges(details: RideDetails, changes: Partial<RideDetails>): RideDetails {
  if (!changes.departAt) return { ...details, ...changes };
  const { hour, minute } = istParts(new Date(changes.departAt));
  const departAt = istMoment(istDate(new Date(details.departAt)), hour, minute).toISOString();
  return { ...details, ...changes, departAt };
}
