import { loadConfig } from '@humraah/backend/config/config';
import type { Environment } from '@humraah/backend/config/read-settings';
import { createLog } from '@humraah/backend/create-log';
import { createServer, type Server } from '@humraah/backend/create-server';
import { openDatabase } from '@humraah/backend/dao/db';
import { migrate } from '@humraah/backend/dao/migrate';
import cors from 'cors';
import { Router } from 'express';
import { addCommuteRoutes } from './commute-routes';
import { databaseUrl, ensureDatabase } from './databases';
import { openDevCards, type DevCards } from './dev-cards';
import type { DevClock } from './dev-clock';
import { addDevRoutes } from './dev-routes';
import { createFakeSms, type Sms, type FakeSms } from './fake-sms';
import { linksByHost } from './links-by-host';
import { addLongTripRoutes } from './long-trip-routes';
import { findMapFile } from './map-file';
import { addMapRoutes } from './map-routes';
import { addMishapRoutes } from './mishap-routes';
import { preparePlaces, prepareRoads } from './prepare-map';
import { addRiderRoutes } from './rider-routes';
import { addSamples } from './samples/add-samples';
import { addPeopleRoutes } from './samples/people-routes';
import { createSimulation, type Simulation } from './simulated/simulation';
import { addSmsRoutes } from './sms-routes';

const DEV_SETTINGS = {
  PUBLIC_URL: 'http://localhost',
  CODE_SECRET: 'only-for-development-and-not-a-secret',
  LOG_LEVEL: 'warn',
  SUPPORT_PHONE: '1800 000 0000',
  ON_CALL_PHONE: '90000 00112',
  SUPPORT_EMAIL: 'help@humraah.example',
  OPERATOR_UPI_ID: 'humraah@example',
  GRIEVANCE_OFFICER: 'Kavita Menon',
  GRIEVANCE_EMAIL: 'grievance@humraah.example',
  PROXY_HOPS: '0',
};

export interface DevServerOptions {
  env: Environment;
  clock: DevClock;
  /** The host name by which other devices reach this computer, for links outside any reply. */
  host?: string;
  /** Adds the sample people and rides, and the simulated people. */
  hasSamples?: boolean;
  onSms?: (sms: Sms) => void;
  onProgress?: (message: string) => void;
}

export interface DevServer extends Server {
  url: string;
  clock: DevClock;
  sms: FakeSms;
  cards: DevCards;
  simulation?: Simulation;
  /** The router that holds the `/dev` routes. A caller can add more to it. */
  router: Router;
}

/**
 * Starts the real server with stand-ins for its gateways. The caller starts its sweeper and the
 * simulation.
 */
export async function startDevServer({
  env,
  clock,
  host = 'localhost',
  hasSamples = false,
  onSms,
  onProgress,
}: DevServerOptions): Promise<DevServer> {
  const mapFile = findMapFile(env);
  const config = loadConfig({
    ...DEV_SETTINGS,
    ...env,
    DATABASE_URL: env.DATABASE_URL || databaseUrl(),
  });
  await ensureDatabase(config.databaseUrl);
  config.mapDir = await prepareRoads(mapFile, onProgress);
  await prepareDatabase(config.databaseUrl, mapFile, onProgress);

  const cards = await openDevCards(config, clock, env);
  const gateways = { clock, cards, sms: createFakeSms(clock, onSms) };
  // CORS is needed because the browser preview is served from another port.
  const router = Router().use(cors({ exposedHeaders: ['X-Server-Time'], maxAge: 600 }));
  if (!env.PUBLIC_URL) router.use(linksByHost(config));
  const server = await createServer(config, gateways, [router, cards.bankPage]);
  const cast = hasSamples ? await addSamples(server.ctx) : undefined;

  const port = await server.listen();
  config.publicUrl = env.PUBLIC_URL || `http://${host}:${port}`;
  const url = `http://127.0.0.1:${port}`;
  const simulation = cast && createSimulation({ ...server, clock, url }, cast);
  addDevRoutes(router, server, { ...gateways, simulation });
  if (simulation) addLongTripRoutes(router, simulation);
  addSmsRoutes(router, server, gateways.sms);
  addMapRoutes(router, server.ctx, !mapFile);
  if (simulation) addMishapRoutes(router, server.ctx, simulation);
  addCommuteRoutes(router, server);
  if (simulation) addRiderRoutes(router, server.ctx, simulation);
  addPeopleRoutes(router, server.ctx, hasSamples);

  async function close(): Promise<void> {
    await simulation?.stop();
    await server.close();
    await cards.close();
  }
  return { ...server, ...gateways, router, simulation, close, url };
}

async function prepareDatabase(
  url: string,
  mapFile?: string,
  onProgress?: (message: string) => void,
): Promise<void> {
  const db = openDatabase(url, createLog('warn'));
  try {
    await migrate(db);
    await preparePlaces(db, mapFile, onProgress);
  } finally {
    await db.close();
  }
}
