import { formatRupees, sumPaise, type Rules } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { listPendingPaymentsBy, type PaymentRow } from '../../dao/payment-dao';
import { Refusal } from '../../refusal/refusal';
import { stateOf } from './payment-record';

/** Lists all that a user owes, including what a trip or a card is collecting. */
export async function listDues(db: Db, userId: string): Promise<PaymentRow[]> {
  return (await listPendingPaymentsBy(db, userId)).filter(({ isDue }) => isDue);
}

/** Lists the dues that nothing is collecting and nobody has to answer for, oldest first. */
export async function listOpenDues(db: Db, userId: string): Promise<PaymentRow[]> {
  return (await listPendingPaymentsBy(db, userId)).filter((payment) => stateOf(payment) === 'due');
}

/** Returns what a taxi trip that ended now would collect on top of its fare. */
export async function sumOpenDues(db: Db, userId: string): Promise<number> {
  return sumPaise(await listOpenDues(db, userId));
}

/** Refuses a user who owes too much to go online or to offer a ride. */
export async function requireDuesWithinLimit(ctx: Context, db: Db, userId: string): Promise<void> {
  requireWithinLimit(ctx.rules, await listPendingPaymentsBy(db, userId));
}

/**
 * Refuses a booking by a user who owes too much. Open objections are limited too, since each one
 * keeps a claim from becoming a due.
 */
export async function requireFreeToBook(ctx: Context, db: Db, userId: string): Promise<void> {
  const pending = await listPendingPaymentsBy(db, userId);
  requireWithinLimit(ctx.rules, pending);

  const count = pending.filter((payment) => stateOf(payment) === 'disputed').length;
  if (count > ctx.rules.claims.maxOpenObjections)
    throw new Refusal('too_many_objections', { count });
}

function requireWithinLimit(rules: Rules, pending: PaymentRow[]): void {
  const duesPaise = sumPaise(pending.filter(({ isDue }) => isDue));
  if (duesPaise > rules.wallet.maxDuesPaise) {
    throw new Refusal('dues_over_limit', { dues: formatRupees(duesPaise) });
  }
}
