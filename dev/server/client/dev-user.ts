import {
  nameSchema,
  phoneSchema,
  vehicleClassSchema,
  vehicleDetailsSchema,
  type Session,
  type Vehicle,
} from '@humraah/contract';
import { z } from 'zod';

/** What `POST /dev/users` takes. */
export const devUserWishSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    vehicleClass: vehicleClassSchema,
    vehicle: vehicleDetailsSchema.partial(),
    idVerified: z.boolean(),
    isVerifier: z.boolean(),
  })
  .partial();
export type DevUserWish = z.infer<typeof devUserWishSchema>;

export interface DevUser extends Session {
  vehicle?: Vehicle;
}
