import { changeRole } from '@humraah/backend/service/staff/change-role';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anApprovedUser,
  anOnlineDriver,
  aScheduledTrip,
  aTripInProgress,
  aUser,
  aVerifier,
  bookTaxi,
  clock,
  db,
  earnFlag,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const reason = 'Unsafe driving';

async function suspend({ id }: { id: string }) {
  const verifier = await aVerifier();
  await verifier.suspendUser({ id, reason });
  return verifier;
}

async function aFlaggedDriver() {
  const driver = await anApprovedUser();
  await earnFlag(driver, await aUser());
  return { id: driver.id, verifier: await aVerifier() };
}

describe('a flagged user', () => {
  it('is listed with what people said of them', async () => {
    const { id, verifier } = await aFlaggedDriver();

    expect((await verifier.listUserCases({ standing: 'flagged' })).items).toMatchObject([
      {
        id,
        ratingAvg: 2,
        comments: expect.arrayContaining([{ stars: 2, comment: 'Asked for extra cash.' }]),
      },
    ]);
  });

  it('leaves the queue when cleared', async () => {
    const { id, verifier } = await aFlaggedDriver();

    await verifier.clearUser({ id, reason: 'All ten came from one rider' });

    expect(await verifier.getDeskCounts()).toMatchObject({ flagged: 0, suspended: 0 });
  });
});

describe('a suspension', () => {
  it('refuses booking, with the reason', async () => {
    const rider = await aUser();

    await suspend(rider);

    await expect(bookTaxi(rider)).rejects.toMatchObject({
      code: 'account_suspended',
      message: expect.stringContaining(reason),
    });
  });

  it('takes a driver offline', async () => {
    const driver = await anOnlineDriver();

    await suspend(driver);

    expect((await driver.getDriverState()).online).toBe(false);
  });

  it('cancels a rider’s scheduled trip', async () => {
    const { rider, trip } = await aScheduledTrip();

    await suspend(rider);

    expect((await rider.getTaxiTrip({ id: trip.id })).cancellation?.by).toBe('staff');
  });

  it('refunds a host’s passengers', async () => {
    const { host, passenger } = await aBookedSeat({ paymentMethod: 'wallet' });

    await suspend(host);

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('lets a trip in progress finish', async () => {
    const { driver, trip } = await aTripInProgress();

    await suspend(driver);

    expect((await driver.endTaxiTrip({ id: trip.id })).status).toBe('completed');
  });

  it('ends when staff restore the user', async () => {
    const rider = await aUser();
    const verifier = await suspend(rider);

    await verifier.restoreUser({ id: rider.id, reason: 'A mix-up' });

    expect((await bookTaxi(rider)).status).toBe('requested');
  });

  it('is logged with who did it and why', async () => {
    const user = await aUser();

    const verifier = await suspend(user);

    expect(await db.rows('SELECT * FROM staff_actions')).toMatchObject([
      { staffId: verifier.id, action: 'suspend_user', userId: user.id, note: reason },
    ]);
  });
});

it('pages through suspended users without losing or repeating one', async () => {
  const verifier = await aVerifier();
  const users = await Promise.all(Array.from({ length: 22 }, () => aUser()));
  await Promise.all(users.map(({ id }) => verifier.suspendUser({ id, reason })));

  const first = await verifier.listUserCases({ standing: 'suspended' });
  const second = await verifier.listUserCases({ standing: 'suspended', cursor: first.nextCursor! });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    users.map(({ id }) => id).sort(),
  );
});

describe('the verifier role', () => {
  it('is granted without a new sign-in', async () => {
    const user = await aUser();

    await changeRole(db, user.user.phone, true, clock.now());

    expect((await user.getMe()).roles).toContain('verifier');
  });

  it('closes the desk as soon as it is revoked', async () => {
    const verifier = await aVerifier();

    await changeRole(db, verifier.user.phone, false, clock.now());

    await expect(verifier.getDeskCounts()).rejects.toMatchObject({ code: 'staff_only' });
  });

  it('is not granted to a number without an account', async () => {
    expect(await changeRole(db, '+919123456789', true, clock.now())).toBeUndefined();
  });
});
