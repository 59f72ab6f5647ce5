import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { isNarrowed, useTrips, type TripFilter } from '@/api/trips';
import { Button, EmptyState, SkeletonList } from '@/components';
import { t } from '@/i18n';
import type { TabProps } from '@/router/routes';

interface NoTripsProps {
  filter: TripFilter;
  /** With no signal a filter sees only the latest trips, and older ones may still match. */
  hasOlderTrips: boolean;
  onFilter: (filter: TripFilter) => void;
}

export function NoTrips({ filter, hasOlderTrips, onFilter }: NoTripsProps): ReactElement {
  const { when } = filter;
  const navigation = useNavigation<TabProps<'Trips'>['navigation']>();
  const others = useTrips(
    { when: when === 'past' ? 'upcoming' : 'past' },
    { isFollowing: useIsFocused() },
  );
  const book = { label: t('trips.empty.book'), onPress: () => navigation.navigate('Taxi') };

  if (isNarrowed(filter)) {
    const noMatch = filter.month ? 'receipts.noneInMonth' : 'trips.empty.filtered';
    const showAll = { label: t('trips.empty.showAll'), onPress: () => onFilter({ when }) };
    return (
      <EmptyState
        icon={Route}
        title={t(hasOlderTrips ? 'trips.empty.notAmongLatest' : noMatch)}
        message={filter.tag && t('receipts.howToTag')}
        action={showAll}
      />
    );
  }
  if (others.isLoading) return <SkeletonList />;
  if (others.data?.length === 0) {
    return (
      <EmptyState
        icon={Route}
        title={t('trips.empty.title')}
        message={t('trips.empty.body')}
        action={book}
      />
    );
  }
  if (when === 'past') {
    return (
      <EmptyState icon={Route} title={t('trips.empty.past')} message={t('trips.empty.pastBody')} />
    );
  }
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('trips.empty.upcoming')}
      message={t('trips.empty.upcomingBody')}
      action={book}
    >
      <Button
        variant="quiet"
        size="small"
        label={t('trips.empty.seePast')}
        onPress={() => onFilter({ when: 'past' })}
      />
    </EmptyState>
  );
}
