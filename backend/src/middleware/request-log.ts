import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Context } from '../context';

/** Logs the route's pattern and never the URL, which can hold positions, searches and tokens. */
export function logRequests(ctx: Context): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startedMs = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = performance.now() - startedMs;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'unknown',
        status: response.statusCode,
      };
      ctx.metrics.requestS.observe(labels, durationMs / 1000);
      ctx.log.info({ requestId, ...labels, durationMs: Math.round(durationMs) });
    });
    next();
  };
}
