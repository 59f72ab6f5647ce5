import type { CarpoolRide, Vehicle } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { useRide } from '@/api/carpool';
import { useWayBack } from '@/api/hosting';
import { Screen, SkeletonList } from '@/components';
import { useCurrentLocation } from '@/features/places/use-current-location';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { storedRideDraft } from '@/store/ride-draft-store';
import { RideForm } from './components/ride-form';
import { resumeDraft, startDraft, toDraft, toWayBackDraft } from './ride-draft';
import { useFreeDeparture } from './use-free-departure';
import { useOfferRide } from './use-offer-ride';

export function OfferRidePage(props: ScreenProps<'OfferRide'>): ReactElement {
  const { route } = props;
  const { canHost, vehicles, awaitedQuery } = useOfferRide(props);

  if (!canHost) return <WaitingScreen title={t('hosting.offer.title')} query={awaitedQuery} />;
  if (!route.params) return <FromHere vehicles={vehicles} />;
  return 'rideId' in route.params ? (
    <FromRide {...route.params} vehicles={vehicles} />
  ) : (
    <FromTaxiTrip tripId={route.params.backFromTripId} vehicles={vehicles} />
  );
}

function FromTaxiTrip({ tripId, vehicles }: { tripId: string; vehicles: Vehicle[] }): ReactElement {
  const query = useWayBack(tripId);
  if (!query.data) return <WaitingScreen title={t('hosting.offer.title')} query={query} />;
  return <RideForm vehicles={vehicles} draft={toWayBackDraft(vehicles, query.data)} />;
}

/** Carries on with the draft that the phone has kept, or starts one from where the phone is. */
function FromHere({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const { place } = useCurrentLocation();
  const [kept, setKept] = useState(storedRideDraft.get);
  if (!kept) return <RideForm vehicles={vehicles} draft={startDraft(vehicles, place)} />;

  function startOver(): void {
    void storedRideDraft.reset();
    setKept(null);
  }
  return (
    <RideForm
      key="kept"
      vehicles={vehicles}
      draft={resumeDraft(vehicles, kept)}
      onStartOver={startOver}
    />
  );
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
  if (isCopy) return <CopyOfRide ride={ride} vehicles={vehicles} />;
  return <RideForm vehicles={vehicles} draft={toDraft(vehicles, ride)} edited={ride} />;
}

function CopyOfRide({ ride, vehicles }: { ride: CarpoolRide; vehicles: Vehicle[] }): ReactElement {
  const departAt = useFreeDeparture(ride);
  if (!departAt) {
    return (
      <Screen title={t('hosting.offer.title')}>
        <SkeletonList />
      </Screen>
    );
  }
  return <RideForm vehicles={vehicles} draft={{ ...toDraft(vehicles, ride), departAt }} />;
}
