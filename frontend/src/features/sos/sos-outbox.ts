// An SOS, and its "I'm safe", are stored on the phone before they are sent. Neither is lost to a
// dead signal or a killed app, and the tracking engine follows the phone for as long as one is on.
import type { LatLon } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { onBackOnline } from '@/api/connection';
import { showFailure } from '@/api/describe-failure';
import { clearCachedSos } from '@/api/safety';
import { serverNow, toServerTime } from '@/clock/server-clock';
import { combineStops } from '@/device/combine-stops';
import type { Fix, Unsubscribe } from '@/device/device';
import { accountStorage } from '@/store/storage';
import type { StoredSos } from '@/store/stored-shapes';
import { createStoredValue } from '@/store/stored-value';

const RETRY_EVERY_MS = 5000;

export const storedSos = createStoredValue(accountStorage, 'sos', null);

let delivery: Promise<void> | undefined;

export function isSosOn(sos: StoredSos | null = storedSos.get()): boolean {
  return sos !== null && !sos.isSafe && !hasLapsed(sos);
}

/** Resolves once the first try at sending has ended, whether or not it got through. */
export async function startSos(tripRef: string, lastsS: number, position?: LatLon): Promise<void> {
  const endsAt = addSeconds(serverNow(), lastsS).toISOString();
  await storedSos.set({ tripRef, endsAt, reply: null, isSafe: false });
  await deliverSos(position);
}

/** The phone stops sharing its position at once, even if the server cannot be told yet. */
export async function saySafe(sos: Pick<StoredSos, 'tripRef' | 'endsAt'>): Promise<void> {
  await storedSos.set({ tripRef: sos.tripRef, endsAt: sos.endsAt, reply: null, isSafe: true });
  await deliverSos();
}

export function keepSendingSos(): Unsubscribe {
  void deliverSos();
  const timer = setInterval(() => void deliverSos(), RETRY_EVERY_MS);
  return combineStops([onBackOnline(() => void deliverSos()), () => clearInterval(timer)]);
}

/** On a locked phone no timer runs, so each fix is also a chance to send a waiting SOS. */
export async function shareFixForSos({ lat, lon, atMs }: Fix): Promise<void> {
  await deliverSos();
  const sos = storedSos.get();
  if (!sos?.reply || !isSosOn(sos)) return;

  const position = { lat, lon, at: toServerTime(atMs).toISOString() };
  // A position that is lost is not sent again, because the next fix replaces it.
  const reply = await api.sendSosPosition(position).catch(() => null);
  if (reply?.isOn === false) await replace(sos, null);
}

/** Only one call is under way at a time, so "I'm safe" cannot overtake the SOS that it ends. */
function deliverSos(position?: LatLon): Promise<void> {
  delivery ??= deliverUntilSettled(position).finally(() => (delivery = undefined));
  return delivery;
}

async function deliverUntilSettled(position?: LatLon): Promise<void> {
  const sos = storedSos.get();
  if (!sos || (sos.reply && !hasLapsed(sos))) return;
  try {
    await replace(sos, await send(sos, position));
  } catch (error) {
    if (!isRefusal(error)) return;
    showFailure(error);
    await replace(sos, null);
  }
  await deliverUntilSettled();
}

/** Returns what the phone should hold once the server has this. */
async function send(sos: StoredSos, position?: LatLon): Promise<StoredSos | null> {
  if (sos.isSafe) {
    await api.endSos();
    clearCachedSos();
    return null;
  }
  if (hasLapsed(sos)) return null;
  const reply = await api.sendSos({ tripRef: sos.tripRef, ...position });
  return { ...sos, endsAt: reply.endsAt, reply };
}

/** The user may have pressed something while a call was under way, and that wins. */
async function replace(sent: StoredSos, next: StoredSos | null): Promise<void> {
  if (storedSos.get() === sent) await storedSos.set(next);
}

function hasLapsed({ endsAt }: StoredSos): boolean {
  return serverNow() >= new Date(endsAt);
}
