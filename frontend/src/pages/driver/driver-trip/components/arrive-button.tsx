import { distanceM, type TaxiTrip } from '@humraah/contract';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Button, ConfirmDialog } from '@/components';
import { ownCar } from '@/features/tracking';
import { t } from '@/i18n';
import { useStyles } from '../driver-trip.style';
import type { StepAction } from '../use-driver-trip';

interface ArriveButtonProps {
  trip: TaxiTrip;
  arrive: StepAction;
  disabled: boolean;
}

/** Draws "I've arrived", which asks first if the phone is far from the pickup. */
export function ArriveButton({ trip, arrive, disabled }: ArriveButtonProps): ReactElement {
  const styles = useStyles();
  const { arrivalRadiusM } = useRules().taxi;
  const [isAsking, setIsAsking] = useState(false);

  function arriveOrAsk(): void {
    if (measureToPickupM(trip) <= arrivalRadiusM) arrive.run();
    else setIsAsking(true);
  }

  return (
    <>
      <Button
        label={t('driver.trip.arrived')}
        icon={MapPinCheck}
        loading={arrive.isPending}
        disabled={disabled}
        onPress={arriveOrAsk}
        grow
        style={styles.mainAction}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={MapPinCheck}
        title={t('roadside.farFromPickup.title')}
        message={t('roadside.farFromPickup.body', { name: trip.rider.name })}
        confirmLabel={t('roadside.farFromPickup.confirm')}
        cancelLabel={t('driver.end.keepDriving')}
        loading={arrive.isPending}
        onConfirm={arrive.run}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

/** A phone with no position has no reason to doubt its driver, so that counts as 0. */
function measureToPickupM({ stops: [pickup], roadsidePoints: [roadside] }: TaxiTrip): number {
  const car = ownCar.current();
  if (!car || !pickup) return 0;
  return Math.min(distanceM(car, pickup), distanceM(car, roadside ?? pickup));
}
