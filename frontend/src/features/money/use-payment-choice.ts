import type { Card, PaymentChoice, PaymentMethod } from '@humraah/contract';
import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRules } from '@/api/config';
import { useMe } from '@/api/me';
import { useCanUseCards, useCards } from '@/api/money';
import type { AddCardResult } from '@/router/routes';

export interface PaymentPicker {
  choice: PaymentChoice;
  /** The chosen card, while the method is Card. */
  card: Card | undefined;
  cards: Card[];
  canUseCards: boolean;
  /** What will be taken, with any dues. */
  amountPaise: number;
  balancePaise: number;
  /** What the balance lacks. It is zero unless the wallet is chosen. */
  shortByPaise: number;
  /** The smallest allowed top-up that covers the shortfall. */
  topUpPaise: number;
  isReady: boolean;
  isOpen: boolean;
  open(): void;
  close(): void;
  choose(choice: PaymentChoice): void;
  addCard(): void;
  topUp(): void;
}

/**
 * Holds how the user will pay a price, starting from `startWith` or their default. A wallet needs
 * to cover only the price, but the top-up that is suggested covers `duesPaise` too.
 * With `onChoose`, the caller keeps the choice instead, and passes it back as `startWith`.
 */
export function usePaymentChoice(
  pricePaise: number,
  startWith?: PaymentChoice,
  duesPaise = 0,
  onChoose?: (choice: PaymentChoice) => void,
): PaymentPicker {
  const navigation = useNavigation();
  const me = useMe().data;
  const { minTopUpPaise, maxTopUpPaise } = useRules().wallet;
  const canUseCards = useCanUseCards();
  const savedCards = useCards().data;
  const cards = canUseCards && savedCards ? savedCards : [];
  const [picked, setPicked] = useState<PaymentChoice>();
  const [isOpen, setIsOpen] = useState(false);
  const choose = onChoose ?? setPicked;
  const addCard = useChooseNewCard(choose);

  const usual: PaymentChoice = {
    paymentMethod: usableDefault(me?.defaultPaymentMethod, canUseCards),
  };
  const wanted = picked ?? startWith ?? usual;
  const { paymentMethod } = wanted;
  const card = paymentMethod === 'card' ? findCard(cards, wanted.cardId) : undefined;
  const choice = { paymentMethod, cardId: card?.id };

  const amountPaise = pricePaise + duesPaise;
  const balancePaise = me?.walletBalancePaise ?? 0;
  const shortByPaise = paymentMethod === 'wallet' ? Math.max(0, amountPaise - balancePaise) : 0;
  const wholeRupeesPaise = Math.ceil(shortByPaise / 100) * 100;
  const topUpPaise = Math.min(Math.max(wholeRupeesPaise, minTopUpPaise), maxTopUpPaise);

  return {
    choice,
    card,
    cards,
    canUseCards,
    amountPaise,
    balancePaise,
    shortByPaise,
    topUpPaise,
    isReady: paymentMethod === 'card' ? card !== undefined : shortByPaise <= duesPaise,
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    choose,
    addCard,
    topUp: () => navigation.navigate('TopUp', { amountPaise: topUpPaise }),
  };
}

/** Returns a function that opens Add card. The card saved there comes back as a route param. */
function useChooseNewCard(choose: (choice: PaymentChoice) => void): () => void {
  const navigation = useNavigation();
  const route = useRoute<RouteProp<Record<string, AddCardResult | undefined>>>();
  const cardId = route.params?.newCardId;

  useEffect(() => {
    if (!cardId) return;
    choose({ paymentMethod: 'card', cardId });
    navigation.dispatch(CommonActions.setParams({ newCardId: undefined }));
  }, [cardId, choose, navigation]);

  return () => navigation.navigate('AddCard', { openerKey: route.key });
}

function usableDefault(method: PaymentMethod = 'cash', canUseCards: boolean): PaymentMethod {
  return method === 'card' && !canUseCards ? 'cash' : method;
}

/** A chosen card that is missing is never swapped for another. */
function findCard(cards: Card[], cardId: PaymentChoice['cardId']): Card | undefined {
  return cards.find(({ id, isDefault }) => (cardId ? id === cardId : isDefault));
}
