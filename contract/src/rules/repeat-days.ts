import type { RideOffer } from '../schemas/carpool';
import { addIstDays, istParts } from './ist';

/**
 * Lists how many days after `fromAt` each run of a ride sets off. A repeated ride runs on its chosen
 * weekdays only, which need not include the day of `fromAt`.
 */
export function listRepeatDays(fromAt: Date, repeat: RideOffer['repeat']): number[] {
  if (!repeat) return [0];
  const days = Array.from({ length: repeat.weeks * 7 }, (_, day) => day);
  return days.filter((day) => repeat.weekdays.includes(istParts(addIstDays(fromAt, day)).weekday));
}
