import type { Context } from '../../context';
import type { LegRow } from '../../dao/commute-leg-dao';
import { quoteMini } from '../carpool/compare-taxi';

/** Returns the leg with a Mini's fare, quoting one if it has none yet. */
export type LegPricer = (leg: LegRow) => Promise<LegRow>;

/** Legs that are reviewed together share their routes, so a week takes two routes instead of ten. */
export function createLegPricer(ctx: Context): LegPricer {
  const faresByJourney = new Map<string, (at: string) => number>();
  return async (leg) => {
    if (leg.taxiFarePaise > 0) return leg;
    const at = leg.at.toISOString();
    const journey = JSON.stringify([leg.origin, leg.destination]);
    const fareAt = faresByJourney.get(journey) ?? (await quoteMini(ctx, leg, at));
    faresByJourney.set(journey, fareAt);
    return { ...leg, taxiFarePaise: fareAt(at) };
  };
}
