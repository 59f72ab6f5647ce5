import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../device';

export function watchNetwork(apiUrl: string): Network {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/alive`,
    reachabilityTest: async (response) => response.status === 200,
    // Otherwise Android answers for the internet at large and our server is never asked.
    useNativeReachability: false,
  });

  // iOS reports no change that happened while the app was in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    onChange(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isInternetReachable: isOnline }) => {
        // There is no answer while a check is under way.
        if (typeof isOnline !== 'boolean' || isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
    refresh: () => void NetInfo.refresh(),
  };
}
