import type { TaxiTrip, VehicleClass } from '@humraah/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button, Card, Outcome, Screen } from '@/components';
import { TripRail } from '@/features/taxi/trip-rail';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { t } from '@/i18n';
import { Alternatives } from './alternatives';

interface NoDriverProps {
  trip: TaxiTrip;
  onBookAgain: (vehicleClass?: VehicleClass) => void;
}

export function NoDriver({ trip, onBookAgain }: NoDriverProps): ReactElement {
  const vehicleClass = t(`common.vehicleClass.${trip.vehicleClass}`);
  return (
    <Screen
      title={t('taxi.trip.title')}
      footer={<Button label={t('common.tryAgain')} onPress={() => onBookAgain()} />}
    >
      <Outcome
        icon={SearchX}
        tone="warning"
        title={t('taxi.noDriver.title')}
        message={t('taxi.noDriver.body', { vehicleClass })}
      />
      <SafetyAfterTaxi trip={trip} />
      <Alternatives trip={trip} onChoose={onBookAgain} />
      <Card>
        <TripRail trip={trip} />
      </Card>
    </Screen>
  );
}
