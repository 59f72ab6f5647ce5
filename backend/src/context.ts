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
import type { RateLimiter } from './service/requests/rate-limiter';
import type { PingWriter } from './service/tracking/ping-writer';
import type { RouteCache } from './service/tracking/route-cache';

/** The outside world, as an entry point hands it in. */
export interface Gateways {
  clock: Clock;
  sms: SmsGateway;
  push?: PushSender;
  cards?: CardProcessor;
}

/** Reaches a user's phones, on whichever server they are connected to. */
export interface Events {
  emit<Name extends ServerEventName>(userId: string, name: Name, payload: ServerEvents[Name]): void;
  /** The same for events that come by the thousand: other servers are told of many at once. */
  stream: Events['emit'];
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
}

/** Everything that a service works with. It is each service's first parameter. */
export interface Context extends Gateways {
  config: Config;
  rules: Rules;
  db: Database;
  roads: RoadMap;
  events: Events;
  limiter: RateLimiter;
  pings: PingWriter;
  routes: RouteCache;
  findSession: SessionFinder;
  log: Logger;
  metrics: Metrics;
}
