import {
  clientEvents,
  toLanguage,
  type Ack,
  type ClientEventName,
  type ParsedClientEvent,
  type RefusalReply,
} from '@humraah/contract';
import type { Socket } from 'socket.io';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput } from '../refusal/parse-input';
import { Refusal } from '../refusal/refusal';
import { eventHandlers } from './event-router';

/** Pings come by the thousand, and their schema measured 3.5 times as fast once compiled. */
const SCHEMAS = { ...clientEvents, ping: z.compile(clientEvents.ping) };

export function isClientEvent(name: string): name is ClientEventName {
  return Object.hasOwn(clientEvents, name);
}

/** Parses an event from a phone, runs its handler and acknowledges it. */
export async function answerEvent<Name extends ClientEventName>(
  ctx: Context,
  socket: Socket,
  name: Name,
  sent: unknown[],
): Promise<void> {
  const startedMs = performance.now();
  let ack: Ack = { ok: true };
  try {
    const event = parseInput(SCHEMAS[name], sent[0]) as ParsedClientEvent<Name>;
    await eventHandlers[name](ctx, socket.data, event);
  } catch (error) {
    ack = { ok: false, ...toRefusalReply(ctx, socket, error) };
  }
  const labels = { event: name, outcome: ack.ok ? 'ok' : ack.code };
  ctx.metrics.socketEventS.observe(labels, (performance.now() - startedMs) / 1000);
  const acknowledge = sent.at(-1);
  if (typeof acknowledge === 'function') acknowledge(ack);
}

export function toRefusalReply(ctx: Context, socket: Socket, error: unknown): RefusalReply {
  const language = toLanguage(socket.handshake.auth.language);
  if (error instanceof Refusal) return error.toReply(language);
  ctx.log.error({ err: error }, 'socket event failed');
  return new Refusal('server_error').toReply(language);
}
