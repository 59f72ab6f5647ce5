import { expect, it } from 'vitest';
import { addIstDays, istDate, istMoment, istParts } from './ist';

const fiveInTheMorning = new Date('2027-03-11T23:30:00Z');

it('puts 05:00 on 12 March on the 12th', () => {
  expect(istDate(fiveInTheMorning)).toBe('2027-03-12');
});

it('reads India’s wall clock', () => {
  expect(istParts(fiveInTheMorning)).toEqual({
    year: 2027,
    month: 3,
    day: 12,
    weekday: 5,
    hour: 5,
    minute: 0,
  });
});

it('finds the moment of an Indian date and time', () => {
  expect(istMoment('2027-03-12', 5, 0)).toEqual(fiveInTheMorning);
});

it('keeps the time of day across another country’s change of clocks', () => {
  expect(addIstDays(fiveInTheMorning, 7)).toEqual(istMoment('2027-03-19', 5, 0));
});
