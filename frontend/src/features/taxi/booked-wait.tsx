import { distanceM, WAITING_WITHIN_M, type TaxiTrip } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useSyncExternalStore, type ReactElement } from 'react';

import { Notice } from '@/components';
import type { CarFeed } from '@/device/device';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDuration, formatTime } from '@/i18n/format';

interface CurrentWait {
  place: string;
  until: Date;
}

/** Returns text such as "30 min wait at Manipal Hospital" for a trip there and back. */
export function describeBookedWait({
  stops,
  wait,
}: Pick<TaxiTrip, 'stops' | 'wait'>): string | null {
  if (!wait) return null;
  const place = stops[wait.stopIdx]?.label ?? '';
  return t('taxiOptions.thereAndBack.waitAt', { place, duration: formatDuration(wait.durationS) });
}

/** Returns the booked wait for as long as the car is at the stop where it turns round. */
export function useCurrentWait(trip: TaxiTrip, car: CarFeed): CurrentWait | null {
  const { wait } = trip;
  const lastStopIdx = trip.nextStopIdx - 1;
  const stop = wait?.stopIdx === lastStopIdx ? trip.stops[lastStopIdx] : undefined;
  const spots = stop ? [stop, trip.roadsidePoints[lastStopIdx] ?? stop] : [];
  const isThere = useSyncExternalStore(car.subscribe, () => {
    const position = car.current();
    return spots.some((spot) => position && distanceM(position, spot) <= WAITING_WITHIN_M);
  });

  const reachedAt = trip.stopTimes[lastStopIdx];
  if (!wait || !stop || !reachedAt || !isThere) return null;
  const until = addSeconds(reachedAt, wait.durationS);
  // A route that was changed on the way back can lead past the same stop again.
  const hasMovedOn = trip.stopChanges.some(({ at }) => new Date(at) > until);
  return hasMovedOn ? null : { place: stop.label, until };
}

export function WaitNotice({ wait, title }: { wait: CurrentWait; title: string }): ReactElement {
  const isOver = useNow(10_000) >= wait.until;
  const blanks = { place: wait.place, time: formatTime(wait.until) };
  return (
    <Notice
      icon={Hourglass}
      tone={isOver ? 'warning' : 'info'}
      title={title}
      message={t(`taxiOptions.thereAndBack.${isOver ? 'over' : 'until'}`, blanks)}
    />
  );
}
