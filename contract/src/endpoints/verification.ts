import { z } from 'zod';
import { byIdSchema, emptySchema, idSchema, pageOf } from '../schemas/common';
import {
  docTypeSchema,
  vehicleDetailsSchema,
  vehicleSchema,
  verificationSchema,
} from '../schemas/verification';
import type { Endpoints } from './endpoint';

export const verificationEndpoints = {
  listVehicles: {
    summary: 'The user’s vehicles',
    method: 'get',
    path: '/me/vehicles',
    input: emptySchema,
    reply: pageOf(vehicleSchema),
  },
  addVehicle: {
    summary: 'Add a vehicle',
    method: 'post',
    path: '/me/vehicles',
    input: vehicleDetailsSchema,
    reply: vehicleSchema,
  },
  changeVehicle: {
    summary: 'Change a vehicle, which gets a new id and is reviewed again',
    method: 'put',
    path: '/me/vehicles/:id',
    input: vehicleDetailsSchema.extend({ id: idSchema }),
    reply: vehicleSchema,
  },
  removeVehicle: {
    summary: 'Remove a vehicle',
    method: 'delete',
    path: '/me/vehicles/:id',
    input: byIdSchema,
    reply: emptySchema,
  },
  listDocuments: {
    summary: 'The latest of each document',
    method: 'get',
    path: '/me/verifications',
    input: emptySchema,
    reply: pageOf(verificationSchema),
  },
  sendDocument: {
    summary: 'Send a document for review',
    method: 'post',
    path: '/me/verifications',
    input: z.object({ docType: docTypeSchema, vehicleId: idSchema.optional() }),
    reply: verificationSchema,
    takesPhoto: true,
    limit: 'upload',
  },
} satisfies Endpoints;
