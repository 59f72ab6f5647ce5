import {
  formatRupees,
  type CarpoolRide,
  type MatchedRide,
  type RideMatch,
} from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Clock from 'lucide-react-native/icons/clock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import Venus from 'lucide-react-native/icons/venus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Tag } from '@/components';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

export function DurationTag({ match }: { match: RideMatch }): ReactElement {
  return (
    <Tag
      tone="info"
      icon={Clock}
      label={formatDuration(differenceInSeconds(match.dropAt, match.boardAt))}
    />
  );
}

/** Shows the saving over a taxi, or nothing when the seats together cost as much. */
export function SavingTag({
  match,
  amountPaise,
}: {
  match: RideMatch;
  amountPaise: number;
}): ReactElement | null {
  const savingPaise = match.taxiFarePaise - amountPaise;
  if (savingPaise <= 0) return null;
  return (
    <Tag
      tone="brand"
      icon={PiggyBank}
      label={t('carpool.saving', { amount: formatRupees(savingPaise) })}
    />
  );
}

const OWN_BOOKING_TONES = { requested: 'warning', confirmed: 'brand', rejected: 'danger' } as const;

export function OwnBookingTag({
  status,
}: {
  status: NonNullable<MatchedRide['ownBooking']>;
}): ReactElement {
  return <Tag status tone={OWN_BOOKING_TONES[status]} label={t(`carpool.ownBooking.${status}`)} />;
}

export function SeatsLeftTag({ ride }: { ride: CarpoolRide }): ReactElement {
  return (
    <Tag
      tone="seats"
      icon={Users}
      label={
        ride.seatsLeft > 0
          ? t('carpool.seatsLeft', { count: ride.seatsLeft })
          : t('trips.status.full')
      }
    />
  );
}

/** Shows how many seats are left and the host's terms for booking them. */
export function SeatTags({ ride }: { ride: CarpoolRide }): ReactElement {
  return (
    <>
      <SeatsLeftTag ride={ride} />
      {ride.womenOnly && <Tag tone="dropOff" icon={Venus} label={t('companions.women.only')} />}
      {ride.instantBook && <Tag tone="warning" icon={Zap} label={t('carpool.instant')} />}
      {ride.verifiedOnly && (
        <Tag tone="neutral" icon={ShieldCheck} label={t('carpool.verifiedOnly')} />
      )}
    </>
  );
}
