import { expect, it } from 'vitest';
import { findPastedPosition, replaceLinksWithNames } from './pasted-position';

it.each([
  '12.9352, 77.6245',
  '12.9352 77.6245',
  '(12.9352,77.6245)',
  '77.6245, 12.9352',
  '१२.९३५२, ७७.६२४५',
  '12.9352° N, 77.6245° E',
  '12°56\'06.7"N 77°37\'28.2"E',
  '12°56’06.7”N 77°37’28.2”E',
  '77.6245E 12.9352N',
  'N 12.9352 E 77.6245',
  'Lat: 12.9352, Long: 77.6245',
  'Latitude - 12.9352 | Longitude - 77.6245',
  '{"lng": 77.6245, "lat": 12.9352}',
  '+12.9352, +77.6245',
  '12.9352 / 77.6245',
  '12º56′06.7″N 77º37′28.2″E',
  'https://maps.google.com/?q=12.9352, 77.6245',
  'https://maps.google.com/?q=Home@12.9352,77.6245',
  'https://www.google.com/maps/dir//12.9352,77.6245?entry=ttu',
  'https://www.google.com/maps/dir/A/B/@12.9,77.6,12z/data=!1m5!2m2!1d77.5!2d13.1!1m5!2m2!1d77.6245!2d12.9352!3e0',
  'https://www.openstreetmap.org/directions?route=12.1%2C77.1%3B12.9352%2C77.6245#map=12/12.5/77.4',
  'https://www.openstreetmap.org/search?lat=12.9352&lon=77.6245#map=12/12.5/77.4',
  'https://www.waze.com/live-map/directions?to=ll.12.9352%2C77.6245',
  'https://www.bing.com/maps?cp=12.9352~77.6245&lvl=16',
  'https://mappls.com/location/12.9352,77.6245',
  'google.com/maps/place/12.9352,77.6245',
  'google.co.in/maps/@12.9352,77.6245,15z',
  'openstreetmap.org/#map=17/12.9352/77.6245',
  'I am at 12.9352, 77.6245 near the gate',
  'https://www.google.com/maps?q=12.9352,77.6245',
  'My location: maps.google.com/?q=12.9352%2C77.6245&z=17',
  'https://www.google.com/maps/search/?api=1&query=12.9352%2C+77.6245',
  'https://www.google.com/maps/@12.9352,77.6245,15z',
  'https://www.google.com/maps/place/Cafe/@12.9,77.6,13z/data=!4m6!8m2!3d12.9352!4d77.6245',
  'https://www.google.com/maps/dir/12.97,77.59/12.9352,77.6245/@12.95,77.6,13z',
  'https://maps.apple.com/?ll=12.9352,77.6245&q=100%',
  'https://www.openstreetmap.org/?mlat=12.9352&mlon=77.6245#map=12/12.9/77.6',
  'https://www.openstreetmap.org/#map=17/12.9352/77.6245',
  'geo:12.9352,77.6245;u=35',
  'geo:0,0?q=12.9352,77.6245(Home)',
])('reads the position in %s', (text) => {
  expect(findPastedPosition(text)).toEqual({
    lat: expect.closeTo(12.9352, 4),
    lon: expect.closeTo(77.6245, 4),
  });
});

it.each([
  '12, 77',
  '4, 5th Cross',
  'Shops 10.30, 11.30, MG Road',
  '112.9352, 277.6245',
  'https://maps.app.goo.gl/AbC123',
  'https://www.google.com/maps/dir/Hebbal/Domlur/@12.99,77.6,13z',
  'geo:0,0?q=Koramangala',
  'geo:0.0,0.0?q=Koramangala',
  '12°76\'06"N 77°37\'28"E',
  '12°56\'06"N 77°37\'88"E',
  'https://www.openstreetmap.org/search?query=Hebbal#map=12/12.5/77.4',
  'https://www.google.com/maps/dir/Hebbal//@13,77.6,12z/data=!1m5!2m2!1d77.59!2d13.03!1m0!3e0',
])('finds no position in %s', (text) => {
  expect(findPastedPosition(text)).toBeUndefined();
});

it.each([
  'https://www.google.com/maps/place/Orion+Mall/data=!4m2',
  'https://www.google.com/maps/search/?api=1&query=Orion%20Mall',
  'geo:0,0?q=Orion%00Mall',
])('reads the name in %s', (link) => {
  expect(replaceLinksWithNames(link)).toBe('Orion Mall');
});
