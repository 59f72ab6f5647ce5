import { mergeDuplicates } from '@humraah/backend/map/places/merge-duplicates';
import { nameAreas } from '@humraah/backend/map/places/name-areas';
import { nameGatesAndTerminals } from '@humraah/backend/map/places/name-gates';
import { describePlace } from '@humraah/backend/map/places/osm-tags';
import { readPlaces } from '@humraah/backend/map/places/read-places';
import { replacePlaces } from '@humraah/backend/map/places/replace-places';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { aUser, db, resetServer } from '../harness';

// An invented town lies along one meridian. A hundredth of a degree is about a kilometre.
const LON = 77.6;
const mapped = (lat, name, tags) => ({ ...describePlace({ name, ...tags }), lat, lon: LON });
const town = [
  mapped(12.9, 'Shanthipura', { place: 'suburb' }),
  mapped(12.901, 'Lotus Hospital', { amenity: 'hospital' }),
  mapped(12.902, '5th Cross Road', { highway: 'residential' }),
  mapped(12.903, 'Orchid Substation', { landuse: 'industrial', power: 'substation' }),
  mapped(12.904, 'Orchid Towers', { landuse: 'construction' }),
  mapped(12.905, 'Gate 2', { barrier: 'gate' }),
  mapped(12.98, 'Old Fort Road', { highway: 'primary' }),
  mapped(13, 'Old Fort Road', { highway: 'primary' }),
  mapped(13, 'Lotus Hospital', { highway: 'bus_stop' }),
  mapped(13.001, 'Lotus Hospital', { amenity: 'hospital', 'addr:postcode': '560099' }),
  mapped(13.005, 'Devagiri Nagara', { place: 'suburb' }),
  mapped(13.008, '5th Cross Road', { highway: 'residential' }),
  mapped(13.05, 'Orchid Tech Park', { landuse: 'commercial' }),
  mapped(13.053, undefined, { barrier: 'gate', ref: '2' }),
  mapped(13.07, 'Tulsi Kuteer Nivas', { building: 'house' }),
  mapped(13.1, 'Hosakere', { railway: 'station', 'railway:ref': 'HSKR' }),
  mapped(13.2, 'Nandi International Airport', { iata: 'NND' }),
  mapped(13.21, 'Terminal 2', { aeroway: 'terminal' }),
  mapped(16, 'Lotus', { place: 'town' }),
  mapped(12.7, 'Kamala Nagar', { place: 'suburb' }),
  mapped(12.701, 'Care24', { amenity: 'hospital' }),
  mapped(12.702, 'Vani Talkies', { amenity: 'cinema' }),
  mapped(12.703, 'Rani Chennamma Road', { highway: 'secondary' }),
  mapped(12.704, 'Neem Corner', { highway: 'bus_stop' }),
  mapped(12.705, '7th Main Road', { highway: 'residential' }),
  mapped(12.8, 'Halasina Thota', { place: 'neighbourhood' }),
  mapped(12.96, 'Ratnapuri Hospital', { amenity: 'hospital' }),
  mapped(25, 'Ambika Junction', { railway: 'station', 'railway:ref': 'VAN' }),
  mapped(12.969, 'Vanitha Stores', { shop: 'clothes' }),
  mapped(14, 'Ratnapuri', { place: 'city', population: '900000' }),
  // These are all nearer to the rider than the 7th Main Road of Kamala Nagar.
  ...Array.from({ length: 60 }, (_, idx) =>
    mapped(
      12.94 + idx / 2000,
      `7th ${String.fromCharCode(65 + (idx % 20))} Main${['', ' Road', ' Main Road'][idx % 3]}`,
      { highway: 'tertiary' },
    ),
  ),
];

beforeAll(async () => {
  await resetServer();
  await replacePlaces(db, nameAreas(nameGatesAndTerminals(mergeDuplicates(town))));
});
afterAll(async () => replacePlaces(db, await readPlaces()));

async function findFirst(q: string) {
  const rider = await aUser();
  return (await rider.searchPlaces({ q, lat: 12.97, lon: LON })).items[0];
}

it.each([
  ['its road', 'lotus hospital old fort road'],
  ['its road, called a main road', 'lotus hospital old fort main road'],
  ['its locality, spelt another way', 'Lotus Hospitals, Devgirinagar'],
  ['its locality with a typo', 'Lotus Hospital, Devagini Nagar'],
  ['its PIN code', 'Lotus Hospital, 2nd Floor, 560099'],
  ['its road in Hindi', 'लोटस अस्पताल ओल्ड फोर्ट रोड'],
  ['its locality in Kannada', 'ಲೋಟಸ್ ಆಸ್ಪತ್ರೆ ದೇವಗಿರಿ ನಗರ'],
  ['the end of a long address', `Lotus Hospital, ${'some lane, '.repeat(20)}Devagiri Nagar`],
])('tells a place from its namesakes by %s', async (_how, q) => {
  expect(await findFirst(q)).toMatchObject({
    label: 'Lotus Hospital',
    lat: 13.001,
    isApproximate: false,
  });
});

it('chooses the numbered street that is in the typed locality', async () => {
  expect(await findFirst('#14, 5th Cross, Devagiri Nagar')).toMatchObject({ lat: 13.008 });
});

it('finds a numbered street although dozens of its namesakes are nearer', async () => {
  expect(await findFirst('#14, 7th Main, Kamala Nagar')).toMatchObject({ lat: 12.705 });
});

it('places an address on the stretch of a road that is in its locality', async () => {
  expect(await findFirst('14, Old Fort Road, Devagiri Nagar')).toMatchObject({
    label: 'Old Fort Road',
    lat: 13,
  });
});

it.each([
  ['street', '14, Old Fort Road'],
  ['area', 'Jasmine Villa, Shanthipura'],
  ['area', 'Jasmine Villa, 560099'],
  ['area', '560099'],
])('says when only the %s of an address was found', async (category, q) => {
  expect(await findFirst(q)).toMatchObject({ category, isApproximate: true });
});

it('says when only a bus stop near an address was found', async () => {
  expect(await findFirst('Jasmine Villa, Neem Corner')).toMatchObject({
    label: 'Neem Corner Bus Stop',
    isApproximate: true,
  });
});

it.each([
  ['42, Tulsi Kuteer Nivas, Shanthipura', 'Shanthipura'],
  ['tulsi kuteer nivas shanthipura', 'Shanthipura'],
  ['Tulsi Kuteer Nivas, Halasina Thota', 'Halasina Thota'],
  ['Vani Talkies Devagiri Nagar', 'Devagiri Nagara'],
])('prefers the locality in %j to a namesake of the house somewhere else', async (q, label) => {
  expect(await findFirst(q)).toMatchObject({ label, isApproximate: true });
});

it('prefers a far city to a place nearby that is only named after it', async () => {
  expect(await findFirst('Jasmine Hospital Ratnapuri')).toMatchObject({
    label: 'Ratnapuri',
    isApproximate: true,
  });
});

it('does not take an unknown code for a word with the same consonants', async () => {
  expect(await findFirst('SNTPR')).toBeUndefined();
});

it('takes a locality that is typed by itself as the place', async () => {
  expect(await findFirst('शांतिपुरा')).toMatchObject({ label: 'Shanthipura', isApproximate: false });
});

it.each([
  ['a terminal', 'nandi airport terminal 2', 13.21],
  ['a terminal by its short name', 'airport T2', 13.21],
  ['a numbered gate', 'orchid tech park gate 2', 13.053],
  ['the grounds of a gate that is not mapped', 'orchid tech park gate 5', 13.05],
  ['a terminal by its arrivals', 'airport terminal 2 arrivals', 13.21],
  ['a name with a number in it', 'Care 24 Hospital', 12.701],
  ['a name with a silent letter in Kannada', 'ವಾಣಿ ಟಾಕೀಸ್', 12.702],
  ['a main road by its initials', '14, R.C. Road, Kamala Nagar', 12.703],
  ['a half-typed name that is spelt another way', 'thulasi kutir ni', 13.07],
  ['a far station by its code in capitals', 'VAN', 25],
  ['a name nearby that begins with that code', 'Van', 12.969],
  ['a station by its code', 'hskr', 13.1],
])('finds %s', async (_what, q, lat) => {
  expect(await findFirst(q)).toMatchObject({ lat });
});

it('puts a building site and a substation after the place that they are named for', async () => {
  expect(await findFirst('orchid')).toMatchObject({ label: 'Orchid Tech Park' });
});
