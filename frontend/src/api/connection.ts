// The query library's own online flag is the one record of whether the server can be reached.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { combineStops } from '@/device/combine-stops';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { refreshQueriesUnderWay } from './query-client';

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

export function isAppInFront(): boolean {
  return AppState.currentState === 'active';
}

export function useIsAppInFront(): boolean {
  return useSyncExternalStore(focusManager.subscribe, isAppInFront);
}

export function onForeground(listener: () => void): Unsubscribe {
  return focusManager.subscribe((focused) => {
    if (focused) listener();
  });
}

/** A call or the socket often notices a lost or regained signal first, so the phone rechecks. */
export function noteReachability(reached: boolean): void {
  if (reached !== isOnline()) device().network.refresh();
}

export function watchConnection(): Unsubscribe {
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return combineStops([
    device().network.onChange((online) => onlineManager.setOnline(online)),
    onForeground(() => void refreshQueriesUnderWay()),
    () => appState.remove(),
  ]);
}
