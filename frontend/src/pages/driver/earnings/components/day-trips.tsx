import { formatRupees, type EarningsDay, type EarningsTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { MenuGroup, MenuRow } from '@/components';
import { t } from '@/i18n';
import { formatDay, formatDistance, formatTime } from '@/i18n/format';

interface DayTripsProps {
  day: EarningsDay;
  onOpen: (tripId: string) => void;
}

export function DayTrips({ day, onOpen }: DayTripsProps): ReactElement {
  return (
    <MenuGroup title={`${formatDay(day.date)} · ${formatRupees(day.earnedPaise)}`}>
      {day.trips.map((trip) => (
        <MenuRow
          key={trip.id}
          label={trip.destination}
          caption={describeTrip(trip)}
          value={formatRupees(trip.earnedPaise)}
          onPress={() => onOpen(trip.id)}
        />
      ))}
    </MenuGroup>
  );
}

function describeTrip(trip: EarningsTrip): string {
  const { billedAt, isCancelled, distanceM, tollsPaise, toCollectPaise } = trip;
  const facts = [
    formatTime(billedAt),
    isCancelled && t('money.kind.cancellation_fee'),
    distanceM > 0 && formatDistance(distanceM),
    tollsPaise > 0 && t('earnings.plusTolls', { amount: formatRupees(tollsPaise) }),
    toCollectPaise > 0 && t('earnings.owed', { amount: formatRupees(toCollectPaise) }),
  ];
  return facts.filter(Boolean).join(' · ');
}
