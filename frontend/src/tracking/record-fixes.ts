import type { Ping } from '@humraah/contract';

import { restoreServerClock, toServerTime } from '../api/server-clock';
import type { Fix } from '../device/device';
import { readDuty, refreshOldDuty } from './duty';
import { useHealth } from './health';
import { ownCar } from './own-car';
import { addToQueue } from './ping-queue';
import { tryToFlushPings } from './send-pings';

let lastFixAtMs: number | undefined;

/** Turns fixes into pings, which are stored on the phone before any is sent. */
export async function recordFixes(delivered: Fix[]): Promise<void> {
  const [{ isOnDuty, tripId }] = await Promise.all([readDuty(), restoreServerClock()]);
  const fixes = delivered.filter(({ atMs }) => atMs !== lastFixAtMs);
  const latest = fixes.at(-1);
  if (!isOnDuty || !latest) return;

  lastFixAtMs = latest.atMs;
  ownCar.moveTo(latest);
  useHealth.setState({ isMocked: latest.mocked });

  await addToQueue(fixes.map((fix) => toPing(fix, tripId)));
  await Promise.all([tryToFlushPings(), refreshOldDuty()]);
}

function toPing({ atMs, ...position }: Fix, tripId: string | null): Ping {
  return { ...position, tripId, at: toServerTime(atMs).toISOString() };
}
