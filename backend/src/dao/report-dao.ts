import type { Report, TripKind } from '@humraah/contract';
import type { Db } from './db';

interface NewReport extends Pick<Report, 'tripRef' | 'reporterId' | 'topic' | 'text'> {
  tripKind: TripKind;
  createdAt: Date;
}

interface NewCase extends NewReport, Pick<Report, 'cause' | 'figures'> {
  paymentId: string | null;
}

export interface ReportRow extends NewCase {
  id: string;
  seq: number;
  answer: string | null;
  answeredAt: Date | null;
}

export function insertReport(db: Db, report: NewReport): Promise<ReportRow> {
  const { tripKind, tripRef, reporterId, topic, text, createdAt } = report;
  return db.one(
    `INSERT INTO reports (trip_kind, trip_ref, reporter_id, topic, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
    [tripKind, tripRef, reporterId, topic, text, createdAt],
  );
}

export async function upsertCase(db: Db, row: NewCase): Promise<string> {
  const { tripKind, tripRef, reporterId, topic, text, createdAt, cause, figures, paymentId } = row;
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO reports
       (trip_kind, trip_ref, reporter_id, topic, text, created_at, cause, figures, payment_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (cause, coalesce(payment_id, trip_ref)) WHERE answered_at IS NULL
     DO UPDATE SET figures = excluded.figures RETURNING id`,
    [tripKind, tripRef, reporterId, topic, text, createdAt, cause, figures, paymentId],
  );
  return id;
}

export function getReport(db: Db, id: string): Promise<ReportRow> {
  return db.one('SELECT * FROM reports WHERE id = $1', [id]);
}

/** Lists the reports newest first. */
export function listOwnReports(db: Db, reporterId: string, tripRef: string): Promise<ReportRow[]> {
  return db.rows(
    'SELECT * FROM reports WHERE reporter_id = $1 AND trip_ref = $2 ORDER BY seq DESC',
    [reporterId, tripRef],
  );
}
