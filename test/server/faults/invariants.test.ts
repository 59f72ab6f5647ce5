import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { findBrokenInvariants } from '@humraah/backend/dao/invariants-dao';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anAssignedTrip,
  anOfferedTrip,
  anOnlineDriver,
  aRequestedSeat,
  aRequestedTrip,
  aStartedRide,
  aTripInProgress,
  aUser,
  clock,
  db,
  inMinutes,
  koramangala,
  northOf,
  offerRide,
  resetServer,
  server,
} from '../harness';

type Arrange = () => Promise<unknown>;

beforeEach(resetServer);

async function nameBroken(now = clock.now()) {
  return (await findBrokenInvariants(db, now)).map(({ name }) => name);
}

async function aHostWithAnOffer() {
  const { driver, trip } = await anOfferedTrip();
  return { host: driver, trip, ride: await offerRide(driver, { departAt: inMinutes(20) }) };
}

it('finds nothing wrong with trips that are under way', async () => {
  await aStartedRide({ paymentMethod: 'wallet' });
  await aBookedSeat({ paymentMethod: 'card', card: 'tok_needs_bank' });
  await aTripInProgress();
  await anOfferedTrip();

  expect(await nameBroken()).toEqual([]);
});

it('holds when a host starts a ride during a taxi offer, which goes to the next driver', async () => {
  const { host, ride, trip } = await aHostWithAnOffer();
  const next = await anOnlineDriver({ at: northOf(koramangala, 3000) });

  await host.startRide({ id: ride.id });

  await next.hears('request:offer', { tripId: trip.id });
  expect(await nameBroken()).toEqual([]);
});

it.each<[string, Arrange, string]>([
  ['UPDATE carpool_rides SET seats_left = seats_total', aBookedSeat, 'seats left'],
  ["UPDATE carpool_rides SET status = 'started'", aRequestedSeat, 'no booking outlives'],
  ["UPDATE carpool_rides SET status = 'started'", aHostWithAnOffer, 'at most one live trip'],
  ["UPDATE taxi_offers SET status = 'open'", anAssignedTrip, 'only a trip that is searching'],
  ["UPDATE taxi_offers SET status = 'closed'", anAssignedTrip, 'a driver is taken'],
  ["UPDATE taxi_offers SET status = 'accepted'", anOfferedTrip, 'a driver is taken'],
])('notices after %s', async (damage, arrange, words) => {
  await arrange();

  await db.run(damage);

  expect(await nameBroken()).toContainEqual(expect.stringContaining(words));
});

it.each<[string, Arrange]>([
  ['stuck in its search', aRequestedTrip],
  ['stuck with a driver', aTripInProgress],
  ['no ride is stuck', aStartedRide],
  ['no seat request is stuck', aRequestedSeat],
  ['no card charge', () => aBookedSeat({ paymentMethod: 'card', card: 'tok_times_out' })],
])('reports "%s" after two days in which no server ran', async (words, arrange) => {
  await arrange();

  expect(await nameBroken(addDays(clock.now(), 2))).toContainEqual(expect.stringContaining(words));
});

describe('npm run invariants', () => {
  function runCommand() {
    const env = { ...process.env, DATABASE_URL: server.ctx.config.databaseUrl };
    return promisify(execFile)('npm', ['run', '--silent', 'invariants'], { env });
  }

  it('says so when all is well', async () => {
    expect(await runCommand()).toMatchObject({ stdout: 'Every invariant holds.\n' });
  });

  it('exits with 1, naming the invariant and the row', async () => {
    const user = await aUser();
    await db.run('UPDATE users SET wallet_balance_paise = 1');

    await expect(runCommand()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(`Broken: a balance is the sum .*\n.*${user.id}`),
    });
  });
});
