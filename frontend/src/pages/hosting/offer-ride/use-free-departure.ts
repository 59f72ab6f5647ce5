import { addIstDays, istDate, istMoment, istParts, type CarpoolRide } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { useEffect, useState } from 'react';

import { useOfferedRides } from '@/api/hosting';
import { loadMore } from '@/api/paged-query';
import { serverNow } from '@/clock/server-clock';

/**
 * Finds when a ride can be offered again: at its time of day, on the first day from tomorrow on which
 * the host is free. It is undefined until enough of their rides have loaded, and then stays the same.
 */
export function useFreeDeparture(ride: CarpoolRide): string | undefined {
  const upcoming = useOfferedRides('upcoming');
  const [found, setFound] = useState<string>();
  const rides = upcoming.data ?? [];
  const departAt = findFreeDeparture(ride, rides);
  const lastLoadedAt = new Date(rides.at(-1)?.departAt ?? 0);
  const needsMore =
    !found &&
    upcoming.hasNextPage &&
    !upcoming.isError &&
    !upcoming.isPaused &&
    lastLoadedAt < addSeconds(departAt, ride.durationS);

  useEffect(() => {
    if (needsMore) loadMore(upcoming);
  }, [needsMore, upcoming]);

  if (!found && !needsMore && !upcoming.isFetching) setFound(departAt.toISOString());
  return found;
}

function findFreeDeparture(ride: CarpoolRide, others: CarpoolRide[]): Date {
  const isTaken = (start: Date): boolean =>
    others.some(({ departAt, durationS }) =>
      areIntervalsOverlapping(
        { start, end: addSeconds(start, ride.durationS) },
        { start: departAt, end: addSeconds(departAt, durationS) },
      ),
    );
  const { hour, minute } = istParts(new Date(ride.departAt));
  let departAt = istMoment(istDate(addIstDays(serverNow(), 1)), hour, minute);
  while (isTaken(departAt)) departAt = addIstDays(departAt, 1);
  return departAt;
}
