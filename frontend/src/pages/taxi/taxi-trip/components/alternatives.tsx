import { formatRupees, type TaxiTrip, type VehicleClass } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useOtherFares } from '@/api/taxi';
import { CarFromSide, Column, MenuGroup, MenuRow } from '@/components';
import { SeatSuggestions } from '@/features/carpool/seat-suggestions';
import { describeClass } from '@/features/taxi/describe-class';
import { t } from '@/i18n';

interface AlternativesProps {
  trip: TaxiTrip;
  disabled?: boolean;
  onChoose: (vehicleClass: VehicleClass) => void;
}

export function Alternatives({ trip, disabled, onChoose }: AlternativesProps): ReactElement | null {
  const fares = useOtherFares(trip).data;
  if (!fares) return null;
  return (
    <Column gap="md">
      <MenuGroup
        title={t(trip.search ? 'taxi.alternatives.endsSearch' : 'taxi.alternatives.title')}
      >
        {fares.map((fare) => (
          <MenuRow
            key={fare.vehicleClass}
            leading={<CarFromSide vehicleClass={fare.vehicleClass} width={60} />}
            label={`${t(`common.vehicleClass.${fare.vehicleClass}`)} · ${formatRupees(fare.fareEstimatePaise)}`}
            caption={describeClass(fare, trip.womanDriver)}
            disabled={disabled}
            onPress={() => onChoose(fare.vehicleClass)}
          />
        ))}
      </MenuGroup>
      {!trip.guest && !trip.wait && <SeatSuggestions stops={trip.stops} />}
    </Column>
  );
}
