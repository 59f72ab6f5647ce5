import { hasStopsLeft } from '@humraah/contract';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button, Divider, Row, Sheet } from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { CancelRideSheet } from '@/features/hosting/cancel-ride-sheet';
import { CompleteRideButton } from '@/features/hosting/complete-ride-button';
import type { RideButtonProps } from '@/features/hosting/start-ride-button';
import type { Guidance } from '@/features/tracking';
import { t } from '@/i18n';
import { useStyles } from '../hosted-ride.style';
import { PassengersByStop, type PassengersByStopProps } from './passengers-by-stop';

/** The Complete button becomes the main one within this distance of the last stop. */
const NEAR_THE_END_M = 500;

interface RunningStepsProps extends PassengersByStopProps {
  guidance: Guidance;
  /** This is false while someone waits to be picked up before the next stop. */
  isStopNext: boolean;
}

/** Shows one large button for the host's next step, and a button that opens the whole ride. */
export function RunningSteps({
  ride,
  bookings,
  guidance,
  isStopNext,
  onOpenPassenger,
}: RunningStepsProps): ReactElement {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'stops' | 'cancel'>();
  const close = (): void => setOpenSheet(undefined);
  const NextStep = hasStopsLeft(ride) ? ReachStopButton : CompleteRideButton;
  const isNearStop = useStore(
    guidance.progress,
    (progress) =>
      progress !== null && (progress.line.at(-1)?.alongM ?? 0) - progress.alongM <= NEAR_THE_END_M,
  );
  const isStepDue = isStopNext && (hasStopsLeft(ride) || isNearStop);

  return (
    <>
      <OfflineReason words="hosting.offline" />
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t('hosting.run.stops')}
          onPress={() => setOpenSheet('stops')}
          style={styles.mainAction}
        />
        <NextStep
          grow
          ride={ride}
          variant={isStepDue ? 'primary' : 'secondary'}
          style={styles.mainAction}
        />
      </Row>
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
      <CancelRideSheet visible={openSheet === 'cancel'} rideId={ride.id} onClose={close} />
    </>
  );
}

function ReachStopButton({ ride, ...button }: Omit<RideButtonProps, 'onDone'>): ReactElement {
  const isOnline = useIsOnline();
  const reach = useAction(api.reachStop);
  const stopIdx = ride.nextStopIdx;
  return (
    <Button
      {...button}
      label={
        stopIdx === 0
          ? t('hosting.run.reachedStart')
          : t('hosting.run.reachedStop', { number: stopIdx })
      }
      disabled={!isOnline}
      loading={reach.isPending}
      onPress={() => reach.mutate({ tripId: ride.id, stopIdx })}
    />
  );
}
