import {
  wordDate,
  wordDay,
  wordDayTime,
  wordDistance,
  wordDuration,
  wordFullDate,
  wordMonthAndYear,
  wordTime,
  wordWeekday,
  type Moment,
} from '@humraah/contract';

import { serverNow } from '@/clock/server-clock';

import { getLanguage } from './language-store';
import { t } from './translate';

/** "6:30 pm" */
export function formatTime(moment: Moment): string {
  return wordTime(getLanguage(), moment);
}

/** "Fri", for a weekday counted from 0 on Sunday. */
export function formatWeekday(weekday: number): string {
  return wordWeekday(getLanguage(), weekday);
}

/** "12 Mar 2027", for what is kept or shared, such as a receipt. */
export function formatFullDate(moment: Moment): string {
  return wordFullDate(getLanguage(), moment);
}

/** "Mar 2027" */
export function formatMonthAndYear(moment: Moment): string {
  return wordMonthAndYear(getLanguage(), moment);
}

/** "12 Mar", with the year when it is not this one. */
export function formatDate(moment: Moment, now: Date = serverNow()): string {
  return wordDate(getLanguage(), moment, now);
}

/** "Today", "Tomorrow", "Yesterday" or "Fri 12 Mar". */
export function formatDay(moment: Moment, now: Date = serverNow()): string {
  return wordDay(getLanguage(), moment, now);
}

/** "Today, 6:30 pm" */
export function formatDayTime(moment: Moment, now: Date = serverNow()): string {
  return wordDayTime(getLanguage(), moment, now);
}

/** "Just now" or "5 min ago", and after an hour the day and time. */
export function formatAgo(moment: Moment, now: Date = serverNow()): string {
  const minutes = Math.floor((now.getTime() - new Date(moment).getTime()) / 60_000);
  if (minutes < 1) return t('format.justNow');
  if (minutes < 60) return t('format.ago', { duration: formatDuration(minutes * 60) });
  return formatDayTime(moment, now);
}

/** "850 m", "12.4 km" or "346 km". */
export function formatDistance(distanceM: number): string {
  return wordDistance(getLanguage(), distanceM);
}

/** "1 h 20 min", and never less than a minute. */
export function formatDuration(durationS: number): string {
  return wordDuration(getLanguage(), durationS);
}

/** "2:05", stopping at "0:00". An hour or more reads as a duration. */
export function formatCountdown(secondsLeft: number): string {
  const seconds = Math.max(0, Math.ceil(secondsLeft));
  if (seconds >= 3600) return formatDuration(seconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
