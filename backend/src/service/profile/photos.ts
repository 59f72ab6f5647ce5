import type { Context } from '../../context';
import { findPhoto, type PhotoRow } from '../../dao/photo-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { isStaff } from '../user/standing';

/** Anyone who is signed in may see a portrait. Only its owner and verifiers may see a document. */
export async function getPhoto(ctx: Context, viewerId: string, id: string): Promise<PhotoRow> {
  const photo = await findPhoto(ctx.db, id);
  if (!photo) throw new Refusal('not_found');

  const isOthersDocument = photo.kind === 'document' && photo.ownerId !== viewerId;
  if (isOthersDocument && !isStaff(await getUser(ctx.db, viewerId))) throw new Refusal('not_found');
  return photo;
}
