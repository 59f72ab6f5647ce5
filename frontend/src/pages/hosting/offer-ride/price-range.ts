import { formatRupees, type RidePlan } from '@humraah/contract';

import { toTypedRupees } from '@/features/money/amount-schema';
import type { RideDraft } from '@/store/stored-shapes';

export function showPrice(price: RideDraft['price'], range: RidePlan['price'] | undefined): string {
  return price ?? (range ? toTypedRupees(range.suggestedPaise) : '');
}

export function describeRange({ minPaise, maxPaise }: RidePlan['price']): {
  min: string;
  max: string;
} {
  return { min: formatRupees(minPaise), max: formatRupees(maxPaise) };
}

export function isInRange(pricePaise: number, { minPaise, maxPaise }: RidePlan['price']): boolean {
  return pricePaise >= minPaise && pricePaise <= maxPaise;
}
