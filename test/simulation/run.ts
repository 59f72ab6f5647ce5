import { parseArgs } from 'node:util';
import { reportInvariants } from '@humraah/backend/command/report-invariants';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    trips: { type: 'string', default: '5000' },
    kills: { type: 'string', default: '20' },
  },
});

function readCount(name: 'trips' | 'kills') {
  if (!/^\d+$/.test(values[name])) throw new Error(`--${name} takes a whole number.`);
  return Number(values[name]);
}

const { broken, counts } = await simulate({
  seed: values.seed,
  trips: readCount('trips'),
  kills: readCount('kills'),
  hasStalls: true,
  onProgress: console.log,
});
console.table(counts);
reportInvariants(broken);
