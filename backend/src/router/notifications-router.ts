import type { Context } from '../context';
import {
  countUnread,
  listNotifications,
  markNotificationsRead,
  registerPush,
} from '../service/notifications/inbox';
import type { Serve } from './serve';

export function serveNotifications(ctx: Context, serve: Serve): void {
  serve('listNotifications', ({ userId, input }) => listNotifications(ctx, userId, input.cursor));
  serve('countUnread', ({ userId }) => countUnread(ctx, userId));
  serve('markNotificationsRead', ({ userId, input }) =>
    markNotificationsRead(ctx, userId, input.id),
  );
  serve('registerPush', ({ sessionId, input }) => registerPush(ctx, sessionId, input.token));
}
