import type { Tx } from '@humraah/backend/dao/db';
import { vi } from 'vitest';

export function untilSomeoneWaitsFor(tx: Tx) {
  return vi.waitUntil(
    () =>
      tx.row(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      ),
    { timeout: 10_000 },
  );
}
