import type { Card, PaymentMethod } from '@humraah/contract';

import { nameCard } from '@/features/money/methods';
import { t } from '@/i18n';

/** Says what removing a card does. The oldest card that is left takes a default card's place. */
export function describeRemoval(card: Card, cards: Card[], defaultMethod?: PaymentMethod): string {
  const bookedTrips = t('money.methods.removeMessage');
  const nextCard = cards.find(({ id }) => id !== card.id);
  if (card.isDefault && nextCard) {
    return `${bookedTrips} ${t('money.methods.nextCard', { card: nameCard(nextCard) })}`;
  }
  if (!nextCard && defaultMethod === 'card') return `${bookedTrips} ${t('money.methods.nextCash')}`;
  return bookedTrips;
}
