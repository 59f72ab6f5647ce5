import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './routes';

/** Navigates from outside a screen. `isReady()` is false until someone has signed in. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export function onRouteChange(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}
