import type { EmergencyContact } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { accountKeys } from './query-keys';

export function useContacts(): UseQueryResult<EmergencyContact[]> {
  return useQuery({
    queryKey: accountKeys.contacts,
    queryFn: async () => (await api.listContacts()).items,
  });
}
