import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Column, Row, Screen, Tabs, Text } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { NotificationBell } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { MonthChip } from './components/month-chip';
import { NoTrips } from './components/no-trips';
import { ShareMonthButton } from './components/share-month-button';
import { TripCard } from './components/trip-card';
import { listedAtOf, listedDayOf } from './listed-day';
import { useStyles } from './trips.style';
import { useTripsPage } from './use-trips';

const PERIODS = ['upcoming', 'past'] as const;

export function TripsPage(): ReactElement {
  const styles = useStyles();
  const { trips, listRef, roles, filter, setFilter } = useTripsPage();

  return (
    <Screen title={t('shell.tabs.Trips')} scroll={false} actions={<NotificationBell />}>
      <Row style={styles.toolbar}>
        <Column grow>
          <Tabs
            tabs={PERIODS.map((value) => ({ value, label: t(`trips.when.${value}`) }))}
            value={filter.when}
            onChange={(when) => setFilter({ ...filter, when })}
          />
        </Column>
        <ShareMonthButton filter={filter} />
      </Row>
      <ChipRow bleed={false} style={styles.roles}>
        {[undefined, ...roles].map((role) => (
          <Chip
            key={role ?? 'all'}
            label={t(`trips.filter.${role ?? 'all'}`)}
            selected={role === filter.role}
            onPress={() => setFilter({ ...filter, role })}
          />
        ))}
        {filter.when === 'past' && (
          <>
            <View style={styles.chipDivider} />
            <MonthChip month={filter.month} onChange={(month) => setFilter({ ...filter, month })} />
            <Chip
              icon={Briefcase}
              label={t('receipts.business')}
              selected={filter.tag === 'business'}
              onPress={() => setFilter({ ...filter, tag: filter.tag ? undefined : 'business' })}
            />
          </>
        )}
      </ChipRow>
      <PagedListView
        key={JSON.stringify(filter)}
        ref={listRef}
        list={trips}
        empty={<NoTrips filter={filter} hasOlderTrips={trips.hasNextPage} onFilter={setFilter} />}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {listedDayOf(item) !== listedDayOf(trips.data?.[index - 1]) && (
              <Text role="heading" variant="section" style={styles.day}>
                {formatDay(listedAtOf(item))}
              </Text>
            )}
            <TripCard trip={item} />
          </View>
        )}
      />
    </Screen>
  );
}
