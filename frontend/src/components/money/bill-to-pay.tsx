import { canPayerMark, formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '../../api/api';
import { useIsOnline } from '../../api/connection';
import { useAction } from '../../api/use-action';
import { t } from '../../i18n';
import { Button } from '../button';
import { Card } from '../card';
import { Notice } from '../notice';
import { OfflineReason } from '../offline-reason';
import { Text } from '../text';
import { AmountHeading } from './amount-heading';
import type { Bill } from './bills';
import { ChargingNotice } from './charging-notice';
import { METHOD_ICONS } from './methods';
import { PayByUpi } from './pay-by-upi';
import { PaySheet } from './pay-sheet';
import { usePaymentChoice } from './use-payment-choice';

export interface BillProps {
  bill: Bill;
  /** Of the button that settles it. */
  variant: 'primary' | 'tonal';
}

export function BillToPay({ bill, variant }: BillProps): ReactElement {
  const { lead, totalPaise, duesPaise, receiverName } = bill;
  return (
    <Card>
      <AmountHeading
        label={
          lead.kind === 'topup'
            ? t('money.topUp.adding')
            : t('money.pay.to', { name: receiverName })
        }
        amountPaise={totalPaise}
        caption={
          duesPaise > 0
            ? t('money.pay.includesDues', { amount: formatRupees(duesPaise) })
            : t(`money.kind.${lead.kind}`)
        }
      />
      {lead.isCharging ? (
        <ChargingNotice bankUrl={lead.bankUrl} />
      ) : (
        <WaysToPay bill={bill} variant={variant} />
      )}
    </Card>
  );
}

function WaysToPay({ bill, variant }: BillProps): ReactElement {
  const isOnline = useIsOnline();
  const payment = usePaymentChoice(bill.totalPaise, { paymentMethod: 'wallet' });
  const { method, kind, shortfall, isDue, collectorId } = bill.lead;
  // The driver of a cancelled trip is not there to be handed cash.
  const isInCash = method === 'cash' && (kind !== 'cancellation_fee' || collectorId !== null);
  const isUnderWay = isInCash || method === 'upi';

  return (
    <>
      {shortfall && <Notice tone="warning" message={t(`money.pay.${shortfall}`)} />}
      {isInCash && (
        <Notice
          icon={METHOD_ICONS.cash}
          message={t('money.pay.inCash', { name: bill.receiverName })}
        />
      )}
      {method === 'upi' && <UpiSteps bill={bill} variant={variant} />}
      <OfflineReason />
      <Button
        variant={isUnderWay ? 'quiet' : variant}
        size={isUnderWay ? 'small' : 'large'}
        label={t(isUnderWay ? 'money.pay.anotherWay' : 'money.payNow')}
        disabled={!isOnline}
        onPress={payment.open}
      />
      {isDue && !isUnderWay && (
        <Text variant="caption" align="center">
          {t('money.pay.laterOrNow')}
        </Text>
      )}
      <PaySheet bill={bill} payment={payment} />
    </>
  );
}

function UpiSteps({ bill, variant }: BillProps): ReactElement {
  const isOnline = useIsOnline();
  const mark = useAction(api.markReceived);
  const { lead, totalPaise, receiverName: name } = bill;
  if (!lead.payeeUpiId)
    return <Notice tone="warning" message={t('money.upi.payeeHasNone', { name })} />;

  const isToPerson = (lead.collectorId ?? lead.payeeId) !== null;
  return (
    <>
      <PayByUpi
        request={{ upiId: lead.payeeUpiId, name, amountPaise: totalPaise }}
        advice={t(isToPerson ? 'money.upi.scanOrCopy' : 'money.upi.copyOnly')}
        variant={variant}
      />
      {canPayerMark(lead) ? (
        <Button
          variant="secondary"
          label={t('money.pay.havePaid')}
          disabled={!isOnline}
          loading={mark.isPending}
          onPress={() => mark.mutate({ id: lead.id })}
        />
      ) : (
        <Notice message={t('money.pay.theyConfirm', { name })} />
      )}
    </>
  );
}
