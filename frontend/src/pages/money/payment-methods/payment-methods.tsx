import { formatRupees, type User } from '@humraah/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import {
  AddButton,
  ChoiceRow,
  Column,
  IconButton,
  MenuGroup,
  Screen,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components';
import { METHOD_ICONS, nameCard } from '@/features/money/methods';
import { UpiIdRow } from '@/features/money/upi-id-sheet';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { describeRemoval } from './describe-removal';
import { usePaymentMethods, type PaymentMethods } from './use-payment-methods';

export function PaymentMethodsPage(): ReactElement {
  const methods = usePaymentMethods();
  const { cardToRemove } = methods;
  return (
    <Screen title={t('money.methods.title')}>
      <QueryView query={methods.me}>
        {(me) => (
          <>
            <DefaultMethod me={me} methods={methods} />
            <Column gap="sm">
              <SectionTitle title={t('money.methods.gettingPaid')} />
              <MenuGroup>
                <UpiIdRow />
              </MenuGroup>
            </Column>
          </>
        )}
      </QueryView>
      {cardToRemove && (
        <ConfirmAction
          destructive
          title={t('money.methods.removeTitle', { card: nameCard(cardToRemove) })}
          message={describeRemoval(
            cardToRemove,
            methods.cards.data ?? [],
            methods.chosen.paymentMethod,
          )}
          confirmLabel={t('common.remove')}
          run={() => methods.removeCard(cardToRemove)}
          onClose={methods.closeQuestion}
        />
      )}
    </Screen>
  );
}

function DefaultMethod({ me, methods }: { me: User; methods: PaymentMethods }): ReactElement {
  const { cards, canUseCards, chosen, choose, addCard, askToRemove } = methods;
  return (
    <Column gap="sm">
      <Column>
        <SectionTitle title={t('money.methods.default')} />
        <Text color="textSecondary">{t('money.methods.defaultCaption')}</Text>
      </Column>
      {(['cash', 'upi', 'wallet'] as const).map((method) => (
        <ChoiceRow
          key={method}
          icon={METHOD_ICONS[method]}
          label={t(`common.paymentMethod.${method}`)}
          caption={
            method === 'wallet'
              ? t('money.balanceOf', { amount: formatRupees(me.walletBalancePaise) })
              : t(`money.choice.${method}`)
          }
          selected={chosen.paymentMethod === method}
          onPress={() => choose({ paymentMethod: method })}
        />
      ))}
      {canUseCards && (
        <QueryView query={cards} skeleton={<Skeleton height={62} radius={16} />}>
          {(list) => (
            <>
              {list.map((card) => (
                <ChoiceRow
                  key={card.id}
                  icon={METHOD_ICONS.card}
                  label={nameCard(card)}
                  caption={t('money.choice.card')}
                  selected={chosen.paymentMethod === 'card' && chosen.cardId === card.id}
                  onPress={() => choose({ paymentMethod: 'card', cardId: card.id })}
                  action={
                    <IconButton
                      icon={Trash}
                      label={t('money.methods.remove', { card: nameCard(card) })}
                      onPress={() => askToRemove(card)}
                    />
                  }
                />
              ))}
              <AddButton label={t('money.addCard')} onPress={addCard} />
            </>
          )}
        </QueryView>
      )}
    </Column>
  );
}
