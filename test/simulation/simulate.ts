import { setTimeout as pause } from 'node:timers/promises';
import { createLog } from '@humraah/backend/create-log';
import { openDatabase, type Database } from '@humraah/backend/dao/db';
import type { BrokenInvariant } from '@humraah/backend/dao/find-broken';
import { findBrokenInvariants } from '@humraah/backend/dao/invariants-dao';
import { databaseUrl } from '@humraah/dev-server/databases';
import { subSeconds } from 'date-fns/subSeconds';
import pWaitFor from 'p-wait-for';
import { cutConnections } from '../cut-connections';
import { startDatabaseRelay, type DatabaseRelay } from '../database-relay';
import { startDevServerProcess, type ServerProcess } from '../dev-server-process';
import { findDisagreements, findUnfinished, isUnexplainedError, countOutcomes } from './audit';
import { findUnfairBills, listWrongFares } from './audit-bills';
import { createCity, type City } from './city';
import { createCityClock, SPEED } from './clock';
import { createDice } from './dice';
import { answerAtBanks, signUpPeople } from './people';
import { SETTINGS, STALL_MS, STALL_SETTINGS } from './settings';

const STANDSTILL_MS = 90_000;
const SETTLING_MS = 30_000;
const LONGEST_OVERTIME_MS = 90_000;
/** A deadline counts as stuck only after this many real seconds. */
const STUCK_AFTER_S = 30;

interface Plan {
  seed: string;
  trips: number;
  kills: number;
  /** Also silences every database connection, and freezes a server, before each kill. */
  hasStalls?: boolean;
  /** The city stays open until each of these has been counted, since a short run could miss one. */
  wantedCounts?: string[];
  onProgress?: (message: string) => void;
}

interface Deployment {
  servers: ServerProcess[];
  relay: DatabaseRelay;
  db: Database;
}

/**
 * Runs the simulation on two servers and their own database, causes faults, and audits the result.
 */
export async function simulate(plan: Plan) {
  const errors: object[] = [];
  const startMs = Date.now();
  const relay = await startDatabaseRelay(databaseUrl());
  const first = await startDevServerProcess({
    mainFile: 'test/simulation/server-main.ts',
    env: { ...SETTINGS, ...(plan.hasStalls && STALL_SETTINGS), CITY_START_MS: String(startMs) },
    routeDatabase: plan.hasStalls ? relay.route : undefined,
    onLogLine: (line) => isUnexplainedError(line) && errors.push(JSON.parse(line)),
  });
  // This pool has one connection, because `cutConnections` spares only the one that it runs on.
  const db = openDatabase(first.databaseUrl, createLog('error'), 1);
  const ending = new AbortController();

  try {
    const servers = [first, await first.startPeer()];
    const city = createCity(
      servers.map(({ url }) => url),
      createCityClock(startMs),
      ending.signal,
    );
    const running = runCity(city, { servers, relay, db }, plan);
    await Promise.race([
      running,
      watchForStandstill(city, servers),
      answerAtBanks(db, ending.signal),
    ]);

    const { broken, counts } = await running;
    if (errors.length > 0) {
      broken.push({ name: 'only a fault causes an error', examples: errors.slice(0, 20) });
    }
    return { broken, counts };
  } finally {
    ending.abort();
    await db.close();
    await first.stop();
    relay.close();
  }
}

async function runCity(city: City, deployment: Deployment, plan: Plan) {
  const { db } = deployment;
  const playEveryone = await signUpPeople(city, plan.seed);
  const [brokenMidway] = await Promise.all([causeFaults(city, deployment, plan), playEveryone()]);

  await pWaitFor(async () => (await findUnfinished(db)).length === 0, {
    interval: 250,
    timeout: { milliseconds: SETTLING_MS, fallback: () => undefined },
  });
  const counts = await countRun(db, city);
  const broken = [
    ...brokenMidway,
    ...(await findUnfinished(db)),
    ...(await checkInvariants(db, city)),
    ...(await findDisagreements(db, city)),
    ...(await findUnfairBills(db, city)),
  ];
  return { broken, counts };
}

async function countRun(db: Database, city: City): Promise<Record<string, number>> {
  return {
    ...(await countOutcomes(db)),
    ...city.mishaps,
    'fares checked': city.truth.fares.length,
    'fares out by over 5% and ₹10': (await listWrongFares(db, city)).length,
    'rides seen not to be driven': city.truth.undrivenRideIds.length,
    'pings acknowledged': city.acknowledged.pings.length,
    'calls tried again': city.retries,
  };
}

function untilCounted(db: Database, city: City, wanted: string[]) {
  return pWaitFor(
    async () => {
      const counts = await countRun(db, city);
      return wanted.every((what) => counts[what] > 0);
    },
    { interval: 500, timeout: { milliseconds: LONGEST_OVERTIME_MS, fallback: () => undefined } },
  );
}

function checkInvariants(db: Database, { clock }: City) {
  return findBrokenInvariants(db, subSeconds(clock.now(), STUCK_AFTER_S * SPEED));
}

/** Causes each kind of fault by turns, spread over the run, and then closes the city. */
async function causeFaults(city: City, { servers, relay, db }: Deployment, plan: Plan) {
  const dice = createDice(`${plan.seed} faults`);
  const stalls = [() => silenceConnections(relay), () => dice.pick(servers).freeze(STALL_MS)];
  const faults = [
    () => cutConnections(db),
    ...(plan.hasStalls ? stalls : []),
    () => dice.pick(servers).crashAndRestart(),
  ];
  const stageCount = faults.length * plan.kills + 1;
  let stage = 0;
  const broken: BrokenInvariant[] = [];

  async function waitForNextStage() {
    const trips = (plan.trips * ++stage) / stageCount;
    do await pause(500, undefined, { signal: city.signal });
    while (city.tripsEnded < trips);
  }

  for (let kill = 1; kill <= plan.kills; kill++) {
    for (const causeFault of faults) {
      await waitForNextStage();
      await causeFault();
    }
    broken.push(...(await checkInvariants(db, city)));
    plan.onProgress?.(
      `Kill ${kill} of ${plan.kills}: ${city.tripsEnded} trips, ${broken.length} broken`,
    );
  }
  await waitForNextStage();
  await untilCounted(db, city, plan.wantedCounts ?? []);
  city.phase = 'closing';
  return broken;
}

async function silenceConnections(relay: DatabaseRelay) {
  relay.silenceAll();
  await pause(STALL_MS);
  relay.dropSilenced();
}

/** Fails the run if a server dies by itself or no trip ends for a long time. */
async function watchForStandstill(city: City, servers: ServerProcess[]) {
  let latest = { trips: 0, atMs: Date.now() };
  while (!city.signal.aborted) {
    if (servers.some((each) => each.hasDiedByItself())) throw new Error('A server died by itself.');
    if (city.tripsEnded > latest.trips) latest = { trips: city.tripsEnded, atMs: Date.now() };
    if (Date.now() - latest.atMs > STANDSTILL_MS) {
      throw new Error(`The city came to a standstill after ${latest.trips} trips.`);
    }
    await pause(250);
  }
}
