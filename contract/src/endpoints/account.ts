import { z } from 'zod';
import {
  appConfigSchema,
  phoneSchema,
  sessionSchema,
  signInCodeSchema,
  userChangesSchema,
  userSchema,
} from '../schemas/account';
import { emptySchema, idSchema, text, timestampSchema } from '../schemas/common';
import type { Endpoints } from './endpoint';

const checkSchema = z.enum(['ok', 'failing']);

export const accountEndpoints = {
  getHealth: {
    summary: 'Whether each part of this server is working',
    method: 'get',
    path: '/health',
    input: emptySchema,
    reply: z.object({
      status: z.literal('ok'),
      checks: z.object({
        queries: checkSchema,
        locks: checkSchema,
        listener: checkSchema,
        pingWriter: checkSchema,
        map: checkSchema,
      }),
    }),
    access: 'public',
  },
  getAlive: {
    summary: 'Answers at once, so that a phone can tell whether it is online',
    method: 'get',
    path: '/alive',
    input: emptySchema,
    reply: emptySchema,
    access: 'public',
  },
  getConfig: {
    summary: 'The rates, limits and contacts in force',
    method: 'get',
    path: '/config',
    input: emptySchema,
    reply: appConfigSchema,
    access: 'public',
  },
  requestCode: {
    summary: 'Text a sign-in code',
    method: 'post',
    path: '/auth/otp/request',
    input: z.object({ phone: phoneSchema }),
    reply: z.object({ resendAt: timestampSchema }),
    access: 'public',
  },
  verifyCode: {
    summary: 'Swap a sign-in code for a session',
    method: 'post',
    path: '/auth/otp/verify',
    input: z.object({ phone: phoneSchema, code: signInCodeSchema }),
    reply: sessionSchema,
    access: 'public',
  },
  signOut: {
    summary: 'End this session',
    method: 'delete',
    path: '/auth/session',
    input: emptySchema,
    reply: emptySchema,
  },
  getMe: {
    summary: 'The signed-in user',
    method: 'get',
    path: '/me',
    input: emptySchema,
    reply: userSchema,
  },
  updateMe: {
    summary: 'Change the name or the UPI ID',
    method: 'patch',
    path: '/me',
    input: userChangesSchema,
    reply: userSchema,
  },
  getAttempt: {
    summary: 'What the call with this `Idempotency-Key` made, if it has happened',
    method: 'get',
    path: '/me/attempt',
    input: z.object({ key: text(200).min(1) }),
    reply: z.object({ createdId: idSchema.nullable() }),
  },
} satisfies Endpoints;
