import { formatRupees, istParts } from '@humraah/contract';

import {
  commuteTerms,
  EVERY_DAY,
  offerCommuteRide,
  type CommuteOverrides,
} from '../../steps/commutes';
import { bookTaxi } from '../../steps/taxi';
import {
  anApprovedUser,
  aUser,
  clock,
  inMinutes,
  koramangala,
  launchApp,
  openScreen,
  see,
  tap,
  type,
  whitefield,
} from '../harness';

async function aHost(name: string, departAt = inMinutes(180)) {
  const host = await anApprovedUser({ name });
  return { host, ride: await offerCommuteRide(host, { departAt }) };
}

/** The commute has one leg in the week, three hours from now. */
async function launchWithCommute(overrides: CommuteOverrides = {}) {
  const passenger = await aUser();
  const at = inMinutes(180);
  await passenger.createCommute(
    commuteTerms(at, { weekdays: [istParts(new Date(at)).weekday], ...overrides }),
  );
  await launchApp({ signedInAs: passenger });
}

async function openFormWithHomeAndWork() {
  const passenger = await aUser();
  await passenger.savePlace({ kind: 'home', place: koramangala });
  await passenger.savePlace({ kind: 'work', place: whitefield });
  await launchApp({ signedInAs: passenger });
  await tap('Carpool');
  await tap('Set up my commute');
  await see(/^A Mini taxi costs about/);
  return passenger;
}

describe('setting up a commute', () => {
  it('takes two taps from the Carpool tab, between Home and Work', async () => {
    await offerCommuteRide(await anApprovedUser(), {
      departAt: inMinutes(24 * 60),
      repeat: { weekdays: EVERY_DAY, weeks: 1 },
    });
    await openFormWithHomeAndWork();

    await tap('Book my week');

    expect(await see('less than taxis this week')).toBeOnTheScreen();
  });

  it('refuses a price that is not an amount, beside its field', async () => {
    await openFormWithHomeAndWork();
    await type('Maximum seat price', 'sixty');

    await tap('Book my week');

    expect(await see('Enter an amount in rupees, like 250.')).toBeOnTheScreen();
  });

  it('starts from a booked taxi, which becomes its first leg', async () => {
    const rider = await aUser();
    const trip = await bookTaxi(rider, { scheduledAt: inMinutes(180) });
    await launchApp({ signedInAs: rider });
    await openScreen('TaxiTrip', { tripId: trip.id });
    await tap('Make this my commute');
    await see(/^A Mini taxi costs about/);

    await tap('Book my week');

    expect(await see('Mini taxi')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('shows today’s leg with its host and price', async () => {
    await aHost('Ravi Kumar');

    await launchWithCommute();

    expect(await see('Ravi Kumar · ₹60')).toBeOnTheScreen();
  });

  it('books the taxi that it asks about with one tap', async () => {
    await launchWithCommute();
    await clock.advance({ minutes: 140 });

    await tap(/^Book Mini · ₹/);

    expect(await see('Your taxi is scheduled')).toBeOnTheScreen();
  });
});

describe('a cancelled seat’s screen', () => {
  it('shows the taxi that the commute booked in its place', async () => {
    const { host, ride } = await aHost('Ravi Kumar');
    await launchWithCommute({ fallback: 'taxi' });
    const [booking] = (await host.listRideBookings({ id: ride.id })).items;
    await clock.advance({ minutes: 150 });
    await host.cancelRide({ id: ride.id });
    await clock.advance({ seconds: 1 });

    await openScreen('Booking', { bookingId: booking.id });

    expect(await see('Your commute’s new plan')).toBeOnTheScreen();
    expect(await see('Mini taxi')).toBeOnTheScreen();
  });
});

describe('a leg on the eighth day', () => {
  /** Today's leg has left, so the last of the seven booked legs is a week from today. */
  async function openWeekFromTomorrow() {
    const departAt = inMinutes(23 * 60);
    const repeat = { weekdays: EVERY_DAY, weeks: 1 };
    await offerCommuteRide(await anApprovedUser(), { departAt, repeat });
    const passenger = await aUser();
    const { legs } = await passenger.createCommute(commuteTerms(departAt));
    await launchApp({ signedInAs: passenger });
    await openScreen('Commute');
    return legs;
  }

  it('is listed under next week', async () => {
    await openWeekFromTomorrow();

    expect(await see('Next week')).toBeOnTheScreen();
  });

  it('is left out of this week’s saving', async () => {
    const legs = await openWeekFromTomorrow();

    const savedPaise = legs.slice(0, 6).reduce((sum, leg) => sum + leg.taxiFarePaise - 6000, 0);
    expect(await see(formatRupees(savedPaise))).toBeOnTheScreen();
  });
});

describe('the week', () => {
  it('turns a cancelled seat into a taxi by itself', async () => {
    const { host, ride } = await aHost('Ravi Kumar');
    await launchWithCommute({ fallback: 'taxi' });
    await openScreen('Commute');
    await clock.advance({ minutes: 150 });

    await host.cancelRide({ id: ride.id });
    await clock.advance({ seconds: 1 });

    expect(await see('Mini taxi')).toBeOnTheScreen();
  });

  it('skips a leg', async () => {
    await launchWithCommute();
    await openScreen('Commute');
    await tap('Looking for a seat');

    await tap('Skip this trip');

    expect(await see('Skipped')).toBeOnTheScreen();
  });

  it('swaps a seat for another host’s', async () => {
    await aHost('Ravi Kumar');
    await aHost('Deepa Shetty', inMinutes(200));
    await launchWithCommute();
    await openScreen('Commute');
    await tap('Ravi Kumar');
    await tap('Swap seat');
    await tap('Deepa Shetty');

    await tap('Book seat · ₹60');

    expect(await see('12:20 pm · to Whitefield')).toBeOnTheScreen();
  });
});
