import { standardRules, type AppConfig, type Rules } from '@humraah/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { accountKeys } from './query-keys';

const FRESH_FOR_MS = 10 * 60_000;

export const configQuery = queryOptions({
  queryKey: accountKeys.config,
  queryFn: () => api.getConfig(),
  staleTime: FRESH_FOR_MS,
});

export function useConfig(): UseQueryResult<AppConfig> {
  return useQuery(configQuery);
}

/** The operator's amounts and limits. The standard ones stand in until those have loaded. */
export function useRules(): Rules {
  return useConfig().data?.rules ?? standardRules;
}
