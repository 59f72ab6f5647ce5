import type { ReactElement } from 'react';

import { AnnouncedText, Column, Row, Text } from '@/components';
import { namePassengers } from '@/features/hosting/wording';
import { MapsAppButton, TimeAndDistanceLeft, type Guidance } from '@/features/tracking';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import type { NextWaypoint } from '../next-waypoint';

export function NextWaypointHeading({
  waypoint,
  guidance,
}: {
  waypoint: NextWaypoint;
  guidance: Guidance;
}): ReactElement {
  const { place, boarding, leaving } = waypoint;
  return (
    <Row gap="md">
      <Column grow>
        {leaving.length > 0 && (
          <Text variant="section" color="dropOff">
            {t('hosting.run.dropOff', { names: namePassengers(...leaving) })}
          </Text>
        )}
        {boarding[0] && (
          <Text variant="section" color="primary">
            {t('hosting.run.pickUp', {
              names: namePassengers(...boarding),
              time: formatTime(boarding[0].boardAt),
            })}
          </Text>
        )}
        {boarding.length + leaving.length === 0 && (
          <Text variant="label" color="textSecondary">
            {t('hosting.run.nextStop')}
          </Text>
        )}
        <AnnouncedText role="heading" variant="hero" numberOfLines={2}>
          {place.label}
        </AnnouncedText>
        <TimeAndDistanceLeft guidance={guidance} />
      </Column>
      <MapsAppButton guidance={guidance} stop={place} />
    </Row>
  );
}
