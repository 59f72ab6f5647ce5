import { formatPlate, type Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  Card,
  CarFromSide,
  ChoiceRow,
  Column,
  Divider,
  FieldMessage,
  Row,
  SectionTitle,
  Stepper,
  Text,
} from '@/components';
import { describeVehicle } from '@/features/trips/names';
import { t } from '@/i18n';
import { countSeatsIn } from '../ride-draft';
import type { SectionProps } from '../use-ride-form';
import { PriceField } from './price-field';

interface SeatsSectionProps extends SectionProps {
  vehicles: Vehicle[];
  seatsTaken: number;
}

export function SeatsSection({
  vehicles,
  seatsTaken,
  ...section
}: SeatsSectionProps): ReactElement {
  const { control } = section;
  const { value: vehicleId, onChange: setVehicleId } = useController({
    control,
    name: 'vehicleId',
  }).field;
  const {
    field: { value: seats, onChange: setSeats },
    fieldState,
    formState: { submitCount },
  } = useController({ control, name: 'seatsTotal' });
  const maxSeats = countSeatsIn(vehicles.find(({ id }) => id === vehicleId));

  function chooseVehicle(vehicle: Vehicle): void {
    setVehicleId(vehicle.id);
    setSeats(Math.min(seats, countSeatsIn(vehicle)));
  }

  return (
    <Card>
      <SectionTitle title={t('hosting.seats.title')} />
      <Column gap="sm" role="radiogroup" aria-label={t('hosting.seats.vehicle')}>
        {vehicles.map((vehicle) => (
          <ChoiceRow
            key={vehicle.id}
            leading={<CarFromSide vehicleClass={vehicle.class} width={64} />}
            label={describeVehicle(vehicle)}
            caption={formatPlate(vehicle.plate)}
            selected={vehicle.id === vehicleId}
            disabled={countSeatsIn(vehicle) < seatsTaken}
            onPress={() => chooseVehicle(vehicle)}
          />
        ))}
      </Column>
      <Column gap="sm">
        <Row gap="md">
          <Column grow>
            <Text variant="row">{t('hosting.seats.label')}</Text>
            <FieldMessage
              key={submitCount}
              error={fieldState.error?.message}
              hint={t(seatsTaken > 0 ? 'hosting.seats.taken' : 'hosting.seats.room', {
                max: maxSeats,
                taken: seatsTaken,
              })}
            />
          </Column>
          <Stepper
            label={t('hosting.seats.label')}
            value={seats}
            min={Math.max(1, seatsTaken)}
            max={maxSeats}
            onChange={setSeats}
          />
        </Row>
      </Column>
      <Divider />
      <PriceField {...section} seats={seats} />
    </Card>
  );
}
