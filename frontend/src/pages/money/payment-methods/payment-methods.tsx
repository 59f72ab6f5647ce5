import { formatRupees, type Card, type PaymentChoice, type User } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { setMe, useMe } from '@/api/me';
import { useCanUseCards, useCards } from '@/api/money';
import { useAction } from '@/api/use-action';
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
import { QueryView } from '@/features/server-data/query-view';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { METHOD_ICONS, nameCard } from '@/features/money/methods';
import { UpiIdRow } from '@/features/money/upi-id-sheet';
import { t } from '@/i18n';

export function PaymentMethodsPage(): ReactElement {
  return (
    <Screen title={t('money.methods.title')}>
      <QueryView query={useMe()}>
        {(me) => (
          <>
            <DefaultMethod me={me} />
            <Column gap="sm">
              <SectionTitle title={t('money.methods.gettingPaid')} />
              <MenuGroup>
                <UpiIdRow />
              </MenuGroup>
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DefaultMethod({ me }: { me: User }): ReactElement {
  const navigation = useNavigation();
  const canUseCards = useCanUseCards();
  const cards = useCards();
  const save = useAction(api.setDefaultPayment, { onSuccess: setMe });
  const saved: PaymentChoice = {
    paymentMethod: me.defaultPaymentMethod,
    cardId: cards.data?.find(({ isDefault }) => isDefault)?.id,
  };
  const chosen = save.isPending ? save.variables : saved;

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
          onPress={() => save.mutate({ paymentMethod: method })}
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
                  onPress={() => save.mutate({ paymentMethod: 'card', cardId: card.id })}
                  action={<RemoveCardButton card={card} />}
                />
              ))}
              <AddButton
                label={t('money.addCard')}
                onPress={() => navigation.navigate('AddCard')}
              />
            </>
          )}
        </QueryView>
      )}
    </Column>
  );
}

function RemoveCardButton({ card }: { card: Card }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const values = { card: nameCard(card) };
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('money.methods.remove', values)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmAction
          destructive
          title={t('money.methods.removeTitle', values)}
          message={t('money.methods.removeMessage')}
          confirmLabel={t('common.remove')}
          run={() => api.removeCard({ id: card.id })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
