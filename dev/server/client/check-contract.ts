// Each of these throws unless what the server sent is exactly what the contract promises.
import assert from 'node:assert';
import { ackSchema, serverEvents, type Endpoint, type ServerEventName } from '@humraah/contract';
import { z } from 'zod';

export function checkReply({ method, path, reply: schema }: Endpoint, reply: unknown): void {
  check(`The reply to ${method} ${path}`, schema, reply);
}

export function checkEvent(name: string, payload: unknown): void {
  assert(name in serverEvents, `The contract has no event ${name}.`);
  check(`The event ${name}`, serverEvents[name as ServerEventName], payload);
}

export function checkAck(name: string, ack: unknown): void {
  check(`The answer to ${name}`, ackSchema, ack);
}

function check(what: string, schema: z.ZodType, sent: unknown): void {
  const { data, error } = schema.safeParse(sent);
  if (error) throw new Error(`${what} breaks the contract:\n${z.prettifyError(error)}`);
  // Parsing drops the fields that the contract does not declare, so a leaked field shows here.
  assert.deepEqual(sent, data);
}
