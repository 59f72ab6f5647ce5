import type { Place } from '@humraah/contract';

export function toPlace({ label, area, lat, lon }: Place): Place {
  return area ? { label, area, lat, lon } : { label, lat, lon };
}
