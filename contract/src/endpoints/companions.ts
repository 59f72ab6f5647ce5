import { z } from 'zod';
import { userSchema } from '../schemas/account';
import { byIdSchema, emptySchema } from '../schemas/common';
import { hostProfileSchema } from '../schemas/companions';
import { byTripRefSchema } from '../schemas/trip-link';
import type { Endpoints } from './endpoint';

export const companionEndpoints = {
  startCall: {
    summary: 'The other side’s number, if they allow calls and the pickup is near',
    method: 'post',
    path: '/calls',
    input: byTripRefSchema,
    reply: z.object({ name: z.string(), phone: z.string() }),
  },
  getHostProfile: {
    summary: 'The profile of a ride’s host, for anyone who may see the ride',
    method: 'get',
    path: '/carpool/rides/:id/host',
    input: byIdSchema,
    reply: hostProfileSchema,
  },
  requestWomanRecord: {
    summary: 'Ask a verifier to record, from the user’s ID, that she is a woman',
    method: 'put',
    path: '/me/woman-record',
    input: emptySchema,
    reply: userSchema,
    limit: 'upload',
  },
  removeWomanRecord: {
    summary: 'Erase that record, or withdraw the request',
    method: 'delete',
    path: '/me/woman-record',
    input: emptySchema,
    reply: userSchema,
  },
} satisfies Endpoints;
