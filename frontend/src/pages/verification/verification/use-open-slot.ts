import { useNavigation } from '@react-navigation/native';

import type { Slot } from '@/features/verification/checklist';

export function lacksVehicle({ docType, vehicleId }: Slot): boolean {
  return docType === 'vehicle_rc' && !vehicleId;
}

export function useOpenSlot(slot: Slot): () => void {
  const navigation = useNavigation();
  return () =>
    lacksVehicle(slot)
      ? navigation.navigate('VehicleForm')
      : navigation.navigate('SendDocument', slot);
}
