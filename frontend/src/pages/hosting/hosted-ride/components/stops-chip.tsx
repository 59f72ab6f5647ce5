import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement } from 'react';

import { Button, Chip, Divider, Row, Sheet } from '@/components';
import { CancelRideSheet } from '@/features/hosting/cancel-ride-sheet';
import { CompleteRideButton } from '@/features/hosting/complete-ride-button';
import { t } from '@/i18n';
import { PassengersByStop, type PassengersByStopProps } from './passengers-by-stop';

/** Opens the whole of a running ride, where it can also be cancelled or completed early. */
export function StopsChip({
  ride,
  bookings,
  onOpenPassenger,
}: PassengersByStopProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'stops' | 'cancel'>();
  const close = (): void => setOpenSheet(undefined);
  return (
    <>
      <Chip
        icon={ListOrdered}
        label={t('hosting.run.stops')}
        onPress={() => setOpenSheet('stops')}
      />
      <Sheet visible={openSheet === 'stops'} title={t('hosting.run.stopsTitle')} onClose={close}>
        <PassengersByStop
          ride={ride}
          bookings={bookings}
          onOpenPassenger={(booking) => {
            close();
            onOpenPassenger(booking);
          }}
        />
        <Divider />
        <Row>
          <Button
            grow
            size="small"
            variant="quietDanger"
            label={t('hosting.cancel.open')}
            onPress={() => setOpenSheet('cancel')}
          />
          <CompleteRideButton grow size="small" variant="tonal" ride={ride} />
        </Row>
      </Sheet>
      <CancelRideSheet visible={openSheet === 'cancel'} ride={ride} onClose={close} />
    </>
  );
}
