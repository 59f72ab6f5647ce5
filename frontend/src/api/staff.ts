import type { DeskCounts, DocumentCase, Page, ReportCase } from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { notPersisted } from './query-client';
import { staffKeys } from './query-keys';

// All of this is about other people, so none of it is stored on the phone.

export type QueueName = keyof DeskCounts;

export function useDeskCounts(): UseQueryResult<DeskCounts> {
  return useQuery({
    ...notPersisted,
    queryKey: staffKeys.desk,
    queryFn: () => api.getDeskCounts(),
  });
}

export function useQueue<Item>(
  name: QueueName,
  load: (input: { cursor?: string }) => Promise<Page<Item>>,
): PagedList<Item> {
  return useInfiniteQuery({
    ...pagedQuery([...staffKeys.desk, name], (cursor) => load({ cursor })),
    ...notPersisted,
  });
}

export function useDocumentCase(id: string): UseQueryResult<DocumentCase> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.desk, 'document', id],
    queryFn: () => api.getDocumentCase({ id }),
  });
}

export function useReportCase(id: string): UseQueryResult<ReportCase> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.desk, 'report', id],
    queryFn: () => api.getReportCase({ id }),
  });
}
