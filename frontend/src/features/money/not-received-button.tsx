import { formatRupees } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { Button } from '@/components/button';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { t } from '@/i18n';
import type { Bill } from './bills';

interface NotReceivedButtonProps {
  bill: Bill;
  /** `notReceived` is for a payee, and `neverCame` for someone who is asked to repay. */
  wording: 'notReceived' | 'neverCame';
}

/** Asks for confirmation, and then reports that a cash or UPI payment never arrived. */
export function NotReceivedButton({ bill, wording }: NotReceivedButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const values = { amount: formatRupees(bill.totalPaise), name: bill.payerName };
  return (
    <>
      <Button
        variant="quietDanger"
        size="small"
        label={t(`claims.${wording}.action`)}
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmAction
          title={t(`claims.${wording}.question`, values)}
          message={t(`claims.${wording}.message`)}
          confirmLabel={t(`claims.${wording}.confirm`)}
          run={() => api.markNotReceived({ id: bill.lead.id })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
