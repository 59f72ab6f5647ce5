import { isOnOffer, type DocumentCase, type Page, type ParsedInputOf } from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { violates, type Db, type Tx } from '../../dao/db';
import { lockTripsOf } from '../../dao/lock-order';
import { lockUnendedRides } from '../../dao/ride-dao';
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
import { cancelLockedRide } from '../carpool/cancel-ride';
import { notify } from '../notifications/notify';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { takeDriverOffline } from '../taxi/presence';
import { toPublicUser } from '../user/user-view';
import { toVerification } from '../verification/documents';
import { refreshVerification } from '../verification/status';
import { logAction } from './log-action';
import { lockTripsOfSeller, releasePlate } from './release-plate';

export async function listPendingDocuments(
  ctx: Context,
  staffId: string,
  { cursor, userId }: ParsedInputOf<'listPendingDocuments'>,
): Promise<Page<DocumentCase>> {
  const afterSeq = readCursor(cursor, z.int()) ?? 0;
  const rows = await listPendingDocumentsAfter(ctx.db, staffId, afterSeq, ROWS_TO_FETCH, userId);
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
  { id, movesPlate }: ParsedInputOf<'approveDocument'>,
): Promise<void> {
  try {
    await ctx.db.transaction(async (tx) => {
      if (movesPlate) await lockTripsOfSeller(tx, requirePending(await findDocument(tx, id)));
      const { userId, docType, vehicleId } = requirePending(await lockDocument(tx, id));
      await logAction(ctx, tx, { staffId, action: 'approve_document', userId, subjectId: id });
      if (movesPlate && vehicleId) await releasePlate(ctx, tx, staffId, vehicleId);

      const before = (await getUser(tx, userId)).verificationStatus;
      await saveDecision(tx, id, { status: 'approved', reason: null, reviewedBy: staffId });
      const after = await refreshVerification(tx, userId);

      const unlocksDriving = after === 'approved' && before !== 'approved';
      const kind = unlocksDriving ? 'verification_approved' : 'document_approved';
      await notify(ctx, tx, { userId, kind, values: { docType } });
    });
  } catch (error) {
    throw violates(error, 'one_owner_per_plate') ? new Refusal('plate_has_owner') : error;
  }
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

    await saveDecision(tx, id, { status: 'rejected', reason, reviewedBy: staffId });
    await refreshVerification(tx, userId);
    if (docType === 'id') await stopDrivingAndHosting(ctx, tx, userId);
    await notify(ctx, tx, { userId, kind: 'document_rejected', values: { docType, reason } });
  });
}

/** A trip that is under way is left to finish, so that nobody is stranded. */
async function stopDrivingAndHosting(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await takeDriverOffline(ctx, tx, userId);
  for (const ride of await lockUnendedRides(tx, userId)) {
    if (isOnOffer(ride)) await cancelLockedRide(ctx, tx, ride, { by: 'staff', reason: '' });
  }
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
    };
  });
}
