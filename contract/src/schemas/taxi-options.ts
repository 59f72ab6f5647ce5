import { z } from 'zod';
import { nameSchema, phoneSchema } from './account';

/** A guest travels on a taxi trip that someone else booked, and needs no account. */
export const guestSchema = z.object({ name: nameSchema, phone: phoneSchema });
export type Guest = z.infer<typeof guestSchema>;

export const tripGuestSchema = z.object({
  name: z.string(),
  /** Only the rider who booked receives the number. */
  phone: z.string().nullable(),
  bookerName: z.string(),
});

export const MAX_WAIT_S = 8 * 3600;
/** A driver parks where there is room, which may be some way from the stop. */
export const WAITING_WITHIN_M = 400;

/** On a trip there and back, the car waits at this stop before it returns to the pickup. */
export const waitSchema = z.object({ stopIdx: z.int(), durationS: z.int() });
export type Wait = z.infer<typeof waitSchema>;
