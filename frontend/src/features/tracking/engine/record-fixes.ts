import { roundPosition, type Ping } from '@humraah/contract';

import { toServerTime } from '@/clock/server-clock';
import type { Fix } from '@/device/device';
import { refreshOldDuty, storedDuty } from './duty';
import { useHealth } from './health';
import { ownCar } from './own-car';
import { pendingEnd } from './pending-end';
import { addToQueue } from './ping-queue';
import { tryToSendBacklog } from './send-backlog';

let lastFixAtMs: number | undefined;

/** Turns fixes into pings, which are stored on the phone before any is sent. */
export async function recordFixes(delivered: Fix[]): Promise<void> {
  const duty = storedDuty.get();
  const fixes = delivered.filter(({ atMs }) => atMs !== lastFixAtMs);
  const latest = fixes.at(-1);
  if (!duty.isOnDuty || !latest) return;

  lastFixAtMs = latest.atMs;
  ownCar.moveTo(latest);
  useHealth.setState({ isMocked: latest.mocked });

  // Where the driver goes after tapping End is no part of the trip, and is not shown to its rider.
  const tripId = duty.tripId === pendingEnd.get()?.tripId ? null : duty.tripId;
  await addToQueue(fixes.map((fix) => toPing(fix, tripId)));
  await Promise.all([tryToSendBacklog(), refreshOldDuty()]);
}

export function forgetLastFix(): void {
  lastFixAtMs = undefined;
}

/** Needless decimals are dropped, because the driver and each rider pay for every byte of a ping. */
export function toPing({ atMs, heading, ...position }: Fix, tripId: string | null): Ping {
  return {
    ...position,
    ...roundPosition(position),
    heading: heading === null ? null : Math.round(heading),
    tripId,
    at: toServerTime(atMs).toISOString(),
  };
}
