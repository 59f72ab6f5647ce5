import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  aBookedSeat,
  aCompletedRide,
  anOfferedRide,
  aRequestedSeat,
  aRideOffer,
  aStartedRide,
  aUser,
  aVerifier,
  bookSeats,
  clock,
  koramangala,
  mandya,
  mysuru,
  northOf,
  resetServer,
  server,
} from '../harness';

beforeEach(resetServer);

function raiseCommission() {
  const { rules } = server.ctx;
  const before = rules.carpool;
  rules.carpool = { ...before, commissionPercent: 25 };
  onTestFinished(() => void (rules.carpool = before));
}

describe('seats whose times overlap', () => {
  it('are refused', async () => {
    const { passenger } = await aBookedSeat();
    const { ride } = await anOfferedRide();

    await expect(bookSeats(passenger, ride)).rejects.toMatchObject({ code: 'seats_overlap' });
  });

  it('are refused while the first is only a request', async () => {
    const { passenger } = await aRequestedSeat();
    const { ride } = await anOfferedRide();

    await expect(bookSeats(passenger, ride)).rejects.toMatchObject({ code: 'seats_overlap' });
  });

  it('are booked once when asked for at the same moment', async () => {
    const passenger = await aUser();
    const offers = await Promise.all([1, 2, 3, 4].map(() => anOfferedRide()));

    await Promise.allSettled(offers.map(({ ride }) => bookSeats(passenger, ride, { seats: 3 })));

    expect((await passenger.listTrips({ when: 'upcoming' })).items).toHaveLength(1);
  });

  it('are judged by the passenger’s own stretch, so that they can change cars', async () => {
    const { passenger } = await aBookedSeat({ destination: mandya });
    const { ride } = await anOfferedRide();

    expect(await bookSeats(passenger, ride, { origin: mandya })).toMatchObject({
      status: 'confirmed',
    });
  });
});

describe('after the commission rate changes', () => {
  it('a past ride shows the earnings that it had', async () => {
    const { host, ride } = await aCompletedRide();

    raiseCommission();

    expect((await host.getRide({ id: ride.id })).hosting).toMatchObject({ earningsPaise: 27_000 });
    expect((await host.listTrips({ when: 'past' })).items).toMatchObject([{ amountPaise: 27_000 }]);
  });

  it('a seat that was booked before pays the old rate', async () => {
    const { host, ride } = await aStartedRide({ paymentMethod: 'wallet' });
    raiseCommission();

    await host.completeRide({ id: ride.id });

    expect(await host.balancePaise()).toBe(27_000);
  });
});

describe('a request', () => {
  it('that expires is reported to the host', async () => {
    const { host } = await aRequestedSeat();

    await clock.advance({ hours: 2 });

    expect(await host.notificationKinds()).toContain('request_expired');
  });

  it('that expired can be made again', async () => {
    const { passenger, ride } = await aRequestedSeat();
    await clock.advance({ hours: 2 });

    expect(await bookSeats(passenger, ride)).toMatchObject({ status: 'requested' });
  });

  it('that the host rejected cannot be made again', async () => {
    const { host, passenger, ride, booking } = await aRequestedSeat();
    await host.rejectBooking({ id: booking.id });

    await expect(bookSeats(passenger, ride)).rejects.toMatchObject({ code: 'already_rejected' });
  });
});

it('refuses a booking whose stop has moved since the passenger saw it', async () => {
  const { host, ride } = await anOfferedRide();
  const stops = [koramangala, mandya, northOf(mysuru, 1800)];
  await host.changeRide({ id: ride.id, ...aRideOffer(host, { departAt: ride.departAt, stops }) });
  const expectedEnds = { boardingPoint: koramangala, dropStop: mysuru };

  await expect(bookSeats(await aUser(), ride, { expectedEnds })).rejects.toMatchObject({
    code: 'route_changed',
  });
});

it('says that staff cancelled the booking of a suspended passenger', async () => {
  const { passenger, booking } = await aBookedSeat();

  await (await aVerifier()).suspendUser({ id: passenger.id, reason: 'Abusive messages' });

  expect(await passenger.getBooking({ id: booking.id })).toMatchObject({
    reason: 'staff_cancelled',
  });
});
