import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button, Screen } from '@/components';
import { MakeCommuteButton } from '@/features/commutes/make-commute-button';
import { PaymentPanel } from '@/features/money';
import { ReceiptActions } from '@/features/receipts/receipt-actions';
import { QueryView } from '@/features/server-data/query-view';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { RatingCard, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { FareTicket } from './components/fare-ticket';
import { useReceipt } from './use-receipt';

export function ReceiptPage({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { tripId } = route.params;
  const { query, billedTrip, isUnpaid, isUnrated, bookReturn, close } = useReceipt(tripId);

  return (
    <Screen
      title={t('taxi.receipt.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          variant={isUnpaid || isUnrated ? 'secondary' : 'primary'}
          // A button that said "Done" would look as if it also submitted the rating.
          label={t(isUnrated ? 'taxi.receipt.rateLater' : 'common.done')}
          onPress={close}
        />
      }
    >
      <QueryView query={{ ...query, data: billedTrip }}>
        {(trip) => (
          <>
            <SafetyAfterTaxi trip={trip} />
            {isUnpaid && <PaymentPanel tripRef={tripId} payments={trip.payments} isMainAction />}
            <RatingCard tripRef={tripId} />
            <FareTicket trip={trip} />
            {!isUnpaid && <PaymentPanel tripRef={tripId} payments={trip.payments} />}
            <MakeCommuteButton booked={trip} />
            {!trip.wait && (
              <Button
                variant="secondary"
                icon={Undo2}
                label={t('taxi.receipt.bookReturn')}
                onPress={() => bookReturn(trip)}
              />
            )}
            <ReceiptActions trip={trip} />
            <ReportsSection tripRef={tripId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
