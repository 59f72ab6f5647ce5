import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { TimeLimits } from '../config/time-limits';
import type { Database } from './db';

export interface ServerLink {
  /** This Socket.IO adapter carries events between servers. */
  adapter: ReturnType<typeof createAdapter>;
  /** Tells whether the connection that hears other servers has answered lately. */
  isListening(): boolean;
}

/** `onRestored` is called when the link is back after a time in which events may have been lost. */
export function createServerLink(
  db: Database,
  { checkEveryMs, healthMs }: TimeLimits,
  onRestored: () => void,
): ServerLink {
  const closing = new AbortController();
  let answeredAtMs = performance.now();
  let isLost = false;

  // The adapter would never notice a silent connection, and never gives back one that is cut. It is
  // therefore handed this listener, which lasts while the connections behind it are replaced.
  const listener = Object.assign(new EventEmitter(), {
    query: async (listenSql: string) => void keepListening(listenSql),
    release: () => closing.abort(),
  });

  async function keepListening(listenSql: string): Promise<void> {
    while (!closing.signal.aborted) {
      try {
        await listenOnOneConnection(listenSql);
      } catch (error) {
        isLost = true;
        db.log.warn({ err: error }, 'events are not arriving from other servers');
        await untilNextCheck();
      }
    }
  }

  async function listenOnOneConnection(listenSql: string): Promise<void> {
    const client = await db.pool.connect();
    client.on('notification', (notification) =>
      listener.emit('notification', withNamespace(notification)),
    );
    try {
      while (!closing.signal.aborted) {
        // Listening again changes nothing, and fails if the connection is cut or silent.
        await client.query(listenSql);
        answeredAtMs = performance.now();
        if (isLost) onRestored();
        isLost = false;
        await untilNextCheck();
      }
    } finally {
      client.release(true);
    }
  }

  async function untilNextCheck(): Promise<void> {
    await pause(checkEveryMs, undefined, { signal: closing.signal }).catch(() => undefined);
  }

  const pool = { connect: async () => listener, query: db.query };
  return {
    adapter: createAdapter(pool as unknown as pg.Pool, {
      errorHandler: (error) => db.log.warn({ err: error }, 'events are not reaching other servers'),
    }),
    isListening: () => !isLost && performance.now() - answeredAtMs < checkEveryMs + healthMs,
  };
}

/**
 * The adapter knows its own messages by their namespace, but leaves that out when it announces a
 * large one. It would then read back every batch of positions that it sent, only to ignore it.
 */
function withNamespace(notification: pg.Notification): pg.Notification {
  if (!notification.payload?.includes('"attachmentId":')) return notification;
  const announcement = { nsp: '/', ...JSON.parse(notification.payload) };
  return { ...notification, payload: JSON.stringify(announcement) };
}
