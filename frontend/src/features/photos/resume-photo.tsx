import { useEffect } from 'react';

import { navigationRef } from '@/router/navigation-ref';
import { takePhotoPurpose } from '@/store/interrupted-photo';

/**
 * Reopens the screen that asked for a photo if Android killed the app while the camera was open.
 */
export function ResumePhoto(): null {
  useEffect(() => void resume(), []);
  return null;
}

async function resume(): Promise<void> {
  const purpose = await takePhotoPurpose();
  if (!purpose || !navigationRef.isReady()) return;
  if (purpose.subject === 'portrait')
    return navigationRef.navigate('EditProfile', { resumesPhoto: true });
  navigationRef.navigate('Verification');
  navigationRef.navigate('SendDocument', { ...purpose.document, resumesPhoto: true });
}
