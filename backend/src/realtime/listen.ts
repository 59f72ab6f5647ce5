import {
  clientEvents,
  toLanguage,
  type Ack,
  type ClientEventName,
  type ParsedClientEvent,
  type RefusalReply,
} from '@humraah/contract';
import type { Socket } from 'socket.io';
import type { Context } from '../context';
import { parseInput } from '../refusal/parse-input';
import { Refusal } from '../refusal/refusal';

export type Listen = <Name extends ClientEventName>(
  name: Name,
  handle: (event: ParsedClientEvent<Name>) => Promise<unknown>,
) => void;

/**
 * Returns `listen`, which parses one of a socket's events, runs its handler and acknowledges it.
 */
export function createListen(ctx: Context, socket: Socket): Listen {
  return (name, handle) => {
    socket.on<string>(name, async (...sent: unknown[]) => {
      const stopTimer = ctx.metrics.socketEventS.startTimer({ event: name });
      let ack: Ack = { ok: true };
      try {
        await handle(parseInput(clientEvents[name], sent[0]) as ParsedClientEvent<typeof name>);
      } catch (error) {
        ack = { ok: false, ...toRefusalReply(ctx, socket, error) };
      }
      stopTimer({ outcome: ack.ok ? 'ok' : ack.code });
      const acknowledge = sent.at(-1);
      if (typeof acknowledge === 'function') acknowledge(ack);
    });
  };
}

export function toRefusalReply(ctx: Context, socket: Socket, error: unknown): RefusalReply {
  const language = toLanguage(socket.handshake.auth.language);
  if (error instanceof Refusal) return error.toReply(language);
  ctx.log.error({ err: error }, 'socket event failed');
  return new Refusal('server_error').toReply(language);
}
