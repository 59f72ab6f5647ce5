import { z } from 'zod';
import { byIdSchema, emptySchema, pageOf, pageQuerySchema, text } from '../schemas/common';
import { notificationSchema } from '../schemas/notifications';
import type { Endpoints } from './endpoint';

export const notificationEndpoints = {
  listNotifications: {
    summary: 'The inbox, newest first',
    method: 'get',
    path: '/notifications',
    input: pageQuerySchema,
    reply: pageOf(notificationSchema),
  },
  countUnread: {
    summary: 'How many notifications are unread',
    method: 'get',
    path: '/notifications/unread',
    input: emptySchema,
    reply: z.object({ count: z.int() }),
  },
  markNotificationsRead: {
    summary: 'Mark one notification as read, or all without an `id`',
    method: 'post',
    path: '/notifications/read',
    input: byIdSchema.partial(),
    reply: emptySchema,
  },
  registerPush: {
    summary: 'Where to push for this session',
    method: 'put',
    path: '/me/push-token',
    input: z.object({ token: text(500).min(1) }),
    reply: emptySchema,
  },
} satisfies Endpoints;
