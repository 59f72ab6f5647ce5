import {
  indianGrouping,
  wordDate,
  wordDay,
  wordDayTime,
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
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return t('format.metres', { value: roundedM });
  const km = distanceM < 100_000 ? Math.round(distanceM / 100) / 10 : Math.round(distanceM / 1000);
  return t('format.kilometres', { value: indianGrouping.format(km) });
}

/** "1 h 20 min", and never less than a minute. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = t('format.hours', { value: Math.floor(totalMinutes / 60) });
  const minutes = t('format.minutes', { value: totalMinutes % 60 });
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** "2:05", stopping at "0:00". An hour or more reads as a duration. */
export function formatCountdown(secondsLeft: number): string {
  const seconds = Math.max(0, Math.ceil(secondsLeft));
  if (seconds >= 3600) return formatDuration(seconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
