import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { databaseUrl, dropDatabase } from '@humraah/dev-server/databases';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';

/** The dev server as `npm run dev:server` starts it, on a free port and a database of its own. */
export async function startDevServerProcess({ env = {} }: { env?: Record<string, string> } = {}) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const database = databaseUrl(`humraah_test_${process.pid}_${port}`);
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...process.env, PORT: String(port), DATABASE_URL: database, PUBLIC_URL: url, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');

  await pWaitFor(
    async () => {
      if (server.exitCode !== null)
        throw new Error('The dev server stopped, for the reason above.');
      const reply = await fetch(`${url}/health`).catch(() => null);
      return reply?.ok ?? false;
    },
    { interval: 200, timeout: 300_000 },
  );

  return {
    url,
    async stop() {
      server.kill();
      await exited;
      await dropDatabase(database);
    },
  };
}
