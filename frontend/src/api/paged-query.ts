import type { Page } from '@humraah/contract';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

type Cursor = string | undefined;

/** `data` holds the items of every page loaded so far. */
export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

/** The options that make `useInfiniteQuery` read one of the server's paged lists. */
export function pagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (cursor: Cursor) => Promise<Page<Item>>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor> {
  return {
    queryKey,
    // The stored cache turns the first page's missing cursor into null.
    queryFn: ({ pageParam }) => loadPage(pageParam ?? undefined),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  };
}

export function joinPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function loadMore(list: PagedList<unknown>): void {
  if (list.hasNextPage) void fetchNextPage(list);
}

/** If the list is refetched at the same moment, no page is added, so the page is asked for again. */
async function fetchNextPage(before: PagedList<unknown>): Promise<void> {
  const after = await before.fetchNextPage({ cancelRefetch: false });
  const wasCrossed = after.isSuccess && after.data.length === before.data?.length;
  if (wasCrossed && after.hasNextPage) await after.fetchNextPage({ cancelRefetch: false });
}
