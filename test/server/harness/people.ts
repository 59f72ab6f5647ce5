import type { ServerEventName, ServerEvents, Vehicle } from '@humraah/contract';
import { checkEvent } from '@humraah/dev-server/client/check-contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { apiAt } from '@humraah/dev-server/client/http';
import { createPerson } from '@humraah/dev-server/client/person';
import { expect, onTestFinished, vi } from 'vitest';
import { server } from './server';

export const signedOut = apiAt(server.url);

export type TestPerson = Awaited<ReturnType<typeof aUser>>;

/** Creates a signed-in user and opens their socket. An event that breaks the contract fails the test. */
export async function aUser(overrides: DevUserInput = {}, serverUrl = server.url) {
  const person = await createPerson(serverUrl, overrides);
  const events: { name: string; payload: unknown }[] = [];
  person.socket.onAny((name, payload) => events.push({ name, payload }));
  onTestFinished(() => {
    person.socket.close();
    for (const { name, payload } of events) checkEvent(name, payload);
  });
  await person.connect();

  /** Lists the events of one name that have arrived so far. */
  function heard<Name extends ServerEventName>(name: Name) {
    return events
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEvents[Name]);
  }

  /** Returns the latest event that has these fields, and waits for one if none has arrived. */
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

/** Creates a user who may drive and host. They have a UPI ID, and by default a seven-seat Mini. */
export async function anApprovedUser(overrides: DevUserInput = {}) {
  const person = await aUser({ vehicleClass: 'mini', ...overrides });
  return { ...person, vehicle: person.vehicle as Vehicle };
}

export function aVerifier() {
  return aUser({ name: 'Meera Nair', isVerifier: true });
}
