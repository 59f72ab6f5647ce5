import type { Context } from '@humraah/backend/context';
import { setPhoto } from '@humraah/backend/service/profile/photos';
import { drawPortrait } from '../draw-portrait';
import type { Cast } from './cast';

/** The sample driver and host get none, so that they are asked for one. */
export async function addPortraits(ctx: Context, cast: Cast): Promise<void> {
  await setPhoto(ctx, cast.meghna, await drawPortrait({ hasLongHair: true }));
  await setPhoto(ctx, cast.applicant, await drawPortrait({ hasLongHair: false }));
}
