// Days and times are always India's, whatever zone the phone is set to.
import { indianGrouping, istDate, istParts } from '@humraah/contract';
import { serverNow } from '@/clock/server-clock';
import { t, type TextKey } from './translate';

const DAY_MS = 86_400_000;

/** A Date, an ISO timestamp or, where only the day matters, a date like `2027-03-12`. */
type Moment = Date | string;

const NEAR_DAYS: Partial<Record<number, TextKey>> = {
  [-1]: 'format.yesterday',
  0: 'format.today',
  1: 'format.tomorrow',
};

function padTwo(value: number): string {
  return String(value).padStart(2, '0');
}

/** Hindi names the part of the day where English says am or pm. */
function timeKeyAt(hour: number): TextKey {
  if (hour < 4) return 'format.time.smallHours';
  if (hour < 12) return 'format.time.morning';
  if (hour < 16) return 'format.time.afternoon';
  return hour < 20 ? 'format.time.evening' : 'format.time.night';
}

/** "6:30 pm" */
export function formatTime(moment: Moment): string {
  const { hour, minute } = istParts(new Date(moment));
  return t(timeKeyAt(hour), { clock: `${hour % 12 || 12}:${padTwo(minute)}` });
}

/** "Fri", for a weekday counted from 0 on Sunday. */
export function formatWeekday(weekday: number): string {
  return t('format.weekdays').split(' ')[weekday] ?? '';
}

/** "12 Mar 2027", for what is kept or shared, such as a receipt. */
export function formatFullDate(moment: Moment): string {
  return `${formatDayAndMonth(moment)} ${istParts(new Date(moment)).year}`;
}

function formatDayAndMonth(moment: Moment): string {
  const { day, month } = istParts(new Date(moment));
  return `${day} ${t('format.months').split(' ')[month - 1]}`;
}

/** "12 Mar", with the year when it is not this one. */
export function formatDate(moment: Moment, now: Date = serverNow()): string {
  const isThisYear = istParts(new Date(moment)).year === istParts(now).year;
  return isThisYear ? formatDayAndMonth(moment) : formatFullDate(moment);
}

/** "Today", "Tomorrow", "Yesterday" or "Fri 12 Mar". */
export function formatDay(moment: Moment, now: Date = serverNow()): string {
  const date = new Date(moment);
  const nearDay = NEAR_DAYS[(Date.parse(istDate(date)) - Date.parse(istDate(now))) / DAY_MS];
  return nearDay ? t(nearDay) : `${formatWeekday(istParts(date).weekday)} ${formatDate(date, now)}`;
}

/** "Today, 6:30 pm" */
export function formatDayTime(moment: Moment, now: Date = serverNow()): string {
  return `${formatDay(moment, now)}, ${formatTime(moment)}`;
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
  return `${Math.floor(seconds / 60)}:${padTwo(seconds % 60)}`;
}
