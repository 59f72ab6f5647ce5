import type { TaxiTrip } from '@humraah/contract';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { useFareBeingPaid } from '@/api/driver';
import { MapScreen, Notice } from '@/components';
import { FareToCollect } from '@/features/driver/fare-to-collect';
import { useCurrentWait, WaitNotice } from '@/features/taxi/booked-wait';
import { MeterStopped } from '@/features/taxi/meter-stopped';
import {
  GuidanceMap,
  ownCar,
  TrackingReminder,
  TurnBanner,
  useGuidance,
  useNextStop,
} from '@/features/tracking';
import { SafetyButton } from '@/features/trips';
import { t } from '@/i18n';
import type { StepActions } from '../use-driver-trip';
import { NextStep } from './next-step';
import { NextStop } from './next-stop';
import { RiderRow } from './rider-row';
import { StopNews } from './stop-news';
import { Waiting } from './waiting';

/** The map gives way at the pickup and to a rider's request, so that the driver need not scroll. */
const SQUEEZED_MAP_HEIGHT = 76;

interface DrivingProps {
  trip: TaxiTrip;
  actions: StepActions;
  onCancelled: () => void;
}

export function Driving({ trip: fetchedTrip, actions, onCancelled }: DrivingProps): ReactElement {
  const progress = useNextStop(fetchedTrip, { isStopNext: fetchedTrip.status === 'in_progress' });
  const trip = { ...fetchedTrip, nextStopIdx: progress.nextStopIdx };
  const lastFare = useFareBeingPaid();
  const guidance = useGuidance({ tripId: trip.id, stopIdx: trip.nextStopIdx });
  const wait = useCurrentWait(trip, ownCar);
  const hasNote = trip.pickupNote !== '' && trip.status !== 'in_progress';
  const isPanelFirst = trip.status === 'arriving' || trip.stopRequest?.status === 'open';

  return (
    <MapScreen
      renderMap={(covered) => (
        <GuidanceMap
          guidance={guidance}
          stops={trip.stops}
          plannedPolyline={trip.polyline}
          padding={covered}
        />
      )}
      top={<TurnBanner guidance={guidance} />}
      mapButtons={<SafetyButton tripRef={trip.id} variant="floating" compact />}
      minMapHeight={isPanelFirst ? SQUEEZED_MAP_HEIGHT : undefined}
      footer={<NextStep trip={trip} actions={actions} progress={progress} />}
    >
      {trip.status === 'assigned' && <FareToCollect fare={lastFare} />}
      <StopNews trip={trip} />
      {wait && (
        <WaitNotice
          wait={wait}
          title={t('taxiOptions.thereAndBack.driverTitle', { name: trip.rider.name })}
        />
      )}
      {trip.meterStop ? (
        <MeterStopped meterStop={trip.meterStop} reader="driver" />
      ) : (
        <NextStop trip={trip} guidance={guidance} isWaiting={wait !== null} />
      )}
      <RiderRow trip={trip} onCancelled={onCancelled} />
      {hasNote && <Notice tone="info" icon={StickyNote} message={trip.pickupNote} />}
      {trip.status === 'arriving' && <Waiting trip={trip} />}
      <TrackingReminder />
    </MapScreen>
  );
}
