import type { Context } from '@humraah/backend/context';
import { Refusal } from '@humraah/backend/refusal/refusal';
import { offerRide } from '@humraah/backend/service/carpool/offer-ride';
import { listVehicles } from '@humraah/backend/service/verification/vehicles';
import type { CarpoolRide, Place, Vehicle } from '@humraah/contract';

export interface SampleRide {
  from: Place;
  via: Place[];
  to: Place;
  rupees: number;
  instantBook: boolean;
  note?: string;
  verifiedOnly?: boolean;
  womenOnly?: boolean;
}

export async function vehicleOf(ctx: Context, ownerId: string): Promise<Vehicle> {
  const [vehicle] = (await listVehicles(ctx, ownerId)).items;
  if (!vehicle) throw new Refusal('not_found');
  return vehicle;
}

export async function publishRide(
  ctx: Context,
  hostId: string,
  { from, via, to, rupees, instantBook, note = '', verifiedOnly = false, womenOnly }: SampleRide,
  departAt: Date,
): Promise<CarpoolRide> {
  const vehicle = await vehicleOf(ctx, hostId);
  return offerRide(ctx, hostId, {
    stops: [from, ...via, to],
    departAt: departAt.toISOString(),
    vehicleId: vehicle.id,
    // One seat is left empty, so that nobody has to sit in the middle.
    seatsTotal: vehicle.seats - 2,
    pricePerSeatPaise: rupees * 100,
    instantBook,
    note,
    verifiedOnly,
    womenOnly,
  });
}
