import { formatRupees, type DirectMethod } from '@humraah/contract';
import type { ReactElement } from 'react';

import { AddButton } from '@/components/add-button';
import { ChoiceRow } from '@/components/choice-row';
import { Column } from '@/components/column';
import { t } from '@/i18n';
import { METHOD_ICONS, nameCard } from './methods';
import type { PaymentPicker } from './use-payment-choice';

interface PaymentOptionsProps {
  payment: PaymentPicker;
  /** Which of cash and UPI the payee can take. */
  directMethods?: DirectMethod[];
}

export function PaymentOptions({
  payment,
  directMethods = ['cash', 'upi'],
}: PaymentOptionsProps): ReactElement {
  const { choice, choose, amountPaise, balancePaise } = payment;
  const balance = formatRupees(balancePaise);
  return (
    <Column role="radiogroup" gap="sm">
      {directMethods.map((method) => (
        <ChoiceRow
          key={method}
          icon={METHOD_ICONS[method]}
          label={t(`common.paymentMethod.${method}`)}
          caption={t(`money.choice.${method}`)}
          selected={choice.paymentMethod === method}
          onPress={() => choose({ paymentMethod: method })}
        />
      ))}
      <ChoiceRow
        icon={METHOD_ICONS.wallet}
        label={t('common.paymentMethod.wallet')}
        caption={
          amountPaise > balancePaise
            ? t('money.choice.walletShort', {
                balance,
                short: formatRupees(amountPaise - balancePaise),
              })
            : t('money.balanceOf', { amount: balance })
        }
        selected={choice.paymentMethod === 'wallet'}
        onPress={() => choose({ paymentMethod: 'wallet' })}
      />
      {payment.canUseCards && <CardOptions payment={payment} />}
    </Column>
  );
}

export function CardOptions({ payment }: { payment: PaymentPicker }): ReactElement {
  return (
    <>
      {payment.cards.map((card) => (
        <ChoiceRow
          key={card.id}
          icon={METHOD_ICONS.card}
          label={nameCard(card)}
          caption={t('money.choice.card')}
          selected={payment.card?.id === card.id}
          onPress={() => payment.choose({ paymentMethod: 'card', cardId: card.id })}
        />
      ))}
      <AddButton label={t('money.addCard')} onPress={payment.addCard} />
    </>
  );
}
