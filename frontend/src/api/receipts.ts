import type { Company, ReceiptMonth } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { receiptKeys } from './query-keys';

export function useReceiptMonths(): UseQueryResult<ReceiptMonth[]> {
  return useQuery({
    queryKey: receiptKeys.months,
    queryFn: () => api.listReceiptMonths(),
    select: (page) => page.items,
  });
}

export function useCompany(): UseQueryResult<Company> {
  return useQuery({ queryKey: receiptKeys.company, queryFn: () => api.getCompany() });
}
