import { addIstDays, istDate, istMoment, type CarpoolRide, type LatLon } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { assert, beforeAll, expect, it } from 'vitest';

import { koramangala, whitefield } from '../places';
import { aCard, topUp } from '../steps/money';
import { aNewPerson, openPhone, startServer } from './harness';
import { choosePlace, pointOnRide } from './harness/hosting';
import type { Phone } from './harness/phone';
import { advanceServerClock, readServerTime } from './harness/server';

beforeAll(() => startServer());

/** So that the ride is today's, whenever the test runs. */
async function skipToMorning() {
  const now = await readServerTime();
  const morning = istMoment(istDate(addIstDays(now, 1)), 8);
  await advanceServerClock(differenceInSeconds(morning, now));
  return morning;
}

async function publish(phone: Phone, departAt: Date) {
  const { tap, type, see, pickDate } = phone;
  await see('Koramangala');
  await tap('Carpool');
  await tap('Offer a ride');
  await choosePlace(phone, 'Going to', 'Whitefield');
  await tap('Let passengers get off along the way');
  await choosePlace(phone, 'Add a stop', 'Indiranagar');
  await tap(/^Time:/);
  await pickDate(departAt);
  await tap('Increase Seats');
  await type('Price per seat', '67');
  await see('₹241.20');
  await tap('Publish ride');
  await see('No bookings yet');
}

async function requestSeat(
  passenger: Person,
  seat: { from: LatLon; to: string; method: string | RegExp; seats?: number },
) {
  const phone = await openPhone({ signedInAs: passenger, at: seat.from });
  const { tap, see } = phone;
  await tap('Carpool');
  for (let seats = 1; seats < (seat.seats ?? 1); seats++) await tap('Increase Seats');
  await choosePlace(phone, 'Going to', seat.to);
  await tap('Meera Nair');
  await tap(/^Payment method:/);
  await tap(seat.method);
  await tap(/^Request \d/);
  await see('Request sent to Meera');
  return phone;
}

async function driveTo(phone: Phone, place: LatLon) {
  // Ten minutes without a ping would raise a ride check.
  await phone.skipAhead(570);
  await phone.moveTo(place);
}

async function runRide(phone: Phone, imransCorner: LatLon, stop: LatLon) {
  const { tap, see } = phone;
  await tap('Start ride');
  await tap('Yes, start');
  await see('Pick up Asha');
  await tap('Picked up');
  await see('Go to Imran');
  await driveTo(phone, imransCorner);
  await see('Pick up Imran');
  await tap('Picked up');
  await see('Drop off Asha');
  await driveTo(phone, stop);
  await tap('Dropped off');
  await see('Pick up Lakshmi');
  await tap('Picked up');
  await see('Drop off Imran, Lakshmi');
  await driveTo(phone, whitefield);
  await tap('Imran · collect ₹134');
  await tap('Cash received');
  await see(/^Received$/);
  await tap('Close');
  await tap('Complete ride');
  await see('Not confirmed by GPS');
  await tap('Yes, complete');
  await see('Ride completed');
}

/** Answers the first rating card that is still open. */
async function rate({ page, tap, see }: Phone, name: string, stars: number) {
  await see(`How was your trip with ${name}?`);
  await page
    .getByRole('radio', { name: `${stars} stars` })
    .first()
    .click();
  await tap('Submit rating');
  await see(`You rated ${name}`);
}

async function readAccount(person: Person, { id }: CarpoolRide) {
  const { balancePaise, duesPaise, toPay, toReceive } = await person.getWallet();
  const { ratingAvg } = await person.getMe();
  const { items: bookings } = await person.listRideBookings({ id });
  const paid = bookings
    .flatMap(({ payments }) => payments)
    .filter(({ payerId }) => payerId === person.id)
    .map(({ kind, method, amountPaise, status }) => `${kind} ${amountPaise} ${method} ${status}`)
    .sort();
  return { balancePaise, duesPaise, open: [...toPay, ...toReceive], paid, ratingAvg };
}

it('takes three passengers from publishing to ratings, and accounts for every paisa', async () => {
  const morning = await skipToMorning();
  const [meera, asha, imran, lakshmi] = await Promise.all([
    aNewPerson({ name: 'Meera Nair', vehicleClass: 'sedan' }),
    aNewPerson({ name: 'Asha Rao' }),
    aNewPerson({ name: 'Imran Shaikh' }),
    aNewPerson({ name: 'Lakshmi Iyer' }),
  ]);
  await Promise.all([topUp(asha, 50_000), aCard(lakshmi)]);

  const hostPhone = await openPhone({ signedInAs: meera });
  await publish(hostPhone, addMinutes(morning, 20));
  const [ride] = (await meera.listOfferedRides({ when: 'upcoming' })).items;
  assert(ride?.stops[1]);
  const imransCorner = pointOnRide(ride, 2500);
  const passengers = await Promise.all([
    requestSeat(asha, { from: koramangala, to: 'Indiranagar', method: 'Wallet' }),
    requestSeat(imran, { from: imransCorner, to: 'Whitefield', method: 'Cash', seats: 2 }),
    requestSeat(lakshmi, { from: ride.stops[1], to: 'Whitefield', method: /••••/ }),
  ]);
  for (const name of ['Asha', 'Imran', 'Lakshmi']) {
    await hostPhone.tap(`Accept ${name}`);
    await hostPhone.control(`Accept ${name}`).waitFor({ state: 'detached' });
  }
  await runRide(hostPhone, imransCorner, ride.stops[1]);
  for (const name of ['Asha', 'Imran', 'Lakshmi']) await rate(hostPhone, name, 4);
  await Promise.all(passengers.map((phone) => rate(phone, 'Meera', 5)));

  const { hosting } = await meera.getRide({ id: ride.id });
  expect(hosting).toMatchObject({
    grossPaise: 26_800,
    commissionPaise: 2680,
    earningsPaise: 24_120,
  });
  await hostPhone.see('₹107.20');
  const settled = { duesPaise: 0, open: [] };
  const accounts = [meera, asha, imran, lakshmi].map((person) => readAccount(person, ride));
  expect(await Promise.all(accounts)).toEqual([
    { ...settled, ratingAvg: 5, balancePaise: 10_720, paid: [] },
    { ...settled, ratingAvg: 4, balancePaise: 43_300, paid: ['seat 6700 wallet succeeded'] },
    { ...settled, ratingAvg: 4, balancePaise: 0, paid: ['seat 13400 cash succeeded'] },
    { ...settled, ratingAvg: 4, balancePaise: 0, paid: ['seat 6700 card succeeded'] },
  ]);
});
