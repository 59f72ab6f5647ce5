import type { Context } from '../context';
import { closeAlert, getAlertCase, listOpenAlerts, takeAlert } from '../service/staff/alerts';
import { getTodayCounts } from '../service/staff/counts';
import { viewPhone, viewTripChat } from '../service/staff/looks';
import { openTripCase } from '../service/staff/open-trip-case';
import { searchDesk } from '../service/staff/search-desk';
import { listStaffLog } from '../service/staff/staff-log';
import { getStaffTrip } from '../service/staff/staff-trip';
import type { Serve } from './serve';

export function serveStaffSafety(ctx: Context, serve: Serve): void {
  serve('listOpenAlerts', ({ userId, input }) => listOpenAlerts(ctx, userId, input.cursor));
  serve('getAlertCase', ({ userId, input }) => getAlertCase(ctx, userId, input.id));
  serve('takeAlert', ({ userId, input }) => takeAlert(ctx, userId, input));
  serve('closeAlert', ({ userId, input }) => closeAlert(ctx, userId, input));

  serve('getTodayCounts', () => getTodayCounts(ctx));
  serve('searchDesk', ({ userId, input }) => searchDesk(ctx, userId, input.query));
  serve('getStaffTrip', ({ userId, input }) => getStaffTrip(ctx, userId, input.tripRef));
  serve('openTripCase', ({ userId, input }) => openTripCase(ctx, userId, input));

  serve('viewTripChat', ({ userId, input }) => viewTripChat(ctx, userId, input.tripRef));
  serve('viewPhone', ({ userId, input }) => viewPhone(ctx, userId, input));
  serve('listStaffLog', ({ userId, input }) => listStaffLog(ctx, userId, input));
}
