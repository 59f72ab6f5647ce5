import type { Card } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

interface NewCard {
  /** The card that was saved since `add` was called. */
  card: Card | undefined;
  add(): void;
  forget(): void;
}

/** Opens Add card over this screen, which can then choose the card that the user comes back with. */
export function useNewCard(cards: Card[]): NewCard {
  const navigation = useNavigation();
  const [idsBefore, setIdsBefore] = useState<string[]>();
  return {
    card: idsBefore && cards.find(({ id }) => !idsBefore.includes(id)),
    add(): void {
      setIdsBefore(cards.map(({ id }) => id));
      navigation.navigate('AddCard');
    },
    forget: () => setIdsBefore(undefined),
  };
}
