import type { ReactElement } from 'react';

import { Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { tripScreenFor } from '@/features/trips/open-trip';
import { t } from '@/i18n';
import { HandOver } from '@/router/hand-over';
import type { ScreenProps } from '@/router/routes';
import { RideRedirect } from './components/ride-redirect';
import { TaxiDetail } from './components/taxi-detail';
import { useTripDetail } from './use-trip-detail';

/** Links and notifications open this screen. It redirects carpools and live trips to their own. */
export function TripDetailPage({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const { kind, id } = route.params;
  if (kind === 'taxi') return <TaxiTripDetail id={id} />;
  return (
    <Screen title={t('trips.detail.title')}>
      {kind === 'ride' ? (
        <RideRedirect id={id} />
      ) : (
        <HandOver to={tripScreenFor('passenger', id)} />
      )}
    </Screen>
  );
}

function TaxiTripDetail({ id }: { id: string }): ReactElement {
  const { query, role, trip, givenUp, isSearchingHistory, liveScreen } = useTripDetail(id);
  if (trip) return <TaxiDetail trip={trip} role={role} />;
  if (givenUp || isSearchingHistory) {
    return (
      <Screen title={t('trips.detail.title')}>
        {givenUp ? (
          <HandOver to={{ name: 'GivenUpTrip', params: { trip: givenUp } }} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('trips.detail.title')}>
      <QueryView query={query}>
        {() => (liveScreen ? <HandOver to={liveScreen} /> : <SkeletonList />)}
      </QueryView>
    </Screen>
  );
}
