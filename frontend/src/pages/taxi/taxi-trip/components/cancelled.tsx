import type { TaxiTrip } from '@humraah/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { Button, Card, Outcome, Row, Screen } from '@/components';
import { PaymentPanel } from '@/features/money';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { t } from '@/i18n';
import { TripFacts } from './trip-facts';

interface CancelledProps {
  trip: TaxiTrip;
  onBookAgain: () => void;
  onDone: () => void;
}

export function Cancelled({ trip, onBookAgain, onDone }: CancelledProps): ReactElement {
  return (
    <Screen
      title={t('taxi.trip.title')}
      footer={
        <Row>
          <Button
            grow
            variant="secondary"
            label={t('taxi.cancelled.bookAgain')}
            onPress={() => onBookAgain()}
          />
          <Button grow label={t('common.done')} onPress={onDone} />
        </Row>
      }
    >
      <Outcome
        icon={CircleX}
        tone="neutral"
        title={t('taxi.cancelled.title')}
        message={t(`taxi.cancelled.${trip.cancellation?.by ?? 'rider'}`)}
      />
      <SafetyAfterTaxi trip={trip} />
      <Card>
        <TripFacts trip={trip} />
      </Card>
      <PaymentPanel tripRef={trip.id} payments={trip.payments} />
    </Screen>
  );
}
