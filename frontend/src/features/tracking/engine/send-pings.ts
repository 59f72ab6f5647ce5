import { MAX_PINGS_PER_BATCH, type Ping } from '@humraah/contract';

import { api } from '@/api/api';
import { isRefusal, NoAnswer } from '@/api/api-error';
import { isAppInFront } from '@/api/connection';
import { emit } from '@/api/socket';
import { showNotification } from '@/features/notifications/receive';
import { pingQueue, removeFromQueue } from './ping-queue';
import { receiveOffer } from './receive-offer';

const SOCKET_TIMEOUT_MS = 4000;
/** Android ends a background task after 15 seconds. */
const POST_TIMEOUT_MS = 10_000;
/** A batch is small enough to get through a weak signal within the timeout. */
const BATCH_SIZE = MAX_PINGS_PER_BATCH / 5;

let sending: Promise<void> | undefined;

/** Resolves once the server has every queued ping. If it rejects, the unsent pings stay queued. */
export async function flushPings(): Promise<void> {
  while (pingQueue.get().length > 0) {
    sending ??= sendOldest().finally(() => (sending = undefined));
    await sending;
  }
}

async function sendOldest(): Promise<void> {
  const pings = pingQueue.get().slice(0, BATCH_SIZE);
  const [first] = pings;
  if (!first) return;

  // The socket takes one ping at a time, and in the background it can look connected long after it
  // has died. A backlog or a background ping therefore goes over HTTP.
  if (pings.length > 1 || !isAppInFront()) await post(pings);
  else await emit('ping', first, SOCKET_TIMEOUT_MS).catch(() => post(pings));
  await removeFromQueue(pings);
}

async function post(pings: Ping[]): Promise<void> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), POST_TIMEOUT_MS);
  try {
    // A phone in the background has no socket, so offers and changes of stops come in this reply.
    const { offer, notification } = await api.sendPings({ pings }, { signal: timeout.signal });
    await receiveOffer(offer);
    if (notification) await showNotification(notification);
  } catch (error) {
    // These would be refused for ever, with every later ping stuck behind them.
    if (isRefusal(error, 'not_found') || isRefusal(error, 'invalid_input')) return;
    throw timeout.signal.aborted ? new NoAnswer('timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}
