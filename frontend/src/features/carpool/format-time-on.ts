import { istDate, istParts } from '@humraah/contract';

import { formatTime, formatWeekday } from '@/i18n/format';

/** Formats a time that is shown under a day. On any other day it reads "1:17 am (Sat)". */
export function formatTimeOn(day: Date | string, moment: Date | string): string {
  const at = new Date(moment);
  if (istDate(at) === istDate(new Date(day))) return formatTime(at);
  return `${formatTime(at)} (${formatWeekday(istParts(at).weekday)})`;
}
