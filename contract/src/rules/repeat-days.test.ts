import { expect, it } from 'vitest';
import { istMoment } from './ist';
import { listRepeatDays } from './repeat-days';

const wednesday = '2027-03-10';

it('counts the weeks from the first departure', () => {
  const mondaysAndWednesdays = { weekdays: [1, 3], weeks: 2 };

  expect(listRepeatDays(istMoment(wednesday, 9), mondaysAndWednesdays)).toEqual([0, 5, 7, 12]);
});

it('goes by the weekday in India just after midnight', () => {
  const thursdays = { weekdays: [4], weeks: 1 };

  expect(listRepeatDays(istMoment(wednesday, 0, 30), thursdays)).toEqual([1]);
});
