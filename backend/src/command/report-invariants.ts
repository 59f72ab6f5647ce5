import type { BrokenInvariant } from '../dao/find-broken';

/** Prints the verdict, and makes the command exit with 1 if anything is broken. */
export function reportInvariants(broken: BrokenInvariant[]): void {
  if (broken.length === 0) return console.log('Every invariant holds.');

  for (const { name, examples } of broken) {
    console.error(`Broken: ${name}`);
    for (const example of examples) console.error(`  ${JSON.stringify(example)}`);
  }
  process.exitCode = 1;
}
