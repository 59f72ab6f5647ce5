import http from 'node:http';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

const BUCKETS_S = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];
/**
 * These default metrics walk every socket, which with 10,000 phones stalls the server for 50 ms.
 */
const TOO_COSTLY = [
  'process_open_fds',
  'nodejs_active_handles',
  'nodejs_active_handles_total',
  'nodejs_active_resources',
  'nodejs_active_resources_total',
];

export interface Metrics {
  registry: Registry;
  requestS: Histogram<'method' | 'route' | 'status'>;
  socketEventS: Histogram<'event' | 'outcome'>;
  deadlineLateS: Histogram<'deadline'>;
  databaseRetries: Counter<'cause'>;
  openSockets: Gauge;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];

  function seconds<Label extends string>(
    name: string,
    help: string,
    labelNames: Label[],
  ): Histogram<Label> {
    return new Histogram({
      name: `humraah_${name}_seconds`,
      help,
      labelNames,
      buckets: BUCKETS_S,
      registers,
    });
  }

  return {
    registry,
    requestS: seconds('request', 'Time to answer an HTTP request', ['method', 'route', 'status']),
    socketEventS: seconds('socket_event', 'Time to acknowledge a socket event', [
      'event',
      'outcome',
    ]),
    deadlineLateS: seconds('deadline_late', 'How long after falling due a timer fired', [
      'deadline',
    ]),
    databaseRetries: new Counter({
      name: 'humraah_database_retries_total',
      help: 'Statements and transactions that were rolled back and run again',
      labelNames: ['cause'],
      registers,
    }),
    openSockets: new Gauge({
      name: 'humraah_open_sockets',
      help: 'Phones connected to this server',
      registers,
    }),
  };
}

/** Metrics are served on a port of their own, so that the public port cannot leak them. */
export function createMetricsServer({ registry }: Metrics): http.Server {
  collectDefaultMetrics({ register: registry });
  for (const name of TOO_COSTLY) registry.removeSingleMetric(name);
  return http.createServer(async (_request, response) => {
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  });
}
