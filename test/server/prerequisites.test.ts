import { ensureDatabase } from '@humraah/dev-server/databases';
import getPort from 'get-port';
import { expect, it } from 'vitest';
import { findChromium } from '../browser/harness/chromium';

it('says what to do when PostgreSQL does not answer', async () => {
  const closedPort = await getPort();

  await expect(ensureDatabase(`postgres://127.0.0.1:${closedPort}/humraah`)).rejects.toThrow(
    'Start a PostgreSQL server',
  );
});

it('says what to do when CHROMIUM_PATH leads to no program', () => {
  expect(() => findChromium({ CHROMIUM_PATH: '/no/such/chromium' })).toThrow('Install Chromium');
});
