import { istDate, tripRoleSchema, type TripSummary } from '@humraah/contract';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/me';
import { useTrips, type TripFilter } from '@/api/trips';
import { Chip, ChipRow, Screen, Tabs, Text } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { NotificationBell } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { NoTrips } from './components/no-trips';
import { TripCard } from './components/trip-card';
import { useStyles } from './trips.style';

const PERIODS = ['upcoming', 'past'] as const;
const TRAVELLER_ROLES = ['rider', 'passenger'] as const;

export function TripsPage(): ReactElement {
  const styles = useStyles();
  const [filter, setFilter] = useState<TripFilter>({ when: 'upcoming' });
  const mayHaveDriven = useMe().data?.verificationStatus !== 'none';
  const roles = [undefined, ...(mayHaveDriven ? tripRoleSchema.options : TRAVELLER_ROLES)];

  return (
    <Screen title={t('shell.tabs.Trips')} scroll={false} actions={<NotificationBell />}>
      <View style={styles.toolbar}>
        <Tabs
          tabs={PERIODS.map((value) => ({ value, label: t(`trips.when.${value}`) }))}
          value={filter.when}
          onChange={(when) => setFilter({ ...filter, when })}
        />
      </View>
      <ChipRow bleed={false} style={styles.roles}>
        {roles.map((role) => (
          <Chip
            key={role ?? 'all'}
            label={t(role ? `trips.role.${role}` : 'trips.allRoles')}
            selected={role === filter.role}
            onPress={() => setFilter({ ...filter, role })}
          />
        ))}
      </ChipRow>
      <TripList key={`${filter.when} ${filter.role}`} filter={filter} onFilter={setFilter} />
    </Screen>
  );
}

interface TripListProps {
  filter: TripFilter;
  onFilter: (filter: TripFilter) => void;
}

function TripList({ filter, onFilter }: TripListProps): ReactElement {
  const styles = useStyles();
  const trips = useTrips(filter, { isFollowing: useIsFocused() });
  const listRef = useRef<FlashListRef<TripSummary>>(null);
  useScrollToTop(listRef);

  return (
    <PagedListView
      ref={listRef}
      list={trips}
      empty={<NoTrips filter={filter} onFilter={onFilter} />}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {dayOf(item) !== dayOf(trips.data?.[index - 1]) && (
            <Text role="heading" variant="section" style={styles.day}>
              {formatDay(item.startsAt)}
            </Text>
          )}
          <TripCard trip={item} />
        </View>
      )}
    />
  );
}

function dayOf(trip: TripSummary | undefined): string | undefined {
  return trip && istDate(new Date(trip.startsAt));
}
