import { expect, it } from 'vitest';

import { findBundleFaults } from './faults';

const entry = '/frontend/index.ts';
const atTheLimits = { sources: [entry], bytecodeBytes: 9_000_000, assetBytes: 3_000_000 };

it('passes a bundle that is exactly at the limits', () => {
  expect(findBundleFaults(atTheLimits)).toEqual([]);
});

it.each(['/dev/menu/index.ts', '/test/fakes/card-tokenizer.ts'])('refuses to ship %s', (file) => {
  expect(findBundleFaults({ ...atTheLimits, sources: [entry, file] })).toEqual([
    `${file} must not ship.`,
  ]);
});

it('lets a library have a dev folder of its own', () => {
  const sources = [entry, '/node_modules/library/dev/index.js'];

  expect(findBundleFaults({ ...atTheLimits, sources })).toEqual([]);
});

it('refuses a source map whose paths start somewhere else', () => {
  expect(findBundleFaults({ ...atTheLimits, sources: ['index.ts'] })).toEqual([
    expect.stringContaining('cannot be checked'),
  ]);
});

it('refuses more than 9 MB of bytecode', () => {
  expect(findBundleFaults({ ...atTheLimits, bytecodeBytes: 9_000_001 })).toEqual([
    'The bytecode is over 9.00 MB.',
  ]);
});

it('refuses more than 3 MB of assets', () => {
  expect(findBundleFaults({ ...atTheLimits, assetBytes: 3_000_001 })).toEqual([
    'The assets are over 3.00 MB.',
  ]);
});
