import { beforeEach, describe, expect, it } from 'vitest';
import { approvePending, sendRc } from '../../steps/verification';
import {
  aCompletedTrip,
  anApprovedUser,
  anAssignedTrip,
  anOnlineDriver,
  aRequestedTrip,
  aUser,
  aVerifier,
  clock,
  goOnline,
  resetServer,
} from '../harness';

beforeEach(resetServer);

describe('going online', () => {
  it('keeps the vehicle that the driver chose', async () => {
    const driver = await anOnlineDriver();

    expect(await driver.getDriverState()).toEqual({
      online: true,
      vehicleId: driver.vehicle.id,
      vehicles: [driver.vehicle],
      offer: null,
      tripId: null,
    });
  });

  it('is refused to a user who is not verified', async () => {
    const { vehicle } = await anApprovedUser();
    const user = await aUser();

    await expect(goOnline({ ...user, vehicle })).rejects.toMatchObject({ code: 'not_verified' });
  });

  it('is refused in another vehicle during a trip', async () => {
    const { driver } = await anAssignedTrip();
    await sendRc(driver, { model: 'Swift' });
    await approvePending(await aVerifier(), driver);
    const { vehicles } = await driver.getDriverState();
    const vehicle = vehicles.find(({ model }) => model === 'Swift');

    await expect(goOnline({ ...driver, vehicle })).rejects.toMatchObject({
      code: 'vehicle_in_service',
    });
  });

  it('is refused in someone else’s vehicle', async () => {
    const { vehicle } = await anApprovedUser();
    const driver = await anApprovedUser();

    await expect(goOnline({ ...driver, vehicle })).rejects.toMatchObject({
      code: 'vehicle_not_approved',
    });
  });
});

it('keeps the trip of a driver who goes offline on the way', async () => {
  const { driver, trip } = await anAssignedTrip();

  await driver.emit('driver:online', { online: false });

  expect(await driver.getDriverState()).toMatchObject({ online: false, tripId: trip.id });
});

it('offers nothing to a driver who has signed out', async () => {
  const driver = await anOnlineDriver();

  await driver.signOut();

  const { trip } = await aRequestedTrip();
  expect(trip.search).toMatchObject({ driversAsked: 0 });
});

describe('earnings', () => {
  const byWallet = { paymentMethod: 'wallet', balancePaise: 50_000 } as const;

  it('are zero before the first trip', async () => {
    const driver = await anApprovedUser();

    const { today } = await driver.getDriverEarnings();

    expect(today).toEqual({
      trips: 0,
      totalPaise: 0,
      byMethod: { cash: 0, card: 0, upi: 0, wallet: 0 },
    });
  });

  it('count a fare under the method that paid it', async () => {
    const { driver, trip } = await aCompletedTrip(byWallet);

    const { today } = await driver.getDriverEarnings();

    expect(today).toMatchObject({ trips: 1, byMethod: { wallet: trip.finalFarePaise, cash: 0 } });
  });

  it.each([
    ['2027-03-09T23:59:00+05:30', 1, 1],
    ['2027-03-10T00:00:00+05:30', 0, 1],
    ['2027-03-14T23:59:00+05:30', 0, 1],
    ['2027-03-15T00:00:00+05:30', 0, 0],
  ])(
    'at %s count Tuesday’s trip %i times for the day and %i for the week',
    async (moment, inDay, inWeek) => {
      const { driver } = await aCompletedTrip(byWallet);

      await clock.advanceTo(moment);

      expect(await driver.getDriverEarnings()).toMatchObject({
        today: { trips: inDay },
        week: { trips: inWeek },
      });
    },
  );
});
