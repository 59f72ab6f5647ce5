import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useTaxiTrip } from '@/api/taxi';
import { useRating } from '@/api/trips';
import { Button, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { PaymentPanel } from '@/features/money';
import { openQuote } from '@/features/taxi/open-quote';
import { RatingCard, ReportsSection } from '@/features/trips';
import { ShareTaxiReceipt } from '@/features/taxi/share-taxi-receipt';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { FareTicket } from './components/fare-ticket';

export function ReceiptPage({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const { tripId } = route.params;
  const query = useTaxiTrip(tripId);
  // The phone may still hold the trip as it was before it ended.
  const billed = query.data?.bill ? query.data : undefined;
  const isUnpaid = billed?.payments.some(({ status }) => status === 'pending') ?? false;
  const isUnrated = useRating(tripId).data?.canRate ?? false;

  return (
    <Screen
      title={t('taxi.receipt.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          variant={isUnpaid || isUnrated ? 'secondary' : 'primary'}
          // "Done" under stars that have not been sent would seem to send them.
          label={t(isUnrated ? 'taxi.receipt.rateLater' : 'common.done')}
          onPress={navigation.goBack}
        />
      }
    >
      <QueryView query={{ ...query, data: billed }}>
        {(trip) => (
          <>
            {isUnpaid && <PaymentPanel tripRef={tripId} payments={trip.payments} isMainAction />}
            <RatingCard tripRef={tripId} />
            <FareTicket trip={trip} />
            {!isUnpaid && <PaymentPanel tripRef={tripId} payments={trip.payments} />}
            <Button
              variant="secondary"
              icon={Undo2}
              label={t('taxi.receipt.bookReturn')}
              onPress={() =>
                openQuote({ stops: [...trip.stops].reverse(), vehicleClass: trip.vehicleClass })
              }
            />
            <ShareTaxiReceipt trip={trip} />
            <ReportsSection tripRef={tripId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
