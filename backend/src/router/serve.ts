import { hash } from 'node:crypto';
import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type Language,
  type ParsedInputOf,
  type ReplyOf,
} from '@humraah/contract';
import type { Request, Router } from 'express';
import type { Context } from '../context';
import { authenticate } from '../middleware/authenticate';
import { languageOf, statesLanguage } from '../middleware/language';
import { networkOf } from '../middleware/network-of';
import { receivePhoto } from '../middleware/receive-photo';
import { parseInput } from '../refusal/parse-input';
import { Refusal } from '../refusal/refusal';
import type { IdempotencyKey } from '../service/requests/create-once';
import type { Caller } from '../service/user/sessions';
import { requireStaff } from '../service/user/standing';

const MAX_KEY_LENGTH = 200;

type Declared<Name extends EndpointName> = (typeof endpoints)[Name];

/** A handler is given this. A public call has a network address where the others have a caller. */
type Call<Name extends EndpointName> = {
  input: ParsedInputOf<Name>;
  language: Language;
  idempotencyKey?: IdempotencyKey;
  hasHungUp(): boolean;
  photo: Declared<Name> extends { takesPhoto: true } ? Buffer : undefined;
} & (Declared<Name> extends { access: 'public' } ? { address: string } : Caller);

/** A handler with nothing to say returns nothing, and the client gets `{}`. */
type Answer<Name extends EndpointName> =
  ReplyOf<Name> extends Record<string, never> ? void : ReplyOf<Name>;

export type Serve = <Name extends EndpointName>(
  name: Name,
  handle: (call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>,
) => void;

/**
 * Returns `serve`, which mounts an endpoint of the contract. The route checks access, parses the
 * input, runs the handler and replies.
 */
export function createServe(ctx: Context, router: Router): Serve {
  return (name, handle) => {
    const endpoint: Endpoint = endpoints[name];

    router[endpoint.method](endpoint.path, async (request, response) => {
      const language = languageOf(request);
      const caller = await checkAccess(ctx, endpoint, request, language);
      const photo = endpoint.takesPhoto && (await receivePhoto(request, response));
      const sent = endpoint.method === 'get' ? request.query : request.body;
      const input = parseInput(endpoint.input, { ...sent, ...request.params });

      const call: object = {
        input,
        photo,
        hasHungUp: () => request.socket.destroyed,
        language,
        idempotencyKey: caller && endpoint.idempotent && readKey(request, caller, [name, input]),
        ...(caller ?? { address: networkOf(request) }),
      };
      // The time is set before the handler runs, so that a refusal carries it too.
      response.setHeader('X-Server-Time', ctx.clock.now().getTime());
      const reply = await handle(call as Call<typeof name>);

      response.setHeader('Cache-Control', 'no-store');
      response.json(reply ?? {});
    });
  };
}

async function checkAccess(
  ctx: Context,
  endpoint: Endpoint,
  request: Request,
  language: Language,
): Promise<Caller | undefined> {
  if (endpoint.access === 'public') return undefined;
  const caller = await authenticate(ctx, request, statesLanguage(request) ? language : undefined);
  if (endpoint.access === 'staff') await requireStaff(ctx, caller.userId);
  if (endpoint.limit) await ctx.limiter.spend(endpoint.limit, caller.userId);
  return caller;
}

function readKey(request: Request, { userId }: Caller, asked: unknown): IdempotencyKey | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > MAX_KEY_LENGTH) throw new Refusal('invalid_input', { field: 'Idempotency-Key' });
  return { userId, key, requestHash: hash('sha256', JSON.stringify(asked), 'buffer') };
}
