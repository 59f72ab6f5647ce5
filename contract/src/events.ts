import { z } from 'zod';
import {
  byIdSchema,
  emptySchema,
  idSchema,
  refusalSchema,
  timestampSchema,
} from './schemas/common';
import { notificationSchema } from './schemas/notifications';
import { latLonSchema } from './schemas/places';
import { offerSchema } from './schemas/taxi';
import { carLocationSchema, etaSchema, pingSchema } from './schemas/tracking';
import { tripKindSchema } from './schemas/trip-link';
import { messageSchema, newMessageSchema, tripStatusSchema } from './schemas/trips';

const offerAnswerSchema = z.object({ tripId: idSchema });

/** A phone may emit these events. The server answers each with an `Ack`. */
export const clientEvents = {
  ping: pingSchema,
  'driver:online': z.discriminatedUnion('online', [
    latLonSchema.extend({ online: z.literal(true), vehicleId: idSchema }),
    z.object({ online: z.literal(false) }),
  ]),
  'request:accept': offerAnswerSchema,
  'request:decline': offerAnswerSchema,
  'chat:send': newMessageSchema,
  'notification:acknowledge': byIdSchema,
};

export type ClientEventName = keyof typeof clientEvents;
export type ClientEvent<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]>;
export type ParsedClientEvent<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]>;

export const ackSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true) }),
  refusalSchema.extend({ ok: z.literal(false) }),
]);
export type Ack = z.infer<typeof ackSchema>;

/**
 * The server emits these events. They are hints: a phone that missed one learns the same over HTTP.
 */
export const serverEvents = {
  /** This is sent on connecting, so that the phone can count by the server's clock. */
  clock: z.object({ now: timestampSchema }),
  'request:offer': offerSchema,
  /** The offer lapsed, or its trip was cancelled. */
  'request:withdrawn': z.object({ tripId: idSchema }),
  /** Something about this trip has changed, though not always its status. */
  'trip:status': z.object({ tripId: idSchema, kind: tripKindSchema, status: tripStatusSchema }),
  'payment:status': z.object({ paymentId: idSchema }),
  /** One of the user's commutes, or a leg of one, has changed. */
  'commute:changed': emptySchema,
  /** One of the user's phones has taken the duty from another. */
  'duty:moved': emptySchema,
  /** A ride check was answered or withdrawn. Only its traveller is told. */
  'ride-check:closed': emptySchema,
  'driver:location': carLocationSchema,
  eta: etaSchema,
  'chat:message': messageSchema,
  notification: notificationSchema,
  /** A safety alert was raised or has changed. Only staff with no part in its trip get this. */
  'alert:changed': z.object({ alertId: idSchema }),
};

export type ServerEventName = keyof typeof serverEvents;
export type ServerEvents = { [Name in ServerEventName]: z.infer<(typeof serverEvents)[Name]> };
