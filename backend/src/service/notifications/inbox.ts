import type { AppNotification, Page } from '@humraah/contract';
import type { Context } from '../../context';
import {
  countUnreadNotifications,
  listNotificationsBefore,
  markRead,
} from '../../dao/notification-dao';
import { movePushToken } from '../../dao/session-dao';
import { deleteNotificationSms } from '../../dao/sms-dao';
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
  await deleteNotificationSms(ctx.db, userId, id);
}

export function registerPush(ctx: Context, sessionId: string, token: string): Promise<void> {
  return ctx.db.transaction((tx) => movePushToken(tx, sessionId, token));
}
