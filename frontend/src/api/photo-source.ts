import { Image, type ImageSource } from 'expo-image';

import { device } from '@/device/current';
import { useSession } from '@/store/session-store';

/** The image cache may hold photos of the account's documents. */
export async function eraseCachedPhotos(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

/** An image source for a `photoUrl` or `imageUrl`, which the server gives only to a session. */
export function photoSource(path: string | null | undefined): ImageSource | null {
  const { token } = useSession.getState();
  if (!path || !token) return null;
  return { uri: `${device().apiUrl}${path}`, headers: { Authorization: `Bearer ${token}` } };
}
