// A call that got no answer may have happened. Its Idempotency-Key is kept on the phone, so that
// the same call goes again under it: from any screen, and after a relaunch. The key is dropped once
// the user has been shown the outcome, after which the same call is a new one.
import type { ApiRequest } from '@humraah/contract';
import { hashKey } from '@tanstack/react-query';

import { serverNow } from '@/clock/server-clock';
import { device } from '@/device/current';
import { navigationRef } from '@/router/navigation-ref';
import { accountStorage } from '@/store/storage';
import type { Attempt } from '@/store/stored-shapes';
import { createStoredValue } from '@/store/stored-value';
import { isRefusal } from './api-error';
import { send } from './client';

const TOO_MANY_REQUESTS = 429;
/** The same call counts as a new one when its last try was longer ago than this. */
const RETRY_WITHIN_MS = 60 * 60_000;

export const unansweredCalls = createStoredValue(accountStorage, 'unanswered-calls', []);

const callsUnderWay = new Set<string>();

export function sendOnce(request: ApiRequest): Promise<unknown> {
  const call = hashKey([request.url, request.data]);
  callsUnderWay.add(call);
  return sendUnderKey(call, request).finally(() => callsUnderWay.delete(call));
}

/** Drops a kept key. Returns false if the user has tried again, since that try shows the outcome. */
export async function dropAttempt({ call, key }: Attempt): Promise<boolean> {
  const isKept = readUnanswered().some((attempt) => attempt.key === key);
  if (!isKept || callsUnderWay.has(call)) return false;
  await replaceAttempt(call, null);
  return true;
}

async function sendUnderKey(call: string, request: ApiRequest): Promise<unknown> {
  const screenKey = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
  const earlier = readUnanswered().find((attempt) => attempt.call === call);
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

export function readUnanswered(): Attempt[] {
  const nowMs = serverNow().getTime();
  return unansweredCalls.get().filter(({ sentAtMs }) => nowMs - sentAtMs < RETRY_WITHIN_MS);
}

function replaceAttempt(call: string, latest: Attempt | null): Promise<void> {
  const others = readUnanswered().filter((attempt) => attempt.call !== call);
  return unansweredCalls.set(latest ? [...others, latest] : others);
}
