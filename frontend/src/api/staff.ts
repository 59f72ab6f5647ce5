import type { DeskCounts, DocumentCase, Page, ReportCase } from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { isRefusal } from './api-error';
import { pagedQuery, type PagedList } from './paged-query';
import { notPersisted, queryClient, refreshKeys } from './query-client';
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

export function refreshDesk(): Promise<void> {
  return refreshKeys([staffKeys.desk]);
}

export function useQueue<Item>(
  name: QueueName | 'undated',
  load: (input: { cursor?: string }) => Promise<Page<Item>>,
): PagedList<Item> {
  return useInfiniteQuery({
    ...pagedQuery([...staffKeys.desk, name], (cursor) => load({ cursor })),
    ...notPersisted,
  });
}

/**
 * A user's new name gives their document a new case, which this query then follows. Its data is
 * null once the document has left the queue in some other way.
 */
export function useDocumentCase(id: string): UseQueryResult<DocumentCase | null> {
  const queryKey = [...staffKeys.desk, 'document', id];
  return useQuery({
    ...notPersisted,
    queryKey,
    async queryFn() {
      const shown = queryClient.getQueryData<DocumentCase | null>(queryKey);
      try {
        return await api.getDocumentCase({ id: shown?.id ?? id });
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
        return shown ? findNewCase(shown) : null;
      }
    },
  });
}

async function findNewCase({ userId, imageUrl }: DocumentCase): Promise<DocumentCase | null> {
  const { items } = await api.listPendingDocuments({ userId });
  return items.find((pending) => pending.imageUrl === imageUrl) ?? null;
}

export function useReportCase(id: string): UseQueryResult<ReportCase> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.desk, 'report', id],
    queryFn: () => api.getReportCase({ id }),
  });
}
