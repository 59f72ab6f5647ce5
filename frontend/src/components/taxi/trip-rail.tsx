import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { RouteRail } from '..';

export function TripRail({ trip }: { trip: TaxiTrip }): ReactElement {
  return <RouteRail stops={trip.stops.map(({ label, area }) => ({ label, caption: area }))} />;
}
