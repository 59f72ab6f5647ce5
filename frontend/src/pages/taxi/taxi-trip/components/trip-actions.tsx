import type { TaxiTrip } from '@humraah/contract';
import Flag from 'lucide-react-native/icons/flag';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { IconButton, Row, Sheet, Text } from '@/components';
import { TripNotes } from '@/features/taxi/trip-notes';
import { useCancelTerms } from '@/features/taxi/use-cancel-terms';
import { StopTimes } from '@/features/tracking';
import { ChatButton, SafetyButton, ShareButton } from '@/features/trips';
import { t } from '@/i18n';
import { useStyles } from '../taxi-trip.style';
import { TripFacts } from './trip-facts';

interface TripActionsProps {
  trip: TaxiTrip;
  onCancel: () => void;
  onEnd: () => void;
}

export function TripActions({ trip, onCancel, onEnd }: TripActionsProps): ReactElement {
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const canCancel = trip.status !== 'in_progress';
  return (
    <>
      <Row gap="xs" align="flex-start" justify="space-around">
        <ChatButton tripRef={trip.id} />
        <ShareButton tripRef={trip.id} />
        <SafetyButton tripRef={trip.id} />
        <IconButton
          variant="outlined"
          icon={ReceiptIndianRupee}
          label={t('taxi.trip.detailsTitle')}
          caption={t('taxi.trip.details')}
          onPress={() => setAreDetailsOpen(true)}
        />
        {canCancel && (
          <IconButton
            variant="outlined"
            icon={X}
            label={t('taxi.cancel.open')}
            caption={t('common.cancel')}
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
      {canCancel && <CancelTerms trip={trip} />}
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

function CancelTerms({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const { summary } = useCancelTerms(trip);
  return (
    <Text variant="caption" align="center" style={styles.figures}>
      {summary}
    </Text>
  );
}
