import { formatTripReference } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useStaffTrip } from '@/api/staff-safety';
import { Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { StaffTripView } from '@/features/staff/staff-trip-view';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

export function ReviewTripPage({ route }: ScreenProps<'ReviewTrip'>): ReactElement {
  const { tripRef } = route.params;
  const query = useStaffTrip(tripRef, useIsInFront());
  return (
    <Screen
      title={t('alerts.trip', { reference: formatTripReference(tripRef) })}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(trip) => <StaffTripView trip={trip} />}</QueryView>
    </Screen>
  );
}
