import type { RiderPlan } from '@humraah/dev-server/client/rider-plans';
import type { TaxiMishap } from '@humraah/dev-server/client/taxi-mishaps';
import { send } from '@humraah/frontend/src/api/client';
import { emit } from '@humraah/frontend/src/api/socket';
import { signIn, useSession } from '@humraah/frontend/src/store/session-store';

/** A skip plays every simulated trip through, which can take longer than the app waits for a call. */
const SKIP_TIMEOUT_MS = 120_000;

export interface SamplePerson {
  key: string;
  name: string;
  description: string;
}

export interface Sms {
  phone: string;
  text: string;
  sentAt: string;
}

/** The dev server runs on the same computer as the bundler that served this code. */
export function findDevServer(bundlerHost: string): string {
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

function call<Reply>(method: 'get' | 'post', url: string, data?: object): Promise<Reply> {
  return send({ method, url, data, headers: {} }) as Promise<Reply>;
}

export async function listSamplePeople(): Promise<SamplePerson[]> {
  const { items } = await call<{ items: SamplePerson[] }>('get', '/dev/people');
  return items;
}

export async function signInAsSample(key: string): Promise<void> {
  // A driver who was left online would keep the simulated drivers away.
  if (useSession.getState().token) await emit('driver:online', { online: false });
  await signIn(await call('post', `/dev/people/${encodeURIComponent(key)}/session`, {}));
}

export function readLongTrips(): Promise<{ goFar: boolean }> {
  return call('get', '/dev/long-trips');
}

export function chooseLongTrips(goFar: boolean): Promise<{ goFar: boolean }> {
  return call('post', '/dev/long-trips', { goFar });
}

export function readTaxiMishap(): Promise<{ mishap: TaxiMishap }> {
  return call('get', '/dev/taxi-mishap');
}

export function chooseTaxiMishap(mishap: string): Promise<{ mishap: TaxiMishap }> {
  return call('post', '/dev/taxi-mishap', { mishap });
}

export function readRiderPlan(): Promise<{ plan: RiderPlan }> {
  return call('get', '/dev/rider-plan');
}

export function chooseRiderPlan(plan: string): Promise<{ plan: RiderPlan }> {
  return call('post', '/dev/rider-plan', { plan });
}

export async function moveRidersDropOff(isFar: boolean): Promise<void> {
  await call('post', '/dev/new-drop-off', { isFar });
}

export async function moveDutyToSecondPhone(): Promise<void> {
  await call('post', '/dev/second-phone', {});
}

export function readLatestSms(): Promise<Sms> {
  return call('get', '/dev/sms/latest');
}

export function readRecentSms(): Promise<{ items: Sms[]; isLocked: boolean }> {
  return call('get', '/dev/sms/recent');
}

export async function lockPhones(isLocked: boolean): Promise<void> {
  await call('post', '/dev/locked-phones', { isLocked });
}

export async function advanceClock(advanceS: number): Promise<void> {
  const data = { advanceS };
  await send({ method: 'post', url: '/dev/clock', data, headers: {}, timeout: SKIP_TIMEOUT_MS });
}

export async function haveHostCancel(bookingId: string): Promise<void> {
  await call('post', '/dev/host-cancels', { bookingId });
}
