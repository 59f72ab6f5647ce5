import { decodePolyline, toMapsUrl, type LastSeenAt, type StaffTrip } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { STAFF_MAP_POLL_MS } from '@/api/staff-safety';
import { Card, Divider, MenuRow, Row, Text } from '@/components';
import { createCarFeed } from '@/device/map/car-feed';
import { openOrCopy } from '@/features/links/open-outside';
import { RouteMap } from '@/features/places/route-map';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { makeStyles, type Tone } from '@/theme';

const MAP_HEIGHT = 240;
const LEGEND_DOTS = [0, 1, 2, 3];

export interface StaffTripMapProps {
  trip: StaffTrip;
  /** This is where the phone that sent an SOS was last seen. */
  phone?: LastSeenAt | null;
  phoneOwner?: string;
}

/** Draws the driven line over the planned one. Each position opens in the phone's maps app. */
export function StaffTripMap({ trip, phone, phoneOwner = '' }: StaffTripMapProps): ReactElement {
  const styles = useStyles();
  const { stops, polyline, drivenPolyline, car } = trip;
  const [carFeed] = useState(() => createCarFeed(() => STAFF_MAP_POLL_MS, car));
  useEffect(() => carFeed.moveTo(car), [carFeed, car]);
  const planned = useMemo(() => decodePolyline(polyline), [polyline]);
  const everything = useMemo(() => {
    const moving = [car, phone].flatMap((position) => position ?? []);
    return [...stops, ...planned, ...decodePolyline(drivenPolyline ?? ''), ...moving];
  }, [stops, planned, drivenPolyline, car, phone]);

  return (
    <Card padded={false}>
      <RouteMap
        stops={stops}
        polyline={drivenPolyline}
        dashedLine={planned}
        car={carFeed}
        userPosition={phone}
        fitTo={everything}
        height={MAP_HEIGHT}
      />
      <Row gap="lg" wrap style={styles.legend}>
        <Row gap="sm">
          <Row gap="xs">
            {LEGEND_DOTS.map((dot) => (
              <View key={dot} style={styles.plannedDot} />
            ))}
          </Row>
          <Text variant="caption">{t('alerts.map.planned')}</Text>
        </Row>
        <Row gap="sm">
          {car && <View style={styles.drivenLine} />}
          <Text variant="caption">{t(car ? 'alerts.map.driven' : 'alerts.map.noPings')}</Text>
        </Row>
      </Row>
      {phone && (
        <PositionRow
          icon={Smartphone}
          tone="info"
          what={t('alerts.map.phone', { name: phoneOwner })}
          position={phone}
        />
      )}
      {car && <PositionRow icon={Car} tone="neutral" what={t('alerts.map.car')} position={car} />}
    </Card>
  );
}

interface PositionRowProps {
  icon: LucideIcon;
  tone: Tone;
  what: string;
  position: LastSeenAt;
}

function PositionRow({ icon, tone, what, position }: PositionRowProps): ReactElement {
  const now = useNow(STAFF_MAP_POLL_MS);
  const url = toMapsUrl(position);
  return (
    <>
      <Divider />
      <MenuRow
        icon={icon}
        tone={tone}
        label={position.placeName}
        caption={`${what} · ${formatAgo(position.at, now)}`}
        onPress={() => void openOrCopy(url, url)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  legend: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  plannedDot: { width: 3, height: 3, borderRadius: radii.full, backgroundColor: colors.text },
  drivenLine: { width: 24, height: 4, borderRadius: radii.full, backgroundColor: colors.route },
}));
