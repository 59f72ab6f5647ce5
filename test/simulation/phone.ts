import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { createApi, type CallOptions } from '@humraah/contract';
import { checkEvent, checkReply } from '@humraah/dev-server/client/check-contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { Refused, send } from '@humraah/dev-server/client/http';
import { actAs, createPerson, type Person } from '@humraah/dev-server/client/person';
import { TEST_CARDS } from '../fakes/card-tokenizer';
import type { City } from './city';
import { createDice } from './dice';

const RETRY_AFTER_MS = 100;
const POLL_EVERY_MS = 4000;
const ENDINGS = ['completed', 'cancelled', 'no_driver'];

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/**
 * Creates a person with test cards. Their phone retries each call, on either server, until it
 * succeeds or is refused.
 */
export async function openPhone(
  city: Omit<City, 'riders' | 'commuters' | 'secondPhones'>,
  seed: string,
  input?: DevUserInput,
) {
  const balancer = createDice(`${seed} balancer`);
  const anyServer = () => balancer.pick(city.serverUrls);
  let person = await createPerson(anyServer(), input);
  // The phone wakes for an offer, the end of a trip, or a change of connection.
  const events = new EventEmitter();
  let nextEvent = once(events, 'event');

  async function retryUntilAnswered<Reply>(attempt: () => Promise<Reply>): Promise<Reply> {
    for (;;) {
      city.signal.throwIfAborted();
      try {
        return await attempt();
      } catch (error) {
        if (isRefusal(error)) throw error;
        city.retries++;
        await pause(RETRY_AFTER_MS);
      }
    }
  }

  async function connect() {
    if (person.socket.connected) return;
    person.socket.close();
    person = actAs(anyServer(), person);
    person.socket
      .onAny(checkEvent)
      .on('connect', () => events.emit('event'))
      .on('disconnect', () => events.emit('event'))
      .on('request:offer', () => events.emit('event'))
      .on('trip:status', ({ status }) => ENDINGS.includes(status) && events.emit('event'));
    await person.connect();
  }

  const emit: Person['emit'] = (name, event) =>
    retryUntilAnswered(() => connect().then(() => person.emit(name, event)));

  const api = createApi(async (request, endpoint) => {
    const headers = { ...request.headers, Authorization: `Bearer ${person.token}` };
    const reply = await retryUntilAnswered(() => send(anyServer(), { ...request, headers }));
    checkReply(endpoint, reply);
    return reply;
  });

  // Those who drive seldom pay, so one card each keeps signing up quick.
  const ownCards = input ? TEST_CARDS.slice(0, 1) : TEST_CARDS;
  const cards = await Promise.all(ownCards.map(({ token }) => api.addCard({ token })));

  return {
    ...api,
    cards,
    id: person.id,
    vehicleId: person.vehicle?.id ?? '',
    dice: createDice(seed),
    emit,
    switchOff: () => person.socket.close(),

    /**
     * Waits for an event since the last wait. It gives up soon, because a killed server loses its
     * events.
     */
    async waitForEvent() {
      await retryUntilAnswered(connect);
      await Promise.race([nextEvent, pause(POLL_EVERY_MS)]);
      nextEvent = once(events.removeAllListeners(), 'event');
    },

    /**
     * Calls with an idempotency key, sometimes twice at once. Returns undefined if the call is
     * refused.
     */
    async create<Made extends { id: string }>(call: (options: CallOptions) => Promise<Made>) {
      const key = randomUUID();
      const taps = Array.from({ length: balancer.chance(0.2) ? 2 : 1 }, () =>
        unlessRefused(call({ idempotencyKey: key })),
      );
      const made = (await Promise.all(taps)).filter((answer) => answer !== undefined);
      city.acknowledged.creations.push(...made.map(({ id }) => ({ key, id })));
      return made.at(0);
    },
  };
}

/** Returns undefined for a refusal, which is an ordinary answer when everyone acts at once. */
export async function unlessRefused<Reply>(call: Promise<Reply>) {
  try {
    return await call;
  } catch (error) {
    if (isRefusal(error)) return undefined;
    throw error;
  }
}

function isRefusal(error: unknown) {
  return error instanceof Refused && !['server_error', 'server_busy'].includes(error.code);
}
