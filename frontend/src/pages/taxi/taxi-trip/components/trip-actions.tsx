import { canCallOnTaxiTrip, type TaxiTrip } from '@humraah/contract';
import Flag from 'lucide-react-native/icons/flag';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton, Row, Sheet } from '@/components';
import { CallButton } from '@/features/calls/call-button';
import { TripNotes } from '@/features/taxi/trip-notes';
import { StopTimes } from '@/features/tracking';
import { ChatButton, SafetyButton, ShareButton } from '@/features/trips';
import { t } from '@/i18n';
import { TripFacts } from './trip-facts';

/** On a narrower screen, six captions would need a second row, which would cover the PIN. */
const SIX_CAPTIONS_WIDTH = 270;

interface TripActionsProps {
  trip: TaxiTrip;
  onCancel: () => void;
  onEnd: () => void;
}

export function TripActions({ trip, onCancel, onEnd }: TripActionsProps): ReactElement {
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const canCancel = trip.status !== 'in_progress';
  const canCall = canCallOnTaxiTrip(trip);
  const { width, fontScale } = useWindowDimensions();
  const compact = canCall && width / fontScale < SIX_CAPTIONS_WIDTH;
  return (
    <>
      <Row gap="xs" align="flex-start" justify="space-around">
        <ChatButton tripRef={trip.id} compact={compact} />
        {canCall && <CallButton tripRef={trip.id} compact={compact} />}
        <ShareButton tripRef={trip.id} compact={compact} />
        <SafetyButton tripRef={trip.id} compact={compact} />
        <IconButton
          variant="outlined"
          icon={ReceiptIndianRupee}
          label={t('taxi.trip.detailsTitle')}
          caption={compact ? undefined : t('taxi.trip.details')}
          onPress={() => setAreDetailsOpen(true)}
        />
        {canCancel && (
          <IconButton
            variant="outlined"
            icon={X}
            label={t('taxi.cancel.open')}
            caption={compact ? undefined : t('common.cancel')}
            onPress={onCancel}
          />
        )}
        {!canCancel && !trip.meterStop && (
          <IconButton
            variant="outlined"
            icon={Flag}
            label={t('taxi.end.open')}
            caption={t('taxi.end.short')}
            onPress={onEnd}
          />
        )}
      </Row>
      <Sheet
        visible={areDetailsOpen}
        title={t('taxi.trip.detailsTitle')}
        onClose={() => setAreDetailsOpen(false)}
      >
        <TripFacts
          trip={trip}
          rail={
            <>
              <StopTimes tripId={trip.id} stops={trip.stops} />
              <TripNotes trip={trip} />
            </>
          }
        />
      </Sheet>
    </>
  );
}
