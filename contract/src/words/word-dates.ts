// Days and times are always India's, whatever zone the phone or the server is set to.
import type { Language } from '../languages';
import { istDate, istParts } from '../rules/ist';
import { translate, type SharedKey } from './shared-words';

const DAY_MS = 86_400_000;

/** A moment is a Date, an ISO timestamp or, where only the day matters, a date like `2027-03-12`. */
export type Moment = Date | string;

const NEAR_DAYS: Partial<Record<number, SharedKey>> = {
  [-1]: 'dates.yesterday',
  0: 'dates.today',
  1: 'dates.tomorrow',
};

/** "6:30 pm" */
export function wordTime(language: Language, moment: Moment): string {
  const { hour, minute } = istParts(new Date(moment));
  const clock = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return translate(language, timeKeyAt(hour), { clock });
}

/** "Fri", for a weekday counted from 0 on Sunday. */
export function wordWeekday(language: Language, weekday: number): string {
  return translate(language, 'dates.weekdays').split(' ')[weekday] ?? '';
}

/** "12 Mar 2027" */
export function wordFullDate(language: Language, moment: Moment): string {
  return `${wordDayAndMonth(language, moment)} ${istParts(new Date(moment)).year}`;
}

/** "Mar 2027" */
export function wordMonthAndYear(language: Language, moment: Moment): string {
  const { month, year } = istParts(new Date(moment));
  return `${wordMonth(language, month)} ${year}`;
}

/** "12 Mar", with the year when it is not this one. */
export function wordDate(language: Language, moment: Moment, now: Date): string {
  const isThisYear = istParts(new Date(moment)).year === istParts(now).year;
  return isThisYear ? wordDayAndMonth(language, moment) : wordFullDate(language, moment);
}

/** "Today", "Tomorrow", "Yesterday" or "Fri 12 Mar". */
export function wordDay(language: Language, moment: Moment, now: Date): string {
  const date = new Date(moment);
  const nearDay = NEAR_DAYS[(Date.parse(istDate(date)) - Date.parse(istDate(now))) / DAY_MS];
  if (nearDay) return translate(language, nearDay);
  return `${wordWeekday(language, istParts(date).weekday)} ${wordDate(language, date, now)}`;
}

/** "Today, 6:30 pm" */
export function wordDayTime(language: Language, moment: Moment, now: Date): string {
  return `${wordDay(language, moment, now)}, ${wordTime(language, moment)}`;
}

function wordDayAndMonth(language: Language, moment: Moment): string {
  const { day, month } = istParts(new Date(moment));
  return `${day} ${wordMonth(language, month)}`;
}

function wordMonth(language: Language, month: number): string {
  return translate(language, 'dates.months').split(' ')[month - 1] ?? '';
}

/** Hindi names the part of the day where English says am or pm. */
function timeKeyAt(hour: number): SharedKey {
  if (hour < 4) return 'dates.time.smallHours';
  if (hour < 12) return 'dates.time.morning';
  if (hour < 16) return 'dates.time.afternoon';
  return hour < 20 ? 'dates.time.evening' : 'dates.time.night';
}
