import { aRideOffer, bookSeats } from '../../steps/carpool';
import { aCard } from '../../steps/money';
import { bookTaxi } from '../../steps/taxi';
import {
  aUser,
  clock,
  goBack,
  inMinutes,
  koramangala,
  launchApp,
  mandya,
  mysuru,
  openScreen,
  phone,
  relaunchApp,
  screen,
  see,
  seeNo,
  tap,
  type,
  untilIdle,
  whitefield,
} from '../harness';
import { aRide, manyRides, openRide, searchToMysuru } from './passenger-steps';

describe('searching', () => {
  it('books yesterday’s route again in four taps from Home', async () => {
    await searchToMysuru();
    await see('No rides match — try another date');
    await clock.advance({ days: 1 });
    await aRide();
    await relaunchApp();

    await tap('Carpool');
    await tap('Koramangala → Mysuru');
    await tap('Ravi Kumar');
    await tap('Book 1 seat · ₹300');

    expect(await see('Your seat is booked')).toBeOnTheScreen();
  });

  it('does not go back into the results once a seat is booked', async () => {
    await aRide();
    await searchToMysuru();
    await tap('Ravi Kumar');
    await tap('Book 1 seat · ₹300');
    await see('Your seat is booked');

    await goBack();

    expect(await see('Recent searches')).toBeOnTheScreen();
  });

  it('finds the way back when the places are swapped', async () => {
    await aRide({ stops: [mysuru, koramangala] });
    await searchToMysuru();

    await tap('Swap the two places');

    expect(await see('Ravi Kumar')).toBeOnTheScreen();
  });

  it('searches the day chosen on the phone’s calendar', async () => {
    phone.pickedTime = new Date(inMinutes(20 * 24 * 60));
    await aRide({ departAt: phone.pickedTime.toISOString() });
    await searchToMysuru();

    await tap('Choose a date');

    expect(await see('Ravi Kumar')).toBeOnTheScreen();
  });

  it('searches from a typed origin when location is denied', async () => {
    phone.permissions.location = 'denied';
    await aRide();
    await launchApp({ signedInAs: await aUser() });
    await openScreen('Tabs', { screen: 'Carpool', params: { destination: mysuru } });

    await tap('Leaving from');
    await type('Search for a place', 'koramangala');
    await tap('Koramangala');

    expect(await see('Ravi Kumar')).toBeOnTheScreen();
  });

  it('loads the rides beyond the first page', async () => {
    await manyRides(21);

    // Nothing has a height here, so the list is at its end at once.
    await searchToMysuru();

    expect(await see('21 rides')).toBeOnTheScreen();
  });

  it('keeps an alert on the tab until it is removed', async () => {
    await searchToMysuru();
    await tap('Tell me when one appears');
    await see('Alert is on');
    await goBack();

    await tap('Remove the alert for Koramangala → Mysuru');

    await seeNo('Your alerts');
    expect(screen.getByText('Recent searches')).toBeOnTheScreen();
  });

  it('offers a taxi big enough for everyone when no ride matches', async () => {
    await searchToMysuru(5);

    await tap(/^Book a taxi · ₹/);

    expect(await see(/^Book SUV · ₹/)).toBeOnTheScreen();
  });
});

describe('seats in place of a taxi', () => {
  const stops = [koramangala, whitefield];

  it('opens the best seat from a taxi quote in one tap', async () => {
    await aRide({ stops, pricePerSeatPaise: 7000 });
    const rider = await aUser();
    await rider.savePlace({ kind: 'work', place: whitefield });
    await launchApp({ signedInAs: rider });
    await see(/Koramangala/);
    await tap('Work');

    await tap(/^Carpool ₹70, leaves 9:2\d am, save ₹\d+$/);

    expect(await see('Book 1 seat · ₹70')).toBeOnTheScreen();
  });

  it('lists the seats that pass soon when no driver is found', async () => {
    await aRide({ stops, pricePerSeatPaise: 7000 });
    const rider = await aUser();
    const trip = await bookTaxi(rider, { stops });
    await clock.advance({ minutes: 6 });
    await launchApp({ signedInAs: rider });

    await openScreen('TaxiTrip', { tripId: trip.id });

    expect(await see(/^Carpool ₹70, leaves/)).toBeOnTheScreen();
  });
});

describe('a ride opened from a link', () => {
  it('takes the journey and seats of the alert that it fits', async () => {
    const passenger = await aUser();
    await passenger.addRideAlert({
      origin: mandya,
      destination: mysuru,
      date: '2027-03-09',
      seats: 2,
    });
    const { ride } = await aRide();

    await openRide(ride, passenger);

    await see('Book 2 seats · ₹600');
    expect(screen.getByLabelText('Pickup: Mandya')).toBeOnTheScreen();
  });

  it('books to the stop that the passenger chooses', async () => {
    const { host, ride } = await aRide();
    await openRide(ride);

    await tap('Change drop-off');
    await tap('Mandya');
    await see('It goes on to Mysuru.');
    await tap('Book 1 seat · ₹300');

    await see('Your seat is booked');
    expect((await host.listRideBookings({ id: ride.id })).items).toMatchObject([
      { dropStop: mandya },
    ]);
  });

  it('says that it is full', async () => {
    const { ride } = await aRide();
    await bookSeats(await aUser(), ride, { seats: 3 });

    await openRide(ride);

    expect(await see('This ride is full.')).toBeOnTheScreen();
  });

  it('says that it has gone when it was cancelled while on screen', async () => {
    const { host, ride } = await aRide();
    await openRide(ride);
    await see('Book 1 seat · ₹300');
    await host.cancelRide({ id: ride.id });

    await phone.goOffline();
    await phone.goOnline();

    expect(await see('This ride is no longer available')).toBeOnTheScreen();
  });

  it('asks for a verified ID when the host requires one', async () => {
    const { ride } = await aRide({ verifiedOnly: true });

    await openRide(ride);

    expect(await see('Verify your ID')).toBeOnTheScreen();
  });

  it('leads to the booking that the passenger already has', async () => {
    const { ride } = await aRide();
    const passenger = await aUser();
    await bookSeats(passenger, ride);
    await openRide(ride, passenger);

    await tap('View your booking');

    expect(await see('Your seat is booked')).toBeOnTheScreen();
  });

  it('never books at a price that the passenger has not seen', async () => {
    const { host, ride } = await aRide();
    await openRide(ride);
    await see('Book 1 seat · ₹300');
    await untilIdle();
    await host.changeRide({
      id: ride.id,
      ...aRideOffer(host, { departAt: ride.departAt, pricePerSeatPaise: 35_000 }),
    });

    await tap('Book 1 seat · ₹300');

    await see('The host changed the price from ₹300 to ₹350 per seat.');
    expect((await host.listRideBookings({ id: ride.id })).items).toEqual([]);
  });

  it('never books for a time that the passenger has not seen', async () => {
    const { host, ride } = await aRide();
    await openRide(ride);
    await see('Book 1 seat · ₹300');
    await untilIdle();
    await host.changeRide({ id: ride.id, ...aRideOffer(host, { departAt: inMinutes(90) }) });

    await tap('Book 1 seat · ₹300');

    await see(/^The host has changed this ride’s time/);
    expect((await host.listRideBookings({ id: ride.id })).items).toEqual([]);
  });

  it('holds the seat while the bank has not answered', async () => {
    const { ride } = await aRide();
    const passenger = await aUser();
    const card = await aCard(passenger, 'tok_needs_bank');
    await passenger.setDefaultPayment({ paymentMethod: 'card', cardId: card.id });
    await openRide(ride, passenger);
    await see(/3220/);

    await tap('Book 1 seat · ₹300');

    expect(await see(/^Held for you · /)).toBeOnTheScreen();
  });
});
