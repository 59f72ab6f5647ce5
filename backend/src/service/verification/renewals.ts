// An approved licence or RC stays in force while its renewal is reviewed. That is the only time
// that a user has two copies of one document.
import { addIstDays, EXPIRY_REMINDER_DAYS, istMoment } from '@humraah/contract';

import type { Db, Tx } from '../../dao/db';
import { deletePhoto } from '../../dao/photo-dao';
import { listDocumentsOf, type DocumentRow } from '../../dao/verification-dao';

const REMINDER_HOUR = 9;

type Slot = Pick<DocumentRow, 'userId' | 'docType' | 'vehicleId'>;

/** Returns the midnight that ends a document's last valid day. */
export function expiryTimeOf(expiresOn: string): Date {
  return addIstDays(istMoment(expiresOn), 1);
}

/** Lists the times of a document's reminders, earliest first. */
export function listReminderTimes(expiresOn: string): Date[] {
  return EXPIRY_REMINDER_DAYS.map((days) => addIstDays(istMoment(expiresOn, REMINDER_HOUR), -days));
}

/** Lists the copies of one document, oldest first. */
export async function listCopies(
  db: Db,
  { userId, docType, vehicleId }: Slot,
): Promise<DocumentRow[]> {
  const documents = await listDocumentsOf(db, userId);
  return documents.filter((copy) => copy.docType === docType && copy.vehicleId === vehicleId);
}

/** Deleting a photo deletes its document too. */
export async function deleteOtherCopies(tx: Tx, kept: DocumentRow): Promise<void> {
  for (const copy of await listCopies(tx, kept)) {
    if (copy.id !== kept.id) await deletePhoto(tx, copy.photoId);
  }
}

/** Leaves only the renewal, or only the approved copy if the renewal was rejected. */
export async function keepOneCopy(tx: Tx, slot: Slot): Promise<void> {
  const usable = (await listCopies(tx, slot)).filter(({ status }) => status !== 'rejected');
  const newest = usable.at(-1);
  if (newest) await deleteOtherCopies(tx, newest);
}
