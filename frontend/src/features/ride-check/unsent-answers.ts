// A ride check can be answered with no signal: the answer is kept on the phone until it is sent.
import type { RideCheckAnswer } from '@humraah/contract';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { waitForRefreshes } from '@/api/refresh-after-call';
import { onSocketEvent } from '@/api/socket';
import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

const RETRY_EVERY_MS = 15_000;

export const unsentAnswers = createStoredValue(accountStorage, 'ride-check.answers', []);

/** Resolves to whether the server has the answer. Otherwise it is sent again later. */
export function submitAnswer(answer: RideCheckAnswer): Promise<boolean> {
  void unsentAnswers.set([...othersThan(answer), answer]);
  return send(answer);
}

export function keepSendingAnswers(): Unsubscribe {
  const sendAll = (): void => unsentAnswers.get().forEach((answer) => void send(answer));
  const timer = setInterval(sendAll, RETRY_EVERY_MS);
  return combineStops([onSocketEvent('connect', sendAll), () => clearInterval(timer)]);
}

async function send(answer: RideCheckAnswer): Promise<boolean> {
  try {
    // The answer stays listed until the check is refetched, so that the question does not come back.
    await waitForRefreshes(() => api.answerRideCheck(answer));
  } catch (error) {
    if (!isRefusal(error, 'not_found')) return false;
  }
  await unsentAnswers.set(othersThan(answer));
  return true;
}

function othersThan({ id }: RideCheckAnswer): RideCheckAnswer[] {
  return unsentAnswers.get().filter((other) => other.id !== id);
}
