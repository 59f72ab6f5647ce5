import type { Booking, MatchedRide } from '@humraah/contract';
import { useEffect, type ReactElement } from 'react';

import { useRideSearch, useWithTaxiFares, type RideSearch } from '@/api/carpool';
import { loadMore } from '@/api/paged-query';
import { Column, SectionTitle, Skeleton, Text } from '@/components';
import { AlertSwitch } from '@/features/carpool/alert-switch';
import { RideCard } from '@/features/carpool/ride-card';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';

const SHOWN_COUNT = 2;

interface OtherRidesProps {
  search: RideSearch;
  /** This is the booking that was rejected or cancelled, or whose host is late. */
  lost: Pick<Booking, 'rideId' | 'boardAt'>;
}

export function OtherRides({ search, lost }: OtherRidesProps): ReactElement {
  const query = useRideSearch(search);

  // Rides come in order of departure, so on a busy day the first page may hold only the morning's.
  const hasReachedLost = query.data?.some(({ departAt }) => departAt > lost.boardAt);
  useEffect(() => {
    if (!hasReachedLost && !query.isError) loadMore(query);
  }, [hasReachedLost, query]);

  const gapMs = ({ match }: MatchedRide): number =>
    Math.abs(Date.parse(match.boardAt) - Date.parse(lost.boardAt));
  const nearestInTime = (query.data ?? [])
    .filter(({ id, ownBooking }) => id !== lost.rideId && ownBooking !== 'rejected')
    .sort((one, other) => gapMs(one) - gapMs(other))
    .slice(0, SHOWN_COUNT);
  const withTaxiFare = useWithTaxiFares(search, nearestInTime);
  return (
    <Column gap="sm">
      <SectionTitle title={t('carpool.booking.otherRides')} />
      <QueryView query={query} skeleton={<Skeleton height={120} />}>
        {() =>
          nearestInTime.length > 0 ? (
            nearestInTime.map((ride) => (
              <RideCard key={ride.id} ride={withTaxiFare(ride)} search={search} />
            ))
          ) : (
            <>
              <Text color="textSecondary">{t('carpool.booking.noOtherRides')}</Text>
              <AlertSwitch search={search} />
            </>
          )
        }
      </QueryView>
    </Column>
  );
}
