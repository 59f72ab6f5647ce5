import { useNavigation } from '@react-navigation/native';

import type { DocumentSlot } from '@/features/verification/checklist';

export function lacksVehicle({ docType, vehicleId }: DocumentSlot): boolean {
  return docType === 'vehicle_rc' && !vehicleId;
}

export function useOpenSlot(slot: DocumentSlot): () => void {
  const navigation = useNavigation();
  return () =>
    lacksVehicle(slot)
      ? navigation.navigate('VehicleForm')
      : navigation.navigate('SendDocument', slot);
}
