import { MAX_VEHICLES, type VerificationStatus } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useMe } from '@/api/me';
import { usePapers, type Papers } from '@/api/verification';
import { findNextSlot, type DocumentSlot } from '@/features/verification/checklist';
import type { ScreenProps } from '@/router/routes';

interface VerificationScreen {
  query: UseQueryResult<Papers>;
  nextSlot: DocumentSlot | undefined;
  status: VerificationStatus;
  canAddVehicle: boolean;
  addVehicle: () => void;
}

export function useVerification({ navigation }: ScreenProps<'Verification'>): VerificationScreen {
  const query = usePapers();
  const status = useMe().data?.verificationStatus ?? 'none';
  const nextSlot = query.data && findNextSlot(query.data);
  const vehicleCount = query.data?.vehicles.length ?? 0;

  return {
    query,
    nextSlot,
    // The screen does not say "in review" while the user still has a document to send.
    status: status === 'pending' && nextSlot ? 'none' : status,
    // The first vehicle is added through its row on the checklist.
    canAddVehicle: vehicleCount > 0 && vehicleCount < MAX_VEHICLES,
    addVehicle: () => navigation.navigate('VehicleForm'),
  };
}
