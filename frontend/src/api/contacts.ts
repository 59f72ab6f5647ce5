import type { EmergencyContact } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';

export function useContacts(): UseQueryResult<EmergencyContact[]> {
  return useQuery({
    queryKey: ['contacts'],
    queryFn: async () => (await api.listContacts()).items,
  });
}
