import { formatRupees, paymentStateOf, type UpiCase } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Button, DetailRow, Notice, Row } from '@/components';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';

import { TransferCard } from './transfer-card';

interface UpiCaseCardProps {
  payment: UpiCase;
  onConfirm: () => void;
  onReject: () => void;
}

export function UpiCaseCard({ payment, onConfirm, onReject }: UpiCaseCardProps): ReactElement {
  const { topUp } = payment;
  const isSaidPaid = paymentStateOf(payment) === 'awaiting_payee';
  return (
    <TransferCard
      userId={payment.payerId}
      name={payment.payerName}
      caption={`${t(`money.kind.${payment.kind}`)} · ${formatAgo(payment.createdAt)}`}
      amountPaise={payment.amountPaise}
    >
      {topUp && <TopUpDetails {...topUp} />}
      {payment.status !== 'pending' && <Notice message={t('staff.commission.paidTwice')} />}
      {isSaidPaid && <Notice message={t('staff.commission.saysPaid')} />}
      <Row>
        {(topUp !== null || isSaidPaid) && (
          <Button
            grow
            variant="secondary"
            size="small"
            label={t(topUp ? 'staff.document.reject' : 'staff.commission.notFound')}
            onPress={onReject}
          />
        )}
        <Button
          grow
          variant="tonal"
          size="small"
          label={t('staff.commission.action')}
          onPress={onConfirm}
        />
      </Row>
    </TransferCard>
  );
}

function TopUpDetails({ code, reference, rivals }: NonNullable<UpiCase['topUp']>): ReactElement {
  const rivalLines = rivals.map((rival) =>
    t('upiTopUp.staff.rival', {
      name: nameOf({ name: rival.payerName }),
      amount: formatRupees(rival.amountPaise),
      code: rival.code,
    }),
  );
  return (
    <>
      <DetailRow label={t('upiTopUp.code')} value={code} />
      <DetailRow label={t('upiTopUp.reference')} value={reference} />
      {rivals.length > 0 && (
        <Notice
          tone="warning"
          title={t('upiTopUp.staff.rivals')}
          message={[...rivalLines, t('upiTopUp.staff.rivalsAdvice')].join('\n')}
        />
      )}
    </>
  );
}
