import {
  nameSchema,
  phoneSchema,
  vehicleClassSchema,
  vehicleDetailsSchema,
  type Session,
  type Vehicle,
} from '@humraah/contract';
import { z } from 'zod';

/** The body of `POST /dev/users`. */
export const devUserInputSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    vehicleClass: vehicleClassSchema,
    vehicle: vehicleDetailsSchema.partial(),
    idVerified: z.boolean(),
    isVerifier: z.boolean(),
    isWoman: z.boolean(),
    allowsCalls: z.boolean(),
  })
  .partial();
export type DevUserInput = z.infer<typeof devUserInputSchema>;

export interface DevUser extends Session {
  vehicle?: Vehicle;
}
