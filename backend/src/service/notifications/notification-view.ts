import type { AppNotification } from '@humraah/contract';
import type { NotificationRow } from '../../dao/notification-dao';

export function toNotification(row: NotificationRow): AppNotification {
  return {
    id: row.id,
    kind: row.kind,
    values: { ...row.details, name: row.aboutName ?? undefined },
    trip: row.trip,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}
