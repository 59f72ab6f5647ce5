import type { DriverState, Vehicle } from '@humraah/contract';
import { useState, type ReactNode } from 'react';

import { emitOnceConnected } from '@/api/socket';
import { useAction } from '@/api/use-action';
import { usePrepareToDrive } from '@/features/tracking';
import { device } from '@/device/current';

interface Duty {
  vehicle: Vehicle | undefined;
  chooseVehicle(vehicleId: string): void;
  toggle(): void;
  isSwitching: boolean;
  permissionSheet: ReactNode;
}

export function useDuty(state: DriverState): Duty {
  const { vehicles } = state;
  const [chosenId, setChosenId] = useState(state.vehicleId);
  const vehicleId = state.online ? state.vehicleId : chosenId;
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0];
  const { prepare, sheet } = usePrepareToDrive();

  const switching = useAction(async () => {
    if (state.online || !vehicle) return emitOnceConnected('driver:online', { online: false });

    const position = await prepare();
    if (!position) return;
    await device().notifications.requestPermission();
    await emitOnceConnected('driver:online', { online: true, vehicleId: vehicle.id, ...position });
    device().haptics.play('success');
  });

  return {
    vehicle,
    chooseVehicle: setChosenId,
    toggle: () => switching.mutate(),
    isSwitching: switching.isPending,
    permissionSheet: sheet,
  };
}
