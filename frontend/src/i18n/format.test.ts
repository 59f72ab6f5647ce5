import {
  formatAgo,
  formatCountdown,
  formatDay,
  formatDayTime,
  formatDistance,
  formatDuration,
  formatTime,
} from './format';
import { chooseLanguage } from './language-store';

const now = new Date('2027-03-12T23:50:00+05:30');

afterEach(() => chooseLanguage(null));

it.each([
  ['2027-03-12T13:00:00Z', 'Today, 6:30\u00a0pm'],
  ['2027-03-12T06:30:00Z', 'Today, 12:00\u00a0pm'],
  ['2027-03-12T18:35:00Z', 'Tomorrow, 12:05\u00a0am'],
  ['2027-03-11T18:29:00Z', 'Yesterday, 11:59\u00a0pm'],
  ['2027-03-15T03:30:00Z', 'Mon 15 Mar, 9:00\u00a0am'],
  ['2026-12-31T03:30:00Z', 'Thu 31 Dec 2026, 9:00\u00a0am'],
])('reads %s by India’s clock as "%s"', (moment, words) => {
  expect(formatDayTime(moment, now)).toBe(words);
});

it('reads a bare date as that day in India', () => {
  expect(formatDay('2027-03-13', now)).toBe('Tomorrow');
});

it.each([
  ['02:00', 'रात\u00a02:00'],
  ['09:05', 'सुबह\u00a09:05'],
  ['12:00', 'दोपहर\u00a012:00'],
  ['18:30', 'शाम\u00a06:30'],
  ['22:00', 'रात\u00a010:00'],
])('names the part of the day for %s in Hindi', (clock, words) => {
  chooseLanguage('hi');

  expect(formatTime(`2027-03-12T${clock}:00+05:30`)).toBe(words);
});

it('names weekdays and months in Hindi', () => {
  chooseLanguage('hi');

  expect(formatDay('2027-12-04', now)).toBe('शनि 4 दिसंबर');
});

it.each([
  ['23:51', 'Just now'],
  ['23:45', '5 min ago'],
  ['22:50', 'Today, 10:50\u00a0pm'],
])('at 23:50, says that %s was "%s"', (clock, words) => {
  expect(formatAgo(`2027-03-12T${clock}:00+05:30`, now)).toBe(words);
});

it.each([
  [847, '850 m'],
  [996, '1 km'],
  [12_440, '12.4 km'],
  [345_600, '346 km'],
])('shows %d metres as "%s"', (distanceM, words) => {
  expect(formatDistance(distanceM)).toBe(words);
});

it.each([
  [10, '1 min'],
  [3590, '1 h'],
  [4800, '1 h 20 min'],
])('shows a duration of %d seconds as "%s"', (durationS, words) => {
  expect(formatDuration(durationS)).toBe(words);
});

it.each([
  [124.2, '2:05'],
  [-3, '0:00'],
  [6600, '1 h 50 min'],
])('counts %d seconds down as "%s"', (secondsLeft, words) => {
  expect(formatCountdown(secondsLeft)).toBe(words);
});
