import type {
  Ack,
  ClientEvent,
  ClientEventName,
  RefusalReply,
  ServerEventName,
  ServerEvents,
} from '@humraah/contract';
import { io, type Socket } from 'socket.io-client';

import { noteServerTime } from '@/clock/server-clock';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { getLanguage, useLanguageStore } from '@/i18n';
import { NoAnswer, Refusal } from './api-error';
import { TIMEOUT_MS } from './client';
import { noteReachability, onBackOnline, onForeground } from './connection';
import { refreshAfterCall } from './refresh-after-call';
import { expireSession } from './session-expiry';

const RECONNECT_AFTER_MS = 2000;
const RECONNECTING_MS = 4000;
/** A `clock` event is assumed to have been on its way for at most this long. */
const CLOCK_DELAY_MS = 1000;

type SocketEvents = ServerEvents & { connect: undefined };

/** Subscriptions are kept apart from the socket, so that they can be made before it opens. */
const subscriptions = new Set<{ event: keyof SocketEvents; hear(payload: unknown): void }>();
let current: Socket | undefined;

export function onSocketEvent<Name extends keyof SocketEvents>(
  event: Name,
  listener: (payload: SocketEvents[Name]) => void,
): Unsubscribe {
  const subscription = { event, hear: listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function isSocketConnected(): boolean {
  return current?.connected ?? false;
}

/** Resolves once the server has accepted the event; rejects with a `Refusal` or a `NoAnswer`. */
export async function emit<Name extends ClientEventName>(
  event: Name,
  payload: ClientEvent<Name>,
  timeoutMs = TIMEOUT_MS,
): Promise<void> {
  // Socket.IO would hold the event and send it on reconnecting, when it may no longer be meant.
  if (!current?.connected) throw new NoAnswer('offline');
  const ack: Ack = await current
    .timeout(timeoutMs)
    .emitWithAck(event, payload)
    .catch(() => {
      throw new NoAnswer(isSocketConnected() ? 'timeout' : 'offline');
    })
    .finally(() => refreshAfterCall(event));
  if (!ack.ok) throw new Refusal(ack);
}

/** Waits briefly for the socket, which may still be reconnecting when the app comes to the front. */
export async function emitOnceConnected<Name extends ClientEventName>(
  event: Name,
  payload: ClientEvent<Name>,
): Promise<void> {
  if (!isSocketConnected()) {
    await new Promise<void>((resolve) => {
      current?.once('connect', resolve);
      setTimeout(resolve, RECONNECTING_MS);
    });
  }
  return emit(event, payload);
}

/** Keeps one session's socket connected until the returned function is called. */
export function openSocket(token: string): Unsubscribe {
  const socket = io(device().apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (give) => give({ token, language: getLanguage() }),
  });
  current = socket;

  // Socket.IO reconnects after a lost transport, but never after the server turned it away.
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  const handleLoss = (): void => {
    noteReachability(false);
    clearTimeout(reconnectTimer);
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_AFTER_MS);
  };
  const reconnectNow = (): void => void socket.disconnect().connect();
  const skipBackoff = (): void => {
    if (!socket.connected) reconnectNow();
  };

  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') handleLoss();
  });
  socket.on('connect_error', (error: Error & { data?: RefusalReply }) => {
    if (error.data?.code === 'signed_out') expireSession(token);
    else handleLoss();
  });
  socket.on('connect', () => announce('connect'));
  socket.onAny(announce);

  const stops = [
    onSocketEvent('clock', ({ now }) =>
      noteServerTime(Date.parse(now), Date.now() - CLOCK_DELAY_MS),
    ),
    onBackOnline(skipBackoff),
    onForeground(skipBackoff),
    // The server words its refusals in the language of the handshake.
    useLanguageStore.subscribe(reconnectNow),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}

function announce(event: ServerEventName | 'connect', payload?: unknown): void {
  for (const subscription of [...subscriptions]) {
    if (subscription.event === event) subscription.hear(payload);
  }
}
