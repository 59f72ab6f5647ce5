import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anOfferedRide,
  aUser,
  journey,
  koramangala,
  mandya,
  mysuru,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const morningOf = (day: number) => ({ departAt: `2027-03-${day}T08:00:00+05:30` });

async function searchSaturday(origin = koramangala) {
  return (await aUser()).searchOtherDays({ ...journey(origin, mysuru), date: '2027-03-13' });
}

describe('the nearest day with rides', () => {
  it.each([
    ['a later day', [10, 15], '2027-03-15'],
    ['an earlier day', [12, 16], '2027-03-12'],
    ['the later of two equally near days', [12, 14], '2027-03-14'],
    ['the searched day itself', [13, 14], '2027-03-13'],
  ])('can be %s', async (_which, days, nearestDate) => {
    await Promise.all(days.map((day) => anOfferedRide(morningOf(day))));

    expect(await searchSaturday()).toMatchObject({ nearestDate });
  });

  it('is never a day whose only ride is full', async () => {
    await aBookedSeat({ seats: 3, ride: morningOf(14) });

    expect(await searchSaturday()).toMatchObject({ nearestDate: null });
  });
});

describe('a ride that leaves on Friday at 23:30', () => {
  const departAt = '2027-03-12T23:30:00+05:30';

  it('is pointed to on Saturday where it passes after midnight', async () => {
    const { ride } = await anOfferedRide({ departAt });

    expect((await searchSaturday(mandya)).overnightRides).toMatchObject([{ id: ride.id }]);
  });

  it('is not pointed to on Saturday where it passes before midnight', async () => {
    await anOfferedRide({ departAt });

    expect((await searchSaturday()).overnightRides).toEqual([]);
  });
});
