import { canPayerMark, isPaidByHand, isUndecidedClaim } from '@humraah/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { AmountHeading } from './amount-heading';
import { describeBill, type Bill, type BillProps } from './bills';
import { ChargingNotice } from './charging-notice';
import { ClaimToAnswer, ObjectedClaim } from './claim-to-answer';
import { METHOD_ICONS } from './methods';
import { NotReceivedButton } from './not-received-button';
import { PayByUpi } from './pay-by-upi';
import { PaySheet } from './pay-sheet';
import { ScanTheirQrButton, ShowQrButton } from './qr-buttons';
import { SayPaidButton } from './say-paid-button';
import { usePaymentChoice } from './use-payment-choice';
import { useReadyChoice } from './use-ready-choice';

export function BillToPay({ bill, variant }: BillProps): ReactElement {
  return (
    <Card>
      <AmountHeading
        label={headingFor(bill)}
        amountPaise={bill.totalPaise}
        caption={describeBill(bill)}
      />
      <NextStep bill={bill} variant={variant} />
    </Card>
  );
}

function headingFor({ lead, state, receiverName: name }: Bill): string {
  if (lead.kind === 'topup') return t('money.topUp.adding');
  if (state === 'awaiting_payee') return t('money.wallet.toName', { name });
  return t(isUndecidedClaim(state) ? 'claims.askedBy' : 'money.pay.to', { name });
}

function NextStep({ bill, variant }: BillProps): ReactElement {
  switch (bill.state) {
    case 'charging':
      return <ChargingNotice bankUrl={bill.lead.bankUrl} />;
    case 'claimed':
      return <ClaimToAnswer bill={bill} variant={variant} />;
    case 'disputed':
      return <ObjectedClaim bill={bill} />;
    default:
      return <WaysToPay bill={bill} variant={variant} />;
  }
}

function WaysToPay({ bill, variant }: BillProps): ReactElement {
  const isOnline = useIsOnline();
  const payment = usePaymentChoice(bill.totalPaise, useReadyChoice(bill));
  const { method, shortfall, canSayNotReceived } = bill.lead;
  const isPayingDirectly = isPaidByHand(bill.lead) || method === 'upi';

  return (
    <>
      {shortfall && <Notice tone="warning" message={t(`money.pay.${shortfall}`)} />}
      {canSayNotReceived && <Notice tone="warning" message={t('claims.neverCame.hint')} />}
      {isPayingDirectly && <DirectSteps bill={bill} variant={variant} />}
      <OfflineReason />
      <Button
        variant={isPayingDirectly ? 'quiet' : variant}
        size={isPayingDirectly ? 'small' : 'large'}
        label={t(isPayingDirectly ? 'money.pay.anotherWay' : 'money.payNow')}
        disabled={!isOnline}
        onPress={payment.open}
      />
      {canSayNotReceived && <NotReceivedButton bill={bill} wording="neverCame" />}
      {bill.state === 'due' && !isPayingDirectly && (
        <Text variant="caption" align="center">
          {t('money.pay.laterOrNow')}
        </Text>
      )}
      <PaySheet bill={bill} payment={payment} />
    </>
  );
}

function DirectSteps({ bill, variant }: BillProps): ReactElement {
  const { lead, state, totalPaise, receiverName: name } = bill;
  if (state === 'awaiting_payee') {
    return (
      <Notice
        icon={Hourglass}
        title={t('money.wallet.awaiting', { name })}
        message={t('claims.duePaid.waiting')}
      />
    );
  }
  return (
    <>
      {lead.method === 'upi' ? (
        <UpiSteps bill={bill} variant={variant} />
      ) : (
        <Notice icon={METHOD_ICONS.cash} message={t('money.pay.inCash', { name })} />
      )}
      {lead.canSayPaid && (
        <>
          <SayPaidButton due={lead} amountPaise={totalPaise} />
          <Text variant="caption" align="center">
            {t('claims.duePaid.hint')}
          </Text>
        </>
      )}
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
  const request = { upiId: lead.payeeUpiId, name, amountPaise: totalPaise };
  const QrButton = isToPerson ? ScanTheirQrButton : ShowQrButton;
  return (
    <>
      <PayByUpi
        request={request}
        advice={t(isToPerson ? 'money.upi.scanOrCopy' : 'money.upi.copyOnly')}
        variant={variant}
        qrButton={<QrButton request={request} />}
      />
      {canPayerMark(lead) && (
        <Button
          variant="secondary"
          label={t('money.pay.havePaid')}
          disabled={!isOnline}
          loading={mark.isPending}
          onPress={() => mark.mutate({ id: lead.id })}
        />
      )}
      {!canPayerMark(lead) && !lead.canSayPaid && (
        <Notice
          message={t(lead.isDue ? 'money.pay.staysDue' : 'money.pay.theyConfirm', { name })}
        />
      )}
    </>
  );
}
