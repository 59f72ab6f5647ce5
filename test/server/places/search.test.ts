import { starterPlaces } from '@humraah/backend/starter-map/places';
import { beforeEach, expect, it } from 'vitest';
import { aUser, koramangala, resetServer, signedOut, type TestPerson } from '../harness';

const chennai = { lat: 13.08, lon: 80.27 };
const mangaluru = { lat: 12.87, lon: 74.85 };

let rider: TestPerson;

beforeEach(async () => {
  await resetServer();
  rider = await aUser();
});

async function labelsFor(q: string, { lat, lon }: typeof chennai = koramangala) {
  return (await rider.searchPlaces({ q, lat, lon })).items.map(({ label }) => label);
}

it.each([
  ['its name', 'Bengaluru', 'Bengaluru'],
  ['its former name', 'Bangalore', 'Bengaluru'],
  ['its first letters', 'kora', 'Koramangala'],
  ['a later word', 'airport', 'Kempegowda International Airport'],
  ['some of its words', 'kempegowda airport', 'Kempegowda International Airport'],
  ['its name with a space added', 'White Field', 'Whitefield'],
  ['its name as two words', 'Indira Nagar', 'Indiranagar'],
  ['its name as one word', 'Indiranagar', 'Indiranagar'],
  ['its initials', 'MG Road', 'MG Road'],
  ['its initials with dots', 'M.G. Road', 'MG Road'],
  ['a name with a letter missing', 'banglore', 'Bengaluru'],
  ['a name with letters swapped', 'dehli', 'Delhi'],
  ['a short name with a wrong letter', 'pume', 'Pune'],
  ['a name with a typo in each word', 'indra nagr', 'Indiranagar'],
  ['a name with a typo and no space', 'elctroniccity', 'Electronic City'],
  ['its Hindi name', 'कोरमंगला', 'Koramangala'],
  ['its Kannada name', 'ಮೈಸೂರು', 'Mysuru'],
  ['its English name in Hindi letters', 'विक्टोरिया अस्पताल', 'Victoria Hospital'],
  ['its kind in Kannada', 'ಏರ್\u200cಪೋರ್ಟ್', 'Kempegowda International Airport'],
  ['the words beside a short link', 'Orion Mall https://maps.app.goo.gl/AbC123', 'Orion Mall'],
  ['a word and its locality', 'hospital koramangala', "St John's Hospital"],
  ['its locality and a word', 'bellandur hospital', 'Sakra World Hospital'],
  ['its postal address', 'MG Rd, Bangalore, Karnataka 560001, India', 'MG Road'],
  ['an address that the map lacks', '42, Rose Villa, Koramangala', 'Koramangala'],
])('finds a place first by %s', async (_how, q, label) => {
  expect((await labelsFor(q))[0]).toBe(label);
});

it('finds every place first by its own label', async () => {
  const labels = starterPlaces.map(({ label }) => label);

  const firsts = await Promise.all(labels.map(async (label) => (await labelsFor(label))[0]));

  expect(firsts).toEqual(labels);
});

it('puts the nearer of two equal matches first', async () => {
  expect((await labelsFor('airport', chennai))[0]).toBe('Chennai International Airport');
});

it('ranks from the busiest part of the map when the phone has no position', async () => {
  const { items } = await rider.searchPlaces({ q: 'airport' });

  expect(items[0]?.label).toBe('Kempegowda International Airport');
});

it('does not take "banglore" for Mangalore, even there', async () => {
  expect((await labelsFor('banglore', mangaluru))[0]).toBe('Bengaluru');
});

it('gives a result its position, locality, city and category', async () => {
  const { items } = await rider.searchPlaces({ q: 'Indiranagar Metro' });

  expect(items[0]).toEqual({
    label: 'Indiranagar Metro Station',
    area: 'Indiranagar, Bengaluru',
    lat: 12.978,
    lon: 77.639,
    category: 'metro',
    isApproximate: false,
  });
});

it('gives the very point of a pasted link, named after what is there', async () => {
  const { items } = await rider.searchPlaces({ q: 'https://maps.google.com/?q=12.9352,77.6245' });

  expect(items).toMatchObject([{ label: 'Koramangala', lat: 12.9352, lon: 77.6245 }]);
});

it.each(['a', 'क', '㌖', '1'])('answers a search of a thousand %j', async (letter) => {
  expect(await labelsFor(letter.repeat(1000))).toEqual([]);
});

it('suggests at most eight places', async () => {
  expect(await labelsFor('b')).toHaveLength(8);
});

it.each(['', '  ', '%', '_', '\\', "':* & !(", '🚕', 'zzqx', 'zq xj '.repeat(33)])(
  'finds nothing for %j',
  async (q) => {
    expect(await labelsFor(q)).toEqual([]);
  },
);

it('refuses a search from someone signed out', async () => {
  await expect(signedOut.searchPlaces({ q: 'kora' })).rejects.toMatchObject({
    status: 401,
    code: 'signed_out',
  });
});
