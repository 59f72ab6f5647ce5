import { expect, it } from 'vitest';
import { addStationCodes } from './add-station-codes';

const atHowrah = (label, kind, category?) => ({
  label,
  kind,
  category,
  lat: 22.583,
  lon: 88.342,
  otherNames: [],
  importance: 0.55,
});

it('gives a main station its code', () => {
  expect(addStationCodes([atHowrah('Howrah Junction Railway Station', 'station')])).toMatchObject([
    { otherNames: ['HWH'] },
  ]);
});

it('gives no code to the metro station beside it', () => {
  const places = [atHowrah('Howrah Metro Station', 'station', 'metro')];

  expect(addStationCodes(places)).toEqual(places);
});

it('adds a main station that is missing from a town of the extract', () => {
  expect(addStationCodes([atHowrah('Howrah', 'city')])).toContainEqual(
    expect.objectContaining({ label: 'Howrah Railway Station', otherNames: ['HWH'] }),
  );
});
