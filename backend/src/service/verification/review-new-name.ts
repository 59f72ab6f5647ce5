import type { DocType } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { UserRow } from '../../dao/user-dao';
import { requeueDocuments } from '../../dao/verification-dao';
import { refreshVerification } from './status';

/**
 * The tick vouches for a name, so a new name sends the ID back to the verifiers. Until the user
 * may drive, the licence goes too, or the two could be approved under different names.
 */
export async function reviewNewName(ctx: Context, tx: Tx, user: UserRow): Promise<void> {
  const docTypes: DocType[] = user.verificationStatus === 'approved' ? ['id'] : ['id', 'licence'];
  await requeueDocuments(tx, user.id, docTypes, ctx.clock.now());
  await refreshVerification(tx, user.id);
}
