import type { Page, ParsedInputOf, Report, TripKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { getReport, insertReport, listOwnReports, type ReportRow } from '../../dao/report-dao';
import { hasGivenUpTrip } from '../../dao/trip-sides-dao';
import { wasRaisedByUser } from '../cases/open-case';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { onePage } from '../requests/paging';
import { alertIfTripIsRecent } from '../safety/raise-alert';
import { getOwnTrip } from './own-trip';

export async function reportProblem(
  ctx: Context,
  reporterId: string,
  problem: ParsedInputOf<'reportProblem'>,
  key?: IdempotencyKey,
): Promise<Report> {
  const id = await createOnce(ctx, key, async (tx) => {
    const tripKind = await requireReportable(tx, reporterId, problem.tripRef);
    if (problem.topic === 'safety') await alertIfTripIsRecent(ctx, tx, reporterId, problem.tripRef);
    const createdAt = ctx.clock.now();
    return (await insertReport(tx, { ...problem, tripKind, reporterId, createdAt })).id;
  });
  return toReport(await getReport(ctx.db, id));
}

/** The other side never learns of a report. */
export async function listReports(
  ctx: Context,
  userId: string,
  tripRef: string,
): Promise<Page<Report>> {
  await requireReportable(ctx.db, userId, tripRef);
  const reports = await listOwnReports(ctx.db, userId, tripRef);
  return onePage(reports.filter(wasRaisedByUser).map(toReport));
}

/** A driver may have cancelled because of the very problem that they want to report. */
async function requireReportable(db: Db, userId: string, tripRef: string): Promise<TripKind> {
  if (await hasGivenUpTrip(db, userId, tripRef)) return 'taxi';
  return (await getOwnTrip(db, userId, tripRef)).kind;
}

export function toReport(row: ReportRow): Report {
  const { id, tripRef, reporterId, topic, text, cause, figures, answer } = row;
  const status = row.answeredAt ? 'answered' : 'open';
  return {
    id,
    tripRef,
    reporterId,
    topic,
    text,
    cause,
    figures,
    answer,
    status,
    createdAt: row.createdAt.toISOString(),
  };
}
