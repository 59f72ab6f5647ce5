import { randomUUID } from 'node:crypto';
import type { Shape } from './shape';

const NUL = 'a\0b';
const DEEPLY_NESTED: unknown = JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`);

const WRONG_TYPES = [undefined, null, true, { toString: 1, length: 1e9 }, DEEPLY_NESTED];

const NUMBERS = ['many', 'Infinity', -1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, -1e308];

const TEXTS = [
  7,
  '',
  NUL,
  'a\uD83D',
  'x'.repeat(5000),
  // Only invisible marks, and what SQL, search patterns and templates would read as their own.
  '\u200D\u0301\u202E',
  `'"\\%_:*&|!(<{$1}`,
];

const IDS = [7, NUL, "' OR 1=1 --", randomUUID()];

const DAYS = ['2027-02-30', '0000-00-00', '2000-01-01', '2099-12-31', '+275760-09-14'];

const TIMES = [
  ...DAYS.map((day) => `${day}T23:59:59Z`),
  '2027-03-09T24:00:60Z',
  '2027-03-10T12:00:00+23:59',
  '2027-03-10T12:00:00.1234567890123Z',
];

/** Sort keys of every form that a list uses, with values that no list would give out. */
const CURSORS = [
  ...[-1, 2 ** 53 - 1, 1e308].flatMap((seq) => [seq, [true, seq]]),
  ...TIMES.slice(2).flatMap((at) => [
    [at, randomUUID()],
    [at, 2 ** 53 - 1, randomUUID()],
    { departAt: at, toBoardingM: 2 ** 53 - 1, id: randomUUID() },
  ]),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Real places, all far from any road on the map. */
export const ENDS_OF_THE_EARTH = [
  { lat: 90, lon: 77.6 },
  { lat: -90, lon: -180 },
  { lat: 89.9999, lon: 179.9999 },
  { lat: 12.9, lon: 180 },
  { lat: 0, lon: 0 },
  // Opposite Koramangala, where rounding can take a distance out of its formula's range.
  { lat: -12.9352, lon: -102.3755 },
];

export function badValuesFor(field: string, shape: Shape): unknown[] {
  return field === 'cursor' ? [NUL, '!', ...CURSORS] : [...WRONG_TYPES, ...badValuesOfType(shape)];
}

function badValuesOfType({ type, format, enum: choices }: Shape): unknown[] {
  if (choices) return [NUL, 'constructor'];
  if (format === 'uuid') return IDS;
  if (format === 'date') return DAYS;
  if (format === 'date-time') return TIMES;
  if (type === 'number' || type === 'integer') return NUMBERS;
  return type === 'string' ? TEXTS : [NUL, []];
}
