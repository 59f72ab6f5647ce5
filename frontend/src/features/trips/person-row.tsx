import type { PublicUser, TripRole, Vehicle } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { Column, Divider, NumberPlate, RatingLabel, Row, Text } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { t } from '@/i18n';
import { describeVehicle, nameOf } from './names';

interface PersonRowProps {
  user: PublicUser;
  role: TripRole;
  vehicle?: Vehicle | null;
  trailing?: ReactNode;
}

/** Shows a person on a trip, and their car if they drove. */
export function PersonRow({ user, role, vehicle, trailing }: PersonRowProps): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md">
        <UserAvatar user={user} />
        <Column grow>
          <Text variant="row" numberOfLines={2}>
            {nameOf(user)}
          </Text>
          <Row gap="sm" wrap>
            <Text variant="caption">{t(`trips.role.${role}`)}</Text>
            <RatingLabel rating={user.ratingAvg} count={user.ratingCount} />
          </Row>
        </Column>
        {trailing}
      </Row>
      {vehicle && (
        <>
          <Divider />
          <Row wrap justify="space-between">
            <Text color="textSecondary">{describeVehicle(vehicle)}</Text>
            <NumberPlate plate={vehicle.plate} taxi={role === 'driver'} size="small" />
          </Row>
        </>
      )}
    </Column>
  );
}
