import { z } from 'zod';
import { idSchema } from './common';

/** A trip is a taxi trip, a passenger's carpool booking, or a host's carpool ride. */
export const tripKindSchema = z.enum(['taxi', 'booking', 'ride']);
export type TripKind = z.infer<typeof tripKindSchema>;

export const tripLinkSchema = z.object({ kind: tripKindSchema, id: idSchema });
export type TripLink = z.infer<typeof tripLinkSchema>;

/** A `tripRef` is the id of a taxi trip or of a booking. Both are between exactly two people. */
export const byTripRefSchema = z.object({ tripRef: idSchema });
