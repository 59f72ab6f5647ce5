import type { Rules, ServerEventName, ServerEvents } from '@humraah/contract';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import type { Database } from './dao/db';
import type { SessionFinder } from './dao/session-dao';
import type { CardProcessor } from './gateway/card-processor';
import type { Clock } from './gateway/clock';
import type { PushSender } from './gateway/push-sender';
import type { SmsGateway } from './gateway/sms-gateway';
import type { RoadMap } from './map/road-map';
import type { Metrics } from './metrics';
import type { HealthCheck } from './service/operations/health';
import type { StreetCache } from './service/places/street-tiles';
import type { PdfPrinter } from './service/receipts/pdf-printer';
import type { RateLimiter } from './service/requests/rate-limiter';
import type { RoutingQueue } from './service/requests/routing-queue';
import type { PingWriter } from './service/tracking/ping-writer';
import type { RouteCache } from './service/tracking/route-cache';
import type { TripPageLoader } from './service/trips/trip-page-loader';

/** An entry point hands in these connections to the outside world. */
export interface Gateways {
  clock: Clock;
  sms: SmsGateway;
  push?: PushSender;
  cards?: CardProcessor;
}

/** Reaches a user's phones, on whichever server they are connected to. */
export interface Events {
  emit<Name extends ServerEventName>(userId: string, name: Name, payload: ServerEvents[Name]): void;
  /**
   * Works like `emit` for events that come by the thousand, and passes them to other servers in
   * batches.
   */
  stream: Events['emit'];
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
}

/**
 * The context holds everything that a service works with, and is each service's first parameter.
 */
export interface Context extends Gateways {
  config: Config;
  rules: Rules;
  db: Database;
  roads: RoadMap;
  routing: RoutingQueue;
  events: Events;
  limiter: RateLimiter;
  pings: PingWriter;
  routes: RouteCache;
  streets: StreetCache;
  printPdf: PdfPrinter;
  findSession: SessionFinder;
  loadTripPage: TripPageLoader;
  checkHealth: HealthCheck;
  log: Logger;
  metrics: Metrics;
}
