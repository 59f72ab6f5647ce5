import { distanceM, type Booking } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { useCommutes } from '@/api/commutes';
import { useRules } from '@/api/config';
import type { LegOfCommute } from '@/features/commutes/describe-leg';
import { listOpenLegs } from '@/features/commutes/open-legs';

/** Finds the leg of a commute that is still to make this booking's journey. */
export function useOpenLeg({ boardAt, dropStop }: Booking): LegOfCommute | undefined {
  const rules = useRules();
  const commutes = useCommutes({ refetchOnMount: false }).data ?? [];
  return listOpenLegs(commutes).find(
    ({ leg }) =>
      Math.abs(differenceInSeconds(leg.at, boardAt)) <= rules.commute.seatWithinS &&
      distanceM(leg.destination, dropStop) <= rules.carpool.matchRadiusM,
  );
}
