const MB = 1_000_000;
const MAX_BYTECODE_BYTES = 9 * MB;
const MAX_ASSET_BYTES = 3 * MB;
const ENTRY_FILE = '/frontend/index.ts';

export interface Bundle {
  /** Every bundled file, by its path from the root of the repository. */
  sources: string[];
  bytecodeBytes: number;
  assetBytes: number;
}

export function formatMb(bytes: number) {
  return `${(bytes / MB).toFixed(2)} MB`;
}

export function findBundleFaults({ sources, bytecodeBytes, assetBytes }: Bundle) {
  const faults = sources
    .filter((source) => /^\/(dev|test)\//.test(source))
    .map((source) => `${source} must not ship.`);
  if (!sources.includes(ENTRY_FILE)) {
    faults.push(`The source map does not list ${ENTRY_FILE}, so its paths cannot be checked.`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    faults.push(`The bytecode is over ${formatMb(MAX_BYTECODE_BYTES)}.`);
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    faults.push(`The assets are over ${formatMb(MAX_ASSET_BYTES)}.`);
  }
  return faults;
}
