import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker has a server, and together they must fit in PostgreSQL's stock 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'server',
          include: [
            '{contract,backend,dev/server,dev/menu,test/server,test/fakes,test/bundles}/**/*.test.ts',
          ],
          globalSetup: 'test/server/harness/global-setup.ts',
          // Valhalla aborts in a worker thread. Each process keeps one server for all its files.
          pool: 'forks',
          isolate: false,
          // Far from India, so that any use of the machine's own zone shows.
          env: { TZ: 'America/Los_Angeles' },
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: 'test/browser/harness/global-setup.ts',
          // The journeys share one server, and its clock.
          fileParallelism: false,
          testTimeout: 180_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
