import {
  atTimeOfDay,
  fallbackAt,
  formatRupees,
  istDate,
  type Commute,
  type CommuteLeg,
  type LegStatus,
  type Rules,
} from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import Search from 'lucide-react-native/icons/search';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import { serverNow } from '@/clock/server-clock';
import { WEEK } from '@/features/carpool/weekday-picker';
import { t } from '@/i18n';
import { formatDistance, formatTime, formatWeekday } from '@/i18n/format';
import type { Tone } from '@/theme';

/** A boarding point nearer than this is not worth calling a walk. */
const AT_THE_DOOR_M = 100;

export interface LegOfCommute {
  commute: Commute;
  leg: CommuteLeg;
}

interface LegSign {
  icon: LucideIcon;
  tone: Tone;
  solid?: boolean;
}

const SIGNS: Record<LegStatus | 'requested', LegSign> = {
  looking: { icon: Search, tone: 'info' },
  requested: { icon: Hourglass, tone: 'warning' },
  asking: { icon: CircleQuestionMark, tone: 'warning', solid: true },
  seat: { icon: Check, tone: 'brand', solid: true },
  taxi: { icon: CarTaxiFront, tone: 'dropOff', solid: true },
  travelled: { icon: Check, tone: 'brand' },
  paused: { icon: TreePalm, tone: 'neutral' },
  skipped: { icon: Minus, tone: 'neutral' },
  missed: { icon: Minus, tone: 'neutral' },
  lapsed: { icon: Minus, tone: 'neutral' },
};

export function signOf({ status, seat }: CommuteLeg): LegSign {
  return SIGNS[seat && !seat.isConfirmed ? 'requested' : status];
}

/** Returns the time to be ready at, which for a seat is when its car passes. */
export function timeOf({ seat, at }: CommuteLeg): string {
  return formatTime(seat?.boardAt ?? at);
}

/** Names who or what takes the passenger on a leg. */
export function nameLeg({ status, seat }: CommuteLeg): string {
  return seat?.host.name ?? t(`commutes.status.${status}`);
}

/** Says what the passenger should know or do about a leg, if there is anything. */
export function explainLeg(rules: Rules, { commute, leg }: LegOfCommute): string | undefined {
  const { seat, status, obstacle } = leg;
  if (seat) {
    if (!seat.isConfirmed) return t('commutes.leg.requested');
    const values = { place: seat.boardingPoint.label, distance: formatDistance(seat.toBoardingM) };
    return t(seat.toBoardingM < AT_THE_DOOR_M ? 'commutes.leg.board' : 'commutes.leg.walk', values);
  }
  if (status === 'taxi') return t('commutes.leg.board', { place: leg.origin.label });
  if (status !== 'looking') return undefined;
  if (obstacle)
    return t(`commutes.obstacle.${obstacle}`, { price: formatRupees(commute.maxSeatPricePaise) });
  return t(`commutes.leg.otherwise.${commute.fallback}`, {
    time: formatTime(fallbackAt(rules, leg)),
  });
}

export function wordBookTaxi({ taxiFarePaise }: CommuteLeg): string {
  if (taxiFarePaise === 0) return t('commutes.actions.taxi');
  return t('commutes.question.book', { fare: formatRupees(taxiFarePaise) });
}

/** "Mon–Fri · 9:00 am · back 6:30 pm" */
export function describeTimetable({ weekdays, leaveAt, returnAt }: Commute): string {
  const clock = (timeOfDay: string): string =>
    formatTime(atTimeOfDay(istDate(serverNow()), timeOfDay));
  const back = returnAt ? [t('commutes.backAt', { time: clock(returnAt) })] : [];
  return [describeWeekdays(weekdays), clock(leaveAt), ...back].join(' · ');
}

export function describeWeekdays(weekdays: number[]): string {
  const chosen = WEEK.filter((weekday) => weekdays.includes(weekday));
  if (chosen.length === WEEK.length) return t('commutes.everyDay');
  const names = chosen.map(formatWeekday);
  const isOneStretch = chosen.length > 2 && WEEK.join().includes(chosen.join());
  return isOneStretch ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
