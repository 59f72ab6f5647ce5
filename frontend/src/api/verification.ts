import type { Vehicle, Verification } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { accountKeys } from './query-keys';

export interface Papers {
  documents: Verification[];
  vehicles: Vehicle[];
}

export function usePapers(): UseQueryResult<Papers> {
  return useQuery({ queryKey: accountKeys.papers, queryFn: loadPapers });
}

async function loadPapers(): Promise<Papers> {
  const [documents, vehicles] = await Promise.all([api.listDocuments(), api.listVehicles()]);
  return { documents: documents.items, vehicles: vehicles.items };
}
