import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { endpoints, type Endpoint, type RefusalCode } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import { anAssignedTrip, aVerifier, resetServer, server } from '../../harness';

type Route = Pick<Endpoint, 'method' | 'path'>;

interface Damage {
  headers?: Record<string, string>;
  body?: string | Buffer<ArrayBuffer>;
  param?: string;
  query?: string;
}

const all: Endpoint[] = Object.values(endpoints);
const withBody = all.filter(({ method }) => method !== 'get');
const withPhoto = all.filter(({ takesPhoto }) => takesPhoto);
const withCursor = all.filter(({ input }) => 'cursor' in input.shape);
const withParam = all.filter(({ path }) => path.includes(':'));
const photo: Route = { method: 'get', path: '/photos/:id' };
const sharePage: Route = { method: 'get', path: '/share/:token' };

const FORM = { 'Content-Type': 'multipart/form-data; boundary=cut' };
const GZIP = { 'Content-Encoding': 'gzip' };
const END = '--cut--\r\n';

function part(name: string, content: string, filename = '; filename="id.jpg"') {
  return `--cut\r\nContent-Disposition: form-data; name="${name}"${filename}\r\n\r\n${content}\r\n`;
}

/** Sends the damaged request to each route, and lists those that do not refuse it with this code. */
async function findOtherAnswers(routes: Route[], code: RefusalCode, damage: Damage) {
  const { headers, body, param = randomUUID(), query = '' } = damage;
  const { token } = await aVerifier();
  const otherAnswers: string[] = [];
  for (const { method, path } of routes) {
    const reply = await fetch(`${server.url}${path.replace(/:\w+/, param)}?${query}`, {
      method: method.toUpperCase(),
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body,
    });
    const answer = await reply.json();
    if (answer.code !== code)
      otherAnswers.push(`${method} ${path}: ${reply.status} ${answer.code}`);
  }
  return otherAnswers;
}

beforeEach(resetServer);

it.each<[string, RefusalCode, Damage]>([
  ['cut short', 'unreadable_request', { body: '{"id": "' }],
  ['that is not an object', 'unreadable_request', { body: 'null' }],
  ['of raw bytes', 'unreadable_request', { body: Buffer.from([0, 0xff, 0xfe]) }],
  ['nested without end', 'unreadable_request', { body: '{"a":'.repeat(30_000) }],
  ['over the limit', 'request_too_large', { body: JSON.stringify({ note: 'x'.repeat(200_000) }) }],
  [
    'that unpacks to over the limit',
    'request_too_large',
    { headers: GZIP, body: gzipSync(' '.repeat(5_000_000)) },
  ],
  ['that only claims to be packed', 'unreadable_request', { headers: GZIP, body: '{}' }],
  [
    'in no known charset',
    'unreadable_request',
    { headers: { 'Content-Type': 'application/json; charset=x' }, body: '{}' },
  ],
])('refuses a body %s on every route, as %s', async (_, code, damage) => {
  expect(await findOtherAnswers(withBody, code, damage)).toEqual([]);
});

it.each<[string, RefusalCode, Damage]>([
  [
    'no boundary',
    'unreadable_request',
    { headers: { 'Content-Type': 'multipart/form-data' }, body: END },
  ],
  ['no end', 'unreadable_request', { body: part('photo', 'JFIF') }],
  ['a broken header', 'unreadable_request', { body: `--cut\r\n \0: \r\n\r\n\r\n${END}` }],
  ['no photo', 'photo_missing', { body: END }],
  ['an empty photo', 'not_a_photo', { body: part('docType', 'id', '') + part('photo', '') + END }],
  [
    'text for a photo',
    'not_a_photo',
    { body: part('docType', 'id', '') + part('photo', '<svg') + END },
  ],
  ['two photos', 'unreadable_request', { body: part('photo', 'a') + part('photo', 'b') + END }],
  ['a nameless field', 'unreadable_request', { body: part('', 'a', '') + END }],
  [
    'a field nested deeply',
    'photo_missing',
    { body: part(`a${'[a]'.repeat(2000)}`, 'a', '') + END },
  ],
  [
    'a field far along a list',
    'unreadable_request',
    { body: part('a[4294967294]', 'a', '') + part('a[]', 'a', '') + END },
  ],
  [
    'a photo over the limit',
    'photo_too_large',
    { body: part('photo', 'x'.repeat(16 * 2 ** 20)) + END },
  ],
])('refuses a form with %s, as %s', async (_, code, damage) => {
  expect(await findOtherAnswers(withPhoto, code, { headers: FORM, ...damage })).toEqual([]);
});

it.each(['%', '%E0%A4', '%ED%A0%80'])('refuses %s in every path', async (param) => {
  const routes = [...withParam, photo, sharePage];

  expect(await findOtherAnswers(routes, 'unreadable_request', { param })).toEqual([]);
});

it('refuses a NUL character in place of an id', async () => {
  expect(await findOtherAnswers([...withParam, photo], 'invalid_input', { param: '%00' })).toEqual(
    [],
  );
});

it('has no share page for a NUL character', async () => {
  expect((await fetch(`${server.url}/share/%00`)).status).toBe(404);
});

it.each(['cursor=%E0%A4%', 'cursor=MQ&cursor=Mg'])('refuses ?%s on every list', async (query) => {
  // A chat reads its cursor only for someone who is on its trip.
  const { rider, trip } = await anAssignedTrip({ rider: await aVerifier() });
  const damage = { query, param: trip.id, headers: { Authorization: `Bearer ${rider.token}` } };

  expect(await findOtherAnswers(withCursor, 'invalid_input', damage)).toEqual([]);
});
