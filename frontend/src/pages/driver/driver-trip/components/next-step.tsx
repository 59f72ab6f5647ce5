import { hasStopsLeft, type TaxiTrip } from '@humraah/contract';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog, Row, Sheet, Text } from '@/components';
import { endTrip } from '@/features/tracking';
import { t } from '@/i18n';
import { useStyles } from '../driver-trip.style';
import { PinEntry } from './pin-entry';

interface StepProps {
  trip: TaxiTrip;
  disabled: boolean;
}

/** The one large button that takes the trip to its next step. */
export function NextStep({ trip }: { trip: TaxiTrip }): ReactElement {
  const step = { trip, disabled: !useIsOnline() };
  const isOnlyEndLeft = trip.status === 'in_progress' && !hasStopsLeft(trip);
  return (
    <>
      {step.disabled && !isOnlyEndLeft && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          {t('driver.trip.needsConnection')}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        {trip.status === 'assigned' && <Arrive {...step} />}
        {trip.status === 'arriving' && <Start {...step} />}
        {trip.status === 'in_progress' && <End trip={trip} />}
        {trip.status === 'in_progress' && hasStopsLeft(trip) && <ReachStop {...step} />}
      </Row>
    </>
  );
}

function Arrive({ trip, disabled }: StepProps): ReactElement {
  const styles = useStyles();
  const arrive = useAction(api.arriveAtPickup);
  return (
    <Button
      label={t('driver.trip.arrived')}
      icon={MapPinCheck}
      loading={arrive.isPending}
      disabled={disabled}
      onPress={() => arrive.mutate({ id: trip.id })}
      grow
      style={styles.mainAction}
    />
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

function ReachStop({ trip, disabled }: StepProps): ReactElement {
  const styles = useStyles();
  const reach = useAction(api.reachStop);
  return (
    <Button
      label={t('driver.trip.reachedStop', { number: trip.nextStopIdx })}
      loading={reach.isPending}
      disabled={disabled}
      onPress={() => reach.mutate({ tripId: trip.id, stopIdx: trip.nextStopIdx })}
      grow
      style={styles.mainAction}
    />
  );
}

function End({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);
  const isEarly = hasStopsLeft(trip);
  const end = useMutation({
    mutationFn: () => endTrip(trip.id),
    networkMode: 'always',
    onError: (error) => showFailure(error),
  });

  return (
    <>
      <Button
        label={t('driver.end.open')}
        icon={isEarly ? undefined : Flag}
        variant={isEarly ? 'secondary' : 'primary'}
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
        onConfirm={() => end.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
