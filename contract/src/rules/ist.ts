// The offset is fixed, because India has no daylight saving and Hermes may not know the zone's
// name.
const IST_OFFSET_MS = 330 * 60_000;
const DAY_MS = 86_400_000;
const NIGHT_FROM_HOUR = 21;
const NIGHT_UNTIL_HOUR = 6;

export interface IstParts {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

/** Returns what a calendar and a wall clock in India show at this moment. */
export function istParts(moment: Date): IstParts {
  const shifted = new Date(moment.getTime() + IST_OFFSET_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** Returns India's date at this moment, like `2027-03-12`. */
export function istDate(moment: Date): string {
  return new Date(moment.getTime() + IST_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the moment when India's clocks show this time on this date. The default is midnight. */
export function istMoment(date: string, hour = 0, minute = 0): Date {
  return new Date(Date.parse(date) + (hour * 60 + minute) * 60_000 - IST_OFFSET_MS);
}

/** Adds days and keeps the Indian time of day. date-fns would follow the machine's own zone. */
export function addIstDays(moment: Date, days: number): Date {
  return new Date(moment.getTime() + days * DAY_MS);
}

/** Returns midnight at the start of this moment's week. A week begins on Monday. */
export function startOfIstWeek(moment: Date): Date {
  const daysSinceMonday = (istParts(moment).weekday + 6) % 7;
  return addIstDays(istMoment(istDate(moment)), -daysSinceMonday);
}

/** Returns India's month at this moment, like `2027-03`. */
export function istMonth(moment: Date): string {
  return istDate(moment).slice(0, 7);
}

/** Returns the first moment of a month like `2027-03`, and that of the month after it. */
export function istMonthSpan(month: string): { from: Date; until: Date } {
  const from = istMoment(`${month}-01`);
  return { from, until: istMoment(`${istMonth(addIstDays(from, 31))}-01`) };
}

/** Night runs from 21:00 until 06:00. */
export function isNightInIndia(moment: Date): boolean {
  const { hour } = istParts(moment);
  return hour >= NIGHT_FROM_HOUR || hour < NIGHT_UNTIL_HOUR;
}

/** Tells whether any part of this span of time falls at night. */
export function touchesNightInIndia(from: Date, to: Date): boolean {
  return isNightInIndia(from) || to >= istMoment(istDate(from), NIGHT_FROM_HOUR);
}
