import { useEffect, useSyncExternalStore } from 'react';

import { device } from '@/device/current';
import type { CarPosition } from '@/device/device';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useIsOnDuty } from './engine/duty';
import { ownCar } from './engine/own-car';

/** Follows the driver's own car, whether or not they are online. */
export function useOwnPosition(): CarPosition | null {
  const car = useSyncExternalStore(ownCar.subscribe, ownCar.current);
  const isOnDuty = useIsOnDuty();
  const isInFront = useIsInFront();

  // While the driver is off duty, the position is only for the screen, and no ping is sent.
  useEffect(() => {
    if (isOnDuty || !isInFront) return;
    const { location } = device();
    const watching = location.watchPosition(ownCar.moveTo).catch(() => undefined);
    return () => void watching.then((stop) => stop?.());
  }, [isOnDuty, isInFront]);

  return car;
}
