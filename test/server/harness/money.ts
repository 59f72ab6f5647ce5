import { findBrokenMoneyInvariants } from '@humraah/backend/dao/money-invariants-dao';
import type { Payment } from '@humraah/contract';
import { expect } from 'vitest';
import { answerAtBank } from '../../steps/money';
import { db, server } from './server';

export { aCard, claimTopUp, topUp, type CardToken } from '../../steps/money';

/** Answers on the bank's page, and lets a minute pass so that the server learns the outcome. */
export function answerBank(payment: Payment | undefined, answer: 'approve' | 'decline') {
  return answerAtBank(server.url, payment?.bankUrl, answer);
}

export async function expectMoneyToAddUp() {
  expect(await findBrokenMoneyInvariants(db)).toEqual([]);
}
