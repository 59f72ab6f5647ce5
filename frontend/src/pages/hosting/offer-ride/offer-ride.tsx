import type { Vehicle } from '@humraah/contract';
import { useEffect, type ReactElement } from 'react';

import { useRide } from '@/api/carpool';
import { useMe } from '@/api/me';
import { usePapers } from '@/api/verification';
import { showToast } from '@/components';
import { useCurrentLocation } from '@/features/places/use-current-location';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { RideForm } from './components/ride-form';
import { copyRide, startDraft, toDraft } from './ride-draft';

export function OfferRidePage({ route, navigation }: ScreenProps<'OfferRide'>): ReactElement {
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

  if (!canHost)
    return <WaitingScreen title={t('hosting.offer.title')} query={me.data ? papers : me} />;
  return route.params ? (
    <FromRide {...route.params} vehicles={vehicles} />
  ) : (
    <FromHere vehicles={vehicles} />
  );
}

function FromHere({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  return <RideForm vehicles={vehicles} draft={startDraft(vehicles, useCurrentLocation().place)} />;
}

interface FromRideProps {
  rideId: string;
  isCopy?: boolean;
  vehicles: Vehicle[];
}

function FromRide({ rideId, isCopy, vehicles }: FromRideProps): ReactElement {
  const query = useRide(rideId);
  const ride = query.data;
  if (!ride) {
    return (
      <WaitingScreen
        title={t(isCopy ? 'hosting.offer.title' : 'hosting.edit.title')}
        query={query}
      />
    );
  }
  if (isCopy) return <RideForm vehicles={vehicles} draft={copyRide(vehicles, ride)} />;
  return <RideForm vehicles={vehicles} draft={toDraft(vehicles, ride)} edited={ride} />;
}
