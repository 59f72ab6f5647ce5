import { bookSeats, offerRide } from '../../steps/carpool';
import { acceptTrip, bookTaxi, goOnline } from '../../steps/taxi';
import { anApprovedUser, aUser, inMinutes } from '../harness';

export async function aRequestedTrip() {
  const rider = await aUser({ name: 'Asha Rao' });
  const driver = await anApprovedUser({ name: 'Ravi Kumar' });
  await goOnline(driver);
  return { rider, driver, trip: await bookTaxi(rider) };
}

export async function anAssignedTrip() {
  const taxi = await aRequestedTrip();
  await acceptTrip(taxi.driver, taxi.trip);
  return taxi;
}

export async function aScheduledTrip() {
  const rider = await aUser();
  return { rider, trip: await bookTaxi(rider, { scheduledAt: inMinutes(120) }) };
}

export function linkTo(trip: { id: string }) {
  return `humraah://trip/taxi/${trip.id}`;
}

export async function aBookedSeat() {
  const [host, passenger] = [await anApprovedUser(), await aUser({ name: 'Asha Rao' })];
  const ride = await offerRide(host, { departAt: inMinutes(120) });
  return { host, passenger, ride, booking: await bookSeats(passenger, ride) };
}
