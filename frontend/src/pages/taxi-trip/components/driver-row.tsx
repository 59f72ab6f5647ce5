import type { PublicUser, Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';

import { photoSource } from '../../../api/photo-source';
import { Avatar, Column, NumberPlate, RatingLabel, Row, Text } from '../../../components';
import { describeVehicle } from '../../../components/trips/names';
import { useStyles } from '../taxi-trip.style';

interface DriverRowProps {
  driver: PublicUser;
  vehicle: Vehicle;
  /** The rider has still to find the car, so its plate is drawn large. */
  isAwaited: boolean;
}

export function DriverRow({ driver, vehicle, isAwaited }: DriverRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap>
      <Row style={styles.driver}>
        <Avatar
          name={driver.name}
          source={photoSource(driver.photoUrl)}
          size={44}
          verified={driver.idVerified}
        />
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
