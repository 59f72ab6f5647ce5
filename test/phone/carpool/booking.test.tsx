import { bookSeats } from '../../steps/carpool';
import {
  aUser,
  aVerifier,
  clock,
  inMinutes,
  koramangala,
  mandya,
  mysuru,
  see,
  tap,
} from '../harness';
import { anOpenBooking, aRide, manyRides } from './passenger-steps';

describe('a booking', () => {
  it('turns from a request into a seat when the host accepts', async () => {
    const { host, booking } = await anOpenBooking({}, { instantBook: false });
    await see(/left to answer$/);

    await host.acceptBooking({ id: booking.id });

    expect(await see('Your seat is booked')).toBeOnTheScreen();
  });

  it('offers another matching ride when the host declines', async () => {
    await aRide({ pricePerSeatPaise: 28_000 }, 'Deepa Shetty');
    const { host, booking } = await anOpenBooking({ seats: 2 }, { instantBook: false });

    await host.rejectBooking({ id: booking.id });
    await tap('Deepa Shetty');

    expect(await see('Book 2 seats · ₹560')).toBeOnTheScreen();
  });

  it('offers a taxi for the same time when the host cancels', async () => {
    const { host, ride } = await anOpenBooking({}, { departAt: inMinutes(180) });

    await host.cancelRide({ id: ride.id });
    await tap(/^Book a taxi · ₹/);

    expect(await see(/^Schedule Mini · ₹/)).toBeOnTheScreen();
  });

  it('is refunded when the passenger cancels', async () => {
    await anOpenBooking({ paymentMethod: 'wallet' });

    await tap('Cancel booking');
    await tap('Yes, cancel');

    expect(await see('₹300 has been refunded to your wallet.')).toBeOnTheScreen();
  });

  it('counts down to the passenger’s own boarding point once the car has set off', async () => {
    const { host, ride } = await anOpenBooking({ origin: mandya });

    await host.startRide({ id: ride.id });
    await host.sendPings({
      pings: [{ ...koramangala, tripId: ride.id, heading: null, at: clock.now().toISOString() }],
    });

    expect(await see(/^Arriving in \d h/)).toBeOnTheScreen();
  });

  it('leads with the booked time when the host starts early', async () => {
    const { host, ride } = await anOpenBooking();

    await host.startRide({ id: ride.id });

    expect(await see('Booked for 9:20 am')).toBeOnTheScreen();
  });

  it('says that a host who has not started is late, and offers a taxi', async () => {
    await anOpenBooking();

    await clock.advance({ minutes: 110 });

    await see('Ravi Kumar is late');
    expect(await see(/^Book a taxi · ₹/)).toBeOnTheScreen();
  });

  it('searches for the return from its receipt', async () => {
    await aRide({ stops: [mysuru, koramangala] }, 'Deepa Shetty');
    const { host, ride } = await anOpenBooking({ paymentMethod: 'wallet' });
    await host.startRide({ id: ride.id });
    await host.completeRide({ id: ride.id });

    await tap('Book return');

    expect(await see('Deepa Shetty')).toBeOnTheScreen();
  });
});

describe('a booking that ends early', () => {
  it('says that the request expired', async () => {
    await anOpenBooking({}, { instantBook: false });

    await clock.advance({ minutes: 21 });

    expect(await see('Ravi Kumar didn’t answer in time.')).toBeOnTheScreen();
  });

  it('says that others took the seats', async () => {
    const { host, ride } = await anOpenBooking({}, { instantBook: false });
    const rivals = await bookSeats(await aUser(), ride, { seats: 3 });

    await host.acceptBooking({ id: rivals.id });

    expect(await see('The seats were taken')).toBeOnTheScreen();
  });

  it('says that the ride never started', async () => {
    await anOpenBooking();

    await clock.advance({ minutes: 141 });

    expect(await see('Ravi Kumar never started this ride.')).toBeOnTheScreen();
  });

  it('says that the host went on without the passenger', async () => {
    const { host, ride, booking } = await anOpenBooking();
    await host.startRide({ id: ride.id });

    await host.markNotPickedUp({ id: booking.id });

    expect(await see('Ravi Kumar marked that you did not board.')).toBeOnTheScreen();
  });

  it('says that Humraah cancelled the ride of a suspended host', async () => {
    const { ride } = await anOpenBooking();
    const verifier = await aVerifier();

    await verifier.suspendUser({ id: ride.hostId, reason: 'Unsafe driving' });

    expect(await see('Humraah cancelled this ride.')).toBeOnTheScreen();
  });

  it('says that a card was refunded', async () => {
    const { host, ride } = await anOpenBooking({ paymentMethod: 'card' });

    await host.cancelRide({ id: ride.id });

    expect(await see('₹300 has been refunded to your card.')).toBeOnTheScreen();
  });

  it('says that the host owes back the cash that they took', async () => {
    const { host, ride, booking } = await anOpenBooking();
    await host.startRide({ id: ride.id });
    const { payments } = await host.getBooking({ id: booking.id });
    await host.markReceived({ id: payments[0].id });

    await host.cancelRide({ id: ride.id });

    expect(await see('Ravi Kumar has to return ₹300 to you.')).toBeOnTheScreen();
  });

  it('offers the ride nearest in time, however many leave before it', async () => {
    await manyRides(21);
    await aRide({ departAt: inMinutes(490) }, 'Deepa Shetty');
    const { host, ride } = await anOpenBooking({}, { departAt: inMinutes(480) });

    await host.cancelRide({ id: ride.id });

    expect(await see('Deepa Shetty')).toBeOnTheScreen();
  });
});
