import { istMoment } from '@humraah/contract';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOtherRideDays, useRideSearch, useWithTaxiFares, type RideSearch } from '@/api/carpool';
import { useIsWoman } from '@/api/me';
import { AnnouncedText, Chip, Column, Row, SkeletonList, Text } from '@/components';
import { describeJourney } from '@/features/carpool/describe-match';
import { RideCard } from '@/features/carpool/ride-card';
import { SeatStepper } from '@/features/carpool/seat-stepper';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { useStyles } from '../carpool-search.style';
import type { SearchForm } from '../use-carpool-search';
import { NoRides } from './no-rides';
import { OvernightRides } from './overnight-rides';

interface RideListProps {
  search: RideSearch;
  onChange: SearchForm['change'];
}

export function RideList({ search, onChange }: RideListProps): ReactElement {
  const styles = useStyles();
  const rides = useRideSearch(search);
  const withTaxiFare = useWithTaxiFares(search, rides.data ?? []);
  const otherDays = useOtherRideDays(search);
  const isWoman = useIsWoman();
  const count = rides.data?.length ?? 0;

  return (
    <PagedListView
      // A new key scrolls the list back to the top when the day or the journey changes.
      key={`${search.date} ${describeJourney(search)}`}
      list={rides}
      renderItem={({ item }) => (
        <View style={styles.result}>
          <RideCard ride={withTaxiFare(item)} search={search} />
        </View>
      )}
      header={
        <Column gap="md" style={styles.listHeader}>
          <Row>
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
            <SeatStepper seats={search.seats} onChange={(seats) => onChange({ seats })} />
          </Row>
          {isWoman && (
            <Row>
              <Chip
                icon={Venus}
                label={t('companions.women.only')}
                selected={Boolean(search.womenOnly)}
                onPress={() => onChange({ womenOnly: !search.womenOnly })}
              />
            </Row>
          )}
          <OvernightRides rides={otherDays.data?.overnightRides ?? []} search={search} />
        </Column>
      }
      empty={
        otherDays.isLoading ? (
          <SkeletonList />
        ) : (
          <NoRides search={search} otherDays={otherDays.data} onChange={onChange} />
        )
      }
    />
  );
}
