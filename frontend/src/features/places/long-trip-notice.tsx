import { distanceM, type Place } from '@humraah/contract';
import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';

const LONG_TRIP_M = 100_000;

interface LongTripNoticeProps {
  stops: Place[];
  routeM: number;
}

/** Says where a long trip goes, in case the rider chose a far town for its namesake nearby. */
export function LongTripNotice({ stops, routeM }: LongTripNoticeProps): ReactElement | null {
  const [pickup, ...later] = stops;
  if (!pickup || routeM <= LONG_TRIP_M) return null;

  const [farthest = pickup] = later.sort((a, b) => distanceM(pickup, b) - distanceM(pickup, a));
  return (
    <Notice
      tone="warning"
      icon={Milestone}
      message={t('places.longTrip', {
        distance: formatDistance(routeM),
        place: [farthest.label, farthest.area].filter(Boolean).join(', '),
      })}
    />
  );
}
