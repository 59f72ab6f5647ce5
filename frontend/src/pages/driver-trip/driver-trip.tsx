import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';

import { isRefusal } from '../../api/api-error';
import { useTaxiTrip } from '../../api/taxi';
import { EmptyState, QueryView, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../router/routes';
import { Driving } from './components/driving';
import { TripOver } from './components/trip-over';
import { useBackToConsole } from './use-back-to-console';

/** The step comes from the trip's status alone, so a relaunch finds the same one. */
export function DriverTripPage({ route }: ScreenProps<'DriverTrip'>): ReactElement {
  const backToConsole = useBackToConsole();
  const query = useTaxiTrip(route.params.tripId);
  const trip = query.data;
  const wasGivenUp = isRefusal(query.error, 'not_found');

  if (trip && !wasGivenUp) {
    return trip.endedAt ? (
      <TripOver key={trip.id} trip={trip} />
    ) : (
      <Driving key={trip.id} trip={trip} />
    );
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
