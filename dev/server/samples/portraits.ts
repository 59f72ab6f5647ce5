import type { Context } from '@humraah/backend/context';
import { insertPhoto, setPortrait } from '@humraah/backend/dao/photo-dao';
import { encodePhoto } from '@humraah/backend/service/user/encode-photo';
import { drawPortrait } from '../draw-portrait';
import type { Cast } from './cast';

/** The sample driver and host get none, so that they are asked for one. */
export async function addPortraits(ctx: Context, cast: Cast): Promise<void> {
  await storePortrait(ctx, cast.meghna, await drawPortrait({ hasLongHair: true }));
  await storePortrait(ctx, cast.applicant, await drawPortrait({ hasLongHair: false }));
}

/** The profile's service is not used, because it would send an approved ID back for review. */
async function storePortrait(ctx: Context, ownerId: string, picture: Buffer): Promise<void> {
  const jpeg = await encodePhoto(picture, 'portrait');
  await ctx.db.transaction(async (tx) => {
    await setPortrait(tx, ownerId, await insertPhoto(tx, { ownerId, kind: 'portrait', jpeg }));
  });
}
