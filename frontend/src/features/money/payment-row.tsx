import { formatRupees, paymentStateOf, type Payment } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column } from '@/components/column';
import { MenuRow } from '@/components/menu-row';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import type { Tone } from '@/theme';
import { METHOD_ICONS, nameCard } from './methods';
import { nameKind, nameTripOf, STATE_TONES } from './payment-words';

interface PaymentRowProps {
  payment: Payment;
  userId: string | null;
  /** It is a due from before the trip that it is shown with. */
  isEarlier: boolean;
}

/** Shows the state of a payment that needs no action from this user. */
export function PaymentRow({ payment, userId, isEarlier }: PaymentRowProps): ReactElement {
  const kind = nameKind(payment);
  const details = [nameMethod(payment), explain(payment, userId)].filter(Boolean).join(' · ');
  return (
    <MenuRow
      icon={METHOD_ICONS[payment.method]}
      tone="neutral"
      label={isEarlier ? t('money.bill.earlier', { kind }) : kind}
      caption={[isEarlier && nameTripOf(payment), details].filter(Boolean).join('\n')}
      trailing={<AmountWithTag amountPaise={payment.amountPaise} {...tagOf(payment, userId)} />}
    />
  );
}

export function AmountWithTag({
  amountPaise,
  label,
  tone,
}: StateTag & { amountPaise: number }): ReactElement {
  return (
    <Column align="flex-end" gap="xs">
      <Text variant="row">{formatRupees(amountPaise)}</Text>
      <Tag status label={label} tone={tone} />
    </Column>
  );
}

interface StateTag {
  label: string;
  tone: Tone;
}

function tagOf(payment: Payment, userId: string | null): StateTag {
  const state = paymentStateOf(payment);
  const isPayer = userId === payment.payerId;
  // A payer has paid, whoever holds the money now and whoever has yet to confirm it.
  if (isPayer && payment.status === 'succeeded')
    return { label: t('money.states.paid'), tone: 'brand' };
  if (state === 'paid') return { label: t('money.state.received'), tone: 'brand' };
  return { label: t(`money.states.${state}`), tone: STATE_TONES[state] };
}

function nameMethod({ method, cardLast4 }: Payment): string {
  const name = t(`common.paymentMethod.${method}`);
  return cardLast4 ? nameCard({ brand: name, last4: cardLast4 }) : name;
}

function explain(payment: Payment, userId: string | null): string | null {
  const { refundedTo, markedBy, payerId } = payment;
  const state = paymentStateOf(payment);
  const payerName = nameOf({ name: payment.payerName });
  const receiverName = nameOf({ name: payment.collectorName ?? payment.payeeName });
  if (refundedTo) return t(`money.state.refundedTo.${refundedTo}`);
  if (state === 'with_fare') return t('money.wallet.awaiting', { name: receiverName });
  if (state === 'held') return t('money.state.heldUntil');
  if (!markedBy) return null;
  if (markedBy === userId) return t('money.state.markedByYou');
  if (markedBy === payerId) return t('money.state.markedBy', { name: payerName });
  if (userId !== payerId) return t('money.state.withAnotherTrip');
  return t('money.state.markedBy', { name: receiverName });
}
