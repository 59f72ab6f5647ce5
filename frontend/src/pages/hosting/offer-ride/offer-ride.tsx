import type { Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRide } from '@/api/carpool';
import { useCurrentLocation } from '@/features/places/use-current-location';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { RideForm } from './components/ride-form';
import { copyRide, startDraft, toDraft } from './ride-draft';
import { useOfferRide } from './use-offer-ride';

export function OfferRidePage(props: ScreenProps<'OfferRide'>): ReactElement {
  const { route } = props;
  const { canHost, vehicles, awaitedQuery } = useOfferRide(props);

  if (!canHost) return <WaitingScreen title={t('hosting.offer.title')} query={awaitedQuery} />;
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
