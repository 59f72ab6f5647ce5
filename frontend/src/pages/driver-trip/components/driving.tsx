import type { TaxiTrip } from '@humraah/contract';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapScreen, Notice } from '../../../components';
import {
  GuidanceMap,
  TrackingReminder,
  TurnBanner,
  useGuidance,
} from '../../../components/tracking';
import { SafetyButton } from '../../../components/trips';
import { useStyles } from '../driver-trip.style';
import { NextStep } from './next-step';
import { NextStop } from './next-stop';
import { RiderRow } from './rider-row';
import { Waiting } from './waiting';

export function Driving({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const guidance = useGuidance({ tripId: trip.id, stopIdx: trip.nextStopIdx });
  const hasNote = trip.pickupNote !== '' && trip.status !== 'in_progress';

  return (
    <MapScreen
      renderMap={(covered) => (
        <GuidanceMap guidance={guidance} stops={trip.stops} padding={covered} />
      )}
      top={<TurnBanner guidance={guidance} />}
      mapButtons={
        <View style={styles.aboveMapCredit}>
          <SafetyButton tripRef={trip.id} variant="floating" compact />
        </View>
      }
      footer={<NextStep trip={trip} />}
    >
      <NextStop trip={trip} guidance={guidance} />
      {hasNote && <Notice tone="info" icon={StickyNote} message={trip.pickupNote} />}
      {trip.status === 'arriving' && <Waiting trip={trip} />}
      <RiderRow trip={trip} />
      <TrackingReminder />
    </MapScreen>
  );
}
