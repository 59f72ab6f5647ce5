// The query library's own online flag is the one record of whether the server can be reached.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

export function onBackOnline(listener: () => void): Unsubscribe {
  return onlineManager.subscribe((online) => {
    if (online) listener();
  });
}

export function onForeground(listener: () => void): Unsubscribe {
  return focusManager.subscribe((focused) => {
    if (focused) listener();
  });
}

/** Calls and the socket often learn of a change first. The phone then checks for itself. */
export function noteReachability(reached: boolean): void {
  if (reached !== isOnline()) device().network.refresh();
}

export function watchConnection(): void {
  device().network.onChange((online) => onlineManager.setOnline(online));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
