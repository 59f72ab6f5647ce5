import type { PublicUser, Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, NumberPlate, RatingLabel, Row, Text } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { describeVehicle } from '@/features/trips/names';
import { useStyles } from '../taxi-trip.style';

interface DriverRowProps {
  driver: PublicUser;
  vehicle: Vehicle;
  /** While the rider is looking for the car, its plate is drawn large. */
  isAwaited: boolean;
}

export function DriverRow({ driver, vehicle, isAwaited }: DriverRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={isAwaited && styles.plateFirst}>
      <Row style={styles.driver}>
        <UserAvatar user={driver} size={44} />
        <Column grow align="flex-start">
          <Text variant="row" numberOfLines={2}>
            {driver.name}
          </Text>
          <RatingLabel rating={driver.ratingAvg} count={driver.ratingCount} />
        </Column>
      </Row>
      <Column gap="xs" align="center" style={styles.vehicle}>
        <NumberPlate plate={vehicle.plate} taxi size={isAwaited ? 'large' : 'small'} />
        <Text variant={isAwaited ? 'label' : 'caption'}>{describeVehicle(vehicle)}</Text>
      </Column>
    </Row>
  );
}
