import type { Demand } from '@humraah/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../icon';
import { Text } from '../text';

const HALO_SIZE = 64;

export const DEMAND_SIGNS = {
  no_driver: { icon: Users, tone: 'dropOff' },
  scheduled: { icon: CalendarClock, tone: 'info' },
} as const;

/** Draws a count of riders on a halo, since it stands for an area and not for a point. */
export function DemandMarker({ kind, riders }: Pick<Demand, 'kind' | 'riders'>): ReactElement {
  const styles = useStyles();
  const { icon, tone } = DEMAND_SIGNS[kind];
  const fill = { backgroundColor: useTheme().tones[tone].main };
  return (
    <View style={styles.marker}>
      <View style={[styles.halo, fill]} />
      <View style={[styles.count, fill]}>
        <Icon icon={icon} size={14} color="onPrimary" />
        <Text variant="badge" color="onPrimary" allowFontScaling={false}>
          {riders}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  marker: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.full, opacity: 0.2 },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
}));
