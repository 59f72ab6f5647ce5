import type { ErrorRequestHandler } from 'express';
import type { Context } from '../context';
import { isLockTimeout } from '../dao/lock-queue';
import { Refusal } from '../refusal/refusal';
import { languageOf } from './language';

/** Turns any failure into an HTTP reply. No other code does this. */
export function replyToError(ctx: Context): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const refusal = toRefusal(error);
    if (refusal.code === 'server_error' || isLockTimeout(error)) {
      ctx.log.error({ err: error, requestId: response.get('X-Request-Id') }, 'request failed');
    }
    response.status(refusal.status).json(refusal.toReply(languageOf(request)));
  };
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isLockTimeout(error)) return new Refusal('server_busy');
  // Express and its body parser mark the client's mistakes with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('request_too_large');
  return new Refusal(status < 500 ? 'unreadable_request' : 'server_error');
}
