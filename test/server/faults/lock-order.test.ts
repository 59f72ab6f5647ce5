import type { Tx } from '@humraah/backend/dao/db';
import { lockRide } from '@humraah/backend/dao/ride-dao';
import { lockTaxiTrip } from '@humraah/backend/dao/taxi-trip-dao';
import { lockUser } from '@humraah/backend/dao/user-dao';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  aBookedSeat,
  acceptTrip,
  anOfferedRide,
  anOfferedTrip,
  aScheduledTrip,
  aUser,
  aVerifier,
  db,
  inMinutes,
  offerRide,
  resetServer,
  server,
} from '../harness';
import { untilSomeoneWaitsFor } from './until-waiting';

beforeEach(resetServer);

/** Holds a lock until `act` waits for it, and returns the ids of the users who are then unlocked. */
async function usersFreeWhileWaiting(
  lock: (tx: Tx) => Promise<unknown>,
  act: () => Promise<unknown>,
) {
  const { acting, free } = await db.transaction(async (tx) => {
    await lock(tx);
    const acting = act();
    await untilSomeoneWaitsFor(tx);
    const free = await tx.rows<{ id: string }>(
      'SELECT id FROM users FOR NO KEY UPDATE SKIP LOCKED',
    );
    return { acting, free };
  });
  await acting;
  return free.map(({ id }) => id);
}

it('locks a taxi trip before the driver who accepts it', async () => {
  const { driver, trip } = await anOfferedTrip();

  const free = await usersFreeWhileWaiting(
    (tx) => lockTaxiTrip(tx, trip.id),
    () => acceptTrip(driver, trip),
  );

  expect(free).toContain(driver.id);
});

it('locks an offered taxi trip before the host who starts a ride', async () => {
  const { driver, trip } = await anOfferedTrip();
  const ride = await offerRide(driver, { departAt: inMinutes(20) });

  const free = await usersFreeWhileWaiting(
    (tx) => lockTaxiTrip(tx, trip.id),
    () => driver.startRide({ id: ride.id }),
  );

  expect(free).toContain(driver.id);
});

it('locks a booked ride before the passenger who deletes their account', async () => {
  const { passenger, ride } = await aBookedSeat();

  const free = await usersFreeWhileWaiting(
    (tx) => lockRide(tx, ride.id),
    () => passenger.deleteMe(),
  );

  expect(free).toContain(passenger.id);
});

it('locks a scheduled taxi trip before the rider who deletes their account', async () => {
  const { rider, trip } = await aScheduledTrip();

  const free = await usersFreeWhileWaiting(
    (tx) => lockTaxiTrip(tx, trip.id),
    () => rider.deleteMe(),
  );

  expect(free).toContain(rider.id);
});

it('locks a ride before the host whom staff suspend', async () => {
  const { host, ride } = await anOfferedRide();
  const staff = await aVerifier();

  const free = await usersFreeWhileWaiting(
    (tx) => lockRide(tx, ride.id),
    () => staff.suspendUser({ id: host.id, reason: 'Unsafe driving' }),
  );

  expect(free).toContain(host.id);
});

it('counts a transaction that is run again after a deadlock', async () => {
  const [one, other] = [await aUser(), await aUser()];
  const retries = server.ctx.metrics.databaseRetries;
  retries.reset();
  const lockedIds = new Set<string>();
  const lockInTurn = (firstId: string, secondId: string) =>
    db.transaction(async (tx) => {
      lockedIds.add((await lockUser(tx, firstId)).id);
      await vi.waitUntil(() => lockedIds.has(secondId), { timeout: 10_000 });
      await lockUser(tx, secondId);
    });

  await Promise.all([lockInTurn(one.id, other.id), lockInTurn(other.id, one.id)]);

  expect((await retries.get()).values).toMatchObject([{ labels: { cause: 'deadlock' } }]);
});
