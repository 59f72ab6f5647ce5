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
  const settings = { PORT: String(port), DATABASE_URL: database, PUBLIC_URL: url, ...env };
  let kill = await launch(url, settings);

  return {
    url,
    /** Gives the process no chance to tidy up, then starts another on its port and database. */
    async crashAndRestart() {
      await kill('SIGKILL');
      kill = await launch(url, settings);
    },
    async stop() {
      await kill('SIGTERM');
      await dropDatabase(database);
    },
  };
}

/** Waits until the server answers, and gives the function that ends it. */
async function launch(url: string, settings: Record<string, string>) {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...process.env, ...settings },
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

  return async (signal: NodeJS.Signals) => {
    server.kill(signal);
    await exited;
  };
}
