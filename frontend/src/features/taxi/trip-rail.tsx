import { listTravelledStops, type TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, RouteRail } from '@/components';
import { EndingNote } from './ending-note';
import { TripNotes } from './trip-notes';

/** Shows a trip's stops and, once it is over, anything unusual about how it ended. */
export function TripRail({ trip }: { trip: TaxiTrip }): ReactElement {
  const stops = listTravelledStops(trip).map(({ label, area }) => ({ label, caption: area }));
  return (
    <Column gap="md">
      <RouteRail stops={stops} />
      <TripNotes trip={trip} />
      <EndingNote trip={trip} />
    </Column>
  );
}
