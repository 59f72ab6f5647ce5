import { advanceClock, send } from '@humraah/dev-server/client/http';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

import { isSocketConnected, onSocketEvent } from '../../../frontend/src/api/socket';
import { eventually } from './gestures';
import { hasCallsUnderWay } from './network';

/** From ../environment.cjs. */
declare const ensureServer: () => Promise<string>;

let url = '';
let offsetMs = 0;

export function serverUrl() {
  return url;
}

async function command(path: string) {
  const { now } = await send<{ now: string }>(url, { method: 'post', url: path });
  offsetMs = Date.parse(now) - Date.now();
  return now;
}

/** Leaves nothing on the server but its map, and turns its clock back. */
export async function resetServer() {
  url = await ensureServer();
  await command('/test/reset');
}

/** Overrides the operator's settings for the rest of the test. */
export async function setRules(rules: object) {
  await send(url, { method: 'post', url: '/test/rules', data: rules });
}

/** For the rest of the test, the operator has registered no text but the sign-in code. */
export async function unregisterTexts() {
  await send(url, { method: 'post', url: '/test/unregister-texts' });
}

/** For the rest of the test, the server is one that has migrated the first release's database. */
export async function switchToUpgradedServer() {
  ({ url } = await send<{ url: string }>(url, { method: 'post', url: '/test/upgraded-server' }));
}

/** The server's clock. It runs, and can be moved on. */
export const clock = {
  now: () => new Date(Date.now() + offsetMs),
  /** Waits for all that falls due. A connected app then knows the new time. */
  async advance(duration: Duration) {
    await advanceClock(url, milliseconds(duration) / 1000);
    // A reply that was dated before the skip sets the app's clock back, so it must arrive first.
    await eventually(() => expect(hasCallsUnderWay()).toBe(false));
    await announceTime();
  },
};

async function announceTime() {
  let heard = '';
  const stopListening = onSocketEvent('clock', ({ now }) => (heard = now));
  const announced = await command('/test/announce-time');
  await eventually(() => {
    if (isSocketConnected() && heard < announced) throw new Error('The app has the old time.');
  });
  stopListening();
}

export function inMinutes(minutes: number) {
  return new Date(clock.now().getTime() + minutes * 60_000).toISOString();
}

export async function codeSentTo(phone: string) {
  const { text } = await send<{ text: string }>(url, { url: '/dev/sms', params: { phone } });
  return /\d{6}/.exec(text)?.[0] ?? '';
}
