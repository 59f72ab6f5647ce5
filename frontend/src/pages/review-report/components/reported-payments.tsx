import { formatRupees, type ReportCase, type ReportedPayment } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '../../../api/api';
import { Button, MenuGroup, MenuRow } from '../../../components';
import { ConfirmAction } from '../../../components/confirm-action';
import { METHOD_ICONS } from '../../../components/money/methods';
import { nameOf } from '../../../components/trips/names';
import { t } from '../../../i18n';

const REMEDIES = { succeeded: 'refund', pending: 'waive', failed: null, refunded: null } as const;

export function ReportedPayments({ report }: { report: ReportCase }): ReactElement {
  return (
    <MenuGroup title={t('staff.report.payments')}>
      {report.payments.map((payment) => (
        <PaymentRow key={payment.id} reportId={report.id} payment={payment} />
      ))}
    </MenuGroup>
  );
}

interface PaymentRowProps {
  reportId: string;
  payment: ReportedPayment;
}

function PaymentRow({ reportId, payment }: PaymentRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const remedy = REMEDIES[payment.status];
  const amount = formatRupees(payment.amountPaise);
  const name = nameOf({ name: payment.payerName });

  return (
    <>
      <MenuRow
        icon={METHOD_ICONS[payment.method]}
        tone={remedy ? 'brand' : 'neutral'}
        label={`${amount} · ${t(`staff.report.paymentStatus.${payment.status}`)}`}
        caption={[
          t(`money.kind.${payment.kind}`),
          t(`common.paymentMethod.${payment.method}`),
          name,
        ].join(' · ')}
        action={
          remedy && (
            <Button
              variant="quiet"
              size="small"
              label={t(`staff.report.${remedy}.action`)}
              onPress={() => setIsAsking(true)}
            />
          )
        }
      />
      {remedy && isAsking && (
        <ConfirmAction
          title={t(`staff.report.${remedy}.question`, { amount, name })}
          message={t(`staff.report.${remedy}.message`)}
          confirmLabel={t(`staff.report.${remedy}.confirm`, { amount })}
          run={() => api.refundReportedPayment({ id: reportId, paymentId: payment.id })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
