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
  if (!purpose) return;
  const recoveredPhoto = await device().photos.takePending();
  if (!recoveredPhoto || !navigationRef.isReady()) return;

  if (purpose.subject === 'portrait')
    return navigationRef.navigate('EditProfile', { recoveredPhoto });
  navigationRef.navigate('Verification');
  navigationRef.navigate('SendDocument', { ...purpose.document, recoveredPhoto });
}
