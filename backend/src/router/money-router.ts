import type { Context } from '../context';
import { wakeLegsAfter } from '../service/commutes/own-trips';
import { addCard, listCards, removeCard, setDefaultPayment } from '../service/money/cards';
import { acceptClaim, objectToClaim } from '../service/money/claims';
import { markReceived } from '../service/money/mark-received';
import { markNotReceived } from '../service/money/not-received';
import { payNow } from '../service/money/pay-now';
import { getPayment } from '../service/money/payment-view';
import { listPayouts, withdraw } from '../service/money/payouts';
import { sayDuePaid } from '../service/money/say-paid';
import { topUp } from '../service/money/top-up';
import { claimUpiTopUp, startUpiTopUp } from '../service/money/upi-top-up';
import { getWallet, listTransactions } from '../service/money/wallet';
import type { Serve } from './serve';

export function serveMoney(ctx: Context, serve: Serve): void {
  serve('listCards', ({ userId }) => listCards(ctx, userId));
  serve('addCard', ({ userId, input }) => addCard(ctx, userId, input.token));
  serve('removeCard', ({ userId, input }) => removeCard(ctx, userId, input.id));
  serve('setDefaultPayment', ({ userId, input }) => setDefaultPayment(ctx, userId, input));

  serve('getWallet', ({ userId }) => getWallet(ctx, userId));
  serve('listTransactions', ({ userId, input }) => listTransactions(ctx, userId, input.cursor));
  serve('topUp', ({ userId, input, idempotencyKey }) => topUp(ctx, userId, input, idempotencyKey));
  serve('startUpiTopUp', ({ userId, input }) => startUpiTopUp(ctx, userId, input.amountPaise));
  serve('claimUpiTopUp', ({ userId, input }) => claimUpiTopUp(ctx, userId, input));
  serve('listPayouts', ({ userId, input }) => listPayouts(ctx, userId, input.cursor));
  serve('withdraw', ({ userId, input, idempotencyKey }) =>
    withdraw(ctx, userId, input.amountPaise, idempotencyKey),
  );

  serve('getPayment', ({ userId, input }) => getPayment(ctx, userId, input.id));
  serve('payNow', ({ userId, input: { id, ...choice } }) =>
    wakeLegsAfter(ctx, userId, payNow(ctx, userId, id, choice)),
  );
  serve('markReceived', ({ userId, input }) => markReceived(ctx, userId, input));
  serve('sayDuePaid', ({ userId, input }) => sayDuePaid(ctx, userId, input.id));
  serve('markNotReceived', ({ userId, input }) => markNotReceived(ctx, userId, input.id));
  serve('acceptClaim', ({ userId, input }) => acceptClaim(ctx, userId, input.id));
  serve('objectToClaim', ({ userId, input }) => objectToClaim(ctx, userId, input));
}
