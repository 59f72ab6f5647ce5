import { expect, it } from 'vitest';
import { addStarterNames } from './add-starter-names';

const aPlace = (label, kind, lat, lon, otherNames = []) => ({
  label,
  kind,
  lat,
  lon,
  otherNames,
  importance: 0.5,
});

it('gives a place the nickname that the starter map has for it', () => {
  const [place] = addStarterNames([aPlace('Electronic City', 'town', 12.844, 77.669)]);

  expect(place.otherNames).toContain('E City');
});

it('gives a station its code although the two maps spell it differently', () => {
  const [place] = addStarterNames([
    aPlace('Yesvantpur Junction Railway Station', 'station', 13.024, 77.551),
  ]);

  expect(place.otherNames).toContain('YPR');
});

it('labels a town with its present name, and keeps the former one for search', () => {
  const [place] = addStarterNames([aPlace('Closepet', 'town', 12.722, 77.282, ['Ramanagaram'])]);

  expect(place).toMatchObject({
    label: 'Ramanagara',
    otherNames: expect.arrayContaining(['Closepet']),
  });
});

it('leaves a namesake in another city alone', () => {
  const places = [aPlace('Electronic City', 'locality', 28.628, 77.375)];

  expect(addStarterNames(places)).toEqual(places);
});

it('adds a starter place that is missing from an area that the extract covers', () => {
  const shops = Array.from({ length: 20 }, (_, idx) =>
    aPlace(`Shop ${idx}`, 'spot', 12.977, 77.573),
  );

  expect(addStarterNames(shops).map(({ label }) => label)).toContain('Majestic');
});
