import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { LeaveQuestion } from './leave-question';

export function UnsavedChanges({ exist }: { exist: boolean }): ReactElement {
  return (
    <LeaveQuestion
      isNeeded={exist}
      title={t('profile.unsaved.title')}
      confirmLabel={t('profile.unsaved.discard')}
      cancelLabel={t('profile.unsaved.keep')}
    />
  );
}
