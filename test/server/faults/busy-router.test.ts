import { once } from 'node:events';
import http from 'node:http';
import { onRouterThread } from '@humraah/backend/map/router-threads';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  anAssignedTrip,
  aUser,
  clock,
  db,
  koramangala,
  mysuru,
  resetServer,
  server,
  type TestPerson,
} from '../harness';
import { occupyRouter, untilWaitingForRouter } from '../harness/router';
import { aTripWithCar } from '../taxi/car';

beforeEach(resetServer);

const stops = [koramangala, mysuru];

/** Asks for 40 quotes at once, and returns when those beyond the user's share have been refused. */
async function askForFortyQuotes(user: TestPerson) {
  const refusals: unknown[] = [];
  const quoting = Array.from({ length: 40 }, () =>
    user.createQuote({ stops }).catch((refusal) => refusals.push(refusal)),
  );
  await vi.waitUntil(() => refusals.length === 30, { timeout: 10_000 });
  return { refusals, finished: Promise.all(quoting) };
}

it('refuses a user’s quotes beyond ten at once', async () => {
  const user = await aUser();
  const release = occupyRouter();

  const { refusals, finished } = await askForFortyQuotes(user);
  release();
  await finished;

  expect(refusals).toMatchObject(Array(30).fill({ status: 429, code: 'too_many_routes' }));
});

it.each([
  [1, 1],
  [3, 2],
])('lets the quotes of %i users take only %i of the three threads', async (userCount, threads) => {
  const users = await Promise.all(Array.from({ length: userCount }, () => aUser()));
  const release = occupyRouter();

  const bursts = await Promise.all(users.map(askForFortyQuotes));
  const { pendingCount } = onRouterThread;
  release();
  await Promise.all(bursts.map(({ finished }) => finished));

  expect(pendingCount).toBe(threads);
});

it('drops the quote of a caller who hung up while it waited', async () => {
  const user = await aUser();
  const release = occupyRouter();
  const first = user.createQuote({ stops });
  await untilWaitingForRouter(1);
  const headers = { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' };
  const asking = http.request(`${server.url}/taxi/quotes`, { method: 'POST', headers });
  asking.on('error', () => {}).end(JSON.stringify({ stops }));
  const [received] = await once(server.io.httpServer, 'request');
  await vi.waitUntil(() => received.body, { timeout: 10_000 });

  asking.destroy();
  await vi.waitUntil(() => received.socket.destroyed, { timeout: 10_000 });
  release();
  await first;
  await user.createQuote({ stops });

  expect(await db.rows('SELECT FROM taxi_quotes')).toHaveLength(2);
});

/** The trace has a gap, which the meter must find a road across. */
async function aTripWithForgottenEnd() {
  const scene = await aTripWithCar();
  scene.car.isAppOpen = false;
  await scene.car.driveRoute(2000);
  scene.car.isAppOpen = true;
  await scene.car.driveRoute();
  await scene.car.stand(60);
  return scene;
}

it.each([
  ['a driver who is not coming', anAssignedTrip],
  ['a driver who forgot to tap End', aTripWithForgottenEnd],
])('holds no lock on the trip of %s while waiting for the router', async (_, aScene) => {
  await aScene();
  const release = occupyRouter();

  const sweeping = clock.advance({ minutes: 30 });
  await untilWaitingForRouter(1);
  const unlocked = await db.rows('SELECT FROM taxi_trips FOR UPDATE SKIP LOCKED');
  release();
  await sweeping;

  expect(unlocked).toHaveLength(1);
});
