import type { ReactElement } from 'react';

import { useIsOnline } from '../api/connection';
import { t } from '../i18n';
import { Text } from './text';

/** Goes above a button that books or pays, to say why it is disabled while offline. */
export function OfflineReason(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" weight="medium" color="warning" align="center">
      {t('shell.offline.reason')}
    </Text>
  );
}
