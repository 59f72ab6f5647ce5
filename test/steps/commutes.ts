import { toTimeOfDay, type InputOf } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { koramangala, whitefield } from '../places';
import { offerRide, type RideOverrides } from './carpool';

export type CommuteOverrides = Partial<InputOf<'createCommute'>>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** By default it goes from Koramangala to Whitefield every day at this moment's time, for cash. */
export function commuteTerms(
  at: string,
  overrides: CommuteOverrides = {},
): InputOf<'createCommute'> {
  return {
    origin: koramangala,
    destination: whitefield,
    weekdays: EVERY_DAY,
    leaveAt: toTimeOfDay(new Date(at)),
    maxSeatPricePaise: 7000,
    paymentMethod: 'cash',
    ...overrides,
  };
}

/** Offers three instant seats at ₹60 along the default commute. */
export function offerCommuteRide(host: Person, overrides: RideOverrides & { departAt: string }) {
  return offerRide(host, {
    stops: [koramangala, whitefield],
    pricePerSeatPaise: 6000,
    ...overrides,
  });
}
