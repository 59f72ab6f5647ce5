import type { Place, TaxiTrip } from '@humraah/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { Column, IconButton, Row, showToast, StopDot, stopKindAt, Text } from '../../../components';
import { device } from '../../../device/current';
import { t } from '../../../i18n';
import { formatDistance, formatDuration, formatTime } from '../../../i18n/format';

interface NextStopProps {
  trip: TaxiTrip;
  /** What is left of the way there, once it is known. */
  left: { distanceM: number; durationS: number } | null;
}

export function NextStop({ trip, left }: NextStopProps): ReactElement | null {
  const { stops, nextStopIdx } = trip;
  const stop = stops[nextStopIdx];
  if (!stop) return null;

  const kind = stopKindAt(nextStopIdx, stops.length);
  const figures = left ? [formatDuration(left.durationS), formatDistance(left.distanceM)] : [];
  return (
    <Row gap="md">
      <Column grow>
        <Row gap="sm">
          <StopDot kind={kind} number={nextStopIdx} />
          <Column grow>
            <Text variant="row" color={kind}>
              {[nameNextStop(trip), ...figures].join(' · ')}
            </Text>
          </Column>
        </Row>
        <Text role="heading" variant="hero" numberOfLines={2}>
          {stop.label}
        </Text>
        {stop.area ? (
          <Text color="textSecondary" numberOfLines={1}>
            {stop.area}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon={Navigation}
        variant="tonal"
        size="large"
        label={t('driver.trip.openMaps')}
        onPress={() => void openMapsApp(stop)}
      />
    </Row>
  );
}

function nameNextStop({ stops, nextStopIdx, scheduledAt }: TaxiTrip): string {
  if (nextStopIdx === stops.length - 1) return t('common.dropOff');
  if (nextStopIdx > 0)
    return t('driver.trip.stopOf', { number: nextStopIdx, total: stops.length - 2 });
  return scheduledAt
    ? t('driver.offer.pickupAt', { time: formatTime(scheduledAt) })
    : t('common.pickup');
}

async function openMapsApp(stop: Place): Promise<void> {
  const hasOpened = await device().links.openDirections(stop);
  if (!hasOpened) showToast(t('driver.trip.noMapsApp'), { kind: 'error' });
}
