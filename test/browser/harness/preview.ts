import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

const PREVIEW_DIR = path.resolve(import.meta.dirname, '../../../dev/preview');

/** Builds the app for the browser and serves it on a free port. */
export async function servePreview() {
  const dist = await mkdtemp(path.join(tmpdir(), 'humraah-preview-'));
  // A development build, because only that one prints React's warnings.
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--dev', '--no-minify', '--output-dir', dist],
    {
      cwd: PREVIEW_DIR,
      env: { ...process.env, NODE_ENV: 'development', EXPO_OFFLINE: '1' },
    },
  );
  const server = express().use(express.static(dist)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      await rm(dist, { recursive: true });
    },
  };
}
