import { bookSeats } from '../../steps/carpool';
import { offerCommuteRide } from '../../steps/commutes';
import { anApprovedUser, aUser, clock, eventually, inMinutes, see, tap, type } from '../harness';
import { aDraft, openAsHost, openOfferedRides, ridesOf } from './host-steps';

/** The rides are booked by request, and leave today, tomorrow and the day after. */
async function aSeries() {
  const host = await anApprovedUser();
  const repeat = { weekdays: [2, 3, 4], weeks: 1 };
  const ride = await offerCommuteRide(host, {
    departAt: inMinutes(180),
    instantBook: false,
    repeat,
  });
  return { host, ride };
}

async function aWeekOfRequests() {
  const { host } = await aSeries();
  const asha = await aUser({ name: 'Asha Rao' });
  for (const ride of await ridesOf(host)) await bookSeats(asha, ride);
  await openOfferedRides(host);
  return host;
}

it('publishes the recommended stops unless the host says otherwise', async () => {
  const host = await aDraft();

  await tap('Publish ride');

  await see('Your ride');
  expect((await ridesOf(host))[0].stops).toHaveLength(5);
});

it('edits this and the following rides', async () => {
  const series = await aSeries();
  await openAsHost('OfferRide', series);
  await type('Note for passengers', 'By the bank');

  await tap('Save changes');
  await tap(/This and the following 2 rides/);
  await tap('Save');

  await see('Your changes are saved');
  expect(await ridesOf(series.host)).toMatchObject(Array(3).fill({ note: 'By the bank' }));
});

it('cancels this and the following rides', async () => {
  const series = await aSeries();
  await openAsHost('HostedRide', series);

  await tap('Cancel ride');
  await tap('This and the following 2 rides');
  await tap('Yes, cancel 3 rides');

  await see('You cancelled this ride');
  expect(await ridesOf(series.host)).toEqual([]);
});

it('extends a series that is about to end with one tap', async () => {
  const { host } = await aSeries();
  await clock.advance({ hours: 4 });
  await openOfferedRides(host);

  await tap('Add 1 more week');

  expect(await see(/Your rides now run until .*18 Mar/)).toBeOnTheScreen();
});

it('accepts a week of requests but for the day that is left out', async () => {
  const host = await aWeekOfRequests();

  await tap(/^Tomorrow, \d/);
  await tap('Accept 2');

  await see('Asha is joining 2 rides');
  expect((await ridesOf(host)).map(({ seatsLeft }) => seatsLeft)).toEqual([2, 3, 2]);
});

it('marks a regular', async () => {
  const host = await aWeekOfRequests();

  await tap('Mark Asha as a regular');

  await eventually(async () => expect((await host.listRegulars()).items).toHaveLength(1));
});
