import { expect, it } from 'vitest';
import type { PlaceKind, SourcePlace } from './map-place';
import { nameAreas } from './name-areas';

function a(
  kind: PlaceKind,
  label: string,
  lat: number,
  more: Partial<SourcePlace> = {},
): SourcePlace {
  return { kind, label, lat, lon: 77.6, otherNames: [], importance: 0.5, ...more };
}

const settlements = [
  a('city', 'Bengaluru', 12.98, { population: 11_000_000, state: 'Karnataka' }),
  a('locality', 'Koramangala', 12.93),
  a('town', 'Anekal', 12.6, { state: 'Karnataka' }),
];

function areasOf(label: string, ...places: SourcePlace[]) {
  return nameAreas([...settlements, ...places])
    .filter((place) => place.label === label)
    .map(({ area }) => area);
}

it.each([
  ['in a locality', 12.935, 'Koramangala, Bengaluru'],
  ['in a city but in no locality', 13.1, 'Bengaluru'],
  ['in a town', 12.61, 'Anekal, Karnataka'],
  ['outside a town', 12.5, 'Near Anekal, Karnataka'],
  ['far from everything', 20, ''],
])('says where a place %s is', (_where, lat, area) => {
  expect(areasOf('Corner House', a('spot', 'Corner House', lat))).toEqual([area]);
});

it('gives a city its state', () => {
  expect(areasOf('Bengaluru')).toEqual(['Karnataka']);
});

it('does not place a locality in itself', () => {
  expect(areasOf('Koramangala')).toEqual(['Bengaluru']);
});

it('tells two branches in one locality apart by a landmark', () => {
  const branches = [a('spot', 'Corner House', 12.925), a('spot', 'Corner House', 12.94)];
  const landmarks = [a('spot', 'Wipro Park', 12.926), a('spot', 'Forum Mall', 12.941)];

  expect(areasOf('Corner House', ...branches, ...landmarks)).toEqual([
    'Near Wipro Park, Koramangala, Bengaluru',
    'Near Forum Mall, Koramangala, Bengaluru',
  ]);
});
