import { istDate, istMoment } from '@humraah/contract';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRideSearch, type RideSearch } from '@/api/carpool';
import { serverNow } from '@/clock/server-clock';
import { AnnouncedText, Column, IconTile, Row, Text } from '@/components';
import { AlertSwitch } from '@/features/carpool/alert-switch';
import { describeJourney } from '@/features/carpool/leg';
import { RideCard } from '@/features/carpool/ride-card';
import { SeatStepper } from '@/features/carpool/seat-stepper';
import { TaxiInstead } from '@/features/carpool/taxi-instead';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { useStyles } from '../carpool-search.style';

/** A search has no time of day, so a taxi suggested for a later day leaves at this hour. */
const TAXI_HOUR = 9;

interface RideListProps {
  search: RideSearch;
  onChangeSeats: (seats: number) => void;
}

export function RideList({ search, onChangeSeats }: RideListProps): ReactElement {
  const styles = useStyles();
  const rides = useRideSearch(search);
  const count = rides.data?.length ?? 0;

  return (
    <PagedListView
      // A new key scrolls the list back to the top when the day or the journey changes.
      key={`${search.date} ${describeJourney(search)}`}
      list={rides}
      renderItem={({ item }) => (
        <View style={styles.result}>
          <RideCard ride={item} search={search} />
        </View>
      )}
      header={
        <Row style={styles.listHeader}>
          <Column grow>
            <Text role="heading" variant="section">
              {formatDay(istMoment(search.date))}
            </Text>
            {count > 0 && (
              <AnnouncedText variant="caption">
                {t(rides.hasNextPage ? 'carpool.search.foundMore' : 'carpool.search.found', {
                  count,
                })}
              </AnnouncedText>
            )}
          </Column>
          <SeatStepper seats={search.seats} onChange={onChangeSeats} />
        </Row>
      }
      empty={<NoRides search={search} />}
    />
  );
}

function NoRides({ search }: { search: RideSearch }): ReactElement {
  const now = serverNow();
  const taxiAt = search.date === istDate(now) ? now : istMoment(search.date, TAXI_HOUR);
  return (
    <Column gap="lg">
      <Column gap="sm" align="center">
        <IconTile icon={CalendarSearch} tone="neutral" size={56} round />
        <AnnouncedText role="heading" variant="section" align="center">
          {t('carpool.search.empty')}
        </AnnouncedText>
      </Column>
      <AlertSwitch search={search} />
      <TaxiInstead journey={search} seats={search.seats} at={taxiAt} />
    </Column>
  );
}
