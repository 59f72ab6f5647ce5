import type { PublicUser } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

const CALLS = {
  clear: api.clearUser,
  suspend: api.suspendUser,
  restore: api.restoreUser,
  clearDebt: api.clearEarlierDebt,
};

export interface Ruling {
  verdict: keyof typeof CALLS;
  user: PublicUser;
}

export function RulingSheet({
  verdict,
  user,
  onClose,
}: Ruling & { onClose: () => void }): ReactElement {
  return (
    <NoteSheet
      title={t(`staff.user.${verdict}.title`, { name: nameOf(user) })}
      subtitle={t(`staff.user.${verdict}.hint`)}
      field={{ label: t('staff.reason'), multiline: true }}
      confirmLabel={t(`staff.user.${verdict}.confirm`)}
      destructive={verdict === 'suspend'}
      send={(reason) => CALLS[verdict]({ id: user.id, reason })}
      doneMessage={t(`staff.user.${verdict}.done`)}
      onClose={onClose}
    />
  );
}
