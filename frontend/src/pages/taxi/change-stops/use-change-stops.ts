import {
  areSameStops,
  isSamePlace,
  type Place,
  type StopsQuote,
  type TaxiTrip,
} from '@humraah/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { setTaxiTrip, useStopsQuote } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { usePaymentChoice } from '@/features/money';
import { t } from '@/i18n';

export interface ChangeStopsState {
  /** These are the pickup and the stops that the car has reached. */
  fixed: Place[];
  ahead: Place[];
  isChanged: boolean;
  query: UseQueryResult<StopsQuote>;
  quote: StopsQuote | undefined;
  payment: ReturnType<typeof usePaymentChoice>;
  isOnline: boolean;
  isSaving: boolean;
  setAhead: (ahead: Place[]) => void;
  save: () => void;
}

interface Edit {
  ahead: Place[];
  /** This many stops were fixed when the rider made the edit. */
  fixedCount: number;
}

export function useChangeStops(trip: TaxiTrip): ChangeStopsState {
  const navigation = useNavigation();
  const [edit, setEdit] = useState<Edit>();
  const fixed = trip.stops.slice(0, Math.max(1, trip.nextStopIdx));
  const ahead = edit ? dropStopsReachedSince(edit, fixed) : trip.stops.slice(fixed.length);
  const stops = [...fixed, ...ahead];
  const isChanged = !areSameStops(stops, trip.stops);

  const query = useStopsQuote(trip.id, isChanged ? stops : null);
  const quote = isChanged && !query.isError ? query.data : undefined;
  // The wallet is checked only for a change that makes the trip dearer.
  const isDearer = quote !== undefined && quote.fareEstimatePaise > trip.fareEstimatePaise;
  const payment = usePaymentChoice(isDearer ? quote.fareEstimatePaise : 0, trip);

  const change = useAction(api.changeStops, {
    onSuccess(changed) {
      setTaxiTrip(changed);
      if (!changed.stopRequest) showToast(t('stopChanges.done'), { kind: 'success' });
      navigation.goBack();
    },
  });

  const isTooLate = useIsFocused() && (!trip.driverId || trip.endedAt !== null);
  useEffect(() => {
    if (isTooLate) navigation.goBack();
  }, [isTooLate, navigation]);

  return {
    fixed,
    ahead,
    isChanged,
    query,
    quote,
    payment,
    isOnline: useIsOnline(),
    isSaving: change.isPending,
    setAhead: (next) => setEdit({ ahead: next, fixedCount: fixed.length }),
    save: () => change.mutate({ id: trip.id, stops }),
  };
}

/** The car drives on while the rider edits, and must not be sent to a stop a second time. */
function dropStopsReachedSince({ ahead, fixedCount }: Edit, fixed: Place[]): Place[] {
  const reached = fixed.slice(fixedCount);
  return ahead.filter(
    (stop) => stop === ahead.at(-1) || !reached.some((other) => isSamePlace(stop, other)),
  );
}
