import type { CarpoolRide } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Card, Column, Divider, Text } from '@/components';
import { PersonRow } from '@/features/trips';
import { t } from '@/i18n';

/** Shows the host, their vehicle and their note to passengers. */
export function HostCard({
  ride,
  trailing,
}: {
  ride: CarpoolRide;
  trailing?: ReactElement;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <PersonRow user={ride.host} role="host" vehicle={ride.vehicle} trailing={trailing} />
      {ride.note ? (
        <>
          <Divider />
          <Column gap="xs">
            <Text variant="caption">{t('carpool.hostNote')}</Text>
            <Text>{ride.note}</Text>
          </Column>
        </>
      ) : null}
      <Button
        variant="secondary"
        size="small"
        label={t('companions.host.open')}
        onPress={() => navigation.navigate('HostProfile', { rideId: ride.id })}
      />
    </Card>
  );
}
