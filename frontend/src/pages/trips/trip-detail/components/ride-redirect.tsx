import type { ReactElement } from 'react';

import { isRefusal } from '@/api/api-error';
import { useRide } from '@/api/carpool';
import { QueryView } from '@/features/server-data/query-view';
import { tripScreenFor } from '@/features/trips/open-trip';
import { HandOver } from '@/router/hand-over';
import { useSession } from '@/store/session-store';

/** Sends a ride's host to their hosting screen, and anyone else to the ride's detail screen. */
export function RideRedirect({ id }: { id: string }): ReactElement {
  const userId = useSession((session) => session.userId);
  const query = useRide(id);
  const rideDetail = { name: 'RideDetail', params: { rideId: id } } as const;
  // The ride's detail screen explains that the ride has gone, and offers a search.
  if (isRefusal(query.error)) return <HandOver to={rideDetail} />;

  return (
    <QueryView query={query}>
      {({ hostId }) => <HandOver to={hostId === userId ? tripScreenFor('host', id) : rideDetail} />}
    </QueryView>
  );
}
