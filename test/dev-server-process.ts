import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';

import { databaseUrl, dropDatabase } from '@humraah/dev-server/databases';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';

interface Options {
  /** Runs this entry point in place of the dev server's own. */
  mainFile?: string;
  env?: Record<string, string>;
  /** Gives the address at which the process reaches its database, such as through a relay. */
  routeDatabase?: (url: string) => string;
  onLogLine?: (line: string) => void;
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Starts a dev server on a free port with its own database. By default it has no samples. */
export async function startDevServerProcess(options: Options = {}) {
  const port = await getPort();
  const database = databaseUrl(`humraah_test_${process.pid}_${port}`);
  const server = await startProcess(port, database, options);
  const servers = [server];

  return {
    ...server,
    databaseUrl: database,
    /** Starts another server with the same settings and database. */
    async startPeer() {
      const peer = await startProcess(await getPort(), database, options);
      servers.push(peer);
      return peer;
    },
    /** Stops its peers too, and drops the database. */
    async stop() {
      await Promise.all(servers.map((each) => each.shutDown()));
      await dropDatabase(database);
    },
  };
}

async function startProcess(port: number, database: string, options: Options) {
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PORT: String(port),
    DATABASE_URL: options.routeDatabase?.(database) ?? database,
    // A whole test run has to fit in PostgreSQL's stock 100 connections.
    DATABASE_POOL_SIZE: '8',
    PUBLIC_URL: url,
    SAMPLES: 'off',
    ...options.env,
  };
  let running = await launch(url, { ...options, env });

  return {
    url,
    hasDiedByItself: () => running.hasDiedByItself(),
    /** Gives the process no chance to tidy up, then starts another on its port and database. */
    async crashAndRestart() {
      if (running.hasDiedByItself()) throw new Error('The dev server had died by itself.');
      await running.kill('SIGKILL');
      running = await launch(url, { ...options, env });
    },
    /** Suspends the process for a while. Its connections and transactions stay open. */
    freeze: (ms: number) => running.freeze(ms),
    /** Asks the process to stop, and gives its exit code. */
    shutDown: () => running.kill('SIGTERM'),
  };
}

/** Waits until the server answers. */
async function launch(url: string, { mainFile = 'dev/server/main.ts', env, onLogLine }: Options) {
  const server = spawn(process.execPath, ['--import', 'tsx', mainFile], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(server.stdout).on('line', (line) => onLogLine?.(line));
  const exited = once(server, 'exit');
  const hasDiedByItself = () => !server.killed && (server.exitCode ?? server.signalCode) !== null;

  await pWaitFor(
    async () => {
      if (hasDiedByItself()) throw new Error('The dev server stopped, for the reason above.');
      const reply = await fetch(`${url}/health`).catch(() => null);
      return reply?.ok ?? false;
    },
    { interval: 200, timeout: 300_000 },
  );

  return {
    hasDiedByItself,
    async freeze(ms: number) {
      process.kill(Number(server.pid), 'SIGSTOP');
      await pause(ms);
      process.kill(Number(server.pid), 'SIGCONT');
    },
    async kill(signal: NodeJS.Signals) {
      server.kill(signal);
      await exited;
      return server.exitCode;
    },
  };
}
