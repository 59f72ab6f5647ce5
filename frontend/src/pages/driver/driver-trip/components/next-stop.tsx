import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { AnnouncedText, Column, Row, StopDot, stopKindAt, Text } from '@/components';
import { describePickupTime } from '@/features/driver/describe-pickup-time';
import { MapsAppButton, TimeAndDistanceLeft, type Guidance } from '@/features/tracking';
import { t } from '@/i18n';

interface NextStopProps {
  trip: TaxiTrip;
  guidance: Guidance;
  /** The guidance's time of arrival assumes that the car leaves now, so a booked wait hides it. */
  isWaiting: boolean;
}

export function NextStop({ trip, guidance, isWaiting }: NextStopProps): ReactElement | null {
  const { stops, nextStopIdx } = trip;
  const stop = stops[nextStopIdx];
  if (!stop) return null;

  const kind = stopKindAt(nextStopIdx, stops.length);
  return (
    <Row gap="md">
      <Column grow>
        <Row gap="sm">
          <StopDot kind={kind} number={nextStopIdx} />
          <Column grow>
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {[nameNextStop(trip), stop.area].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        <AnnouncedText role="heading" variant="hero" numberOfLines={2}>
          {stop.label}
        </AnnouncedText>
        {!isWaiting && <TimeAndDistanceLeft guidance={guidance} />}
      </Column>
      <MapsAppButton guidance={guidance} stop={stop} />
    </Row>
  );
}

function nameNextStop({ stops, nextStopIdx, scheduledAt }: TaxiTrip): string {
  if (nextStopIdx === stops.length - 1) return t('common.dropOff');
  if (nextStopIdx > 0)
    return t('driver.trip.stopOf', { number: nextStopIdx, total: stops.length - 2 });
  return scheduledAt ? describePickupTime(scheduledAt) : t('common.pickup');
}
