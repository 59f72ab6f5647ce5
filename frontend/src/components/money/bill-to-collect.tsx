import { formatRupees, sumPaise, type DirectMethod } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';

import { api } from '../../api/api';
import { useIsOnline } from '../../api/connection';
import { useAction } from '../../api/use-action';
import { device } from '../../device/current';
import { t } from '../../i18n';
import { Button } from '../button';
import { Card } from '../card';
import { Notice } from '../notice';
import { OfflineReason } from '../offline-reason';
import { AmountHeading } from './amount-heading';
import type { BillProps } from './bill-to-pay';
import type { Bill } from './bills';
import { METHOD_ICONS } from './methods';
import { UpiQr } from './upi-qr';

export function BillToCollect({ bill, variant }: BillProps): ReactElement {
  const { lead, totalPaise } = bill;
  return (
    <Card>
      <AmountHeading
        label={t('money.collect.from', { name: bill.payerName })}
        amountPaise={totalPaise}
        caption={describeBill(bill)}
      />
      {lead.isCharging ? (
        <Notice icon={Hourglass} message={t('money.collect.charging')} />
      ) : (
        // The key starts it afresh when the payer switches method.
        <WaysToCollect key={lead.method} bill={bill} variant={variant} />
      )}
    </Card>
  );
}

function WaysToCollect({ bill: { lead, totalPaise }, variant }: BillProps): ReactElement {
  const isOnline = useIsOnline();
  const [method, setMethod] = useState<DirectMethod>(lead.method === 'upi' ? 'upi' : 'cash');
  const otherMethod = method === 'upi' ? 'cash' : 'upi';
  const mark = useAction(api.markReceived, { onSuccess: () => device().haptics.play('success') });
  const isOwedFromAfar = lead.isDue && lead.kind !== 'fare' && !lead.collectorId;
  // An earlier due leads a bill only once the rider has marked the fare that it came with.
  const isSaidPaid = lead.collectorId !== null;

  return (
    <>
      {isOwedFromAfar && <Notice message={t('money.collect.later')} />}
      {!isOwedFromAfar && lead.shortfall && (
        <Notice tone="warning" message={t(`money.collect.${lead.shortfall}`)} />
      )}
      {isSaidPaid && <Notice message={t('money.collect.saidPaid')} />}
      {method === 'upi' && <UpiQr amountPaise={totalPaise} />}
      <OfflineReason />
      <Button
        variant={isOwedFromAfar ? 'secondary' : variant}
        icon={Check}
        label={t(`money.collect.received.${method}`)}
        disabled={!isOnline}
        loading={mark.isPending}
        onPress={() => mark.mutate({ id: lead.id, method })}
      />
      <Button
        variant="quiet"
        size="small"
        icon={METHOD_ICONS[otherMethod]}
        label={t(method === 'upi' ? 'money.collect.hideQr' : 'money.collect.showQr')}
        onPress={() => setMethod(otherMethod)}
      />
    </>
  );
}

function describeBill({ lead, payments, duesPaise }: Bill): string {
  const othersPaise = sumPaise(
    payments.filter(({ collectorId, payeeId }) => collectorId && collectorId !== payeeId),
  );
  if (othersPaise > 0) return t('money.collect.handOver', { amount: formatRupees(othersPaise) });
  if (duesPaise > 0) return t('money.pay.includesDues', { amount: formatRupees(duesPaise) });
  return t(`money.kind.${lead.kind}`);
}
