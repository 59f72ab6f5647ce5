import { expect, it } from 'vitest';
import { describePlace } from './osm-tags';

it('keeps former and local-script names', () => {
  const tags = { place: 'city', name: 'Mysuru', old_name: 'Mysore;Maisur', 'name:kn': 'ಮೈಸೂರು' };

  expect(describePlace(tags)?.otherNames).toEqual(['Mysore', 'Maisur', 'ಮೈಸೂರು']);
});

it('labels a place in English where the map has both', () => {
  const tags = { place: 'town', name: 'ಮಂಡ್ಯ', 'name:en': 'Mandya' };

  expect(describePlace(tags)).toMatchObject({ label: 'Mandya', otherNames: ['ಮಂಡ್ಯ'] });
});

it.each([
  [{ name: 'Trinity', railway: 'station', station: 'subway' }, 'Trinity Metro Station'],
  [{ name: 'Whitefield', railway: 'station' }, 'Whitefield Railway Station'],
  [{ name: 'Hebbal Station', railway: 'station' }, 'Hebbal Station'],
  [{ name: 'Domlur', highway: 'bus_stop' }, 'Domlur Bus Stop'],
])('labels %o as %s', (tags, label) => {
  expect(describePlace(tags)?.label).toBe(label);
});

it('gives a city of ten million the highest importance', () => {
  expect(
    describePlace({ place: 'city', name: 'Delhi', population: '1,10,00,000' })?.importance,
  ).toBe(1);
});

it('does not take a road’s number for a name', () => {
  expect(describePlace({ highway: 'trunk', name: 'Hosur Road', ref: 'NH44' })?.otherNames).toEqual(
    [],
  );
});

it.each([
  [{ amenity: 'hospital' }, 'hospital'],
  [{ railway: 'station', station: 'subway' }, 'metro'],
  [{ amenity: 'cafe', building: 'yes' }, 'food'],
])('gives %o the category %s', (tags, category) => {
  expect(describePlace({ name: 'Trinity', ...tags })?.category).toBe(category);
});

it('removes control characters from a name', () => {
  expect(describePlace({ shop: 'mall', name: 'Orion\0\nMall' })?.label).toBe('Orion Mall');
});

it.each([
  ['has no name', { amenity: 'cafe' }],
  ['is named by a number alone', { building: 'yes', name: '42' }],
  ['nobody rides to', { power: 'line', name: 'Hoodi to Kolar' }],
])('leaves out what %s', (_reason, tags) => {
  expect(describePlace(tags)).toBeUndefined();
});
