import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '../device';

let holds = 0;

export function keepAwake(): Unsubscribe {
  // Each caller gets its own tag, so the screen stays on until the last of them is done.
  const tag = `humraah-${++holds}`;
  // Android rejects both calls while the app has no window, when there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    deactivateKeepAwake(tag).catch(() => {});
  };
}
