import { formatRupees, type MatchedRide } from '@humraah/contract';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import type { RideSearch } from '@/api/carpool';
import { MenuGroup, MenuRow, Text } from '@/components';
import { describeDeparture } from '@/features/carpool/describe-match';
import { openRide } from '@/features/carpool/open-carpool';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

interface OvernightRidesProps {
  rides: MatchedRide[];
  search: RideSearch;
}

/** Points to the rides that leave before the searched day and reach the passenger on it. */
export function OvernightRides({ rides, search }: OvernightRidesProps): ReactElement | null {
  if (rides.length === 0) return null;
  return (
    <MenuGroup>
      {rides.map((ride) => (
        <MenuRow
          key={ride.id}
          icon={Moon}
          tone="info"
          label={t('carpool.search.overnight', { time: formatTime(ride.match.boardAt) })}
          caption={
            ride.ownBooking
              ? t(`carpool.ownBooking.${ride.ownBooking}`)
              : (describeDeparture(ride, ride.match) ?? undefined)
          }
          trailing={
            <Text variant="title" color="primary">
              {formatRupees(ride.pricePerSeatPaise)}
            </Text>
          }
          onPress={() => openRide(ride, search, search.seats)}
        />
      ))}
    </MenuGroup>
  );
}
