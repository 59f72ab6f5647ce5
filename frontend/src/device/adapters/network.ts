import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { Network } from '../device';

const CHECK_PATH = '/alive';
const CHECK_TIMEOUT_MS = 15_000;
const RECHECK_WHILE_OFFLINE_MS = 5000;

/**
 * NetInfo is asked only whether the phone has a connection. On Android its `isInternetReachable` is
 * the system's verdict on the internet at large, which says nothing about our server.
 */
export function watchNetwork(apiUrl: string): Network {
  const online = createStore<boolean | undefined>(() => undefined);
  let isConnected = true;
  let latestStarted = 0;
  let latestAnswered = 0;
  let recheck: ReturnType<typeof setTimeout> | undefined;

  async function check(): Promise<void> {
    const number = ++latestStarted;
    const isOnline = isConnected && (await answers(apiUrl + CHECK_PATH));
    // A check that hung on a dead connection must not overrule a later one.
    if (number < latestAnswered) return;
    latestAnswered = number;

    online.setState(isOnline);
    clearTimeout(recheck);
    if (isConnected && !isOnline) recheck = setTimeout(check, RECHECK_WHILE_OFFLINE_MS);
  }

  // Otherwise NetInfo would poll Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
    void check();
  });
  // iOS reports no change that happened while the app was in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    onChange(listener) {
      function report(isOnline: boolean | undefined): void {
        if (isOnline !== undefined) listener(isOnline);
      }
      report(online.getState());
      return online.subscribe(report);
    },
    // NetInfo calls its listener after a refresh, whether or not anything has changed.
    refresh: () => void NetInfo.refresh(),
  };
}

async function answers(url: string): Promise<boolean> {
  const request = new AbortController();
  const timeout = setTimeout(() => request.abort(), CHECK_TIMEOUT_MS);
  try {
    return (await fetch(url, { method: 'HEAD', signal: request.signal })).ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}
