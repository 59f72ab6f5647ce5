import { istDate } from '@humraah/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';

import type { RideSearch } from '@/api/carpool';
import { useIsWoman } from '@/api/me';
import { useNow } from '@/hooks/use-now';
import type { TabProps } from '@/router/routes';
import { rememberSearch } from '@/store/recent-searches-store';

export interface SearchForm extends Partial<RideSearch> {
  date: string;
  seats: number;
  today: string;
  change: (changes: Partial<RideSearch>) => void;
  /** Leaves the results. The day, the number of seats and the filter stay chosen. */
  clear: () => void;
}

/** The search lives in the tab's params, so that any screen can open the tab with one. */
export function useCarpoolSearch({ navigation, route }: TabProps<'Carpool'>): SearchForm {
  const today = istDate(useNow(60_000));
  const { origin, destination, date = today, seats = 1 } = route.params ?? {};
  const womenOnly = useIsWoman() && route.params?.womenOnly;
  const clear = useCallback(
    () => navigation.replaceParams({ date, seats, womenOnly }),
    [navigation, date, seats, womenOnly],
  );
  const showsResults = Boolean(origin && destination);

  useEffect(() => {
    if (origin && destination) rememberSearch({ origin, destination, seats });
  }, [origin, destination, seats]);

  // Android's back button clears the results instead of leaving the tab.
  useFocusEffect(
    useCallback(() => {
      if (!showsResults) return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        clear();
        return true;
      });
      return () => back.remove();
    }, [showsResults, clear]),
  );

  return {
    origin,
    destination,
    date: date < today ? today : date,
    seats,
    womenOnly,
    today,
    change: navigation.setParams,
    clear,
  };
}
