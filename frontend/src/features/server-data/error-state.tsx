import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { t } from '@/i18n';

interface ErrorStateProps {
  title?: string;
  /** This says what went wrong, in words meant for the user. */
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title = t('common.loadFailed'),
  message,
  onRetry,
  retrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: t('common.tryAgain'), onPress: onRetry, loading: retrying }}
    />
  );
}
