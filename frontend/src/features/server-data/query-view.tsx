import type { FetchStatus } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/connection';
import { describeFailure } from '@/api/describe-failure';
import { EmptyState } from '@/components/empty-state';
import { SkeletonList } from '@/components/skeleton';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { ErrorState } from './error-state';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch(): unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or why there is none yet. Data stays on screen when a refetch fails. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('shell.offline.title')}
        message={t('shell.offline.body')}
        action={{ label: t('common.tryAgain'), onPress: () => device().network.refresh() }}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={describeFailure(query.error)} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
