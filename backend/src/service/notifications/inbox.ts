import type { AppNotification, Page } from '@humraah/contract';
import type { Context } from '../../context';
import {
  countUnreadNotifications,
  listNotificationsBefore,
  markRead,
} from '../../dao/notification-dao';
import { movePushToken } from '../../dao/session-dao';
import { closeNotificationSms } from '../../dao/sms-dao';
import { Refusal } from '../../refusal/refusal';
import { readSeqCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { toNotification } from './notification-view';

export async function listNotifications(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<AppNotification>> {
  const rows = await listNotificationsBefore(ctx.db, userId, readSeqCursor(cursor), ROWS_TO_FETCH);
  const page = toPage(rows, (row) => row.seq);
  return { ...page, items: page.items.map(toNotification) };
}

export function countUnread(ctx: Context, userId: string): Promise<{ count: number }> {
  return countUnreadNotifications(ctx.db, userId);
}

export async function markNotificationsRead(
  ctx: Context,
  userId: string,
  id?: string,
): Promise<void> {
  await markRead(ctx.db, userId, id, ctx.clock.now());
  await closeNotificationSms(ctx.db, userId, id);
}

/** The app has shown the notification, so its text is not needed. It stays unread. */
export async function acknowledgeNotification(
  ctx: Context,
  userId: string,
  id: string,
): Promise<void> {
  if ((await closeNotificationSms(ctx.db, userId, id)) === 0) throw new Refusal('not_found');
}

export function registerPush(ctx: Context, sessionId: string, token: string): Promise<void> {
  return ctx.db.transaction((tx) => movePushToken(tx, sessionId, token));
}
