import type { Page, ParsedInputOf, Report } from '@humraah/contract';
import type { Context } from '../../context';
import { getReport, insertReport, listOwnReports, type ReportRow } from '../../dao/report-dao';
import { createOnce, type IdempotencyKey } from '../shared/create-once';
import { onePage } from '../shared/paging';
import { getOwnTrip } from './own-trip';

export async function reportProblem(
  ctx: Context,
  reporterId: string,
  problem: ParsedInputOf<'reportProblem'>,
  key?: IdempotencyKey,
): Promise<Report> {
  const id = await createOnce(ctx, key, async (tx) => {
    const { kind: tripKind } = await getOwnTrip(tx, reporterId, problem.tripRef);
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
  await getOwnTrip(ctx.db, userId, tripRef);
  return onePage((await listOwnReports(ctx.db, userId, tripRef)).map(toReport));
}

export function toReport(row: ReportRow): Report {
  const { id, tripRef, reporterId, topic, text, answer } = row;
  const status = row.answeredAt ? 'answered' : 'open';
  return {
    id,
    tripRef,
    reporterId,
    topic,
    text,
    answer,
    status,
    createdAt: row.createdAt.toISOString(),
  };
}
