// A phone's clock can be minutes out, so every deadline and ping time goes by the server's.
import { device } from '@/device/current';

const OFFSET_KEY = 'clock.offsetMs';
/** No screen shows a finer time than this. */
const NOTICEABLE_MS = 1000;

/** Server time less phone time; undefined until it is measured or restored. */
let offsetMs: number | undefined;
const correctionListeners = new Set<() => void>();

export function serverNow(): Date {
  return toServerTime(Date.now());
}

/** For a moment that the phone stamped, such as a position's. */
export function toServerTime(phoneMs: number): Date {
  return new Date(phoneMs + (offsetMs ?? 0));
}

/** For a moment that the phone must act on by itself, such as a reminder's. */
export function toPhoneTime(serverTime: Date): Date {
  return new Date(serverTime.getTime() - (offsetMs ?? 0));
}

/**
 * The server read its clock at some point between `askedAtMs` and now. The offset moves only as
 * far as that proves it wrong, so a slow reply never makes a countdown jump.
 */
export function noteServerTime(serverMs: number, askedAtMs: number): void {
  const leastMs = serverMs - Date.now();
  // The phone's clock may have been set back while the call was under way.
  const mostMs = Math.max(leastMs, serverMs - askedAtMs);
  const nextMs = Math.min(Math.max(offsetMs ?? 0, leastMs), mostMs);
  if (nextMs === offsetMs) return;
  const isNoticeable = Math.abs(nextMs - (offsetMs ?? 0)) >= NOTICEABLE_MS;
  offsetMs = nextMs;
  void device().storage.setItem(OFFSET_KEY, String(nextMs));
  if (isNoticeable) correctionListeners.forEach((listener) => listener());
}

export function onClockCorrected(listener: () => void): () => void {
  correctionListeners.add(listener);
  return () => void correctionListeners.delete(listener);
}

/** Await this before stamping anything in a start with no screen, when no reply has come yet. */
export async function restoreServerClock(): Promise<void> {
  if (offsetMs !== undefined) return;
  const stored = await device().storage.getItem(OFFSET_KEY);
  offsetMs ??= Number(stored ?? 0);
}
