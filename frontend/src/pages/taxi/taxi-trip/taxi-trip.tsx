import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useTaxiTrip } from '@/api/taxi';
import { Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Cancelled } from './components/cancelled';
import { LiveTrip } from './components/live-trip';
import { NoDriver } from './components/no-driver';
import { Scheduled } from './components/scheduled';
import { Searching } from './components/searching';

/** A taxi trip as its rider sees it. The server's status alone decides which step shows. */
export function TaxiTripPage({ navigation, route }: ScreenProps<'TaxiTrip'>): ReactElement {
  const { tripId } = route.params;
  const query = useTaxiTrip(tripId);
  const trip = query.data;

  // A rider who is in the chat when the trip ends gets the receipt on coming back.
  const isDueReceipt = useIsFocused() && trip?.status === 'completed';
  useEffect(() => {
    if (isDueReceipt) navigation.replace('Receipt', { tripId });
  }, [isDueReceipt, navigation, tripId]);

  switch (trip?.status) {
    case 'scheduled':
      return <Scheduled trip={trip} />;
    case 'requested':
      return <Searching trip={trip} />;
    case 'no_driver':
      return <NoDriver trip={trip} />;
    case 'assigned':
    case 'arriving':
    case 'in_progress':
      return <LiveTrip key={trip.driverId} trip={trip} />;
    case 'cancelled':
      return <Cancelled trip={trip} />;
    default:
      return (
        <Screen title={t('taxi.trip.title')}>
          <QueryView query={query}>{() => <SkeletonList />}</QueryView>
        </Screen>
      );
  }
}
