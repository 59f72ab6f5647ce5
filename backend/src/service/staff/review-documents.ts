import { isUndated, type DocumentCase, type Page, type ParsedInputOf } from '@humraah/contract';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { z } from 'zod';
import type { Context } from '../../context';
import { violates, type Db } from '../../dao/db';
import { lockTripsOf } from '../../dao/lock-order';
import { getUser, listUsers } from '../../dao/user-dao';
import { listPlateHolders, listVehiclesById } from '../../dao/vehicle-dao';
import {
  findDocument,
  listPendingDocumentsAfter,
  lockDocument,
  saveDecision,
  type DocumentRow,
} from '../../dao/verification-dao';
import { Refusal } from '../../refusal/refusal';
import { stopDrivingAndHosting } from '../account/stop-driving';
import { decideWomanRecord, reopenWomanRecord } from '../account/woman-record';
import { notify } from '../notifications/notify';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { toPublicUser } from '../user/user-view';
import { toVerification } from '../verification/documents';
import { deleteOtherCopies, expiryTimeOf, listReminderTimes } from '../verification/renewals';
import { refreshVerification } from '../verification/status';
import { logAction } from './log-action';
import { lockTripsOfSeller, releasePlate } from './release-plate';

export async function listPendingDocuments(
  ctx: Context,
  staffId: string,
  { cursor, userId: ownerId, which }: ParsedInputOf<'listPendingDocuments'>,
): Promise<Page<DocumentCase>> {
  const afterSeq = readCursor(cursor, z.int()) ?? 0;
  const rows = await listPendingDocumentsAfter(ctx.db, staffId, afterSeq, ROWS_TO_FETCH, {
    which,
    ownerId,
  });
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  return { items: await toCases(ctx.db, items), nextCursor };
}

export async function getDocumentCase(ctx: Context, id: string): Promise<DocumentCase> {
  const document = await findDocument(ctx.db, id);
  const [found] = document ? await toCases(ctx.db, [document]) : [];
  if (!found) throw new Refusal('not_found');
  return found;
}

export async function approveDocument(
  ctx: Context,
  staffId: string,
  { id, movesPlate, expiresOn, isWoman = false }: ParsedInputOf<'approveDocument'>,
): Promise<void> {
  if (expiresOn && isUndated(await findDocument(ctx.db, id))) {
    return addExpiry(ctx, staffId, id, expiresOn);
  }
  try {
    await ctx.db.transaction(async (tx) => {
      if (movesPlate) await lockTripsOfSeller(tx, requirePending(await findDocument(tx, id)));
      const document = requirePending(await lockDocument(tx, id));
      const { userId, docType, vehicleId } = document;
      const expiry = checkExpiry(ctx, document, expiresOn);
      await logAction(ctx, tx, { staffId, action: 'approve_document', userId, subjectId: id });
      if (movesPlate && vehicleId) await releasePlate(ctx, tx, staffId, vehicleId);

      const before = (await getUser(tx, userId)).verificationStatus;
      await deleteOtherCopies(tx, document);
      await saveDecision(tx, id, {
        status: 'approved',
        reason: null,
        reviewedBy: staffId,
        ...expiry,
      });
      if (docType === 'id') await decideWomanRecord(tx, userId, isWoman);
      const after = await refreshVerification(tx, userId);

      const unlocksDriving = after === 'approved' && before !== 'approved';
      const kind = unlocksDriving ? 'verification_approved' : 'document_approved';
      await notify(ctx, tx, { userId, kind, values: { docType } });
    });
  } catch (error) {
    throw violates(error, 'one_owner_per_plate') ? new Refusal('plate_has_owner') : error;
  }
}

/** Dates a document that is already approved. If the day has passed, it expires at the next sweep. */
function addExpiry(ctx: Context, staffId: string, id: string, expiresOn: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const document = await lockDocument(tx, id);
    if (!document || !isUndated(document)) throw new Refusal('already_decided');
    const { userId } = document;
    await logAction(ctx, tx, {
      staffId,
      action: 'approve_document',
      userId,
      subjectId: id,
      note: expiresOn,
    });
    const expiryCheckAt = firstExpiryCheck(expiresOn, ctx.clock.now());
    await saveDecision(tx, id, { ...document, reviewedBy: staffId, expiresOn, expiryCheckAt });
  });
}

export function rejectDocument(
  ctx: Context,
  staffId: string,
  { id, reason }: { id: string; reason: string },
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockTripsOf(tx, requirePending(await findDocument(tx, id)).userId);
    const { userId, docType } = requirePending(await lockDocument(tx, id));
    await logAction(ctx, tx, {
      staffId,
      action: 'reject_document',
      userId,
      subjectId: id,
      note: reason,
    });

    await saveDecision(tx, id, {
      status: 'rejected',
      reason,
      reviewedBy: staffId,
      expiresOn: null,
      expiryCheckAt: null,
    });
    await refreshVerification(tx, userId);
    if (docType === 'id') {
      await stopDrivingAndHosting(ctx, tx, { userId, vehicleId: null });
      await reopenWomanRecord(ctx, tx, userId);
    }
    await notify(ctx, tx, { userId, kind: 'document_rejected', values: { docType, reason } });
  });
}

/** A renewal, or a document that is back for review, keeps its date unless a new one is given. */
function checkExpiry(
  ctx: Context,
  document: DocumentRow,
  givenDate?: string,
): Pick<DocumentRow, 'expiresOn' | 'expiryCheckAt'> {
  const expiresOn = givenDate ?? document.expiresOn;
  if (!expiresOn) return { expiresOn: null, expiryCheckAt: null };
  if (document.docType === 'id') throw new Refusal('invalid_input', { field: 'expiresOn' });
  const now = ctx.clock.now();
  if (expiryTimeOf(expiresOn) <= now) throw new Refusal('document_has_expired');
  return { expiresOn, expiryCheckAt: firstExpiryCheck(expiresOn, now) };
}

function firstExpiryCheck(expiresOn: string, now: Date): Date {
  return max([min(listReminderTimes(expiresOn)), now]);
}

function requirePending(document: DocumentRow | undefined): DocumentRow {
  if (!document) throw new Refusal('not_found');
  if (document.status !== 'pending') throw new Refusal('already_decided');
  return document;
}

async function toCases(db: Db, documents: DocumentRow[]): Promise<DocumentCase[]> {
  const userIds = documents.map(({ userId }) => userId);
  const vehicleIds = documents.flatMap(({ vehicleId }) => vehicleId ?? []);
  const [users, vehicles, plateHolders] = await Promise.all([
    listUsers(db, userIds),
    listVehiclesById(db, vehicleIds),
    listPlateHolders(db, vehicleIds),
  ]);

  return documents.flatMap((document) => {
    const user = users.find(({ id }) => id === document.userId);
    const vehicle = vehicles.find(({ id }) => id === document.vehicleId) ?? null;
    const holder = plateHolders.find((held) => held.claimingVehicleId === document.vehicleId);
    if (!user) return [];
    return {
      ...toVerification(document),
      user: toPublicUser(user),
      vehicle,
      plateHolderName: holder?.name ?? null,
      asksWomanRecord: document.docType === 'id' && user.womanRecord === 'pending',
    };
  });
}
