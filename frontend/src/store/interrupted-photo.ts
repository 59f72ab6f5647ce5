import { create } from 'zustand';

import { device } from '@/device/current';
import type { PhotoResult, PhotoSource, PickedPhoto } from '@/device/device';
import type { StackParams } from '@/router/routes';
import { onSignOut } from './session-store';

// Android may kill the app while the camera is open. What the photo is for is stored first,
// so that the next launch can carry on with it.

const STORAGE_KEY = 'photo-purpose';

export type PhotoPurpose =
  { subject: 'portrait' } | { subject: 'document'; document: StackParams['SendDocument'] };

/** Holds a recovered photo until its screen has opened. */
export const useRecoveredPhoto = create<{ photo: PickedPhoto | null }>(() => ({ photo: null }));

onSignOut(() => device().storage.removeItem(STORAGE_KEY));

export async function pickPhotoFor(
  purpose: PhotoPurpose,
  source: PhotoSource,
): Promise<PhotoResult> {
  const { photos, storage } = device();
  await storage.setItem(STORAGE_KEY, JSON.stringify(purpose));
  const result = await photos.pick(source, purpose.subject);
  await storage.removeItem(STORAGE_KEY);
  return result;
}

/** Gives what the photo was for, if one was taken while the app was dead. */
export async function recoverPhoto(): Promise<PhotoPurpose | null> {
  const { photos, storage } = device();
  const stored = await storage.getItem(STORAGE_KEY);
  if (!stored) return null;

  await storage.removeItem(STORAGE_KEY);
  const photo = await photos.takePending();
  useRecoveredPhoto.setState({ photo });
  return photo && JSON.parse(stored);
}
