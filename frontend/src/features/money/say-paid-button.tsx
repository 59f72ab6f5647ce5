import { formatRupees, type Payment } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { Button } from '@/components';
import { showToast } from '@/components/toast';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

interface SayPaidButtonProps {
  due: Payment;
  amountPaise: number;
}

/** Asks for confirmation, and then gives the payer's word that they paid a due directly. */
export function SayPaidButton({ due, amountPaise }: SayPaidButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const isOpen = due.status === 'pending';
  const wording = isOpen ? 'duePaid' : 'paidTwice';
  const values = { amount: formatRupees(amountPaise), name: nameOf({ name: due.payeeName }) };

  async function sayPaid(): Promise<void> {
    await api.sayDuePaid({ id: due.id });
    showToast(t('claims.asked', values), { kind: 'success' });
  }

  return (
    <>
      <Button
        variant={isOpen ? 'secondary' : 'quiet'}
        size={isOpen ? 'large' : 'small'}
        label={t(`claims.${wording}.action`, values)}
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmAction
          title={t(`claims.${wording}.question`, values)}
          message={t(`claims.${wording}.message`, values)}
          confirmLabel={t(`claims.${wording}.confirm`)}
          run={sayPaid}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
