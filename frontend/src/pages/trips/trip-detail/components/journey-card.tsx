import { listTravelledStops, type Place, type TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Column, Divider, RouteRail, Row, Text } from '@/components';
import { RouteMap } from '@/features/places/route-map';
import { EndingNote } from '@/features/taxi/ending-note';
import { TripNotes } from '@/features/taxi/trip-notes';
import { TripStatusTag } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay, formatDistance, formatDuration, formatTime } from '@/i18n/format';
import { makeStyles } from '@/theme';

const MAP_HEIGHT = 180;

export function JourneyCard({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const stops = listTravelledStops(trip);
  const startsAt = trip.startedAt ?? trip.scheduledAt ?? trip.createdAt;
  const facts = [
    t(`common.vehicleClass.${trip.vehicleClass}`),
    formatDistance(trip.trackedDistanceM ?? trip.distanceM),
    formatDuration(trip.trackedDurationS ?? trip.durationS),
  ];

  return (
    <Card variant="large" padded={false}>
      <RouteMap stops={stops} polyline={trip.drivenPolyline ?? trip.polyline} height={MAP_HEIGHT} />
      <View style={styles.journey}>
        <Row gap="sm" align="flex-start">
          <Column grow>
            <Text variant="section">{formatDay(startsAt)}</Text>
            <Text variant="caption">{facts.join(' · ')}</Text>
          </Column>
          <TripStatusTag kind="taxi" status={trip.status} />
        </Row>
        <Divider />
        <RouteRail
          stops={stops.map((stop, idx) => ({
            label: stop.label,
            caption: stop.area,
            time: idx === 0 ? formatTime(startsAt) : describeArrival(trip, stop),
          }))}
        />
        <TripNotes trip={trip} />
        <EndingNote trip={trip} />
        {trip.pickupNote ? (
          <Text color="textSecondary">{t('trips.detail.note', { note: trip.pickupNote })}</Text>
        ) : null}
      </View>
    </Card>
  );
}

function describeArrival(trip: TaxiTrip, stop: Place): string | undefined {
  const { status, stops, stopTimes, ending, endedAt } = trip;
  const at = stop === ending?.place ? endedAt : stopTimes[stops.indexOf(stop)];
  if (!at) return undefined;
  const time = formatTime(at);
  return status === 'scheduled' ? t('trips.detail.about', { time }) : time;
}

const useStyles = makeStyles(({ spacing }) => ({
  journey: { padding: spacing.lg, gap: spacing.md },
}));
