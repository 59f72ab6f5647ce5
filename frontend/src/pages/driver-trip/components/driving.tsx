import type { Place, TaxiTrip } from '@humraah/contract';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { MapScreen, Notice } from '../../../components';
import { RouteMap } from '../../../components/places/route-map';
import { t } from '../../../i18n';
import { NextStep } from './next-step';
import { NextStop } from './next-stop';
import { RiderRow } from './rider-row';
import { Waiting } from './waiting';

export function Driving({ trip }: { trip: TaxiTrip }): ReactElement {
  const hasNote = trip.pickupNote !== '' && trip.status !== 'in_progress';
  return (
    <MapScreen
      renderMap={(covered) => (
        <RouteMap stops={trip.stops} polyline={trip.polyline} padding={covered} />
      )}
      footer={<NextStep trip={trip} />}
    >
      <NextStop trip={trip} left={null} />
      {hasNote && <Notice tone="info" icon={StickyNote} message={trip.pickupNote} />}
      {trip.status === 'arriving' && <Waiting trip={trip} />}
      <RiderRow trip={trip} />
    </MapScreen>
  );
}
