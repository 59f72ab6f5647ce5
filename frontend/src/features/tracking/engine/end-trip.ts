import { toServerTime } from '@/clock/server-clock';
import { device } from '@/device/current';
import { storedDuty } from './duty';
import { pendingEnd } from './pending-end';
import { addToQueue } from './ping-queue';
import { toPing } from './record-fixes';
import { tryToSendBacklog } from './send-backlog';
import { isFixOverdue } from './sources';

/** Resolves once the End is safe on the phone. It reaches the server as soon as there is a signal. */
export async function endTrip(tripId: string, tollsPaise?: number): Promise<void> {
  const tappedAtMs = Date.now();
  if (isFixOverdue() && storedDuty.get().isOnDuty) await queueLastFix(tripId, tappedAtMs);
  await pendingEnd.set({ tripId, at: toServerTime(tappedAtMs).toISOString(), tollsPaise });
  void tryToSendBacklog();
}

/** The fix is dated at the tap, because the meter reads nothing after that. */
async function queueLastFix(tripId: string, atMs: number): Promise<void> {
  const result = await device().location.getPosition();
  if (result.status === 'found') await addToQueue([toPing({ ...result.fix, atMs }, tripId)]);
}
