import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

import { loadMore, type PagedList } from '@/api/paged-query';
import { Button } from '@/components/button';
import { LongList } from '@/components/long-list';
import { Notice } from '@/components/notice';
import { SkeletonList } from '@/components/skeleton';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { QueryView } from './query-view';

interface PagedListViewProps<Item> extends Pick<FlashListProps<Item>, 'renderItem'> {
  list: PagedList<Item>;
  header?: ReactElement;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** One of the server's paged lists, in each of its states, with pull to refresh. */
export function PagedListView<Item extends { id: string }>({
  list,
  renderItem,
  header,
  empty,
  ref,
}: PagedListViewProps<Item>): ReactElement {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(() => list.refetch());

  if (!list.data?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.fill]}
      >
        {header}
        <QueryView query={list}>{() => empty}</QueryView>
      </ScrollView>
    );
  }
  return (
    <LongList
      ref={ref}
      data={list.data}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      // Otherwise an item that arrives at the top would be added out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={() => loadMore(list)}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPage list={list} />}
    />
  );
}

export function NextPage({ list }: { list: PagedList<unknown> }): ReactElement | null {
  if (!list.hasNextPage) return null;
  if (list.isPaused) return <Notice tone="neutral" message={t('shell.offline.body')} />;
  if (list.isFetching) return <SkeletonList count={1} />;
  // Scrolling loads the next page. This stays for when that failed, or met a refresh.
  return <Button variant="quiet" label={t('common.showMore')} onPress={() => loadMore(list)} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { padding: spacing.lg },
  fill: { flexGrow: 1 },
}));
