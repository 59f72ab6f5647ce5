import type { RideOffer } from '../schemas/carpool';
import { addIstDays, istParts } from './ist';

/** Lists how many days after its first departure each repeat of a ride sets off. */
export function listRepeatDays(firstAt: Date, repeat: RideOffer['repeat']): number[] {
  if (!repeat) return [];
  const laterDays = Array.from({ length: repeat.weeks * 7 - 1 }, (_, idx) => idx + 1);
  return laterDays.filter((day) =>
    repeat.weekdays.includes(istParts(addIstDays(firstAt, day)).weekday),
  );
}
