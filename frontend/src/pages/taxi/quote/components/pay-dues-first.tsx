import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Button, Notice } from '@/components';
import { t } from '@/i18n';
import { openWallet } from '@/router/open-wallet';

export function PayDuesFirst({ duesPaise }: { duesPaise: number }): ReactElement {
  const { maxDuesPaise } = useRules().wallet;
  return (
    <>
      <Notice
        tone="danger"
        title={t('money.wallet.blockedTitle', { amount: formatRupees(duesPaise) })}
        message={t('money.wallet.blocked', { limit: formatRupees(maxDuesPaise) })}
      />
      <Button label={t('money.payDues')} onPress={openWallet} />
    </>
  );
}
