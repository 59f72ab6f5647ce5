import type { Card, PaymentChoice, PaymentMethod } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRules } from '@/api/config';
import { useMe } from '@/api/me';
import { useCanUseCards, useCards } from '@/api/money';
import { awaitNewCard } from './new-card';

export interface PaymentPicker {
  choice: PaymentChoice;
  /** The chosen card, while the method is Card. */
  card: Card | undefined;
  cards: Card[];
  canUseCards: boolean;
  /** What will be taken, with any dues. */
  amountPaise: number;
  balancePaise: number;
  /** Above zero only while the wallet is chosen. */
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
 * How the user will pay a price. It begins as `startWith`, or else as their default. A wallet needs
 * to cover only the price, but the top-up that is suggested covers `duesPaise` too.
 */
export function usePaymentChoice(
  pricePaise: number,
  startWith?: PaymentChoice,
  duesPaise = 0,
): PaymentPicker {
  const navigation = useNavigation();
  const me = useMe().data;
  const { minTopUpPaise, maxTopUpPaise } = useRules().wallet;
  const canUseCards = useCanUseCards();
  const savedCards = useCards().data;
  const cards = canUseCards && savedCards ? savedCards : [];
  const [picked, setPicked] = useState<PaymentChoice>();
  const [isOpen, setIsOpen] = useState(false);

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
    choose: setPicked,
    addCard(): void {
      awaitNewCard(({ id }) => setPicked({ paymentMethod: 'card', cardId: id }));
      navigation.navigate('AddCard');
    },
    topUp: () => navigation.navigate('TopUp', { amountPaise: topUpPaise }),
  };
}

function usableDefault(method: PaymentMethod = 'cash', canUseCards: boolean): PaymentMethod {
  return method === 'card' && !canUseCards ? 'cash' : method;
}

/** A chosen card that is missing is never swapped for another. */
function findCard(cards: Card[], cardId: PaymentChoice['cardId']): Card | undefined {
  return cards.find(({ id, isDefault }) => (cardId ? id === cardId : isDefault));
}
