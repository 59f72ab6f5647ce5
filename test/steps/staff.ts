import type { Person } from '@humraah/dev-server/client/person';
import { bookSeats, offerRide } from './carpool';
import { acceptTrip, bookTaxi, completeTrip, goOnline } from './taxi';

const COMPLAINTS = [
  'Drove while on the phone.',
  'Rude when I asked for the AC.',
  'Asked for extra cash.',
];

/** Rates the driver two stars on ten trips, which flags them for review. */
export async function earnFlag(driver: Person, rider: Person) {
  for (let count = 0; count < 10; count++) {
    await goOnline(driver);
    const trip = await bookTaxi(rider);
    await acceptTrip(driver, trip);
    await completeTrip(driver, trip);
    await rider.rateTrip({ tripRef: trip.id, stars: 2, comment: COMPLAINTS[count] });
  }
  await driver.emit('driver:online', { online: false });
}

/**
 * The host carries a cash passenger, then chooses UPI for the ₹30 commission. `departAt` must be
 * within half an hour, so that the ride can start.
 */
export async function oweCommissionByUpi(host: Person, passenger: Person, departAt: string) {
  const ride = await offerRide(host, { departAt });
  await bookSeats(passenger, ride);
  await host.startRide({ id: ride.id });
  await host.completeRide({ id: ride.id });
  const [due] = (await host.getWallet()).toPay;
  return host.payNow({ id: String(due?.id), paymentMethod: 'upi' });
}
