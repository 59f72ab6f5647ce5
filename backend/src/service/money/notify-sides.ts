import type { NotificationKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { NewNotification } from '../../dao/notification-dao';
import type { PaymentRow } from '../../dao/payment-dao';
import { notify } from '../notifications/notify';
import { tripOf } from './payment-record';

/** The notification carries the payment's amount, its trip and the payee's name. */
export function notifyPayer(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  kind: NotificationKind,
  values?: NewNotification['values'],
): Promise<void> {
  return notify(ctx, tx, {
    userId: payment.payerId,
    aboutUserId: payment.payeeId,
    kind,
    values: { amountPaise: payment.amountPaise, ...values },
    trip: tripOf(payment),
  });
}

/** The notification carries the payer's name. None is sent when the payee is the operator. */
export async function notifyPayee(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  kind: NotificationKind,
  values?: NewNotification['values'],
): Promise<void> {
  if (!payment.payeeId) return;
  await notify(ctx, tx, {
    userId: payment.payeeId,
    aboutUserId: payment.payerId,
    kind,
    values: { amountPaise: payment.amountPaise, ...values },
    trip: tripOf(payment),
  });
}
