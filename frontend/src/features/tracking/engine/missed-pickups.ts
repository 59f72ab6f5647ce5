// A host's "Not here" works with no signal: the booking's id is kept on the phone until it is sent.
import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { showFailure } from '@/api/describe-failure';
import { waitForRefreshes } from '@/api/refresh-after-call';
import { accountStorage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

export const missedPickups = createStoredValue(accountStorage, 'hosting.missedPickups', []);

/**
 * Call this before sending queued pings. A trace that stops at the boarding point and reaches the
 * stop would otherwise charge a passenger who was never in the car. Sending one twice is harmless.
 */
export async function sendMissedPickups(): Promise<void> {
  for (const id of missedPickups.get()) {
    try {
      // The id stays listed until the bookings are refetched, so that its step does not come back.
      await waitForRefreshes(() => api.markNotPickedUp({ id }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      showFailure(error);
    }
    await missedPickups.set(missedPickups.get().filter((other) => other !== id));
  }
}
