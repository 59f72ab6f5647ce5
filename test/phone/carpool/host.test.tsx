import { bookSeats } from '../../steps/carpool';
import { aCard } from '../../steps/money';
import {
  aUser,
  clock,
  goBack,
  inMinutes,
  koramangala,
  mandya,
  mysuru,
  northOf,
  screen,
  see,
  tap,
  type,
} from '../harness';
import {
  aDraft,
  aHostWhoOwes720,
  aRideWithAsha,
  aRunningRide,
  openAsHost,
  openOfferedRides,
  ridesOf,
} from './host-steps';
import { aRide } from './passenger-steps';

describe('offering', () => {
  it('publishes the ride as it was filled in', async () => {
    const host = await aDraft();

    await tap('Let passengers get off along the way');
    await tap('Stop at Mandya');
    await tap('Decrease Seats');
    await type('Price per seat', 'Rs. 250');
    await tap('Instant booking');
    await tap('No smoking');
    await tap('Publish ride');

    await see('Your ride');
    expect(await ridesOf(host)).toMatchObject([
      {
        stops: [{}, { label: 'Mandya' }, { label: 'Mysuru Junction Railway Station' }],
        seatsTotal: 2,
        pricePerSeatPaise: 25_000,
        instantBook: true,
        note: 'No smoking.',
      },
    ]);
  });

  it('shows what a full car leaves after commission', async () => {
    await aDraft();

    await type('Price per seat', '300');

    expect(await see('₹810')).toBeOnTheScreen();
  });

  it('names the allowed range for a price outside it', async () => {
    const host = await aDraft();

    await type('Price per seat', '5000');
    await tap('Publish ride');

    await see(/^Choose a price from ₹\d+ to ₹\d+/);
    expect(await ridesOf(host)).toEqual([]);
  });

  it('publishes a working week with its returns in one go', async () => {
    const host = await aDraft();

    await tap('Repeat');
    await tap('Add a return ride');
    await tap('Publish 10 rides');

    await see('My offered rides');
    expect(await ridesOf(host)).toHaveLength(10);
  });

  it('names the date on which a repeat would overlap another ride', async () => {
    const { host } = await aRide({ departAt: inMinutes(49 * 60) });
    await aDraft(host);

    await tap('Repeat');
    await tap('Publish 5 rides');

    expect(await see(/overlaps another of your rides on .*11 Mar/)).toBeOnTheScreen();
  });

  it('offers the way to pay when dues block publishing', async () => {
    const host = await aHostWhoOwes720();
    await aDraft(host);

    await tap('Publish ride');

    expect(await see('Pay dues')).toBeOnTheScreen();
  });

  it('asks before it drops a draft', async () => {
    await aDraft();

    await goBack();

    expect(await see('Leave without publishing?')).toBeOnTheScreen();
  });

  it('offers a ride again at the same time tomorrow', async () => {
    const { host, ride } = await aRide({ departAt: '2027-03-09T12:30:00.000Z' });
    await openAsHost('HostedRide', { host, ride });

    await tap('Offer this ride again');
    await tap('Publish ride');

    await see('Your ride is published');
    expect((await ridesOf(host))[1]).toMatchObject({
      stops: ride.stops,
      departAt: '2027-03-10T12:30:00.000Z',
    });
  });
});

describe('before the ride', () => {
  it('keeps the price, and saves the rest, when someone books during an edit', async () => {
    const { host, ride } = await aRide();
    await openAsHost('OfferRide', { host, ride });
    await type('Price per seat', '400');
    await type('Note for passengers', 'By the bank');

    await bookSeats(await aUser(), ride);
    await see('Passengers have agreed to this price, so it can’t change.');
    await tap('Save changes');

    await see('Your changes are saved');
    expect(await ridesOf(host)).toMatchObject([{ pricePerSeatPaise: 30_000, note: 'By the bank' }]);
  });

  it.each([
    ['Accept Asha', 'Asha is riding with you', 'confirmed'],
    ['Reject Asha', 'Request rejected. We’ve told Asha.', 'rejected'],
  ])('answers a request from the list: %s', async (answer, outcome, status) => {
    const { host, readBooking } = await aRideWithAsha({}, { instantBook: false });
    await openOfferedRides(host);

    await tap(answer);

    await see(outcome);
    expect(await readBooking()).toMatchObject({ status });
  });

  it('says so when the card of an accepted passenger is declined', async () => {
    const { host, ride } = await aRide({ instantBook: false });
    const imran = await aUser({ name: 'Imran Shaikh' });
    const card = await aCard(imran, 'tok_declines');
    await bookSeats(imran, ride, { paymentMethod: 'card', cardId: card.id });
    await openOfferedRides(host);

    await tap('Accept Imran');

    expect(await see('Imran’s payment failed, so no seat was booked.')).toBeOnTheScreen();
  });

  it('cancels with a reason, after saying what is refunded', async () => {
    const booked = await aRideWithAsha({ seats: 2, paymentMethod: 'wallet' });
    await openAsHost('HostedRide', booked);

    await tap('Cancel ride');
    await see('₹600 paid by wallet or card is refunded in full.');
    await tap('Car trouble');
    await tap('Yes, cancel ride');

    await see('You cancelled this ride');
    expect(await booked.asha.getRide({ id: booked.ride.id })).toMatchObject({
      cancellation: { reason: 'Car trouble' },
    });
  });

  it('pins where a passenger asks to board between the stops', async () => {
    const direct = { stops: [koramangala, mysuru], instantBook: false };
    const asked = await aRideWithAsha({ origin: mandya }, direct);
    const { lat, lon } = (await asked.readBooking()).boardingPoint;

    await openAsHost('HostedRide', asked);

    await see('Start ride');
    expect(screen.getByTestId('map').props.stops).toContainEqual({
      lat,
      lon,
      kind: 'pickup',
      isSmall: true,
    });
  });

  it('warns that starting rejects an unanswered request', async () => {
    await openAsHost('HostedRide', await aRideWithAsha({}, { instantBook: false }));

    await tap('Start ride');

    expect(await see('1 unanswered request will be rejected.')).toBeOnTheScreen();
  });
});

describe('on the road', () => {
  it('starts from the list, and says who boards next', async () => {
    const { host } = await aRideWithAsha({ origin: mandya });
    await openOfferedRides(host);

    await tap('Start ride');
    await tap('Yes, start');

    expect(await see('Go to Asha')).toBeOnTheScreen();
  });

  it('marks a passenger’s cash as received', async () => {
    const { readBooking } = await aRunningRide();

    await tap('Asha · collect ₹300');
    await tap('Cash received');

    await see('Received');
    expect((await readBooking()).payments).toMatchObject([{ method: 'cash', status: 'succeeded' }]);
  });

  it('marks a passenger’s UPI as received', async () => {
    const { readBooking } = await aRunningRide({ paymentMethod: 'upi' });

    await tap('Asha · collect ₹300');
    await tap('UPI received');

    await see('Received');
    expect((await readBooking()).payments).toMatchObject([{ method: 'upi', status: 'succeeded' }]);
  });

  it('refunds a passenger who was not picked up', async () => {
    const { asha } = await aRunningRide({ paymentMethod: 'wallet' });

    await tap('Asha · paid');
    await tap('Not picked up');
    await tap('Yes, not picked up');

    await see('Refunded');
    expect(await asha.getMe()).toMatchObject({ walletBalancePaise: 100_000 });
  });

  it('draws a completed ride as it was driven, not as it was planned', async () => {
    const { host, ride } = await aRide();
    await host.startRide({ id: ride.id });
    const pings = Array.from({ length: 24 }, (_, idx) => ({
      ...northOf(koramangala, idx * 60),
      tripId: ride.id,
      at: inMinutes((idx + 1) / 12),
    }));
    await clock.advance({ minutes: 2 });
    await host.sendPings({ pings });
    await host.completeRide({ id: ride.id });

    await openAsHost('HostedRide', { host, ride });

    await see(/^Route as driven/);
    const { route } = (await screen.findByTestId('map')).props;
    expect(route.at(-1).lat).toBeCloseTo(northOf(koramangala, 1380).lat, 3);
  });

  it('shows the earnings less commission once completed', async () => {
    const { host, ride } = await aRideWithAsha({ seats: 2, paymentMethod: 'wallet' });
    await host.startRide({ id: ride.id });
    await openOfferedRides(host);

    await tap('Complete ride');
    await see('Not confirmed by GPS: Asha');
    await tap('Yes, complete');

    await see('Into your wallet');
    expect(screen.getAllByText(/^−?₹\d+$/).map(({ props }) => props.children)).toEqual([
      '₹540',
      '₹600',
      '−₹60',
      '₹540',
      '₹540',
    ]);
  });
});
