import {
  linkOf,
  wordNotificationIn,
  type AppNotification,
  type TripLink,
  type TripStatus,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { insertNotification, type NewNotification } from '../../dao/notification-dao';
import { listPushTargets } from '../../dao/session-dao';
import type { NewSms } from '../../dao/sms-dao';
import { toNotification } from './notification-view';
import { queueSms } from './sms-outbox';

export interface NotifyInput extends NewNotification {
  /** News that cannot wait is also sent as this text, unless the app acknowledges it in time. */
  sms?: Pick<NewSms, 'kind' | 'values' | 'topic'>;
}

/** Stores a notification with the change that caused it, and delivers it after the commit. */
export async function notify(ctx: Context, tx: Tx, input: NotifyInput): Promise<void> {
  const notification = toNotification(await insertNotification(tx, input, ctx.clock.now()));
  const sms = input.sms && { ...input.sms, userId: input.userId, notificationId: notification.id };
  const needsAcknowledging = sms && (await queueSms(ctx, tx, sms));
  tx.afterCommit(() => {
    ctx.events.emit(input.userId, 'notification', { ...notification, needsAcknowledging });
    // The push is not awaited, so that a slow push service cannot hold up the reply.
    push(ctx, input.userId, notification).catch((error: unknown) =>
      ctx.log.warn({ err: error }, 'push failed'),
    );
  });
}

/**
 * Emits a trip's status to these people after the commit, so that their phones load the trip again.
 */
export function emitTripStatus(
  ctx: Context,
  tx: Tx,
  userIds: (string | null)[],
  { id, kind, status }: TripLink & { status: TripStatus },
): void {
  tx.afterCommit(() => {
    for (const userId of userIds) {
      if (userId) ctx.events.emit(userId, 'trip:status', { tripId: id, kind, status });
    }
  });
}

async function push(ctx: Context, userId: string, notification: AppNotification): Promise<void> {
  const sender = ctx.push;
  if (!sender) return;
  const now = ctx.clock.now();
  const url = linkOf(notification);
  const targets = await listPushTargets(ctx.db, userId, now);
  await Promise.all(
    targets.map(({ token, language }) =>
      sender.send(token, {
        ...notification,
        ...wordNotificationIn(language, notification, now),
        url,
      }),
    ),
  );
}
