import type { TaxiTrip } from '@humraah/contract';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { useFareBeingPaid } from '@/api/driver';
import { MapScreen, Notice } from '@/components';
import { FareToCollect } from '@/features/driver/fare-to-collect';
import { MeterStopped } from '@/features/taxi/meter-stopped';
import { GuidanceMap, TrackingReminder, TurnBanner, useGuidance } from '@/features/tracking';
import { SafetyButton } from '@/features/trips';
import type { StepActions } from '../use-driver-trip';
import { NextStep } from './next-step';
import { NextStop } from './next-stop';
import { RiderRow } from './rider-row';
import { Waiting } from './waiting';

interface DrivingProps {
  trip: TaxiTrip;
  actions: StepActions;
  onCancelled: () => void;
}

export function Driving({ trip, actions, onCancelled }: DrivingProps): ReactElement {
  const lastFare = useFareBeingPaid();
  const guidance = useGuidance({ tripId: trip.id, stopIdx: trip.nextStopIdx });
  const hasNote = trip.pickupNote !== '' && trip.status !== 'in_progress';

  return (
    <MapScreen
      renderMap={(covered) => (
        <GuidanceMap guidance={guidance} stops={trip.stops} padding={covered} />
      )}
      top={<TurnBanner guidance={guidance} />}
      mapButtons={<SafetyButton tripRef={trip.id} variant="floating" compact />}
      footer={<NextStep trip={trip} actions={actions} />}
    >
      {trip.status === 'assigned' && <FareToCollect fare={lastFare} />}
      {trip.meterStop ? (
        <MeterStopped meterStop={trip.meterStop} reader="driver" />
      ) : (
        <NextStop trip={trip} guidance={guidance} />
      )}
      {hasNote && <Notice tone="info" icon={StickyNote} message={trip.pickupNote} />}
      {trip.status === 'arriving' && <Waiting trip={trip} />}
      <RiderRow trip={trip} onCancelled={onCancelled} />
      <TrackingReminder />
    </MapScreen>
  );
}
