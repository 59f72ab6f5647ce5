import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import compression from 'compression';
import express, { json, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { Server as SocketServer } from 'socket.io';
import type { Config } from './config/config';
import type { Context, Gateways } from './context';
import { createHttpServer } from './create-http-server';
import { createLog } from './create-log';
import { openDatabase } from './dao/db';
import { createServerLink } from './dao/server-link';
import { createSessionFinder } from './dao/session-dao';
import { openRoadMap } from './map/road-map';
import { createMetrics, createMetricsServer } from './metrics';
import { replyToError } from './middleware/reply-to-error';
import { logRequests } from './middleware/request-log';
import { acceptSockets } from './realtime/accept-sockets';
import { createEvents, makePhonesReconnect } from './realtime/events';
import { Refusal } from './refusal/refusal';
import { createRouter } from './router/create-router';
import { createHealthCheck } from './service/operations/health';
import { createStreetCache } from './service/places/street-tiles';
import { createPdfPrinter } from './service/receipts/pdf-printer';
import { createRateLimiter } from './service/requests/rate-limiter';
import { createRoutingQueue } from './service/requests/routing-queue';
import { createPingWriter } from './service/tracking/ping-writer';
import { createRouteCache } from './service/tracking/route-cache';
import { createRouteLoader } from './service/trips/load-route';
import { createTripPageLoader } from './service/trips/trip-page-loader';
import { deadlines } from './sweep/deadlines';
import { createSweeper, type Sweeper } from './sweep/sweeper';

const MAX_BODY_BYTES = 200_000;
const MAX_EVENT_BYTES = 200_000;
const CLOSE_IDLE_EVERY_MS = 50;

export interface Server {
  ctx: Context;
  sweeper: Sweeper;
  io: SocketServer;
  /** Starts listening, and returns the port. */
  listen(): Promise<number>;
  close(): Promise<void>;
}

/** Wires the server together. `extraRoutes` lets an entry point add routes of its own. */
export async function createServer(
  config: Config,
  gateways: Gateways,
  extraRoutes: RequestHandler[] = [],
): Promise<Server> {
  const log = createLog(config.logLevel);
  const roads = await openRoadMap(config.mapDir, log);
  const metrics = createMetrics();
  const { timeLimits } = config;
  const db = openDatabase(config.databaseUrl, log, config.databasePoolSize, {
    timeLimits,
    countRetry: (cause) => metrics.databaseRetries.inc({ cause }),
  });
  const link = createServerLink(db, timeLimits, () => makePhonesReconnect(io));
  const io: SocketServer = new SocketServer({
    // Without long-polling, several servers need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: link.adapter,
  });

  const ctx: Context = {
    ...gateways,
    config,
    rules: config.rules,
    db,
    roads,
    routing: createRoutingQueue(),
    events: createEvents(io),
    limiter: createRateLimiter(db, gateways.clock, config.rateLimits),
    pings: createPingWriter(db, timeLimits.pingBatchMs),
    routes: createRouteCache(createRouteLoader(db)),
    streets: createStreetCache(),
    printPdf: createPdfPrinter(),
    findSession: createSessionFinder(db),
    loadTripPage: createTripPageLoader(db),
    checkHealth: createHealthCheck(link, timeLimits.checkEveryMs),
    log,
    metrics,
  };
  const sweeper = createSweeper(ctx, deadlines);
  const httpServer = createHttpServer(createApp(ctx, extraRoutes));
  httpServer.keepAliveTimeout = timeLimits.keepAliveMs;
  const metricsServer = config.metrics.port ? createMetricsServer(ctx.metrics) : undefined;
  acceptSockets(ctx, io);
  io.attach(httpServer);
  // As Socket.IO's guide to memory advises, each socket lets go of the request that opened it.
  io.engine.on('connection', (connection: { request: unknown }) => (connection.request = null));

  return {
    ctx,
    sweeper,
    io,
    async listen(): Promise<number> {
      if (metricsServer) await once(metricsServer.listen(config.metrics), 'listening');
      await once(httpServer.listen(config.port), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close(): Promise<void> {
      // A proxy would otherwise keep a busy connection, and so the server, open for ever.
      httpServer.prependListener('request', (_, reply) => reply.setHeader('Connection', 'close'));
      metricsServer?.close();
      await sweeper.stop();
      // A request that began before now leaves its connection open when it finishes.
      const closingIdle = setInterval(() => httpServer.closeIdleConnections(), CLOSE_IDLE_EVERY_MS);
      await io.close();
      clearInterval(closingIdle);
      await ctx.pings.flush();
      await db.close();
    },
  };
}

function createApp(ctx: Context, extraRoutes: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', ctx.config.proxyHops);
  app.set('etag', false);
  app.use(logRequests(ctx), helmet(), compression(), json({ limit: MAX_BODY_BYTES }));
  app.use(...extraRoutes, createRouter(ctx));
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(replyToError(ctx));
  return app;
}
