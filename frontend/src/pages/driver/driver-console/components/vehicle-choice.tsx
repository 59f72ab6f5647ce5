import { formatPlate, type Vehicle } from '@humraah/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import {
  CarFromSide,
  ChoiceRow,
  Column,
  Icon,
  NumberPlate,
  Row,
  Sheet,
  Text,
  Touchable,
} from '@/components';
import { nameVehicle } from '@/features/trips/names';
import { t } from '@/i18n';
import { useStyles } from '../driver-console.style';

interface VehicleChoiceProps {
  vehicle: Vehicle;
  /** With fewer than two, there is nothing to choose. */
  choices: Vehicle[];
  onChoose: (vehicleId: string) => void;
}

export function VehicleChoice({ vehicle, choices, onChoose }: VehicleChoiceProps): ReactElement {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const canChoose = choices.length > 1;

  const summary = (
    <Row gap="md">
      <CarFromSide vehicleClass={vehicle.class} width={64} />
      <Column grow>
        <Text variant="row">{nameVehicle(vehicle)}</Text>
        <Text variant="caption">{t(`common.vehicleClass.${vehicle.class}`)}</Text>
      </Column>
      <NumberPlate plate={vehicle.plate} size="small" taxi />
      {canChoose && <Icon icon={ChevronDown} />}
    </Row>
  );
  if (!canChoose) return summary;

  return (
    <>
      <Touchable
        accessibilityHint={t('driver.console.chooseVehicle')}
        onPress={() => setIsChoosing(true)}
        style={styles.vehicle}
      >
        {summary}
      </Touchable>
      <Sheet
        visible={isChoosing}
        title={t('driver.console.chooseVehicle')}
        onClose={() => setIsChoosing(false)}
      >
        <Column gap="sm" role="radiogroup">
          {choices.map((choice) => (
            <ChoiceRow
              key={choice.id}
              label={nameVehicle(choice)}
              caption={`${t(`common.vehicleClass.${choice.class}`)} · ${formatPlate(choice.plate)}`}
              leading={<CarFromSide vehicleClass={choice.class} width={64} />}
              selected={choice.id === vehicle.id}
              onPress={() => {
                onChoose(choice.id);
                setIsChoosing(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
