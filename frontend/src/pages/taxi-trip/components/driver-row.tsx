import type { PublicUser, Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';

import { photoSource } from '../../../api/photo-source';
import {
  Avatar,
  CarFromSide,
  Column,
  NumberPlate,
  RatingLabel,
  Row,
  Text,
} from '../../../components';
import { describeVehicle } from '../../../components/trips/names';

interface DriverRowProps {
  driver: PublicUser;
  vehicle: Vehicle;
  /** The rider has still to find the car, so its plate and looks come first. */
  isAwaited: boolean;
}

export function DriverRow({ driver, vehicle, isAwaited }: DriverRowProps): ReactElement {
  return (
    <>
      {isAwaited && (
        <Row gap="md">
          <Column grow gap="xs" align="flex-start">
            <NumberPlate plate={vehicle.plate} taxi />
            <Text variant="label">{describeVehicle(vehicle)}</Text>
          </Column>
          <CarFromSide vehicleClass={vehicle.class} width={96} />
        </Row>
      )}
      <Row gap="md">
        <Avatar
          name={driver.name}
          source={photoSource(driver.photoUrl)}
          size={44}
          verified={driver.idVerified}
        />
        <Column grow align="flex-start">
          <Text variant="row">{driver.name}</Text>
          <RatingLabel rating={driver.ratingAvg} count={driver.ratingCount} />
        </Column>
        {!isAwaited && <NumberPlate plate={vehicle.plate} taxi size="small" />}
      </Row>
    </>
  );
}
