import { formatRupees, type Payment } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Button } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { QueueList } from './queue-list';
import { TransferCard } from './transfer-card';

export function CommissionQueue(): ReactElement {
  const [confirming, setConfirming] = useState<Payment>();
  return (
    <>
      <QueueList queue="commission" load={api.listCommissionToConfirm}>
        {(payment) => (
          <TransferCard
            userId={payment.payerId}
            name={payment.payerName}
            caption={`${t(`money.kind.${payment.kind}`)} · ${formatAgo(payment.createdAt)}`}
            amountPaise={payment.amountPaise}
          >
            <Button
              variant="tonal"
              size="small"
              label={t('staff.commission.action')}
              onPress={() => setConfirming(payment)}
            />
          </TransferCard>
        )}
      </QueueList>
      {confirming && (
        <ConfirmAction
          title={t('staff.commission.question', {
            amount: formatRupees(confirming.amountPaise),
            name: confirming.payerName,
          })}
          message={t('staff.commission.message')}
          confirmLabel={t('staff.commission.confirm')}
          run={() => api.confirmCommission({ id: confirming.id })}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
