import { formatRupees, type Payment } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, Column, MenuGroup, MenuRow, SectionTitle } from '../../../components';
import { groupIntoBills, type Bill } from '../../../components/money/bills';
import { t } from '../../../i18n';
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
  const { id, kind, isDue, isCharging, lockedByTripId } = bill.lead;
  const open = (): void => navigation.navigate('Pay', { paymentId: id });
  const canPayNow = isPayer && isDue && !isCharging && !lockedByTripId;
  return (
    <MenuRow
      icon={KIND_ICONS[kind]}
      tone={isPayer && isDue ? 'warning' : 'neutral'}
      label={formatRupees(bill.totalPaise)}
      caption={`${t(`money.kind.${kind}`)}\n${describeState(bill, isPayer)}`}
      onPress={open}
      action={
        canPayNow && (
          <Button variant="tonal" size="small" label={t('money.payNow')} onPress={open} />
        )
      }
    />
  );
}

function describeState({ lead, payerName, receiverName }: Bill, isPayer: boolean): string {
  if (lead.isCharging) return t(lead.bankUrl ? 'money.bank.title' : 'money.bank.waitingTitle');
  if (lead.lockedByTripId && !lead.collectorId) return t('money.state.withAnotherTrip');
  if (!isPayer) return t('money.wallet.fromName', { name: payerName });

  const awaitsTheirWord = lead.collectorId !== null || (lead.method === 'cash' && !lead.isDue);
  return t(awaitsTheirWord ? 'money.wallet.awaiting' : 'money.wallet.toName', {
    name: receiverName,
  });
}
