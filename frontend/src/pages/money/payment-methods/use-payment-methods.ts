import type { Card, PaymentChoice, User } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { setMe, useMe } from '@/api/me';
import { useCanUseCards, useCards } from '@/api/money';
import { useAction } from '@/api/use-action';

export interface PaymentMethods {
  me: UseQueryResult<User>;
  cards: UseQueryResult<Card[]>;
  canUseCards: boolean;
  /** The default way to pay. A new choice shows here while it is being saved. */
  chosen: Partial<PaymentChoice>;
  choose(choice: PaymentChoice): void;
  addCard(): void;
  /** The card that the user is being asked about, before it is removed. */
  cardToRemove: Card | undefined;
  askToRemove(card: Card): void;
  closeQuestion(): void;
  removeCard(card: Card): Promise<unknown>;
}

export function usePaymentMethods(): PaymentMethods {
  const navigation = useNavigation();
  const me = useMe();
  const cards = useCards();
  const canUseCards = useCanUseCards();
  const [cardToRemove, setCardToRemove] = useState<Card>();
  const save = useAction(api.setDefaultPayment, { onSuccess: setMe });
  const saved = {
    paymentMethod: me.data?.defaultPaymentMethod,
    cardId: cards.data?.find(({ isDefault }) => isDefault)?.id,
  };

  return {
    me,
    cards,
    canUseCards,
    chosen: save.isPending ? save.variables : saved,
    choose: save.mutate,
    addCard: () => navigation.navigate('AddCard'),
    cardToRemove,
    askToRemove: setCardToRemove,
    closeQuestion: () => setCardToRemove(undefined),
    removeCard: ({ id }) => api.removeCard({ id }),
  };
}
