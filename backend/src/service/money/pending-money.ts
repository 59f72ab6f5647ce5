import type { PendingMoney } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { listPaymentViewsToPay } from '../../dao/payment-view-dao';
import { listMoneyToCome } from '../../dao/wallet-closing-dao';
import { isDebt } from './earlier-debts';
import { OPERATOR_NAME } from './payment-view';

const MAX_PAYMENTS_LISTED = 50;

/**
 * Lists the money that is still moving to or from a user. Debts are left out, since deletion
 * settles them.
 */
export async function listPendingMoney(db: Db, userId: string): Promise<PendingMoney[]> {
  const payments = await listPaymentViewsToPay(db, userId, MAX_PAYMENTS_LISTED);
  const outgoing = payments
    .filter((payment) => !isDebt(payment))
    .map(({ kind, payeeName, amountPaise }): PendingMoney =>
      kind === 'topup'
        ? { kind: 'top_up', name: '', amountPaise }
        : { kind: 'to_pay', name: payeeName ?? OPERATOR_NAME, amountPaise },
    );
  return [...(await listMoneyToCome(db, userId)), ...outgoing];
}
