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
      ctx.log.info({
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedMs),
      });
    });
    next();
  };
}
