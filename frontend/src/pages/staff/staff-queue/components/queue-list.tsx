import type { Page } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useQueue, type QueueName } from '@/api/staff';
import { EmptyState } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import { useStyles } from '../staff-queue.style';

interface QueueListProps<Item> {
  queue: QueueName | 'undated';
  load: (input: { cursor?: string }) => Promise<Page<Item>>;
  /** Cards are recycled, so they must hold no state of their own. */
  children: (item: Item) => ReactElement;
}

export function QueueList<Item extends { id: string }>({
  queue,
  load,
  children,
}: QueueListProps<Item>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PagedListView
      list={useQueue(queue, load)}
      renderItem={({ item }) => <View style={styles.item}>{children(item)}</View>}
      empty={
        <EmptyState
          icon={CheckCheck}
          tone="brand"
          title={t(`staff.queues.${queue}.empty`)}
          action={{ label: t('staff.backToDesk'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
