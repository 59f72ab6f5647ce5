import { randomInt, randomUUID } from 'node:crypto';
import { inMinutes, journey, koramangala, mysuru, swift } from '../../harness';
import { badValuesFor, ENDS_OF_THE_EARTH } from './bad-values';
import { fieldsOf, type Shape } from './shape';

export type Input = Record<string, unknown>;

/** One thing wrong with an input: the value to put at a path in it. */
export interface Spoiler {
  path: string[];
  value: unknown;
  /** Changes only the value's own fields, and leaves the rest of the object. */
  isMerged?: true;
}

/** Good values for the fields whose type alone does not give one. */
function samples(): Input {
  return {
    ...koramangala,
    ...journey(koramangala, mysuru),
    stops: [koramangala, mysuru],
    destination: mysuru,
    phone: `9${randomInt(1e8, 1e9)}`,
    plate: swift.plate,
    upiId: 'asha@example',
    reference: String(randomInt(1e11, 1e12)),
    token: 'tok_succeeds',
    amountPaise: 10_000,
    pricePerSeatPaise: 30_000,
    month: '2027-03',
    gstin: '27AAPFU0939F1ZV',
    leaveAt: '12:00',
    at: inMinutes(0),
  };
}

/** A good value: of an object, only its required fields. */
export function goodValue(shape: Shape, field = ''): unknown {
  const known = samples()[field] ?? shape.const ?? shape.enum?.[0];
  if (known !== undefined) return known;
  if (shape.items) return [goodValue(shape.items)];
  if (shape.format === 'uuid') return randomUUID();
  if (shape.format === 'date') return '2027-03-12';
  if (shape.format === 'date-time') return inMinutes(600);
  if (shape.type === 'string') return 'Mysuru';
  if (shape.type === 'boolean') return true;
  if (shape.type !== 'object') return Math.max(1, shape.minimum ?? 1);

  const required = fieldsOf(shape).filter((each) => shape.required?.includes(each.field));
  return Object.fromEntries(
    required.map((each) => [each.field, goodValue(each.shape, each.field)]),
  );
}

/** Every bad value for every field, however deep it lies. */
export function listSpoilers(shape: Shape, path: string[] = []): Spoiler[] {
  if (shape.items) {
    const tooMany = Array.from({ length: 501 }).fill(goodValue(shape.items));
    return [{ path, value: tooMany }, ...listSpoilers(shape.items, [...path, '0'])];
  }
  return fieldsOf(shape).flatMap(({ field, shape: inner }) => [
    ...badValuesFor(field, inner).map((value) => ({ path: [...path, field], value })),
    ...listSpoilers(inner, [...path, field]),
    ...(/lat$/i.test(field) ? listFarPlaces(path, field) : []),
  ]);
}

function listFarPlaces(path: string[], latField: string): Spoiler[] {
  const lonField = latField.replace(/at$/, 'on');
  return ENDS_OF_THE_EARTH.map(({ lat, lon }) => ({
    path,
    value: { [latField]: lat, [lonField]: lon },
    isMerged: true,
  }));
}

export function spoil(shape: Shape, good: unknown, spoiler: Spoiler): unknown {
  const [key, ...path] = spoiler.path;
  if (!key) return spoiler.isMerged ? Object.assign({}, good, spoiler.value) : spoiler.value;

  const inner = shape.items ?? fieldsOf(shape).find(({ field }) => field === key)?.shape ?? {};
  const spoilt = spoil(inner, (good as Input)[key] ?? goodValue(inner, key), { ...spoiler, path });
  return Object.assign(shape.items ? [] : {}, good, { [key]: spoilt });
}
