import { beforeEach, expect, it } from 'vitest';
import {
  aCompletedRide,
  aCompletedTrip,
  anAssignedTrip,
  aUser,
  resetServer,
  server,
} from '../harness';

beforeEach(resetServer);

it('gives a rider their taxi trip, its rating and their reports', async () => {
  const { rider, trip } = await aCompletedTrip();
  const report = await rider.reportProblem({ tripRef: trip.id, topic: 'fare', text: 'Too high' });

  const { items } = await rider.listTripDetails({ ids: [trip.id] });

  expect(items).toEqual([
    {
      id: trip.id,
      taxiTrip: await rider.getTaxiTrip({ id: trip.id }),
      ratings: [{ tripRef: trip.id, ...(await rider.getRating({ tripRef: trip.id })) }],
      reports: [report],
    },
  ]);
});

it('gives a passenger their booking with its ride', async () => {
  const { passenger, booking, ride } = await aCompletedRide();

  const { items } = await passenger.listTripDetails({ ids: [booking.id] });

  expect(items).toMatchObject([{ booking: { id: booking.id }, ride: { id: ride.id } }]);
});

it('gives a host their ride’s bookings, each with its rating', async () => {
  const { host, booking, ride } = await aCompletedRide();

  const { items } = await host.listTripDetails({ ids: [ride.id] });

  expect(items).toMatchObject([
    { rideBookings: [{ id: booking.id }], ratings: [{ tripRef: booking.id, canRate: true }] },
  ]);
});

it('tells a driver who gave a trip up nothing more about it', async () => {
  const { driver, trip } = await anAssignedTrip();
  await driver.cancelTaxiTrip({ id: trip.id });

  const { items } = await driver.listTripDetails({ ids: [trip.id] });

  expect(items).toEqual([{ id: trip.id, ratings: [], reports: [] }]);
});

it('leaves out other people’s trips', async () => {
  const [{ trip }, { booking, ride }] = [await aCompletedTrip(), await aCompletedRide()];

  const { items } = await (await aUser()).listTripDetails({ ids: [trip.id, booking.id, ride.id] });

  expect(items).toEqual([]);
});

it('compresses a trip for a phone that accepts that', async () => {
  const { rider, trip } = await aCompletedTrip();
  const headers = { Authorization: `Bearer ${rider.token}`, 'Accept-Encoding': 'gzip' };

  const reply = await fetch(`${server.url}/taxi/trips/${trip.id}`, { headers });

  expect(reply.headers.get('Content-Encoding')).toBe('gzip');
});
