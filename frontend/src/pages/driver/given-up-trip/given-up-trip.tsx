import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { Card, Column, Divider, Notice, RouteRail, Screen, Text } from '@/components';
import { SafetyAfterTrip } from '@/features/sos/safety-after-trip';
import { PersonRow, ReportsSection } from '@/features/trips';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';

/** Shows a driver a trip that they accepted, and then cancelled or had taken away. */
export function GivenUpTripPage({ route }: ScreenProps<'GivenUpTrip'>): ReactElement {
  const { id, startsAt, endedAt, stops, otherUser, giveUpReason } = route.params.trip;
  const wasTakenAway = giveUpReason === 'driver_silent' || giveUpReason === 'driver_not_coming';
  return (
    <Screen title={t('trips.detail.title')}>
      <Notice
        tone="danger"
        icon={CircleX}
        title={t(wasTakenAway ? 'driver.over.takenAway' : 'trips.detail.cancelledByYou')}
        message={t(`trips.detail.reason.${giveUpReason ?? 'other'}`)}
      />
      <SafetyAfterTrip tripRef={id} endedAt={endedAt} vehicle={null} />
      <Card>
        <Column gap="md">
          <Text variant="section">{formatDayTime(startsAt)}</Text>
          <Divider />
          <RouteRail stops={stops} />
        </Column>
      </Card>
      {otherUser && (
        <Card>
          <PersonRow user={otherUser} role="rider" />
        </Card>
      )}
      <ReportsSection tripRef={id} />
    </Screen>
  );
}
