import type { User } from '@humraah/contract';
import type { Context } from '../../context';
import {
  deletePhoto,
  findPhoto,
  insertPhoto,
  setPortrait,
  type PhotoRow,
} from '../../dao/photo-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { encodePhoto } from '../user/encode-photo';
import { isStaff, lockExistingUser } from '../user/standing';
import { toUser } from '../user/user-view';
import { reviewNewPortrait } from '../verification/review-again';

/** Anyone who is signed in may see a portrait. Only its owner and verifiers may see a document. */
export async function getPhoto(ctx: Context, viewerId: string, id: string): Promise<PhotoRow> {
  const photo = await findPhoto(ctx.db, id);
  if (!photo) throw new Refusal('not_found');

  const isOthersDocument = photo.kind === 'document' && photo.ownerId !== viewerId;
  if (isOthersDocument && !isStaff(await getUser(ctx.db, viewerId))) throw new Refusal('not_found');
  return photo;
}

export function removePhoto(ctx: Context, userId: string): Promise<User> {
  return setPhoto(ctx, userId, null);
}

/** Replaces the user's portrait. With no upload, they are left without one. */
export async function setPhoto(ctx: Context, userId: string, upload: Buffer | null): Promise<User> {
  const jpeg = upload && (await encodePhoto(upload, 'portrait'));

  return ctx.db.transaction(async (tx) => {
    const user = await lockExistingUser(tx, userId);
    if (user.photoId) await deletePhoto(tx, user.photoId);
    const photoId = jpeg && (await insertPhoto(tx, { ownerId: userId, kind: 'portrait', jpeg }));
    if (photoId) await reviewNewPortrait(ctx, tx, userId);
    return toUser(await setPortrait(tx, userId, photoId));
  });
}
