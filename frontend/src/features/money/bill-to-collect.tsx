import { formatRupees, sumPaise, type DirectMethod } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { device } from '@/device/current';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { useSession } from '@/store/session-store';
import { AmountHeading } from './amount-heading';
import { describeBill, type Bill, type BillProps } from './bills';
import { METHOD_ICONS } from './methods';
import { NotReceivedButton } from './not-received-button';
import { UpiQr } from './upi-qr';

export function BillToCollect({ bill, variant }: BillProps): ReactElement {
  const { lead, totalPaise } = bill;
  const userId = useSession((session) => session.userId);
  return (
    <Card>
      <AmountHeading
        label={t('money.collect.from', { name: bill.payerName })}
        amountPaise={totalPaise}
        caption={describeToCollector(bill, userId)}
      />
      {bill.state === 'charging' ? (
        <Notice icon={Hourglass} message={t('money.collect.charging')} />
      ) : (
        // The key resets the chosen method when the payer switches theirs.
        <WaysToCollect key={lead.method} bill={bill} variant={variant} />
      )}
    </Card>
  );
}

function WaysToCollect({ bill, variant }: BillProps): ReactElement {
  const { lead, totalPaise } = bill;
  const userId = useSession((session) => session.userId);
  const isOnline = useIsOnline();
  const [method, setMethod] = useState<DirectMethod>(lead.method === 'upi' ? 'upi' : 'cash');
  const otherMethod = method === 'upi' ? 'cash' : 'upi';
  const mark = useAction(api.markReceived, { onSuccess: () => device().haptics.play('success') });
  const situation = findSituation(bill, userId);
  // Once the payer says that they have paid, both answers come before the QR code.
  const mustAnswer = situation === 'says_paid' || situation === 'awaiting_payee';
  const canCollectNow = mustAnswer || situation === 'to_collect';
  const qr = method === 'upi' && <UpiQr amountPaise={totalPaise} />;
  const notReceived = lead.canSayNotReceived && (
    <NotReceivedButton bill={bill} wording="notReceived" />
  );

  return (
    <>
      <SituationNotice bill={bill} situation={situation} />
      {!mustAnswer && qr}
      <OfflineReason />
      <Button
        variant={canCollectNow ? variant : 'secondary'}
        icon={Check}
        label={t(`money.collect.received.${method}`)}
        disabled={!isOnline}
        loading={mark.isPending}
        onPress={() => mark.mutate({ id: lead.id, method })}
      />
      {mustAnswer && notReceived}
      {mustAnswer && qr}
      <Button
        variant="quiet"
        size="small"
        icon={METHOD_ICONS[otherMethod]}
        label={t(method === 'upi' ? 'money.collect.hideQr' : 'money.collect.showQr')}
        onPress={() => setMethod(otherMethod)}
      />
      {!mustAnswer && notReceived}
    </>
  );
}

type Situation =
  'to_collect' | 'says_paid' | 'awaiting_payee' | 'claimed' | 'disputed' | 'payer_has_left';

function findSituation({ lead, state }: Bill, userId: string | null): Situation {
  if (state === 'says_paid' || state === 'awaiting_payee') return state;
  if (state === 'claimed' || state === 'disputed') return state;
  // An earlier due leads its collector's bill only once the rider has marked the fare as paid.
  if (state === 'with_fare') return lead.collectorId === userId ? 'says_paid' : 'payer_has_left';
  // A rider whose wallet or card has just failed may still be in the car.
  const hasJustFailed = lead.kind === 'fare' && lead.claimCause === null;
  return state === 'due' && !hasJustFailed ? 'payer_has_left' : 'to_collect';
}

function SituationNotice({
  bill: { lead, payerName: name },
  situation,
}: {
  bill: Bill;
  situation: Situation;
}): ReactElement | null {
  const when = formatDayTime(lead.claimEndsAt ?? lead.createdAt);
  switch (situation) {
    case 'says_paid':
      return <Notice title={t('claims.saysPaid', { name })} message={t('claims.saysPaidHint')} />;
    case 'awaiting_payee':
      return (
        <Notice
          title={t('claims.saysPaid', { name })}
          message={t('claims.duePaid.answerBy', { when })}
        />
      );
    case 'claimed':
      return (
        <Notice
          icon={Hourglass}
          title={t('claims.asked', { name })}
          message={t('claims.askedHint', { when })}
        />
      );
    case 'disputed':
      return (
        <Notice
          icon={Scale}
          title={t('claims.withStaff')}
          message={t('claims.theyObjected', { name })}
        />
      );
    case 'payer_has_left':
      return <Notice message={t('money.collect.later')} />;
    case 'to_collect':
      return (
        lead.shortfall && <Notice tone="warning" message={t(`money.collect.${lead.shortfall}`)} />
      );
  }
}

function describeToCollector(bill: Bill, userId: string | null): string {
  const othersPaise = sumPaise(
    bill.payments.filter(
      ({ collectorId, payeeId }) => collectorId === userId && payeeId !== userId,
    ),
  );
  if (othersPaise > 0) return t('money.collect.handOver', { amount: formatRupees(othersPaise) });
  return describeBill(bill);
}
