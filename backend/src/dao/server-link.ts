import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db';

/**
 * Creates the Socket.IO adapter that carries events between servers. `onRestored` is called when a
 * lost connection is back.
 */
export function createServerLink(
  { pool }: Database,
  log: Logger,
  onRestored: () => void,
): ReturnType<typeof createAdapter> {
  let wasCut = false;

  // The adapter never gives back a connection that is cut, which would drain the pool in time.
  async function connect(): Promise<pg.PoolClient> {
    const listener = await pool.connect();
    listener.once('end', () => {
      wasCut = true;
      listener.release(true);
    });
    if (wasCut) onRestored();
    return listener;
  }

  return createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, {
    errorHandler: (error) => log.warn({ err: error }, 'events are not reaching other servers'),
  });
}
