import type { DriverState, Payment, Vehicle } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useIsOnline } from '@/api/connection';
import { driverQuery, useFareToCollect } from '@/api/driver';
import { useMe } from '@/api/me';
import { emitOnceConnected } from '@/api/socket';
import { useAction } from '@/api/use-action';
import { device } from '@/device/current';
import { usePrepareToDrive } from '@/features/tracking';

export interface DriverConsole {
  query: UseQueryResult<DriverState>;
  canDrive: boolean;
  vehicle: Vehicle | undefined;
  fareToCollect: Payment | undefined;
  lacksUpiId: boolean;
  hasSignal: boolean;
  isSwitching: boolean;
  permissionSheet: ReactNode;
  chooseVehicle: (vehicleId: string) => void;
  toggleOnline: () => void;
  openTrip: (tripId: string) => void;
  openVerification: () => void;
  openBusyAreas: () => void;
  openEarnings: () => void;
}

export function useDriverConsole(): DriverConsole {
  const navigation = useNavigation();
  const hasSignal = useIsOnline();
  const me = useMe().data;
  const fareToCollect = useFareToCollect();
  const query = useQuery(driverQuery);
  const { online = false, vehicles = [], vehicleId, tripId } = query.data ?? {};
  const [chosenId, setChosenId] = useState<string>();
  const shownId = online ? vehicleId : (chosenId ?? vehicleId);
  const vehicle = vehicles.find(({ id }) => id === shownId) ?? vehicles[0];
  const { prepare, sheet } = usePrepareToDrive();

  const switching = useAction(async () => {
    if (online || !vehicle) return emitOnceConnected('driver:online', { online: false });

    const position = await prepare();
    if (!position) return;
    await device().notifications.requestPermission();
    await emitOnceConnected('driver:online', { online: true, vehicleId: vehicle.id, ...position });
    device().haptics.play('success');
  });

  return {
    query,
    // A driver whose approval lapsed at work must still be able to finish and go offline.
    canDrive: vehicles.length > 0 || online || Boolean(tripId),
    vehicle,
    fareToCollect,
    lacksUpiId: me?.upiId === null,
    hasSignal,
    isSwitching: switching.isPending,
    permissionSheet: sheet,
    chooseVehicle: setChosenId,
    toggleOnline: () => switching.mutate(),
    openTrip: (id) => navigation.navigate('DriverTrip', { tripId: id }, { pop: true }),
    openVerification: () => navigation.navigate('Verification'),
    openBusyAreas: () => navigation.navigate('BusyAreas'),
    openEarnings: () => navigation.navigate('Earnings'),
  };
}
