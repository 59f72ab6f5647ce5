import type { Card, PaymentMethod } from '@humraah/contract';

import { nameCard } from '@/features/money/methods';
import { t } from '@/i18n';

/** Says what removing a card does. The oldest card that is left takes a default card's place. */
export function describeRemoval(card: Card, cards: Card[], defaultMethod?: PaymentMethod): string {
  const bookedTrips = t('money.methods.removeMessage');
  const nextCard = cards.find(({ id }) => id !== card.id);
  if (card.isDefault && nextCard) {
    return `${t('money.methods.nextCard', { card: nameCard(nextCard) })} ${bookedTrips}`;
  }
  if (!nextCard && defaultMethod === 'card') return `${t('money.methods.nextCash')} ${bookedTrips}`;
  return bookedTrips;
}
