// Exports the production app for both phones and checks what is in it and what it weighs.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleFaults, formatMb, type Bundle } from './faults';

const FRONTEND = path.resolve(import.meta.dirname, '../../frontend');
const DIST = path.join(FRONTEND, 'dist');

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function exportApp(): Record<string, ExportedFiles> {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  execFileSync('npx', ['expo', 'export', ...platforms, '--source-maps'], {
    cwd: FRONTEND,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      API_URL: 'https://api.example.com',
      ANDROID_MAPS_KEY: 'not-a-real-key',
      ...process.env,
      EXPO_OFFLINE: '1',
    },
  });
  return readJson('metadata.json').fileMetadata;
}

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(DIST, file), 'utf8'));
}

function sumBytes(files: string[]) {
  return [...new Set(files)].reduce((sum, file) => sum + statSync(path.join(DIST, file)).size, 0);
}

function measure(files: ExportedFiles): Bundle {
  return {
    sources: readJson(`${files.bundle}.map`).sources,
    bytecodeBytes: sumBytes([files.bundle]),
    assetBytes: sumBytes(files.assets.map((asset) => asset.path)),
  };
}

for (const [platform, files] of Object.entries(exportApp())) {
  const bundle = measure(files);
  console.log(
    `${platform}: ${bundle.sources.length} modules, ${formatMb(bundle.bytecodeBytes)} of bytecode, ` +
      `${formatMb(bundle.assetBytes)} of assets`,
  );
  for (const fault of findBundleFaults(bundle)) {
    console.error(`  ${fault}`);
    process.exitCode = 1;
  }
}
