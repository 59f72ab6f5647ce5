import { formatPlate } from '@humraah/contract';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  aBookedSeat,
  anAssignedTrip,
  aStartedRide,
  aTripInProgress,
  aUser,
  clock,
  indiranagar,
  koramangala,
  mandya,
  mysuru,
  northOf,
  pingFrom,
  resetServer,
  server,
  startOtherServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

async function linkTo(trip: { id: string }, person: TestPerson) {
  return (await person.createShareLink({ tripRef: trip.id })).url;
}

/** The words that a visitor who has not signed in reads at this address. */
async function read(url: string, language = 'en') {
  const page = await (await fetch(url, { headers: { 'Accept-Language': language } })).text();
  return page
    .slice(page.indexOf('<main'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

const ENDED = 'This trip has ended Humraah';

it('says that the car is coming for a passenger until it has been seen to fetch them', async () => {
  const { passenger, booking } = await aStartedRide();

  expect(await read(await linkTo(booking, passenger))).toContain('The car is coming');
});

describe('a share link', () => {
  it('uses, in development, the address by which the app reached the server', async () => {
    const { rider, trip } = await anAssignedTrip();

    expect(new URL(await linkTo(trip, rider)).origin).toBe(server.url);
  });

  it('is the same each time that one person asks', async () => {
    const { rider, trip } = await anAssignedTrip();

    expect(await linkTo(trip, rider)).toBe(await linkTo(trip, rider));
  });

  it('is refused for someone else’s trip', async () => {
    const { trip } = await anAssignedTrip();

    await expect(linkTo(trip, await aUser())).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each(['A'.repeat(24), '%00'])('is not found when it is %s', async (token) => {
    expect((await fetch(`${server.url}/share/${token}`)).status).toBe(404);
  });
});

describe('the share page', () => {
  it('shows the driver’s first name alone, with the car and its plate', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await driver.updateMe({ name: 'Ravi Kumar' });
    const { colour, make, model, plate } = trip.vehicle!;

    expect(await read(await linkTo(trip, rider))).toContain(
      `Ravi ${colour} ${make} ${model} ${formatPlate(plate)}`,
    );
  });

  it('shows no PIN, phone number or fare', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    const secrets = [trip.pin, rider.user.phone.slice(-10), driver.user.phone.slice(-10), '₹'];

    const words = await read(await linkTo(trip, rider));

    expect(words.replace(formatPlate(trip.vehicle!.plate), '')).not.toMatch(
      new RegExp(secrets.join('|')),
    );
  });

  it('counts down to the pickup', async () => {
    const { rider, driver, trip } = await anAssignedTrip();
    await pingFrom(driver, northOf(koramangala, 2000), trip.id);

    expect(await read(await linkTo(trip, rider))).toMatch(/Pickup in \d+ min/);
  });

  it('says when the car has gone silent', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await pingFrom(driver, koramangala, trip.id);
    await clock.advance({ minutes: 3 });

    expect(await read(await linkTo(trip, rider))).toContain('Last seen 3 min ago');
  });

  it('follows the visitor’s language', async () => {
    const { passenger, booking } = await aBookedSeat();

    expect(await read(await linkTo(booking, passenger), 'hi')).toContain('यह यात्रा अभी शुरू नहीं हुई');
  });

  it('says in the visitor’s language what the car is near', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await clock.advance({ minutes: 60 });
    await pingFrom(driver, { lat: 12.76, lon: 77.32 }, trip.id);

    expect(await read(await linkTo(trip, rider), 'hi')).toContain('Ramanagara के पास');
  });

  it('says only that an ended trip has ended', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    const url = await linkTo(trip, rider);

    await driver.endTaxiTrip({ id: trip.id });

    expect(await read(url)).toBe(ENDED);
  });

  it('ends for a driver who gave the trip up', async () => {
    const { driver, trip } = await anAssignedTrip();
    const url = await linkTo(trip, driver);

    await driver.cancelTaxiTrip({ id: trip.id });

    expect(await read(url)).toBe(ENDED);
  });

  it('shows a host’s whole ride', async () => {
    const { host, ride } = await aStartedRide();

    expect(await read(await linkTo(ride, host))).toContain(mysuru.label);
  });

  it('ends for a passenger once the car has passed their stop', async () => {
    const { host, ride, passenger, booking } = await aStartedRide({ destination: mandya });
    const url = await linkTo(booking, passenger);

    await host.reachStop({ tripId: ride.id, stopIdx: 1 });

    expect(await read(url)).toBe(ENDED);
  });

  it('turns away an address that has spent its allowance, in words', async () => {
    const other = await startOtherServer({ RATE_LIMITS: '{"sharePagesPerAddress": 1}' });
    onTestFinished(other.close);
    await fetch(`${other.url}/share/first-guess`);

    expect(await read(`${other.url}/share/second-guess`)).toContain('Too many visits');
  });

  it('keeps a place’s name as text', async () => {
    const stops = [{ ...koramangala, label: '<img src=x>' }, indiranagar];
    const { rider, trip } = await anAssignedTrip({ stops });

    expect(await read(await linkTo(trip, rider))).toContain('&#60;img src=x&#62;');
  });
});

it('does not put a taxi at the pickup because its driver said so from afar', async () => {
  const { rider, driver, trip } = await anAssignedTrip();
  const link = await linkTo(trip, rider);
  const before = await read(link);

  await driver.arriveAtPickup({ id: trip.id });

  expect(await read(link)).toBe(before);
});
