import type { TaxiTrip } from '@humraah/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button, Card, Outcome, Screen } from '@/components';
import { TripRail } from '@/features/taxi/trip-rail';
import { t } from '@/i18n';
import { bookInstead } from '../book-instead';
import { Alternatives } from './alternatives';

export function NoDriver({ trip }: { trip: TaxiTrip }): ReactElement {
  const vehicleClass = t(`common.vehicleClass.${trip.vehicleClass}`);
  return (
    <Screen
      title={t('taxi.trip.title')}
      footer={<Button label={t('common.tryAgain')} onPress={() => bookInstead(trip)} />}
    >
      <Outcome
        icon={SearchX}
        tone="warning"
        title={t('taxi.noDriver.title')}
        message={t('taxi.noDriver.body', { vehicleClass })}
      />
      <Alternatives trip={trip} onChoose={(other) => bookInstead(trip, other)} />
      <Card>
        <TripRail trip={trip} />
      </Card>
    </Screen>
  );
}
