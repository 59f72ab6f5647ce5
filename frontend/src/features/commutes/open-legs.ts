import { isLegOpen, type Commute } from '@humraah/contract';

import type { LegOfCommute } from './describe-leg';

/** Lists the open legs of all these commutes, soonest first. */
export function listOpenLegs(commutes: Commute[]): LegOfCommute[] {
  return commutes
    .flatMap((commute) => commute.legs.filter(isLegOpen).map((leg) => ({ commute, leg })))
    .sort((a, b) => a.leg.at.localeCompare(b.leg.at));
}
