import { formatRupees, isPaidDirectly, type Payment } from '@humraah/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { Column } from '../column';
import { MenuRow } from '../menu-row';
import { Tag } from '../tag';
import { Text } from '../text';
import { nameOf } from '../trips/names';
import { METHOD_ICONS, nameCard } from './methods';

interface PaymentRowProps {
  payment: Payment;
  userId: string | null;
  /** It is a due from before the trip that it is shown with. */
  isEarlier: boolean;
}

/** A payment that needs nothing from this user, and how it stands. */
export function PaymentRow({ payment, userId, isEarlier }: PaymentRowProps): ReactElement {
  const kind = t(`money.kind.${payment.kind}`);
  return (
    <MenuRow
      icon={METHOD_ICONS[payment.method]}
      tone="neutral"
      label={isEarlier ? t('money.state.earlier', { kind }) : kind}
      caption={[nameMethod(payment), explain(payment, userId)].filter(Boolean).join(' · ')}
      trailing={<AmountWithTag amountPaise={payment.amountPaise} {...stateOf(payment, userId)} />}
    />
  );
}

export function AmountWithTag({
  amountPaise,
  label,
  tone,
}: State & { amountPaise: number }): ReactElement {
  return (
    <Column align="flex-end" gap="xs">
      <Text variant="row">{formatRupees(amountPaise)}</Text>
      <Tag status label={label} tone={tone} />
    </Column>
  );
}

interface State {
  label: string;
  tone: Tone;
}

function stateOf(payment: Payment, userId: string | null): State {
  const { status, isDue, payerId } = payment;
  if (status === 'pending') {
    return { label: t(isDue ? 'money.state.due' : 'money.state.pending'), tone: 'warning' };
  }
  if (status === 'failed') return { label: t('money.state.failed'), tone: 'neutral' };
  // Cash and UPI come back by a payment of their own, which may still be pending.
  if (payment.refundedTo === 'cash' || payment.refundedTo === 'upi') {
    return { label: t('money.state.reversed'), tone: 'neutral' };
  }
  if (status === 'refunded') return { label: t('money.state.refunded'), tone: 'info' };
  if (userId === payerId) return { label: t('money.state.paid'), tone: 'brand' };
  if (isWithOperator(payment)) return { label: t('money.state.held'), tone: 'info' };
  return { label: t('money.state.received'), tone: 'brand' };
}

function nameMethod({ method, cardLast4 }: Payment): string {
  const name = t(`common.paymentMethod.${method}`);
  return cardLast4 ? nameCard({ brand: name, last4: cardLast4 }) : name;
}

function explain(payment: Payment, userId: string | null): string | null {
  const { status, refundedTo, markedBy, payerId } = payment;
  const payerName = nameOf({ name: payment.payerName });
  const receiverName = nameOf({ name: payment.collectorName ?? payment.payeeName });
  if (refundedTo) return t(`money.state.refundedTo.${refundedTo}`);
  if (status === 'pending' && payment.collectorName) {
    return t('money.wallet.awaiting', { name: receiverName });
  }
  if (status === 'pending' && payment.lockedByTripId) return t('money.state.withAnotherTrip');
  if (isWithOperator(payment)) return t('money.state.heldUntil');
  if (!markedBy) return null;
  if (markedBy === userId) return t('money.state.markedByYou');
  if (markedBy === payerId) return t('money.state.markedBy', { name: payerName });
  if (userId !== payerId) return t('money.state.withAnotherTrip');
  return t('money.state.markedBy', { name: receiverName });
}

function isWithOperator({ status, isHeld, method }: Payment): boolean {
  return status === 'succeeded' && isHeld && !isPaidDirectly(method);
}
