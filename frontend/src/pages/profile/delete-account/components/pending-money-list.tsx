import { formatRupees, type PendingMoney } from '@humraah/contract';
import type { ReactElement } from 'react';

import { MenuGroup, MenuRow, Text } from '@/components';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

export function PendingMoneyList({ pending }: { pending: PendingMoney[] }): ReactElement {
  return (
    <MenuGroup title={t('profile.deletion.pending.title')}>
      {pending.map(({ kind, name, amountPaise }, idx) => (
        <MenuRow
          key={idx}
          label={t(`profile.deletion.pending.${kind}.label`, { name: nameOf({ name }) })}
          caption={t(`profile.deletion.pending.${kind}.hint`)}
          trailing={<Text variant="row">{formatRupees(amountPaise)}</Text>}
        />
      ))}
    </MenuGroup>
  );
}
