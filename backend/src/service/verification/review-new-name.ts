import type { DocType } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { UserRow } from '../../dao/user-dao';
import { requeueDocuments } from '../../dao/verification-dao';
import { refreshVerification } from './status';
import { keepOneCopy } from './renewals';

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
