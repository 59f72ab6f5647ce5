import { istDate } from '@humraah/contract';
import { useCallback } from 'react';

import type { RideSearch } from '@/api/carpool';
import { useNow } from '@/hooks/use-now';
import type { TabProps } from '@/router/routes';

export interface SearchForm extends Partial<RideSearch> {
  date: string;
  seats: number;
  today: string;
  change: (changes: Partial<RideSearch>) => void;
  clear: () => void;
}

/** The search lives in the tab's params, so that any screen can open the tab with one. */
export function useCarpoolSearch({ navigation, route }: TabProps<'Carpool'>): SearchForm {
  const today = istDate(useNow(60_000));
  const { origin, destination, date = today, seats = 1 } = route.params ?? {};
  const clear = useCallback(() => navigation.replaceParams({}), [navigation]);
  return {
    origin,
    destination,
    date: date < today ? today : date,
    seats,
    today,
    change: navigation.setParams,
    clear,
  };
}
