import type { Rules } from './rules';

export type PickupTimeVerdict = 'ok' | 'too_soon' | 'too_far';

export function judgePickupTime(rules: Rules, pickupAt: Date, now: Date): PickupTimeVerdict {
  const aheadS = Math.ceil((pickupAt.getTime() - now.getTime()) / 1000);
  if (aheadS < rules.taxi.scheduleMinAheadS) return 'too_soon';
  if (aheadS > rules.taxi.scheduleMaxAheadS) return 'too_far';
  return 'ok';
}

/** Returns how soon and how far ahead a pickup may be, in the units that the messages use. */
export function pickupTimeLimits({ taxi }: Rules): { minutes: number; days: number } {
  return {
    minutes: Math.ceil(taxi.scheduleMinAheadS / 60),
    days: Math.floor(taxi.scheduleMaxAheadS / 86_400),
  };
}
