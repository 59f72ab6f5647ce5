import { create } from 'zustand';

import { device } from '@/device/current';
import type { PhotoResult, PhotoSource, PickedPhoto } from '@/device/device';
import { accountStorage } from './storage';
import type { PhotoPurpose } from './stored-shapes';

// Android may kill the app while the camera is open. What the photo is for is stored first,
// so that the next launch can carry on with it.

export type { PhotoPurpose };

/** Holds a recovered photo until its screen has opened. */
export const useRecoveredPhoto = create<{ photo: PickedPhoto | null }>(() => ({ photo: null }));

export async function pickPhotoFor(
  purpose: PhotoPurpose,
  source: PhotoSource,
): Promise<PhotoResult> {
  await accountStorage.set('photo-purpose', purpose);
  const result = await device().photos.pick(source, purpose.subject);
  await accountStorage.set('photo-purpose', null);
  return result;
}

/** Gives what the photo was for, if one was taken while the app was dead. */
export async function recoverPhoto(): Promise<PhotoPurpose | null> {
  const stored = await accountStorage.get('photo-purpose');
  if (!stored) return null;

  await accountStorage.set('photo-purpose', null);
  const photo = await device().photos.takePending();
  useRecoveredPhoto.setState({ photo });
  return photo && stored;
}
