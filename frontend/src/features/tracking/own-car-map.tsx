import { useEffect, useSyncExternalStore, type ReactElement } from 'react';

import { device } from '@/device/current';
import type { MapProps } from '@/device/device';
import { t } from '@/i18n';
import { useIsOnDuty } from './engine/duty';
import { ownCar } from './engine/own-car';
import { useIsInFront } from '@/hooks/use-is-in-front';

/** Follows the driver's own car, whether or not they are online. */
export function OwnCarMap({ padding }: Pick<MapProps, 'padding'>): ReactElement {
  const { Map } = device();
  const car = useSyncExternalStore(ownCar.subscribe, ownCar.current);
  const isOnDuty = useIsOnDuty();
  const isInFront = useIsInFront();

  // While the driver is off duty, the position only moves this map and never leaves the phone.
  useEffect(() => {
    if (isOnDuty || !isInFront) return;
    const { location } = device();
    const watching = location.watchPosition(ownCar.moveTo).catch(() => undefined);
    return () => void watching.then((stop) => stop?.());
  }, [isOnDuty, isInFront]);

  return (
    <Map
      accessibilityLabel={t('tracking.maps.own')}
      car={ownCar}
      fitTo={car ? [car] : undefined}
      padding={padding}
    />
  );
}
