import type { Config } from '@humraah/backend/config/config';
import type { RequestHandler, Response } from 'express';

/**
 * Rewrites the share and bank links in each reply to the address by which the caller reached the
 * server. A browser, a phone and an emulator each know this computer by another address. It is done
 * on the way out, because a bank link is stored, and may be made during someone else's call.
 */
export function linksByHost(config: Config): RequestHandler {
  return (request, response, next) => {
    function rewrite(_key: string, value: unknown): unknown {
      if (typeof value !== 'string' || !value.startsWith(`${config.publicUrl}/`)) return value;
      return `${request.protocol}://${request.host}${value.slice(config.publicUrl.length)}`;
    }
    response.json = (reply: unknown): Response =>
      response.type('json').send(JSON.stringify(reply, rewrite));
    next();
  };
}
