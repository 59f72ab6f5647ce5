import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/api-error';
import { useTaxiTrip } from '@/api/taxi';
import { EmptyState, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { usePendingEnd } from '@/features/tracking';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Driving } from './components/driving';
import { EndPending } from './components/end-pending';
import { TripOver } from './components/trip-over';
import { useBackToConsole } from './use-back-to-console';

/** The step comes from the trip's status and any End kept on the phone, so a relaunch finds the same one. */
export function DriverTripPage({ route }: ScreenProps<'DriverTrip'>): ReactElement {
  const backToConsole = useBackToConsole();
  const query = useTaxiTrip(route.params.tripId);
  const trip = query.data;
  const pendingEnd = usePendingEnd();
  const wasGivenUp = isRefusal(query.error, 'not_found');

  if (trip && !wasGivenUp) {
    if (trip.endedAt) return <TripOver key={trip.id} trip={trip} />;
    if (pendingEnd?.tripId === trip.id) return <EndPending trip={trip} at={pendingEnd.at} />;
    return <Driving key={trip.id} trip={trip} />;
  }

  return (
    <Screen title={t('driver.trip.title')}>
      {wasGivenUp ? (
        <EmptyState
          icon={CarTaxiFront}
          title={t('driver.over.goneTitle')}
          message={t('driver.over.goneBody')}
          action={{ label: t('driver.over.next'), onPress: backToConsole }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
