import type { Language } from '../languages';
import { indianGrouping } from '../rules/rupees';
import { translate } from './shared-words';

/** "850 m", "12.4 km" or "346 km". */
export function wordDistance(language: Language, distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return translate(language, 'units.metres', { value: roundedM });
  const km = distanceM < 100_000 ? Math.round(distanceM / 100) / 10 : Math.round(distanceM / 1000);
  return translate(language, 'units.kilometres', { value: indianGrouping.format(km) });
}

/** "1 h 20 min", and never less than a minute. */
export function wordDuration(language: Language, durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = translate(language, 'units.hours', { value: Math.floor(totalMinutes / 60) });
  const minutes = translate(language, 'units.minutes', { value: totalMinutes % 60 });
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}
