import { findClash } from './find-clash';

const now = new Date('2027-03-09T08:00:00+05:30');
const inMinutes = (minutes) => new Date(now.getTime() + minutes * 60_000).toISOString();
const aTrip = (details) => ({
  role: 'rider',
  isLive: false,
  startsAt: inMinutes(30),
  durationS: 3600,
  ...details,
});
const forNow = (minutes) => ({ scheduledAt: null, durationS: minutes * 60 });
const forLater = { scheduledAt: inMinutes(40), durationS: 600 };

it.each([
  ['a taxi that is due before this trip ends', forNow(80), aTrip()],
  ['a seat that leaves before this trip ends', forNow(80), aTrip({ role: 'passenger' })],
  [
    'a live taxi that ends after this pickup',
    forLater,
    aTrip({ isLive: true, startsAt: inMinutes(0) }),
  ],
])('finds %s', (_, quote, trip) => {
  expect(findClash(quote, [trip], now)).toBe(trip);
});

it.each([
  ['a taxi that is due after this trip ends', forNow(20), aTrip()],
  ['an overlap that the server will refuse', forLater, aTrip()],
])('passes over %s', (_, quote, trip) => {
  expect(findClash(quote, [trip], now)).toBeUndefined();
});
