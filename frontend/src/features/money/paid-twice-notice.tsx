import { formatRupees, type Payment } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Notice, showToast } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

/** Lets a payee return a due that reached them both by UPI and in another way. */
export function PaidTwiceNotice({ due }: { due: Payment }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const values = { amount: formatRupees(due.amountPaise), name: nameOf({ name: due.payerName }) };

  async function returnIt(): Promise<void> {
    await api.markReceived({ id: due.id, method: 'upi', paidTwice: true });
    showToast(t('money.paidTwice.done', values), { kind: 'success' });
  }

  return (
    <>
      <Notice
        title={t('money.paidTwice.title', values)}
        message={t('money.paidTwice.message')}
        action={{ label: t('money.paidTwice.action'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <ConfirmAction
          title={t('money.paidTwice.question', values)}
          message={t('money.paidTwice.outcome')}
          confirmLabel={t('money.paidTwice.confirm')}
          run={returnIt}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
