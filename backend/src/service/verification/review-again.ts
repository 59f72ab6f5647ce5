import type { DocType } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { UserRow } from '../../dao/user-dao';
import { listDocumentsOf, requeueDocuments } from '../../dao/verification-dao';
import { keepOneCopy } from './renewals';
import { refreshVerification } from './status';

/**
 * The verified badge vouches for a name, so a new name sends the ID back for review. Until the user
 * may drive, the licence goes back too, or the two could be approved under different names.
 */
export async function reviewNewName(ctx: Context, tx: Tx, user: UserRow): Promise<void> {
  const docTypes: DocType[] = user.verificationStatus === 'approved' ? ['id'] : ['id', 'licence'];
  for (const docType of docTypes)
    await keepOneCopy(tx, { userId: user.id, docType, vehicleId: null });
  await requeueDocuments(tx, user.id, docTypes, ctx.clock.now());
  await refreshVerification(tx, user.id);
}

/**
 * People check a driver's or host's face before they get in, so a new portrait sends the ID back
 * for review. Until a licence is approved, its verifier has yet to see the portrait anyway.
 */
export async function reviewNewPortrait(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const hasLicence = (await listDocumentsOf(tx, userId)).some(
    ({ docType, status }) => docType === 'licence' && status === 'approved',
  );
  if (!hasLicence) return;
  await requeueDocuments(tx, userId, ['id'], ctx.clock.now());
  await refreshVerification(tx, userId);
}
