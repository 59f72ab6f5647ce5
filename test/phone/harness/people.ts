import type { Vehicle } from '@humraah/contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { createPerson, type Person } from '@humraah/dev-server/client/person';

import { serverUrl } from './server';

const people: Person[] = [];

/** Someone who acts through the API and the socket, or whom the app is launched as. */
export async function aUser(overrides: DevUserInput = {}) {
  const person = await createPerson(serverUrl(), overrides);
  people.push(person);
  return person;
}

/** Someone who may drive and host: approved, with a UPI ID and a seven-seat Mini unless told. */
export async function anApprovedUser(overrides: DevUserInput = {}) {
  const person = await aUser({ vehicleClass: 'mini', ...overrides });
  return { ...person, vehicle: person.vehicle as Vehicle };
}

export function aVerifier() {
  return aUser({ name: 'Meera Nair', isVerifier: true });
}

export function disconnectPeople() {
  people.splice(0).forEach((person) => person.socket.close());
}
