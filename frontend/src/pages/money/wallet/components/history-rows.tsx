import { formatRupees, type Payout, type WalletTxn } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';

import { Column, MenuRow, Text } from '@/components';
import { AmountWithTag } from '@/features/money/payment-row';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import type { Tone } from '@/theme';
import { KIND_ICONS } from '../kind-icons';

const PAYOUT_TONES: Record<Payout['status'], Tone> = {
  needs_upi_id: 'warning',
  pending: 'info',
  sent: 'brand',
};

export function TransactionRow({ txn }: { txn: WalletTxn }): ReactElement {
  const navigation = useNavigation();
  const { trip, amountPaise } = txn;
  const isCredit = amountPaise > 0;
  return (
    <MenuRow
      {...describeTransaction(txn)}
      tone={isCredit ? 'brand' : 'neutral'}
      caption={formatTime(txn.createdAt)}
      hideArrow
      onPress={trip ? () => navigation.navigate('TripDetail', trip) : undefined}
      trailing={
        <Column align="flex-end">
          <Text variant="row" color={isCredit ? 'primary' : 'heading'}>
            {`${isCredit ? '+' : ''}${formatRupees(amountPaise)}`}
          </Text>
          <Text variant="caption">
            {t('money.balanceOf', { amount: formatRupees(txn.balanceAfterPaise) })}
          </Text>
        </Column>
      }
    />
  );
}

export function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  const { amountPaise, cause, status, upiId, reference } = payout;
  const lines = [upiId, reference && t('money.payout.reference', { reference })];
  return (
    <MenuRow
      icon={ArrowUpRight}
      tone="neutral"
      label={t(`money.payout.cause.${cause}`)}
      caption={lines.filter(Boolean).join('\n')}
      trailing={
        <AmountWithTag
          amountPaise={amountPaise}
          label={t(`money.payout.status.${status}`)}
          tone={PAYOUT_TONES[status]}
        />
      }
    />
  );
}

function describeTransaction({ type, paymentKind }: WalletTxn): {
  icon: LucideIcon;
  label: string;
} {
  // Of the money that is sent out, only what goes back to a card names a payment.
  if (type === 'payout') {
    return paymentKind
      ? { icon: CreditCard, label: t('money.wallet.toCard') }
      : { icon: ArrowUpRight, label: t('money.wallet.payout') };
  }

  const kind = type === 'refund' || !paymentKind ? 'repayment' : paymentKind;
  const isForDriving = type === 'earning' && (kind === 'fare' || kind === 'seat');
  return {
    icon: KIND_ICONS[kind],
    label: isForDriving ? t(`money.wallet.earning.${kind}`) : t(`money.kind.${kind}`),
  };
}
