import { hasStopsLeft, type TaxiTrip } from '@humraah/contract';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { Button, ConfirmDialog, Row, Sheet, Text } from '@/components';
import { useTollsForm } from '@/features/driver/use-tolls-form';
import { useCurrentWait } from '@/features/taxi/booked-wait';
import { ownCar, type StopProgress } from '@/features/tracking';
import { t } from '@/i18n';
import { useStyles } from '../driver-trip.style';
import type { StepActions } from '../use-driver-trip';
import { ArriveButton } from './arrive-button';
import { PinEntry } from './pin-entry';

interface NextStepProps {
  trip: TaxiTrip;
  actions: StepActions;
  progress: StopProgress;
}

interface StepProps extends NextStepProps {
  disabled: boolean;
}

/** Draws the large button that takes the trip to its next step. */
export function NextStep({ trip, actions, progress }: NextStepProps): ReactElement {
  // Once the ride has started, every step is saved on the phone first.
  const lacksConnection = !useIsOnline() && trip.status !== 'in_progress';
  const step = { trip, actions, progress, disabled: lacksConnection || progress.hasJustMovedOn };
  return (
    <>
      {lacksConnection && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          {t('driver.trip.needsConnection')}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        {trip.status === 'assigned' && (
          <ArriveButton trip={trip} arrive={actions.arrive} disabled={step.disabled} />
        )}
        {trip.status === 'arriving' && <Start {...step} />}
        {trip.status === 'in_progress' && <End {...step} />}
        {trip.status === 'in_progress' && hasStopsLeft(trip) && <ReachStop {...step} />}
      </Row>
    </>
  );
}

function Start({ trip, disabled }: StepProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('driver.pin.open')}
        icon={KeyRound}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        grow
        style={styles.mainAction}
      />
      <Sheet
        visible={isOpen}
        title={t('driver.pin.title')}
        subtitle={t('driver.pin.ask', { name: trip.rider.name })}
        onClose={() => setIsOpen(false)}
      >
        <PinEntry trip={trip} />
      </Sheet>
    </>
  );
}

function ReachStop({ trip, progress, disabled }: StepProps): ReactElement {
  const styles = useStyles();
  return (
    <Button
      label={t('driver.trip.reachedStop', { number: trip.nextStopIdx })}
      disabled={disabled}
      onPress={progress.reachStop}
      grow
      style={styles.mainAction}
    />
  );
}

function End({ trip, actions: { end }, disabled }: StepProps): ReactElement {
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);
  const isEarly = hasStopsLeft(trip);
  // Waiting for the rider, or answering them, comes before ending the trip.
  const isAside = useCurrentWait(trip, ownCar) !== null || trip.stopRequest?.status === 'open';
  const tolls = useTollsForm(trip.maxTollsPaise, (tollsPaise) => end.run({ tollsPaise }));

  return (
    <>
      <Button
        label={t('driver.end.open')}
        icon={isEarly ? undefined : Flag}
        variant={isEarly || isAside ? 'secondary' : 'primary'}
        disabled={disabled}
        onPress={() => setIsAsking(true)}
        grow={!isEarly}
        style={[styles.mainAction, isEarly && styles.sideAction]}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={Flag}
        title={t('driver.end.title')}
        message={t(isEarly ? 'driver.end.stopsLeft' : 'driver.end.body', { name: trip.rider.name })}
        confirmLabel={t('driver.end.confirm')}
        cancelLabel={t('driver.end.keepDriving')}
        loading={end.isPending}
        onConfirm={tolls.submit}
        onCancel={() => setIsAsking(false)}
      >
        {tolls.field}
      </ConfirmDialog>
    </>
  );
}
