import { beforeEach, expect, it } from 'vitest';
import {
  anOnlineDriver,
  aStartedRide,
  aTripInProgress,
  aUser,
  clock,
  hebbal,
  koramangala,
  pingFrom,
  resetServer,
  type TestPerson,
} from '../harness';
import { countPings, driveTo, pingsAlong } from './driving';

beforeEach(resetServer);

function anotherPhoneOf({ user }: TestPerson) {
  return aUser({ phone: user.phone, name: user.name });
}

it('tells a second phone that the duty is on another', async () => {
  const atHome = await anotherPhoneOf(await anOnlineDriver());

  expect(await atHome.getDuty()).toEqual({ isOnDuty: false, tripId: null, isOnAnotherPhone: true });
});

it('gives the duty to the phone that starts a carpool', async () => {
  const atHome = await anotherPhoneOf((await aStartedRide()).host);

  expect(await atHome.getDuty()).toMatchObject({ isOnAnotherPhone: true });
});

it('shows the rider only the car when both phones ping at once', async () => {
  const { rider, driver, trip } = await aTripInProgress();
  const atHome = await anotherPhoneOf(driver);
  await clock.advance({ minutes: 9 });

  await Promise.all([pingFrom(atHome, hebbal, trip.id), pingFrom(driver, koramangala, trip.id)]);

  await rider.hears('driver:location', { lat: koramangala.lat });
  expect(rider.heard('driver:location').map(({ lat }) => lat)).not.toContain(hebbal.lat);
});

it('stores none of a second phone’s pings', async () => {
  const { driver, trip } = await aTripInProgress();
  const before = await countPings(driver);

  await driveTo(await anotherPhoneOf(driver), trip, hebbal);

  expect(await countPings(driver)).toBe(before);
});

it('follows the second phone once it takes the duty', async () => {
  const { rider, driver, trip } = await aTripInProgress();
  const spare = await anotherPhoneOf(driver);

  await spare.takeDuty();

  await driveTo(spare, trip, hebbal);
  expect((await rider.getTracking({ tripId: trip.id })).location?.lat).toBe(hebbal.lat);
});

it('tells the first phone that it has lost the duty', async () => {
  const driver = await anOnlineDriver();

  await (await anotherPhoneOf(driver)).takeDuty();

  await driver.hears('duty:moved');
  expect(await driver.getDuty()).toMatchObject({ isOnDuty: false });
});

it('keeps the pings that the first phone queued while it had the duty', async () => {
  const { driver, trip } = await aTripInProgress();
  const before = await countPings(driver);
  const pings = await pingsAlong(trip, 10);
  await clock.advance({ seconds: 1 });
  await (await anotherPhoneOf(driver)).takeDuty();

  await driver.sendPings({ pings });

  expect(await countPings(driver)).toBe(before + 10);
});

it('leaves the driver online when the second phone signs out', async () => {
  const driver = await anOnlineDriver();

  await (await anotherPhoneOf(driver)).signOut();

  expect(await driver.getDriverState()).toMatchObject({ online: true });
});

it('passes the duty of a phone that signs out to the next sign-in, and not to the one at home', async () => {
  const { driver } = await aTripInProgress();
  const atHome = await anotherPhoneOf(driver);

  await driver.signOut();

  const duties = [await atHome.getDuty(), await (await anotherPhoneOf(driver)).getDuty()];
  expect(duties).toMatchObject([{ isOnDuty: false }, { isOnDuty: true }]);
});
