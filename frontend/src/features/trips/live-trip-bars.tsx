import { nameDestination, type TripSummary } from '@humraah/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLiveTrips } from '@/api/trips';
import { Column, Icon, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { openTrip } from './open-trip';
import { withGuestName } from './own-journey';
import { describeStatus } from './trip-status-tag';

/** These bars sit above the tabs, so that a live trip is one tap away from every tab. */
export function LiveTripBars(): ReactElement[] {
  return useLiveTrips().map((trip) => <Bar key={trip.id} trip={trip} />);
}

function Bar({ trip }: { trip: TripSummary }): ReactElement {
  const styles = useStyles();
  const isHeadingToPickup = trip.role === 'driver' && trip.status === 'assigned';
  const place = isHeadingToPickup ? (trip.stops[0]?.label ?? '') : nameDestination(trip.stops);
  return (
    <Touchable
      accessibilityHint={t('trips.openLive')}
      onPress={() => openTrip(trip)}
      style={styles.liveBar}
    >
      <Row gap="md">
        <View style={styles.liveIcon}>
          <Icon icon={trip.kind === 'taxi' ? CarTaxiFront : UsersRound} color="onHero" />
        </View>
        <Column grow>
          <Text variant="row" color="onHero" numberOfLines={1}>
            {isHeadingToPickup ? t('trips.goToPickup') : describeStatus(trip)}
          </Text>
          <Text variant="caption" color="onHero" numberOfLines={1}>
            {withGuestName(t('trips.to', { place }), trip)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="onHero" />
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  liveBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.hero,
  },
  liveIcon: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.heroPanel },
}));
