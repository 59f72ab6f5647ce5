import type { ServerEventName, ServerEvents, Vehicle } from '@humraah/contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { apiAt } from '@humraah/dev-server/client/http';
import { createPerson } from '@humraah/dev-server/client/person';
import { expect, onTestFinished, vi } from 'vitest';
import { server } from './server';

export const signedOut = apiAt(server.url);

export type TestPerson = Awaited<ReturnType<typeof aUser>>;

/** A signed-in user whose socket is open. */
export async function aUser(wish: DevUserInput = {}, serverUrl = server.url) {
  const person = await createPerson(serverUrl, wish);
  const events: { name: string; payload: unknown }[] = [];
  person.socket.onAny((name, payload) => events.push({ name, payload }));
  onTestFinished(() => void person.socket.close());
  await person.connect();

  /** The events of one name that have arrived so far. */
  function heard<Name extends ServerEventName>(name: Name) {
    return events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEvents[Name]);
  }

  /** The latest event that has these fields, waiting for one if need be. */
  function hears<Name extends ServerEventName>(
    name: Name,
    fields: Partial<ServerEvents[Name]> = {},
  ) {
    const wanted = expect.objectContaining<object>(fields);
    return vi.waitUntil(() => heard(name).findLast((payload) => wanted.asymmetricMatch(payload)), {
      timeout: 10_000,
      interval: 5,
    });
  }

  return {
    ...person,
    heard,
    hears,
    balancePaise: async () => (await person.getMe()).walletBalancePaise,
    notificationKinds: async () => (await person.listNotifications()).items.map(({ kind }) => kind),
  };
}

/** Someone who may drive and host: approved, with a UPI ID and a seven-seat Mini unless told. */
export async function anApprovedUser(wish: DevUserInput = {}) {
  const person = await aUser({ vehicleClass: 'mini', ...wish });
  return { ...person, vehicle: person.vehicle as Vehicle };
}

export function aVerifier() {
  return aUser({ name: 'Meera Nair', isVerifier: true });
}
