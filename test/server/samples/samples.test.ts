import { findBrokenMoneyInvariants } from '@humraah/backend/dao/money-invariants-dao';
import { addIstDays, decodePolyline, istDate, measureLine, pointAlong } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { addSamples } from '@humraah/dev-server/samples/add-samples';
import { places } from '@humraah/dev-server/samples/places';
import { describe, expect, it } from 'vitest';
import { airport, hebbal, indiranagar, koramangala, mysuru } from '../../places';
import { bookSeats, journey, offerRide } from '../../steps/carpool';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { startSampleServer } from './sample-server';

const { server, skip, inMinutes, signInAs, aPerson } = await startSampleServer();

async function findRides(person: Person, from: typeof mysuru, daysAhead: number) {
  const date = istDate(addIstDays(server.clock.now(), daysAhead));
  return (await person.searchRides({ ...journey(from, mysuru), date })).items;
}

describe('the samples', () => {
  it('give the rider past trips of both kinds', async () => {
    const { items } = await (await signInAs('rider')).listTrips({ when: 'past' });

    expect(new Set(items.map(({ kind }) => kind))).toEqual(new Set(['taxi', 'booking']));
  });

  it('give the driver demand of both kinds', async () => {
    const { items } = await (await signInAs('driver')).listDemand({ lat: 12.93, lon: 77.62 });

    expect(new Set(items.map(({ kind }) => kind))).toEqual(new Set(['no_driver', 'scheduled']));
  });

  it('put something in each staff queue', async () => {
    const counts = await (await signInAs('verifier')).getDeskCounts();

    expect(Object.values(counts)).not.toContain(0);
  });

  it('give the verifier an alert', async () => {
    const { items } = await (await signInAs('verifier')).listOpenAlerts();

    expect(items).toContainEqual(expect.objectContaining({ causes: ['sos'], takenBy: null }));
  });

  it('put free cars on the map of Home', async () => {
    const { items } = await (
      await aPerson()
    ).listNearbyCars({ lat: koramangala.lat, lon: koramangala.lon });

    expect(items.length).toBeGreaterThanOrEqual(3);
  });

  it('keep the money adding up', async () => {
    expect(await findBrokenMoneyInvariants(server.ctx.db)).toEqual([]);
  });

  it('have a seat to the airport even at midnight', async () => {
    const { items } = await (await aPerson()).suggestSeats(journey(koramangala, airport));

    expect(items).not.toEqual([]);
  });

  it('give the host a ride that can be started at once', async () => {
    const host = await signInAs('host');
    const [ride] = (await host.listOfferedRides({ when: 'upcoming' })).items;

    expect(await host.startRide(ride)).toMatchObject({ status: 'started' });
  });

  it('have hosts who were seen to carry their past passengers', async () => {
    const verdicts = await server.ctx.db.rows(
      'SELECT DISTINCT verdict FROM bookings WHERE ended_at IS NOT NULL',
    );

    expect(verdicts).toEqual([{ verdict: 'carried' }]);
  });

  it('are not added twice by a second start', async () => {
    const countRows = () =>
      server.ctx.db.one(
        `SELECT (SELECT count(*) FROM users) AS users, (SELECT count(*) FROM payments) AS payments,
           (SELECT count(*) FROM carpool_rides) AS rides`,
      );
    const before = await countRows();

    await addSamples(server.ctx);

    expect(await countRows()).toEqual(before);
  });

  it('cover the coming week again after a long skip', async () => {
    await skip({ days: 2 });

    expect(await findRides(await aPerson(), koramangala, 7)).toHaveLength(1);
  });
});

describe('a simulated driver', () => {
  it('of each class is near a quote in any city', async () => {
    const { fares } = await (
      await aPerson()
    ).createQuote({ stops: [places.delhi, places.gurugram] });

    expect(fares.map(({ nearestDriver }) => nearestDriver)).not.toContain(null);
  });

  it('bills within 5% of the quote, though the skip outlasts the trip', async () => {
    const rider = await aPerson();
    const { id } = await bookTaxi(rider, { stops: [koramangala, indiranagar, hebbal, airport] });

    await skip({ hours: 6 });

    const trip = await rider.getTaxiTrip({ id });
    expect(Number(trip.finalFarePaise) / trip.fareEstimatePaise).toBeCloseTo(1, 1);
  });

  it('adds tolls on a long trip', async () => {
    const rider = await aPerson();
    const { id } = await bookTaxi(rider, { stops: [koramangala, places.mandya] });

    await skip({ hours: 4 });

    expect((await rider.getTaxiTrip({ id })).bill?.tollsPaise).toBeGreaterThan(0);
  });

  it('takes the cash and rates the rider', async () => {
    const rider = await aPerson();
    const { id } = await bookTaxi(rider);

    await skip({ hours: 1 });

    expect((await rider.getTaxiTrip({ id })).payments).toMatchObject([{ status: 'succeeded' }]);
    expect(await rider.getMe()).toMatchObject({ ratingCount: 1 });
  });

  it('waits for the time of a scheduled pickup', async () => {
    const rider = await aPerson();
    const { id } = await bookTaxi(rider, { scheduledAt: inMinutes(45) });

    await skip({ minutes: 44 });

    expect(await rider.getTaxiTrip({ id })).toMatchObject({ status: 'arriving' });
  });

  it('answers in chat', async () => {
    const rider = await aPerson();
    const { id: tripRef } = await bookTaxi(rider, { vehicleClass: 'suv' });
    await skip({ seconds: 10 });

    await rider.emit('chat:send', { tripRef, text: 'Where are you?' });
    await skip({ seconds: 5 });

    expect((await rider.listMessages({ tripRef })).items[0].text).toMatch(/^On my way/);
  });

  it('steps aside for a person who is online as a driver', async () => {
    const driver = await aPerson({ vehicleClass: 'sedan' });
    await goOnline(driver);

    const trip = await bookTaxi(await aPerson(), { vehicleClass: 'sedan' });

    expect((await driver.getDriverState()).offer).toMatchObject({ tripId: trip.id });
  });
});

describe('a simulated', () => {
  it('host accepts a request and drives the ride', async () => {
    const passenger = await aPerson();
    const rides = await findRides(passenger, places.vidhanaSoudha, 1);
    const [onRequest] = rides.filter(({ instantBook }) => !instantBook);
    const { id } = await bookSeats(passenger, onRequest);

    await skip({ days: 2 });

    expect(await passenger.getBooking({ id })).toMatchObject({
      status: 'completed',
      verdict: 'carried',
      payments: [{ status: 'succeeded' }],
    });
  });

  it('host stops for a passenger who boards on the way', async () => {
    const passenger = await aPerson();
    const [ride] = await findRides(passenger, koramangala, 1);
    const { lat, lon } = pointAlong(measureLine(decodePolyline(ride.polyline)), 6000);
    const { id } = await bookSeats(passenger, ride, { origin: { label: 'On the way', lat, lon } });

    await skip({ days: 2 });

    expect(await passenger.getBooking({ id })).toMatchObject({ verdict: 'carried' });
  });

  it('passenger asks for a seat on a ride that a person publishes', async () => {
    const host = await aPerson({ vehicleClass: 'sedan' });
    const { id } = await offerRide(host, { departAt: inMinutes(120), instantBook: false });

    await skip({ seconds: 10 });

    expect((await host.listRideBookings({ id })).items).toMatchObject([{ status: 'requested' }]);
  });

  it('rider books a waiting driver, and gives the PIN in chat', async () => {
    const driver = await aPerson({ vehicleClass: 'mini' });
    await goOnline(driver);
    await skip({ seconds: 10 });
    const id = String((await driver.getDriverState()).offer?.tripId);
    await acceptTrip(driver, { id });
    await driver.arriveAtPickup({ id });
    await skip({ seconds: 1 });

    const [{ text }] = (await driver.listMessages({ tripRef: id })).items;

    const pin = String(/\d{4}/.exec(text));
    expect(await driver.startTaxiTrip({ id, pin })).toMatchObject({ status: 'in_progress' });
  });
});
