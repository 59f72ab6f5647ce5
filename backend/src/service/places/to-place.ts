import type { Place } from '@humraah/contract';
import type { StoredPlace } from '../../dao/place-dao';

export function toPlace({ label, area, lat, lon }: StoredPlace): Place {
  return area ? { label, area, lat, lon } : { label, lat, lon };
}
