import type { Card, Page, PaymentChoice, User } from '@humraah/contract';
import type { Context } from '../../context';
import {
  chooseCard,
  deleteCard,
  insertCard,
  listCardsOf,
  updateDefaultMethod,
  type CardRow,
} from '../../dao/card-dao';
import type { Db } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { lockExistingUser } from '../user/standing';
import { toUser } from '../user/user-view';
import { PROCESSOR_TIMEOUT_MS, requireProcessor } from './ask-processor';

const MAX_CARDS = 10;

export async function listCards(ctx: Context, userId: string): Promise<Page<Card>> {
  return onePage((await listCardsOf(ctx.db, userId)).map(toCard));
}

export async function addCard(ctx: Context, userId: string, token: string): Promise<Card> {
  const signal = AbortSignal.timeout(PROCESSOR_TIMEOUT_MS);
  const details = await requireProcessor(ctx).describeCard(token, signal);
  if (!details) throw new Refusal('card_not_recognised');

  return ctx.db.transaction(async (tx) => {
    await lockExistingUser(tx, userId);
    const saved = await listCardsOf(tx, userId);
    const same = saved.find((card) => card.token === token);
    if (same) return toCard(same);
    if (saved.length >= MAX_CARDS) throw new Refusal('too_many_cards', { count: MAX_CARDS });
    const card = await insertCard(tx, userId, { token, ...details });
    return { ...card, isDefault: saved.length === 0 };
  });
}

export function removeCard(ctx: Context, userId: string, cardId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockExistingUser(tx, userId);
    if (!(await deleteCard(tx, userId, cardId))) throw new Refusal('not_found');
    const left = await listCardsOf(tx, userId);
    if (left.length === 0 && user.defaultPaymentMethod === 'card') {
      await updateDefaultMethod(tx, userId, 'cash');
    }
  });
}

export function setDefaultPayment(
  ctx: Context,
  userId: string,
  choice: PaymentChoice,
): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    await lockExistingUser(tx, userId);
    if (choice.paymentMethod === 'card') {
      const card = await requireCard(ctx, tx, userId, choice.cardId);
      await chooseCard(tx, userId, card.id);
    }
    return toUser(await updateDefaultMethod(tx, userId, choice.paymentMethod));
  });
}

/**
 * Finds this card of the user's, or else their default card. Finds none on a server that takes no
 * cards.
 */
export async function findCard(
  ctx: Context,
  db: Db,
  userId: string,
  cardId: PaymentChoice['cardId'],
): Promise<CardRow | undefined> {
  if (!ctx.cards) return undefined;
  const cards = await listCardsOf(db, userId);
  return cards.find((card) => (cardId ? card.id === cardId : card.isDefault));
}

export async function requireCard(
  ctx: Context,
  db: Db,
  userId: string,
  cardId: PaymentChoice['cardId'],
): Promise<CardRow> {
  requireProcessor(ctx);
  const card = await findCard(ctx, db, userId, cardId);
  if (!card) throw new Refusal('card_needed');
  return card;
}

function toCard({ id, brand, last4, isDefault }: CardRow): Card {
  return { id, brand, last4, isDefault };
}
