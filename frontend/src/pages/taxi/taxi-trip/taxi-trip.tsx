import type { ReactElement } from 'react';

import { Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { CancelSheet } from '@/features/taxi/cancel-sheet';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Cancelled } from './components/cancelled';
import { LiveTrip } from './components/live-trip';
import { NoDriver } from './components/no-driver';
import { Scheduled } from './components/scheduled';
import { Searching } from './components/searching';
import { useTaxiTripPage, type TaxiTripState } from './use-taxi-trip';

/** Shows a taxi trip to its rider. The trip's status on the server decides which step is drawn. */
export function TaxiTripPage({ route }: ScreenProps<'TaxiTrip'>): ReactElement {
  const page = useTaxiTripPage(route.params.tripId);
  const trip = page.query.data;
  // The sheet is outside the step, so that it stays open when a driver accepts.
  return (
    <>
      <Step page={page} />
      {trip && (
        <CancelSheet trip={trip} visible={page.isCancelling} onClose={page.stopCancelling} />
      )}
    </>
  );
}

function Step({ page }: { page: TaxiTripState }): ReactElement {
  const trip = page.query.data;
  switch (trip?.status) {
    case 'scheduled':
      return (
        <Scheduled
          trip={trip}
          onChange={page.changeScheduled}
          onCancel={page.askToCancel}
          onDone={page.close}
        />
      );
    case 'requested':
      return (
        <Searching
          trip={trip}
          isSwitchingClass={page.isSwitchingClass}
          onSwitchClass={page.switchClass}
          onCancel={page.askToCancel}
        />
      );
    case 'no_driver':
      return (
        <NoDriver trip={trip} onBookAnyDriver={page.bookAnyDriver} onBookAgain={page.bookAgain} />
      );
    case 'assigned':
    case 'arriving':
    case 'in_progress':
      return <LiveTrip key={trip.driverId} trip={trip} onCancel={page.askToCancel} />;
    case 'cancelled':
      return <Cancelled trip={trip} onBookAgain={page.bookAgain} onDone={page.close} />;
    default:
      return (
        <Screen title={t('taxi.trip.title')}>
          <QueryView query={page.query}>{() => <SkeletonList />}</QueryView>
        </Screen>
      );
  }
}
