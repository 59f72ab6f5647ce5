import { isLive } from '@humraah/contract';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/api-error';
import { useRide } from '@/api/carpool';
import { useTaxiTrip } from '@/api/taxi';
import { Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { HandOver } from '@/router/hand-over';
import type { ScreenProps } from '@/router/routes';
import { useSession } from '@/store/session-store';
import { screenOf } from '@/features/trips/open-trip';
import { TaxiDetail } from './components/taxi-detail';

/** Where links and notifications land. A trip that has a screen of its own goes on to that. */
export function TripDetailPage({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const { kind, id } = route.params;
  if (kind === 'taxi') return <TaxiLanding id={id} />;
  return (
    <Screen title={t('trips.detail.title')}>
      {kind === 'ride' ? <RideLanding id={id} /> : <HandOver to={screenOf('passenger', id)} />}
    </Screen>
  );
}

function TaxiLanding({ id }: { id: string }): ReactElement {
  const userId = useSession((session) => session.userId);
  const query = useTaxiTrip(id);
  const role = query.data?.riderId === userId ? 'rider' : 'driver';
  if (query.data && !isLive(query.data)) return <TaxiDetail trip={query.data} role={role} />;

  // A stored copy may call a trip live that has since ended.
  const isChecking = query.isFetching && !query.isFetchedAfterMount;
  return (
    <Screen title={t('trips.detail.title')}>
      <QueryView query={query}>
        {() => (isChecking ? <SkeletonList /> : <HandOver to={screenOf(role, id)} />)}
      </QueryView>
    </Screen>
  );
}

function RideLanding({ id }: { id: string }): ReactElement {
  const userId = useSession((session) => session.userId);
  const query = useRide(id);
  const forAnyone = { name: 'RideDetail', params: { rideId: id } } as const;
  // That screen explains a ride which has gone, and offers a search.
  if (isRefusal(query.error)) return <HandOver to={forAnyone} />;

  return (
    <QueryView query={query}>
      {({ hostId }) => <HandOver to={hostId === userId ? screenOf('host', id) : forAnyone} />}
    </QueryView>
  );
}
