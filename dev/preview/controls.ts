import { signInAsSample } from '@humraah/dev-menu/dev-server';
import { refreshQueries } from '@humraah/frontend/src/api/query-client';
import { signIn } from '@humraah/frontend/src/store/session-store';

import { incomingLinks } from './device/links';
import { phoneStore, setPermission } from './device/phone-store';

/** What happens to a phone from outside the app. Browser tests reach it as `window.phone`. */
export const controls = {
  getState: phoneStore.getState,
  setState: phoneStore.setState,
  setPermission,
  openLink: incomingLinks.emit,
  signIn,
  signInAsSample,
  refreshQueries,
};

declare global {
  interface Window {
    phone: typeof controls;
  }
}
