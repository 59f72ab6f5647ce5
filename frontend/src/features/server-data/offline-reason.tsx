import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { Text } from '@/components/text';
import { t, type TextKey } from '@/i18n';

/** Says why the button below is disabled offline. The default text is about booking and paying. */
export function OfflineReason({
  words = 'shell.offline.reason',
}: {
  words?: TextKey;
}): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" weight="medium" color="warning" align="center">
      {t(words)}
    </Text>
  );
}
