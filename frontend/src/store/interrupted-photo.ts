import { device } from '@/device/current';
import type { PhotoResult, PhotoSource } from '@/device/device';
import { accountStorage } from './storage';
import type { PhotoPurpose } from './stored-shapes';

// Android may kill the app while the camera is open. What the photo is for is stored first,
// so that the next launch can carry on with it.

export type { PhotoPurpose };

export async function pickPhotoFor(
  purpose: PhotoPurpose,
  source: PhotoSource,
): Promise<PhotoResult> {
  await accountStorage.set('photo-purpose', purpose);
  const result = await device().photos.pick(source, purpose.subject);
  await accountStorage.set('photo-purpose', null);
  return result;
}

/** Returns what the photo was for if the app was killed while picking it, and forgets that. */
export async function takePhotoPurpose(): Promise<PhotoPurpose | null> {
  const purpose = await accountStorage.get('photo-purpose');
  if (!purpose) return null;

  await accountStorage.set('photo-purpose', null);
  return purpose;
}
