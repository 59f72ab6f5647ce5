import { findBrokenMoneyInvariants } from '@humraah/backend/dao/money-invariants-dao';
import type { Api, Payment } from '@humraah/contract';
import { send } from '@humraah/dev-server/client/http';
import { expect } from 'vitest';
import type { TEST_CARDS } from '../../fakes/card-tokenizer';
import { clock, db, server } from './server';

export type CardToken = (typeof TEST_CARDS)[number]['token'];

export function aCard(person: Api, token: CardToken = 'tok_succeeds') {
  return person.addCard({ token });
}

/** Adds any amount from ₹50, in as many top-ups as it takes. Leaves no card behind. */
export async function topUp(person: Api, amountPaise: number) {
  const { items: saved } = await person.listCards();
  const card = await aCard(person);
  const halfPaise = Math.floor(amountPaise / 2);
  const parts = amountPaise > 1_000_000 ? [halfPaise, amountPaise - halfPaise] : [amountPaise];
  for (const part of parts) await person.topUp({ amountPaise: part, cardId: card.id });
  if (!saved.some(({ id }) => id === card.id)) await person.removeCard({ id: card.id });
}

/** Answers on the bank's page, then lets a minute pass, in which the server hears of it. */
export async function answerBank(payment: Payment | undefined, answer: 'approve' | 'decline') {
  const { pathname } = new URL(String(payment?.bankUrl));
  await send(server.url, { method: 'post', url: `${pathname}/${answer}` });
  await clock.advance({ minutes: 1 });
}

export async function expectMoneyToAddUp() {
  expect(await findBrokenMoneyInvariants(db)).toEqual([]);
}
