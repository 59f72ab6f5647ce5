import type { Vehicle } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMe } from '@/api/me';
import { usePapers } from '@/api/verification';
import { showToast } from '@/components';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

interface OfferRideScreen {
  canHost: boolean;
  vehicles: Vehicle[];
  awaitedQuery: UseQueryResult;
}

/** Loads the user's approved vehicles, and sends a user who cannot host yet to verification. */
export function useOfferRide({ navigation }: ScreenProps<'OfferRide'>): OfferRideScreen {
  const me = useMe();
  const papers = usePapers();
  const vehicles = papers.data?.vehicles.filter(({ status }) => status === 'approved') ?? [];
  const canHost = me.data?.verificationStatus === 'approved' && vehicles.length > 0;
  // Cached data may be older than an approval, so only a fresh reply sends the user to
  // verification.
  const isUpToDate = [me, papers].every(({ isSuccess, isFetching }) => isSuccess && !isFetching);
  const needsVerification = isUpToDate && !canHost;

  useEffect(() => {
    if (!needsVerification) return;
    showToast(t('hosting.offer.verifyFirst'));
    navigation.replace('Verification');
  }, [needsVerification, navigation]);

  return { canHost, vehicles, awaitedQuery: me.data ? papers : me };
}
