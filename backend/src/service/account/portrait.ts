import type { User } from '@humraah/contract';
import type { Context } from '../../context';
import { deletePhoto, insertPhoto, setPortrait } from '../../dao/photo-dao';
import { encodePhoto } from '../user/encode-photo';
import { lockExistingUser } from '../user/standing';
import { toUser } from '../user/user-view';
import { reviewNewPortrait } from '../verification/review-again';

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
