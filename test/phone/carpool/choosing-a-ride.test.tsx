import { formatRupees } from '@humraah/contract';

import { aRideOffer, bookSeats } from '../../steps/carpool';
import { aCard } from '../../steps/money';
import {
  aUser,
  inMinutes,
  koramangala,
  launchApp,
  mandya,
  mysuru,
  northOf,
  openScreen,
  screen,
  see,
  tap,
  untilIdle,
} from '../harness';
import { aRide, openRide, searchToMysuru, toMysuru } from './passenger-steps';

describe('search results', () => {
  it('lead from an empty day to the nearest day with rides', async () => {
    await aRide({ departAt: inMinutes(9 * 24 * 60) });
    await searchToMysuru();

    await tap('Thu 18 Mar');

    expect(await see('Ravi Kumar')).toBeOnTheScreen();
  });

  it('measure the saving against the taxi’s own quote', async () => {
    const { host, ride } = await aRide();
    const { fares } = await host.createQuote({
      stops: [koramangala, mysuru],
      scheduledAt: ride.departAt,
    });

    await searchToMysuru();

    const saving = formatRupees(fares[0].fareEstimatePaise - 30_000);
    expect(await see(`${saving} less than a taxi`)).toBeOnTheScreen();
  });

  it('mark a ride that is already booked', async () => {
    const passenger = await aUser();
    await bookSeats(passenger, (await aRide()).ride);
    await launchApp({ signedInAs: passenger });

    await openScreen('Tabs', { screen: 'Carpool', params: toMysuru });

    expect(await see('You’ve booked this ride')).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-12', /^1:\d\d am \(Sat\)$/],
    ['2027-03-13', /^Overnight ride at 1:\d\d am$/],
  ])('for %s show a Friday night ride that passes on Saturday', async (date, words) => {
    await aRide({ departAt: '2027-03-12T23:30:00+05:30' });
    await launchApp({ signedInAs: await aUser() });

    await openScreen('Tabs', { screen: 'Carpool', params: { ...toMysuru, origin: mandya, date } });

    expect(await see(words)).toBeOnTheScreen();
  });
});

describe('a ride’s screen', () => {
  it('keeps Cash chosen through a change of pickup', async () => {
    const { host, ride } = await aRide();
    const passenger = await aUser();
    const card = await aCard(passenger);
    await passenger.setDefaultPayment({ paymentMethod: 'card', cardId: card.id });
    await openRide(ride, passenger);
    await tap(/^Payment method:/);
    await tap('Cash');

    await tap('Change pickup');
    await tap('Mandya');
    await see(/^The car leaves Koramangala/);
    await tap('Book 1 seat · ₹300');

    await see('Your seat is booked');
    expect((await host.listRideBookings({ id: ride.id })).items).toMatchObject([
      { paymentMethod: 'cash' },
    ]);
  });

  it('does not offer UPI when the host has no UPI ID', async () => {
    const { host, ride } = await aRide();
    await host.updateMe({ upiId: null });
    const passenger = await aUser();
    await passenger.setDefaultPayment({ paymentMethod: 'upi' });
    await openRide(ride, passenger);

    await tap(/^Payment method:/);

    await see('Add a card');
    expect(screen.queryByText('UPI')).toBeNull();
  });

  it('asks before booking to a stop that the host has moved', async () => {
    const { host, ride } = await aRide();
    await openRide(ride);
    await see('Book 1 seat · ₹300');
    await untilIdle();
    const stops = [koramangala, mandya, northOf(mysuru, 1800)];
    await host.changeRide({ id: ride.id, ...aRideOffer(host, { departAt: ride.departAt, stops }) });

    await tap('Book 1 seat · ₹300');
    await screen.findAllByText('Get off 1.8 km from your destination');
    await tap('Go ahead · ₹300');

    expect(await see('Your seat is booked')).toBeOnTheScreen();
  });
});
