import type { AlertCase, Page, ParsedInputOf, SafetyAlert } from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { eraseKeptForClosedAlerts } from '../../dao/kept-for-alert-dao';
import { listOwnReports } from '../../dao/report-dao';
import { findLatestAnswer } from '../../dao/ride-check-dao';
import {
  findOthersAlert,
  listOpenAlertsBefore,
  lockOthersAlert,
  markAlertClosed,
  saveAlertTaker,
  type AlertRow,
} from '../../dao/safety-alert-dao';
import { findLatestSos } from '../../dao/sos-dao';
import { findClosingNote } from '../../dao/staff-action-dao';
import { lockUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { withPlaceName } from '../places/reverse-place';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { emitAlertChanged } from '../safety/reach-staff';
import { findAlertsCar } from '../safety/safety-trip';
import { logAction } from './log-action';
import { requireOthersTrip, toStaffTrip } from './staff-trip';

const BEFORE_ALL: [boolean, number] = [true, Number.MAX_SAFE_INTEGER];

export async function listOpenAlerts(
  ctx: Context,
  staffId: string,
  cursor?: string,
): Promise<Page<SafetyAlert>> {
  const before = readCursor(cursor, z.tuple([z.boolean(), z.int()])) ?? BEFORE_ALL;
  const rows = await listOpenAlertsBefore(ctx.db, staffId, before, ROWS_TO_FETCH);
  const page = toPage(rows, ({ takenBy, seq }) => [takenBy === null, seq]);
  return { ...page, items: page.items.map(toSafetyAlert) };
}

export async function getAlertCase(ctx: Context, staffId: string, id: string): Promise<AlertCase> {
  const alert = requireAlert(await findOthersAlert(ctx.db, staffId, id));
  const { userId, tripRef } = alert;
  const facts = await requireOthersTrip(ctx.db, staffId, tripRef);
  const car = await findAlertsCar(ctx.db, alert);
  const [trip, sos, checkAnswer, reports, closingNote] = await Promise.all([
    toStaffTrip(ctx, { ...facts, ...car }),
    findSosOf(ctx.db, alert),
    findCheckAnswer(ctx.db, alert),
    listOwnReports(ctx.db, userId, tripRef),
    findClosingNote(ctx.db, alert),
  ]);
  const reportTexts = reports.flatMap(({ topic, text }) => (topic === 'safety' && text) || []);
  return { ...toSafetyAlert(alert), trip, sos, checkAnswer, reportTexts, closingNote };
}

/** Taking an alert from a colleague needs their id, so that nobody does it by a late tap. */
export function takeAlert(
  ctx: Context,
  staffId: string,
  { id, takeOverFrom }: ParsedInputOf<'takeAlert'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const alert = await lockOpenAlert(tx, staffId, id);
    const { takenBy, userId, tripRef } = alert;
    if (takenBy === staffId) return;
    if (takenBy && takenBy !== takeOverFrom) throw new Refusal('alert_taken');

    await saveAlertTaker(tx, id, staffId);
    await logAction(ctx, tx, { staffId, action: 'take_alert', userId, subjectId: id, tripRef });
    await emitAlertChanged(ctx, tx, alert);
  });
}

/** Closing an alert does not stop the link of an SOS. Only its sender, or time, does that. */
export function closeAlert(
  ctx: Context,
  staffId: string,
  { id, note }: ParsedInputOf<'closeAlert'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { userId, tripRef } = requireAlert(await findOthersAlert(tx, staffId, id));
    const { deletedAt } = await lockUser(tx, userId);
    const alert = await lockOpenAlert(tx, staffId, id);
    if (alert.takenBy !== staffId)
      throw new Refusal(alert.takenBy ? 'alert_taken' : 'alert_not_taken');

    await markAlertClosed(tx, id, ctx.clock.now());
    await eraseKeptForClosedAlerts(tx, ctx.clock.now());
    const entry = { staffId, userId, subjectId: id, tripRef };
    // A note may name the person, so none is kept about a deleted account.
    await logAction(ctx, tx, { ...entry, action: 'close_alert', note: deletedAt ? null : note });
    await emitAlertChanged(ctx, tx, alert);
  });
}

/** An alert on a trip of their own does not exist for a member of staff. */
function requireAlert(alert: AlertRow | undefined): AlertRow {
  if (!alert) throw new Refusal('not_found');
  return alert;
}

async function lockOpenAlert(tx: Tx, staffId: string, id: string): Promise<AlertRow> {
  const alert = requireAlert(await lockOthersAlert(tx, staffId, id));
  if (alert.closedAt) throw new Refusal('already_decided');
  return alert;
}

async function findSosOf(db: Db, { userId, tripRef }: AlertRow): Promise<AlertCase['sos']> {
  const sos = await findLatestSos(db, userId, tripRef);
  if (!sos) return null;
  return {
    position: sos.position && (await withPlaceName(db, sos.position)),
    textedCount: sos.textedPhones.length,
    safeAt: sos.safeAt?.toISOString() ?? null,
  };
}

/** An answer has no time, so it is left out beside an SOS or a report, which may be newer. */
async function findCheckAnswer(
  db: Db,
  { causes, tripRef }: AlertRow,
): Promise<AlertCase['checkAnswer']> {
  if (causes.includes('sos') || causes.includes('safety_report')) return null;
  return (await findLatestAnswer(db, tripRef)) ?? 'none';
}

function toSafetyAlert(row: AlertRow): SafetyAlert {
  const { id, tripRef, role, plate, causes, takenBy, takerName } = row;
  return {
    id,
    tripRef,
    user: { id: row.userId, name: row.userName },
    role,
    plate,
    causes,
    raisedAt: row.raisedAt.toISOString(),
    takenBy: takenBy ? { id: takenBy, name: takerName ?? '' } : null,
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}
