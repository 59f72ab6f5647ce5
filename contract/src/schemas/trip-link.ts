import { z } from 'zod';
import { idSchema } from './common';

/** A taxi trip, a passenger's carpool booking, or a host's carpool ride. */
export const tripKindSchema = z.enum(['taxi', 'booking', 'ride']);
export type TripKind = z.infer<typeof tripKindSchema>;

export const tripLinkSchema = z.object({ kind: tripKindSchema, id: idSchema });
export type TripLink = z.infer<typeof tripLinkSchema>;

/** `tripRef` is a taxi trip's id or a booking's id: the things that have exactly two sides. */
export const byTripRefSchema = z.object({ tripRef: idSchema });
