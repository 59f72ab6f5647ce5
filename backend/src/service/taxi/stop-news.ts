import type { AppNotification, NotificationKind } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import { listNotificationsBefore } from '../../dao/notification-dao';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { toNotification } from '../notifications/notification-view';

const STOP_NEWS: NotificationKind[] = ['stops_changed', 'stops_requested'];
/** A chat message or a payment may have come after the news. */
const LATEST_COUNT = 5;

/**
 * Finds a driver's fresh notification about their trip's stops. A trip whose route has never been
 * touched costs no query.
 */
export async function findStopNews(
  ctx: Context,
  { kind, tripId, driverId, routeVersion }: TrackedTrip,
): Promise<AppNotification | undefined> {
  if (kind !== 'taxi' || routeVersion === 1) return undefined;
  const since = subSeconds(ctx.clock.now(), ctx.rules.taxi.driverAgreesWithinS);
  const latest = await listNotificationsBefore(
    ctx.db,
    driverId,
    Number.MAX_SAFE_INTEGER,
    LATEST_COUNT,
  );
  const news = latest.find((row) => STOP_NEWS.includes(row.kind) && row.trip?.id === tripId);
  return news && !news.readAt && news.createdAt > since ? toNotification(news) : undefined;
}
