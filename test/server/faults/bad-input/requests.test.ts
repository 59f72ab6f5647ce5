import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { endpoints, type Endpoint } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import { aVerifier, resetServer, server } from '../../harness';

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
const withParam: Route[] = [
  ...all.filter(({ path }) => path.includes(':')),
  { method: 'get', path: '/photos/:id' },
  { method: 'get', path: '/share/:token' },
];

const FORM = { 'Content-Type': 'multipart/form-data; boundary=cut' };
const GZIP = { 'Content-Encoding': 'gzip' };
const END = '--cut--\r\n';

function part(name: string, content: string, filename = '; filename="id.jpg"') {
  return `--cut\r\nContent-Disposition: form-data; name="${name}"${filename}\r\n\r\n${content}\r\n`;
}

/** The routes that answer with anything but a 4xx. */
async function findNotRefusing(routes: Route[], damage: Damage) {
  const { headers, body, param = randomUUID(), query = '' } = damage;
  const { token } = await aVerifier();
  const notRefusing: string[] = [];
  for (const { method, path } of routes) {
    const reply = await fetch(`${server.url}${path.replace(/:\w+/, param)}?${query}`, {
      method: method.toUpperCase(),
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body,
    });
    await reply.arrayBuffer();
    if (reply.status < 400 || reply.status >= 500) {
      notRefusing.push(`${reply.status} ${method} ${path}`);
    }
  }
  return notRefusing;
}

beforeEach(resetServer);

it.each<[string, Damage]>([
  ['cut short', { body: '{"id": "' }],
  ['that is not an object', { body: 'null' }],
  ['of raw bytes', { body: Buffer.from([0, 0xff, 0xfe]) }],
  ['nested without end', { body: '{"a":'.repeat(30_000) }],
  ['over the limit', { body: JSON.stringify({ note: 'x'.repeat(200_000) }) }],
  ['that unpacks to over the limit', { headers: GZIP, body: gzipSync(' '.repeat(5_000_000)) }],
  ['that only claims to be packed', { headers: GZIP, body: '{}' }],
  [
    'in no known charset',
    { headers: { 'Content-Type': 'application/json; charset=x' }, body: '{}' },
  ],
])('refuses a body %s on every route', async (_, damage) => {
  expect(await findNotRefusing(withBody, damage)).toEqual([]);
});

it.each<[string, Damage]>([
  ['no boundary', { headers: { 'Content-Type': 'multipart/form-data' }, body: END }],
  ['no end', { body: part('photo', 'JFIF') }],
  ['a broken header', { body: `--cut\r\n \0: \r\n\r\n\r\n${END}` }],
  ['no photo', { body: END }],
  ['an empty photo', { body: part('docType', 'id', '') + part('photo', '') + END }],
  ['text for a photo', { body: part('docType', 'id', '') + part('photo', '<svg') + END }],
  ['two photos', { body: part('photo', 'a') + part('photo', 'b') + END }],
  ['a nameless field', { body: part('', 'a', '') + END }],
  ['a field nested deeply', { body: part(`a${'[a]'.repeat(2000)}`, 'a', '') + END }],
  [
    'a field far along a list',
    { body: part('a[4294967294]', 'a', '') + part('a[]', 'a', '') + END },
  ],
  ['a photo over the limit', { body: part('photo', 'x'.repeat(16 * 2 ** 20)) + END }],
])('refuses a form with %s', async (_, damage) => {
  expect(await findNotRefusing(withPhoto, { headers: FORM, ...damage })).toEqual([]);
});

it.each(['%', '%E0%A4', '%ED%A0%80', '%00'])('refuses %s in every path', async (param) => {
  expect(await findNotRefusing(withParam, { param })).toEqual([]);
});

it.each(['cursor=%E0%A4%', 'cursor=MQ&cursor=Mg'])('refuses ?%s on every list', async (query) => {
  expect(await findNotRefusing(withCursor, { query })).toEqual([]);
});
