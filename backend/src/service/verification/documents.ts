import type { Page, ParsedInputOf, Verification } from '@humraah/contract';
import type { Context } from '../../context';
import { deletePhoto, insertPhoto } from '../../dao/photo-dao';
import { findOwnVehicle } from '../../dao/vehicle-dao';
import { insertDocument, listDocumentsOf, type DocumentRow } from '../../dao/verification-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { encodePhoto } from '../user/encode-photo';
import { lockExistingUser } from '../user/standing';
import { listCopies } from './renewals';
import { refreshVerification } from './status';

export async function listDocuments(ctx: Context, userId: string): Promise<Page<Verification>> {
  return onePage((await listDocumentsOf(ctx.db, userId)).map(toVerification));
}

export async function sendDocument(
  ctx: Context,
  userId: string,
  input: ParsedInputOf<'sendDocument'>,
  upload: Buffer,
): Promise<Verification> {
  const { docType, vehicleId = null } = input;
  if ((docType === 'vehicle_rc') !== (vehicleId !== null)) {
    throw new Refusal('invalid_input', { field: 'vehicleId' });
  }
  const jpeg = await encodePhoto(upload, 'document');

  return ctx.db.transaction(async (tx) => {
    await lockExistingUser(tx, userId);
    if (vehicleId && !(await findOwnVehicle(tx, userId, vehicleId))) throw new Refusal('not_found');

    const copies = await listCopies(tx, { userId, docType, vehicleId });
    for (const earlier of copies) {
      if (earlier.status === 'pending') throw new Refusal('document_in_review');
      if (earlier.status === 'rejected') await deletePhoto(tx, earlier.photoId);
      else if (!earlier.expiresOn) throw new Refusal('document_already_approved');
    }

    const photoId = await insertPhoto(tx, { ownerId: userId, kind: 'document', jpeg });
    // The date stays until a verifier gives a new one, or sending the old paper again would erase it.
    const expiresOn = copies.find((earlier) => earlier.expiresOn)?.expiresOn;
    const document = { userId, docType, vehicleId, photoId, expiresOn };
    const sent = await insertDocument(tx, document, ctx.clock.now());
    await refreshVerification(tx, userId);
    return toVerification(sent);
  });
}

export function toVerification(row: DocumentRow): Verification {
  return {
    id: row.id,
    userId: row.userId,
    docType: row.docType,
    vehicleId: row.vehicleId,
    imageUrl: `/photos/${row.photoId}`,
    status: row.status,
    reason: row.reason,
    reviewedBy: row.reviewedBy,
    expiresOn: row.expiresOn,
    createdAt: row.createdAt.toISOString(),
  };
}
