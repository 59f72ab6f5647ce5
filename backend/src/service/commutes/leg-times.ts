import {
  addIstDays,
  atTimeOfDay,
  istDate,
  istMoment,
  istParts,
  type CommuteTerms,
  type Rules,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import type { CommuteRow } from '../../dao/commute-dao';
import type { LegPlan } from '../../dao/commute-leg-dao';

export const DAYS_BOOKED = 7;

type Timetable = Pick<CommuteTerms, 'origin' | 'destination' | 'weekdays' | 'leaveAt' | 'returnAt'>;

/** Lists the legs that a commute has on a date, with the outward one first. */
export function planDay(timetable: Timetable, date: string): LegPlan[] {
  const { origin, destination, weekdays, leaveAt, returnAt } = timetable;
  if (!weekdays.includes(istParts(istMoment(date)).weekday)) return [];

  const outward: LegPlan = {
    date,
    direction: 'outward',
    at: atTimeOfDay(date, leaveAt),
    origin,
    destination,
  };
  if (!returnAt) return [outward];
  const at = addIstDays(atTimeOfDay(date, returnAt), returnAt < leaveAt ? 1 : 0);
  return [outward, { date, direction: 'return', at, origin: destination, destination: origin }];
}

/** Lists the legs in the seven days after a moment, soonest first. */
export function planWeek(timetable: Timetable, after: Date): LegPlan[] {
  const until = addIstDays(after, DAYS_BOOKED);
  // The dates begin with yesterday's, because its return may be today.
  const dates = Array.from({ length: DAYS_BOOKED + 2 }, (_, day) =>
    istDate(addIstDays(after, day - 1)),
  );
  return dates
    .flatMap((date) => planDay(timetable, date))
    .filter(({ at }) => at > after && at <= until);
}

export function isPausedOn({ pause }: Pick<CommuteRow, 'pause'>, date: string): boolean {
  return pause !== null && date >= pause.from && date <= (pause.until ?? date);
}

/** A seat fits a leg if its car passes in this period. */
export function seatWindow(
  { commute }: Rules,
  { at }: Pick<LegPlan, 'at'>,
): { start: Date; end: Date } {
  return { start: addSeconds(at, -commute.seatWithinS), end: addSeconds(at, commute.seatWithinS) };
}

/** A question stays open until this moment, and then the leg lapses. */
export function closesAt({ at }: LegPlan): Date {
  return addHours(at, 1);
}

/** Returns the time of the summary that covers this moment's day. */
export function eveningBefore({ commute }: Rules, moment: Date): Date {
  return addIstDays(istMoment(istDate(moment), commute.summaryHour), -1);
}

export function nextEvening({ commute }: Rules, now: Date): Date {
  const tonight = istMoment(istDate(now), commute.summaryHour);
  return tonight > now ? tonight : addIstDays(tonight, 1);
}
