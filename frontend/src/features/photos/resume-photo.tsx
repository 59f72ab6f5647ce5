import { useEffect } from 'react';

import { device } from '@/device/current';
import { navigationRef } from '@/router/navigation-ref';
import { takePhotoPurpose } from '@/store/interrupted-photo';

/**
 * Android may kill the app while the camera is open. If the user went on to take a photo, this
 * reopens the screen that asked for it.
 */
export function ResumePhoto(): null {
  useEffect(() => void resume(), []);
  return null;
}

async function resume(): Promise<void> {
  const purpose = await takePhotoPurpose();
  const recoveredPhoto = purpose && (await device().photos.takePending());
  // An app that was killed at any other moment may have left a photo that was never sent.
  if (!recoveredPhoto || !navigationRef.isReady()) return device().photos.deleteAll();

  if (purpose.subject === 'portrait')
    return navigationRef.navigate('EditProfile', { recoveredPhoto });
  navigationRef.navigate('Verification');
  navigationRef.navigate('SendDocument', { ...purpose.document, recoveredPhoto });
}
