import type { DriverState, Vehicle } from '@humraah/contract';
import { useState } from 'react';

import { emit } from '../../api/socket';
import { useAction } from '../../api/use-action';
import { device } from '../../device/current';

interface Duty {
  vehicle: Vehicle | undefined;
  chooseVehicle(vehicleId: string): void;
  toggle(): void;
  isSwitching: boolean;
}

export function useDuty(state: DriverState): Duty {
  const { vehicles } = state;
  const [chosenId, setChosenId] = useState(state.vehicleId);
  const vehicleId = state.online ? state.vehicleId : chosenId;
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0];

  const switching = useAction(async () => {
    if (state.online || !vehicle) return emit('driver:online', { online: false });

    const found = await device().location.getPosition();
    if (found.status !== 'found') return;
    const position = found.fix;
    await device().notifications.requestPermission();
    await emit('driver:online', {
      online: true,
      vehicleId: vehicle.id,
      lat: position.lat,
      lon: position.lon,
    });
    device().haptics.play('success');
  });

  return {
    vehicle,
    chooseVehicle: setChosenId,
    toggle: () => switching.mutate(),
    isSwitching: switching.isPending,
  };
}
