// A call that got no answer may have happened. Its Idempotency-Key is kept on the phone, so that
// the same call goes again under it: from any screen, and after a relaunch. The key is dropped once
// the user has been shown the outcome, after which the same call is a new one.
import type { ApiRequest } from '@humraah/contract';
import { hashKey } from '@tanstack/react-query';

import { device } from '@/device/current';
import { navigationRef } from '@/router/navigation-ref';
import { onSignOut } from '@/store/session-store';
import { isRefusal } from './api-error';
import { send } from './client';
import { serverNow } from '@/clock/server-clock';

const STORAGE_KEY = 'unanswered-calls';
const TOO_MANY_REQUESTS = 429;
/** This long after its last try, the same call is taken to be meant as a new one. */
const RETRY_WITHIN_MS = 60 * 60_000;

export interface Attempt {
  /** The call's URL and body, as a JSON pair. */
  call: string;
  key: string;
  sentAtMs: number;
  /** The navigator's key for the screen that made the call. */
  screenKey?: string;
}

const callsUnderWay = new Set<string>();

onSignOut(() => device().storage.removeItem(STORAGE_KEY));

export function sendOnce(request: ApiRequest): Promise<unknown> {
  const call = hashKey([request.url, request.data]);
  callsUnderWay.add(call);
  return sendUnderKey(call, request).finally(() => callsUnderWay.delete(call));
}

/** Drops a kept key. False if the user has tried again meanwhile, since that try shows the outcome. */
export async function dropAttempt({ call, key }: Attempt): Promise<boolean> {
  const isKept = (await readUnanswered()).some((attempt) => attempt.key === key);
  if (!isKept || callsUnderWay.has(call)) return false;
  await replaceAttempt(call, null);
  return true;
}

async function sendUnderKey(call: string, request: ApiRequest): Promise<unknown> {
  const screenKey = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
  const earlier = (await readUnanswered()).find((attempt) => attempt.call === call);
  const key = earlier?.key ?? device().randomId();
  await replaceAttempt(call, { call, key, screenKey, sentAtMs: serverNow().getTime() });
  try {
    const reply = await send({
      ...request,
      headers: { ...request.headers, 'Idempotency-Key': key },
    });
    await replaceAttempt(call, null);
    return reply;
  } catch (error) {
    // A repeat can be refused for coming too soon, which says nothing about the first attempt.
    if (isRefusal(error) && error.status !== TOO_MANY_REQUESTS) await replaceAttempt(call, null);
    throw error;
  }
}

export async function readUnanswered(): Promise<Attempt[]> {
  const stored: Attempt[] = JSON.parse((await device().storage.getItem(STORAGE_KEY)) ?? '[]');
  return stored.filter(({ sentAtMs }) => serverNow().getTime() - sentAtMs < RETRY_WITHIN_MS);
}

async function replaceAttempt(call: string, latest: Attempt | null): Promise<void> {
  const { storage, crashReports } = device();
  const others = (await readUnanswered()).filter((attempt) => attempt.call !== call);
  const saved = storage.setItem(STORAGE_KEY, JSON.stringify(latest ? [...others, latest] : others));
  // A phone with no room left must still be able to book.
  await saved.catch((error: unknown) => crashReports.capture(error));
}
