import {
  tripSteps,
  type OpenReport,
  type Page,
  type ReportCase,
  type ReportedPayment,
  type ReportedUser,
} from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { listBookingsOfRides } from '../../dao/booking-dao';
import type { Db } from '../../dao/db';
import {
  findReportCase,
  getTripHistory,
  listOpenReportsAfter,
  type ReportCaseRow,
} from '../../dao/desk-dao';
import { listPaymentMarks } from '../../dao/payment-mark-dao';
import { listTripCharges, type PaymentViewRow } from '../../dao/payment-view-dao';
import { getUser, type UserRow } from '../../dao/user-dao';
import { findVehicle } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';
import { stateOf } from '../money/payment-record';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { toReport } from '../trips/reports';
import { toPublicUser } from '../user/user-view';

export async function listOpenReports(
  ctx: Context,
  staffId: string,
  cursor?: string,
): Promise<Page<OpenReport>> {
  const after = readCursor(cursor, z.tuple([z.boolean(), z.int()])) ?? [false, 0];
  const rows = await listOpenReportsAfter(ctx.db, staffId, after, ROWS_TO_FETCH);
  const { items, nextCursor } = toPage(rows, ({ topic, seq }) => [topic !== 'safety', seq]);
  return { items: items.map(toOpenReport), nextCursor };
}

export async function getReportCase(
  ctx: Context,
  staffId: string,
  id: string,
): Promise<ReportCase> {
  const report = await requireReportCase(ctx.db, staffId, id);
  const [traveller, driver, vehicle, history, payments] = await Promise.all([
    findReportedUser(ctx.db, report.travellerId),
    findReportedUser(ctx.db, report.driverId),
    findVehicle(ctx.db, report.vehicleId),
    getTripHistory(ctx.db, report.tripRef, report.rideId),
    listReportedPayments(ctx.db, report),
  ]);
  const trip = {
    kind: report.tripKind,
    id: report.tripRef,
    status: report.tripStatus,
    startsAt: report.startsAt.toISOString(),
    stops: report.stops,
    polyline: history.polyline,
    drivenPolyline: history.drivenPolyline,
    times: tripSteps.flatMap((step) => {
      const at = history[step]?.toISOString();
      return at ? [{ step, at }] : [];
    }),
    endedBy: history.endedBy,
    seatVerdict: history.seatVerdict,
    fare: report.fare,
    closesBy: report.closesBy,
    traveller,
    driver,
    vehicle,
  };
  return { ...toOpenReport(report), trip, payments: await withMarks(ctx.db, payments) };
}

/** A report about a trip of their own is hidden from a member of staff, as from anyone reported. */
export async function requireReportCase(
  db: Db,
  staffId: string,
  id: string,
): Promise<ReportCaseRow> {
  const report = await findReportCase(db, staffId, id);
  if (!report) throw new Refusal('not_found');
  return report;
}

/** A host's report about a whole ride covers every seat on it. */
export async function listReportedPayments(
  db: Db,
  { tripKind, tripRef }: ReportCaseRow,
): Promise<PaymentViewRow[]> {
  if (tripKind !== 'ride') return listTripCharges(db, [tripRef]);
  const bookingIds = (await listBookingsOfRides(db, [tripRef])).map(({ id }) => id);
  return listTripCharges(db, bookingIds);
}

async function withMarks(db: Db, payments: PaymentViewRow[]): Promise<ReportedPayment[]> {
  const paymentIds = payments.map(({ id }) => id);
  const marks = await listPaymentMarks(db, paymentIds);
  return payments.map((payment) => ({
    id: payment.id,
    kind: payment.kind,
    payerName: payment.payerName,
    amountPaise: payment.amountPaise,
    method: payment.method,
    status: payment.status,
    claimCause: payment.claimCause,
    remedy: payment.remedy,
    state: stateOf(payment),
    marks: marks
      .filter(({ paymentId }) => paymentId === payment.id)
      .map(({ name, mark, at }) => ({ name, mark, at: at?.toISOString() ?? null })),
  }));
}

function toOpenReport(row: ReportCaseRow): OpenReport {
  return { ...toReport(row), reporterName: row.reporterName };
}

async function findReportedUser(db: Db, id: string | null): Promise<ReportedUser | null> {
  return id === null ? null : toReportedUser(await getUser(db, id));
}

export function toReportedUser(user: UserRow): ReportedUser {
  return { ...toPublicUser(user), accountState: accountStateOf(user) };
}

function accountStateOf({ deletedAt, suspendedReason }: UserRow): ReportedUser['accountState'] {
  if (deletedAt) return 'deleted';
  return suspendedReason ? 'suspended' : 'active';
}
