import type { ReactElement } from 'react';

import { Column, ProgressBar, Text } from '@/components';
import { t } from '@/i18n';

export function UploadProgress({ progress }: { progress: number }): ReactElement {
  const percent = Math.min(100, Math.round(progress * 100));
  return (
    <Column accessible role="progressbar" gap="xs">
      <Text variant="caption">{t('profile.photo.sending', { percent })}</Text>
      <ProgressBar progress={percent / 100} />
    </Column>
  );
}
