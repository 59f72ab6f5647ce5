import type { TaxiTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useTaxiTrip } from '@/api/taxi';
import { useRating } from '@/api/trips';
import { openQuoteForReturn } from '@/features/taxi/open-quote';

interface Receipt {
  query: UseQueryResult<TaxiTrip>;
  /** This is undefined while the cache still holds the trip from before it was billed. */
  billedTrip: TaxiTrip | undefined;
  isUnpaid: boolean;
  isUnrated: boolean;
  bookReturn: (trip: TaxiTrip) => void;
  close: () => void;
}

export function useReceipt(tripId: string): Receipt {
  const navigation = useNavigation();
  const query = useTaxiTrip(tripId);
  const rating = useRating(tripId).data;
  const billedTrip = query.data?.bill ? query.data : undefined;

  return {
    query,
    billedTrip,
    isUnpaid: billedTrip?.payments.some(({ status }) => status === 'pending') ?? false,
    isUnrated: rating?.canRate ?? false,
    bookReturn: openQuoteForReturn,
    close: () => navigation.goBack(),
  };
}
