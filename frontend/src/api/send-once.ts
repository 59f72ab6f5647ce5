// A call that got no answer may have happened. Its Idempotency-Key is kept on the phone, so that
// the same call goes again under it: from any screen, and after a relaunch.
import type { ApiRequest } from '@humraah/contract';
import { hashKey } from '@tanstack/react-query';

import { device } from '../device/current';
import { onSignOut } from '../store/session-store';
import { isRefusal } from './api-error';
import { send } from './client';
import { serverNow } from './server-clock';

const STORAGE_KEY = 'unanswered-calls';
const TOO_MANY_REQUESTS = 429;
/** This long after its last try, the same call is taken to be meant as a new one. */
const RETRY_WITHIN_MS = 60 * 60_000;

interface Attempt {
  call: string;
  key: string;
  sentAtMs: number;
}

onSignOut(() => device().storage.removeItem(STORAGE_KEY));

export async function sendOnce(request: ApiRequest): Promise<unknown> {
  const call = hashKey([request.url, request.data]);
  const earlier = (await readUnanswered()).find((attempt) => attempt.call === call);
  const key = earlier?.key ?? device().randomId();
  await replaceAttempt(call, { call, key, sentAtMs: serverNow().getTime() });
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

async function readUnanswered(): Promise<Attempt[]> {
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
