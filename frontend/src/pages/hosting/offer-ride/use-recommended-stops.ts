import type { RideOffer } from '@humraah/contract';

import { readRidePlan, useRidePlan } from '@/api/hosting';
import type { RideDraft } from '@/store/stored-shapes';

interface RecommendedStops {
  isLoading: boolean;
  addTo: (offer: RideOffer) => RideOffer;
}

/** A return gets stops of its own, because one-way streets often take it along other roads. */
export function useRecommendedStops({
  addsStops,
  stops,
  departAt,
  returnAt,
}: Pick<RideDraft, 'addsStops' | 'stops' | 'departAt' | 'returnAt'>): RecommendedStops {
  const wayBack = { stops: [...stops].reverse(), departAt: returnAt ?? departAt };
  const returnPlan = useRidePlan(wayBack, { isWanted: Boolean(addsStops && returnAt) });

  function addTo(offer: RideOffer): RideOffer {
    if (!addsStops) return offer;
    return {
      ...offer,
      stops: readRidePlan({ stops, departAt })?.stopsWithRecommended ?? offer.stops,
      returnStops: returnAt
        ? (readRidePlan(wayBack)?.stopsWithRecommended ?? [...offer.stops].reverse())
        : undefined,
    };
  }
  return { isLoading: returnPlan.isFetching, addTo };
}
