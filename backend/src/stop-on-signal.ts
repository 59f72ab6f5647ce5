import type { Server } from './create-server';

/** Longer than any request may take, and shorter than most supervisors wait. */
const GRACE_MS = 20_000;

/** Lets requests finish and pings reach the database before the process ends. */
export function stopOnSignal(server: Pick<Server, 'close'>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes on a Ctrl-C that we have already had, so a second signal must change nothing.
    process.on(signal, () => {
      setTimeout(() => process.exit(1), GRACE_MS);
      stopping ??= server.close().then(() => process.exit(0));
    });
  }
}
