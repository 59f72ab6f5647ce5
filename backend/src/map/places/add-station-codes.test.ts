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

it('invents no station that the extract lacks', () => {
  const places = [atHowrah('Howrah', 'city')];

  expect(addStationCodes(places)).toEqual(places);
});
