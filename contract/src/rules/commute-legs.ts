import type { LegStatus } from '../schemas/commutes';
import { istMoment, istParts } from './ist';
import type { Rules } from './rules';

/** A leg is open while it holds a seat or a taxi, or is still meant to get one. */
export function isLegOpen({ status }: { status: LegStatus }): boolean {
  return status === 'looking' || status === 'asking' || status === 'seat' || status === 'taxi';
}

/** A leg that has no confirmed seat by this moment falls back to a taxi or a question. */
export function fallbackAt({ commute }: Rules, { at }: { at: Date | string }): Date {
  return new Date(new Date(at).getTime() - commute.fallbackLeadS * 1000);
}

/** Returns the moment when India's clocks show a time like `08:30` on this date. */
export function atTimeOfDay(date: string, timeOfDay: string): Date {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return istMoment(date, hour, minute);
}

/** Returns what India's clocks show at this moment, like `08:30`. */
export function toTimeOfDay(moment: Date): string {
  const { hour, minute } = istParts(moment);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
