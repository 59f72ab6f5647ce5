import { PRETEND_PLACES } from '@humraah/dev-menu/pretend/places';
import type { PermissionStatus } from '@humraah/frontend/src/device/device';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { PHONE_STATE_KEY, type Permission, type PhoneState } from '../phone-state';

export const phoneStore = createStore<PhoneState>()(
  persist(
    (): PhoneState => ({
      position: PRETEND_PLACES.Koramangala,
      locationServicesOn: true,
      permissions: {},
      hasUpiApp: true,
      openedLinks: [],
      shownNotifications: [],
    }),
    { name: PHONE_STATE_KEY, storage: createJSONStorage(() => sessionStorage) },
  ),
);

export function getPermission(permission: Permission): PermissionStatus {
  return phoneStore.getState().permissions[permission] ?? 'granted';
}

export function setPermission(permission: Permission, status: PermissionStatus): void {
  phoneStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [permission]: status },
  }));
}

export function requestPermission(permission: Permission): PermissionStatus {
  if (getPermission(permission) === 'undetermined') setPermission(permission, 'granted');
  return getPermission(permission);
}
