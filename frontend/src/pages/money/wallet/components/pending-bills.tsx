import { formatRupees, type Payment } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, Column, MenuGroup, MenuRow, SectionTitle } from '@/components';
import { groupIntoBills, type Bill } from '@/features/money/bills';
import { nameTripOf } from '@/features/money/payment-words';
import { t } from '@/i18n';
import { KIND_ICONS } from '../kind-icons';

const SHOWN_AT_FIRST = 3;

interface PendingBillsProps {
  side: 'toPay' | 'toReceive';
  payments: Payment[];
}

export function PendingBills({ side, payments }: PendingBillsProps): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  const bills = groupIntoBills(payments);
  if (bills.length === 0) return null;

  const shown = showsAll ? bills : bills.slice(0, SHOWN_AT_FIRST);
  const showAll = {
    label: t('money.wallet.showAll', { count: bills.length }),
    onPress: () => setShowsAll(true),
  };
  return (
    <Column gap="sm">
      <SectionTitle
        title={t(`money.wallet.${side}`)}
        action={shown.length < bills.length ? showAll : undefined}
      />
      <MenuGroup>
        {shown.map((bill) => (
          <BillRow key={bill.lead.id} bill={bill} isPayer={side === 'toPay'} />
        ))}
      </MenuGroup>
    </Column>
  );
}

function BillRow({ bill, isPayer }: { bill: Bill; isPayer: boolean }): ReactElement {
  const navigation = useNavigation();
  const { lead, state } = bill;
  const open = (): void => navigation.navigate('Pay', { paymentId: lead.id });
  const needsAction = isPayer ? state === 'due' || state === 'claimed' : state === 'awaiting_payee';
  const lines = [t(`money.kind.${lead.kind}`), nameTripOf(lead), describeState(bill, isPayer)];
  return (
    <MenuRow
      icon={KIND_ICONS[lead.kind]}
      tone={needsAction ? 'warning' : 'neutral'}
      label={formatRupees(bill.totalPaise)}
      caption={lines.filter(Boolean).join('\n')}
      onPress={open}
      action={
        needsAction && (
          <Button
            variant="tonal"
            size="small"
            label={t(state === 'due' ? 'money.payNow' : 'money.wallet.answer')}
            onPress={open}
          />
        )
      }
    />
  );
}

function describeState({ lead, state, payerName, receiverName }: Bill, isPayer: boolean): string {
  if (state === 'charging') return t(lead.bankUrl ? 'money.bank.title' : 'money.bank.waitingTitle');
  if (state === 'disputed') return t('claims.withStaff');
  if (!isPayer && state === 'awaiting_payee') return t('claims.saysPaid', { name: payerName });
  if (!isPayer)
    return t(state === 'claimed' ? 'claims.asked' : 'money.wallet.fromName', { name: payerName });

  const awaitsConfirmation =
    state === 'awaiting_payee' ||
    state === 'with_fare' ||
    (state === 'unpaid' && lead.method === 'cash');
  return t(awaitsConfirmation ? 'money.wallet.awaiting' : 'money.wallet.toName', {
    name: receiverName,
  });
}
