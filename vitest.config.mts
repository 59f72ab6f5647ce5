import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILE = /(simulation|fields|import-map|restart|journey)\.test\.ts$/;

/**
 * Without timings from an earlier run, Vitest starts the largest files first. Our slowest files are
 * small, so they would start last and run on alone while the other workers sat idle.
 */
class SlowFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const sorted = await super.sort(files);
    const isSlow = (file: TestSpecification) => SLOW_FILE.test(file.moduleId);
    return [...sorted.filter(isSlow), ...sorted.filter((file) => !isSlow(file))];
  }
}

// No test crashes PostgreSQL itself, so a commit need not wait for the disk.
const PGOPTIONS = '-c synchronous_commit=off';

export default defineConfig({
  test: {
    // Each worker has a server, and together they must fit in PostgreSQL's stock 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    sequence: { sequencer: SlowFilesFirst },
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
          // The zone is far from India, so that any use of the machine's own zone fails a test.
          env: { TZ: 'America/Los_Angeles', PGOPTIONS },
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: 'test/browser/harness/global-setup.ts',
          env: { PGOPTIONS },
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
