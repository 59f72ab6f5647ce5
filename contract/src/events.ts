import { z } from 'zod';
import { byIdSchema, idSchema, type RefusalReply } from './schemas/common';
import type { AppNotification } from './schemas/notifications';
import { latLonSchema } from './schemas/places';
import type { Offer } from './schemas/taxi';
import { pingSchema, type CarLocation, type Eta } from './schemas/tracking';
import type { TripKind } from './schemas/trip-link';
import { newMessageSchema, type Message, type TripStatus } from './schemas/trips';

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

export type Ack = { ok: true } | ({ ok: false } & RefusalReply);

/**
 * The server emits these events. They are hints: a phone that missed one learns the same over HTTP.
 */
export interface ServerEvents {
  /** This is sent on connecting, so that the phone can count by the server's clock. */
  clock: { now: string };
  'request:offer': Offer;
  /** The offer lapsed, or its trip was cancelled. */
  'request:withdrawn': { tripId: string };
  /** Something about this trip has changed, though not always its status. */
  'trip:status': { tripId: string; kind: TripKind; status: TripStatus };
  'payment:status': { paymentId: string };
  /** One of the user's commutes, or a leg of one, has changed. */
  'commute:changed': Record<string, never>;
  /** One of the user's phones has taken the duty from another. */
  'duty:moved': Record<string, never>;
  /** A ride check was answered or withdrawn. Only its traveller is told. */
  'ride-check:closed': Record<string, never>;
  'driver:location': CarLocation;
  eta: Eta;
  'chat:message': Message;
  notification: AppNotification;
  /** A safety alert was raised or has changed. Only staff with no part in its trip get this. */
  'alert:changed': { alertId: string };
}

export type ServerEventName = keyof ServerEvents;
