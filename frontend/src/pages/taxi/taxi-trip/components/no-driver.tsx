import type { TaxiTrip, VehicleClass } from '@humraah/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button, Card, Outcome, Screen } from '@/components';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { TripRail } from '@/features/taxi/trip-rail';
import { t } from '@/i18n';
import { Alternatives } from './alternatives';

interface NoDriverProps {
  trip: TaxiTrip;
  onBookAgain: (vehicleClass?: VehicleClass) => void;
  onBookAnyDriver: () => void;
}

export function NoDriver({ trip, onBookAgain, onBookAnyDriver }: NoDriverProps): ReactElement {
  const vehicleClass = t(`common.vehicleClass.${trip.vehicleClass}`);
  return (
    <Screen
      title={t('taxi.trip.title')}
      footer={<Button label={t('common.tryAgain')} onPress={() => onBookAgain()} />}
    >
      <Outcome
        icon={SearchX}
        tone="warning"
        title={t(trip.womanDriver ? 'companions.women.noDriver' : 'taxi.noDriver.title')}
        message={
          trip.womanDriver
            ? t('companions.women.noDriverHint')
            : t('taxi.noDriver.body', { vehicleClass })
        }
      />
      <SafetyAfterTaxi trip={trip} />
      {trip.womanDriver && (
        <Button
          variant="secondary"
          label={t('companions.women.anyDriver')}
          onPress={onBookAnyDriver}
        />
      )}
      <Alternatives trip={trip} onChoose={onBookAgain} />
      <Card>
        <TripRail trip={trip} />
      </Card>
    </Screen>
  );
}
