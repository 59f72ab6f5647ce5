import type { Vehicle } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { CarFromSide, Column, IconButton, NumberPlate, Row, Text } from '@/components';
import { describeVehicle } from '@/features/trips/names';
import { t } from '@/i18n';
import { useStyles } from '../verification.style';

export function VehicleRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = describeVehicle(vehicle);

  return (
    <Row gap="md" style={styles.vehicle}>
      <CarFromSide vehicleClass={vehicle.class} width={72} />
      <Column grow gap="xs" align="flex-start">
        <Text variant="row">{name}</Text>
        <NumberPlate plate={vehicle.plate} size="small" />
      </Column>
      <IconButton
        icon={Pencil}
        label={t('verification.vehicle.change', { name })}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
      />
    </Row>
  );
}
