import { z } from 'zod';
import { userSchema } from '../schemas/account';
import {
  amountPaiseSchema,
  byIdSchema,
  emptySchema,
  idSchema,
  pageOf,
  pageQuerySchema,
  text,
} from '../schemas/common';
import {
  cardSchema,
  paymentChoiceSchema,
  paymentSchema,
  payoutSchema,
  walletSchema,
  walletTxnSchema,
} from '../schemas/money';
import type { Endpoints } from './endpoint';

export const moneyEndpoints = {
  listCards: {
    summary: 'Saved cards',
    method: 'get',
    path: '/me/cards',
    input: emptySchema,
    reply: pageOf(cardSchema),
  },
  addCard: {
    summary: 'Save a card by the processor’s token',
    method: 'post',
    path: '/me/cards',
    input: z.object({ token: text(200).min(1) }),
    reply: cardSchema,
    limit: 'money',
  },
  removeCard: {
    summary: 'Remove a card',
    method: 'delete',
    path: '/me/cards/:id',
    input: byIdSchema,
    reply: emptySchema,
  },
  setDefaultPayment: {
    summary: 'Choose the method that bookings start with',
    method: 'put',
    path: '/me/default-payment',
    input: paymentChoiceSchema,
    reply: userSchema,
  },
  getWallet: {
    summary: 'The balance, and what is left to pay or receive',
    method: 'get',
    path: '/wallet',
    input: emptySchema,
    reply: walletSchema,
  },
  listTransactions: {
    summary: 'Wallet movements, newest first',
    method: 'get',
    path: '/wallet/transactions',
    input: pageQuerySchema,
    reply: pageOf(walletTxnSchema),
  },
  topUp: {
    summary: 'Add money from a card',
    method: 'post',
    path: '/wallet/topups',
    input: z.object({ amountPaise: amountPaiseSchema, cardId: idSchema }),
    reply: paymentSchema,
    idempotent: true,
    limit: 'money',
  },
  listPayouts: {
    summary: 'Payouts, newest first',
    method: 'get',
    path: '/wallet/payouts',
    input: pageQuerySchema,
    reply: pageOf(payoutSchema),
  },
  withdraw: {
    summary: 'Withdraw earnings to the user’s UPI ID',
    method: 'post',
    path: '/wallet/payouts',
    input: z.object({ amountPaise: amountPaiseSchema }),
    reply: payoutSchema,
    idempotent: true,
    limit: 'money',
  },
  getPayment: {
    summary: 'A payment, for its payer or its payee',
    method: 'get',
    path: '/payments/:id',
    input: byIdSchema,
    reply: paymentSchema,
  },
  payNow: {
    summary: 'Pay by wallet or card, or switch to cash or UPI',
    method: 'post',
    path: '/payments/:id/pay',
    input: paymentChoiceSchema.extend({ id: idSchema }),
    reply: paymentSchema,
    limit: 'money',
  },
  markReceived: {
    summary: 'Record that cash or UPI has arrived',
    method: 'post',
    path: '/payments/:id/received',
    input: byIdSchema,
    reply: paymentSchema,
    limit: 'money',
  },
} satisfies Endpoints;
