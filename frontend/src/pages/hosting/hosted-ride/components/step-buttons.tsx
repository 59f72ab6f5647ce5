import { useState, type ReactElement } from 'react';

import { Button, Row } from '@/components';
import { CompleteRideButton } from '@/features/hosting/complete-ride-button';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { useStyles } from '../hosted-ride.style';
import type { RideStep } from '../ride-steps';
import type { CurrentStep } from '../use-ride-step';
import { MissedPickupDialog } from './missed-pickup-dialog';

type StepButtonsProps = Omit<CurrentStep, 'guidance'> & { step: RideStep };

/** Shows the answers to the current step. The main one turns green when the car is there. */
export function StepButtons({
  ride,
  step,
  isCarThere,
  isNew,
  finishStep,
}: StepButtonsProps): ReactElement {
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);
  const variant = isCarThere ? 'primary' : 'tonal';

  if (step.kind === 'end') {
    return (
      <>
        <OfflineReason words="hosting.run.completeOffline" />
        <CompleteRideButton
          ride={ride}
          variant={variant}
          disabled={isNew}
          style={styles.mainAction}
        />
      </>
    );
  }
  return (
    <Row gap="sm" align="stretch">
      {step.kind === 'pickUp' && (
        <>
          <Button
            grow
            variant="secondary"
            label={t('hosting.run.notHere')}
            disabled={isNew}
            onPress={() => setIsAsking(true)}
            style={styles.mainAction}
          />
          {isAsking && (
            <MissedPickupDialog booking={step.bookings[0]} onClose={() => setIsAsking(false)} />
          )}
        </>
      )}
      <Button
        grow
        variant={variant}
        label={labelDone(step)}
        disabled={isNew}
        onPress={finishStep}
        style={styles.mainAction}
      />
    </Row>
  );
}

function labelDone({ kind, stopIdx }: RideStep): string {
  if (kind === 'pickUp') return t('hosting.run.pickedUp');
  if (kind === 'dropOff') return t('hosting.run.droppedOff');
  return t(stopIdx === 0 ? 'hosting.run.reachedStart' : 'hosting.run.reachedStop', {
    number: stopIdx,
  });
}
