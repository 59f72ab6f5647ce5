import RouteOff from 'lucide-react-native/icons/route-off';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/api-error';
import { EmptyState, Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { RideOnOffer } from './components/ride-on-offer';
import { useRideDetail } from './use-ride-detail';

export function RideDetailPage(props: ScreenProps<'RideDetail'>): ReactElement {
  const { query, input, booking, isGone, findAnother } = useRideDetail(props);
  const ride = query.data;

  if (isRefusal(query.error, 'women_only')) {
    return (
      <Screen title={t('carpool.ride.title')}>
        <EmptyState
          icon={Venus}
          title={t('companions.women.refused')}
          message={t('companions.women.refusedHint')}
          action={{ label: t('carpool.ride.findAnother'), onPress: findAnother }}
        />
      </Screen>
    );
  }
  if (isGone) {
    return (
      <Screen title={t('carpool.ride.title')}>
        <EmptyState
          icon={RouteOff}
          title={t('carpool.ride.gone')}
          message={t('carpool.ride.goneHint')}
          action={{ label: t('carpool.ride.findAnother'), onPress: findAnother }}
        />
      </Screen>
    );
  }
  if (!ride || !input) {
    return (
      <Screen title={t('carpool.ride.title')}>
        <QueryView query={query}>{() => <SkeletonList />}</QueryView>
      </Screen>
    );
  }
  return (
    <RideOnOffer
      // A new key tells the passenger's own change of journey from a change that the host made.
      key={JSON.stringify([ride.id, input.origin, input.destination])}
      ride={ride}
      input={input}
      booking={booking}
      onChange={props.navigation.setParams}
      onFindAnother={findAnother}
      onRefresh={query.refetch}
    />
  );
}
