import { addIstDays, istDate, istMoment } from '@humraah/contract';
import type { DevUserInput } from '@humraah/dev-server/client/dev-user';
import { advanceClock, send } from '@humraah/dev-server/client/http';
import { actAs, createPerson, type Person } from '@humraah/dev-server/client/person';
import { addMinutes } from 'date-fns/addMinutes';

export function serverUrl() {
  return String(process.env.API_URL);
}

export function aNewPerson(overrides?: DevUserInput) {
  return createPerson(serverUrl(), overrides);
}

export async function samplePerson(key: string) {
  const url = `/dev/people/${key}/session`;
  return actAs(serverUrl(), await send(serverUrl(), { method: 'post', url, data: {} }));
}

export async function readSignInCode(phone: string) {
  const sms = await send<{ text: string }>(serverUrl(), { url: '/dev/sms', params: { phone } });
  return String(/\d{6}/.exec(sms.text));
}

/** Returns a trip's share link, rewritten to the address at which the tests reach the server. */
export async function findSharePage(person: Person, tripRef: string) {
  const { url } = await person.createShareLink({ tripRef });
  return `${serverUrl()}${new URL(url).pathname}`;
}

export function advanceServerClock(seconds: number) {
  return advanceClock(serverUrl(), seconds);
}

export function readServerTime() {
  return advanceServerClock(0);
}

export async function inMinutes(minutes: number) {
  return addMinutes(await readServerTime(), minutes).toISOString();
}

export async function tomorrowAt(hour: number, minute = 0) {
  return istMoment(istDate(addIstDays(await readServerTime(), 1)), hour, minute).toISOString();
}
