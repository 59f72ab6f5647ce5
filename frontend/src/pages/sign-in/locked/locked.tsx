import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactElement } from 'react';

import { onForeground } from '@/api/connection';
import { EmptyState, Screen } from '@/components';
import { t } from '@/i18n';
import { restoreSession } from '@/store/session-store';

/** This screen shows when the app was started while the phone's keychain was still locked. */
export function LockedPage(): ReactElement {
  useEffect(() => onForeground(restoreSession), []);
  return (
    <Screen>
      <EmptyState
        icon={LockKeyhole}
        tone="brand"
        title={t('shell.locked.title')}
        message={t('shell.locked.body')}
        action={{ label: t('common.tryAgain'), onPress: restoreSession }}
      />
    </Screen>
  );
}
