import { onRouterThread, ROUTER_THREADS } from '@humraah/backend/map/router-threads';
import { onTestFinished, vi } from 'vitest';

/** Keeps all of the router's threads busy until the returned function is called. */
export function occupyRouter() {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  for (let idx = 0; idx < ROUTER_THREADS; idx++) void onRouterThread(() => released);
  onTestFinished(() => release());
  return release;
}

export function untilWaitingForRouter(calls: number) {
  return vi.waitUntil(() => onRouterThread.pendingCount >= calls, { timeout: 10_000, interval: 5 });
}
