import type { z } from 'zod';
import { accountEndpoints } from './account';
import { carpoolEndpoints } from './carpool';
import { commuteEndpoints } from './commutes';
import { companionEndpoints } from './companions';
import { driverEndpoints } from './driver';
import { hostingEndpoints } from './hosting';
import { moneyEndpoints } from './money';
import { notificationEndpoints } from './notifications';
import { placeEndpoints } from './places';
import { profileEndpoints } from './profile';
import { receiptEndpoints } from './receipts';
import { rideCheckEndpoints } from './ride-checks';
import { sosEndpoints } from './sos';
import { staffEndpoints } from './staff';
import { staffSafetyEndpoints } from './staff-safety';
import { taxiEndpoints } from './taxi';
import { trackingEndpoints } from './tracking';
import { tripEndpoints } from './trips';
import { verificationEndpoints } from './verification';

export const endpoints = {
  ...accountEndpoints,
  ...profileEndpoints,
  ...verificationEndpoints,
  ...placeEndpoints,
  ...taxiEndpoints,
  ...driverEndpoints,
  ...trackingEndpoints,
  ...carpoolEndpoints,
  ...commuteEndpoints,
  ...moneyEndpoints,
  ...hostingEndpoints,
  ...tripEndpoints,
  ...receiptEndpoints,
  ...companionEndpoints,
  ...rideCheckEndpoints,
  ...notificationEndpoints,
  ...sosEndpoints,
  ...staffEndpoints,
  ...staffSafetyEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** This is the input as a client sends it. */
export type InputOf<Name extends EndpointName> = z.input<(typeof endpoints)[Name]['input']>;
/**
 * This is the input as a service gets it, after it is checked, normalised and given its defaults.
 */
export type ParsedInputOf<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['input']>;
export type ReplyOf<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['reply']>;
