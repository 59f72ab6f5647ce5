// A phone's clock can be minutes out, so every deadline and ping time goes by the server's clock.
import { createStore } from 'zustand';

/** No screen shows a finer time than this. */
const NOTICEABLE_MS = 1000;

/** Holds the server's time minus the phone's time, in milliseconds. */
export const clockOffsetMs = createStore<number>(() => 0);

export function serverNow(): Date {
  return toServerTime(Date.now());
}

/** Converts a time that the phone stamped, such as the time of a position. */
export function toServerTime(phoneMs: number): Date {
  return new Date(phoneMs + clockOffsetMs.getState());
}

/** Converts a time at which the phone must act by itself, such as the time of a reminder. */
export function toPhoneTime(serverTime: Date): Date {
  return new Date(serverTime.getTime() - clockOffsetMs.getState());
}

/**
 * The server read its clock at some point between `askedAtMs` and now. The offset moves only as
 * far as that proves it wrong, so a slow reply never makes a countdown jump.
 */
export function noteServerTime(serverMs: number, askedAtMs: number): void {
  const leastMs = serverMs - Date.now();
  // The phone's clock may have been set back while the call was under way.
  const mostMs = Math.max(leastMs, serverMs - askedAtMs);
  clockOffsetMs.setState((offsetMs) => Math.min(Math.max(offsetMs, leastMs), mostMs));
}

export function onClockCorrected(listener: () => void): () => void {
  return clockOffsetMs.subscribe((offsetMs, previousMs) => {
    if (Math.abs(offsetMs - previousMs) >= NOTICEABLE_MS) listener();
  });
}
