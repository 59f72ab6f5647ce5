import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Driving } from './components/driving';
import { EndPending } from './components/end-pending';
import { TripOver } from './components/trip-over';
import { useDriverTrip } from './use-driver-trip';

/**
 * Shows a taxi trip to its driver. The step comes from the trip's status and from any End tap that
 * is saved on the phone, so the same step shows after a relaunch.
 */
export function DriverTripPage({ route }: ScreenProps<'DriverTrip'>): ReactElement {
  const { query, wasGivenUp, pendingEnd, hasNextTrip, actions, backToConsole, leave } =
    useDriverTrip(route.params.tripId);
  const trip = query.data;

  if (trip && !wasGivenUp) {
    if (trip.endedAt) {
      return <TripOver key={trip.id} trip={trip} hasNextTrip={hasNextTrip} onLeave={leave} />;
    }
    if (pendingEnd) return <EndPending trip={trip} end={pendingEnd} send={actions.sendEnd} />;
    return <Driving key={trip.id} trip={trip} actions={actions} onCancelled={backToConsole} />;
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
