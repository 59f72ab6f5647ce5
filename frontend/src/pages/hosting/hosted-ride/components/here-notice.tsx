import { distanceM, type Booking, type LatLon } from '@humraah/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { namePassengers } from '@/features/hosting/wording';
import { useProgress, type Guidance } from '@/features/tracking/use-guidance';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { isSamePoint } from '../ride-with-bookings';

const STILL_HERE_M = 250;

/**
 * Guidance moves on as soon as the car nears a place, so this keeps that place's passengers in view
 * until the car leaves.
 */
export function HereNotice({
  riding,
  guidance,
}: {
  riding: Booking[];
  guidance: Guidance;
}): ReactElement | null {
  const car = useProgress(guidance)?.car;
  if (!car) return null;

  const isHere = (place: LatLon): boolean =>
    distanceM(car, place) <= STILL_HERE_M && !isSamePoint(place, guidance.directions?.stop);
  const leaving = riding.filter(({ dropStop }) => isHere(dropStop));
  const boarding = riding.filter(({ boardingPoint }) => isHere(boardingPoint));
  const lines = [
    leaving[0] && t('hosting.run.dropOffHere', { names: namePassengers(...leaving) }),
    boarding[0] &&
      t('hosting.run.pickUpHere', {
        names: namePassengers(...boarding),
        time: formatTime(boarding[0].boardAt),
      }),
  ].filter(Boolean);
  return lines.length > 0 ? (
    <Notice tone="warning" icon={MapPin} message={lines.join(' ')} />
  ) : null;
}
