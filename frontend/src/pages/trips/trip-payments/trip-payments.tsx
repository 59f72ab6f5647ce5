import { listTravelledStops, type Place } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { useBooking } from '@/api/carpool';
import { useTaxiTrip } from '@/api/taxi';
import { Card, Column, Divider, RouteRail, Screen, Text } from '@/components';
import { PaymentPanel } from '@/features/money';
import { QueryView } from '@/features/server-data/query-view';
import { FareLines } from '@/features/taxi/fare-lines';
import { ViewTripButton } from '@/features/trips/view-trip-button';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';

/** A notification about a trip's money opens this screen, which leads with the payments. */
export function TripPaymentsPage({ route }: ScreenProps<'TripPayments'>): ReactElement {
  const { kind, id } = route.params;
  return (
    <Screen title={t('trips.payments')} footer={<ViewTripButton trip={route.params} />}>
      {kind === 'taxi' ? <TaxiPayments id={id} /> : <BookingPayments id={id} />}
    </Screen>
  );
}

function TaxiPayments({ id }: { id: string }): ReactElement {
  return (
    <QueryView query={useTaxiTrip(id)}>
      {(trip) => (
        <>
          <PaymentPanel tripRef={id} payments={trip.payments} isMainAction />
          <TripCard
            startsAt={trip.startedAt ?? trip.scheduledAt ?? trip.createdAt}
            stops={listTravelledStops(trip)}
          >
            {trip.bill && <FareLines trip={trip} />}
          </TripCard>
        </>
      )}
    </QueryView>
  );
}

function BookingPayments({ id }: { id: string }): ReactElement {
  return (
    <QueryView query={useBooking(id)}>
      {({ payments, boardAt, boardingPoint, dropStop }) => (
        <>
          <PaymentPanel tripRef={id} payments={payments} isMainAction />
          <TripCard startsAt={boardAt} stops={[boardingPoint, dropStop]} />
        </>
      )}
    </QueryView>
  );
}

interface TripCardProps {
  startsAt: string;
  stops: Place[];
  children?: ReactNode;
}

function TripCard({ startsAt, stops, children }: TripCardProps): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Text variant="section">{formatDayTime(startsAt)}</Text>
        <Divider />
        <RouteRail compact stops={stops} />
        {children ? <Divider /> : null}
        {children}
      </Column>
    </Card>
  );
}
