import type { LatLon } from '@humraah/contract';
import { createApp } from '@humraah/frontend/src/app/create-app';
import type { Device } from '@humraah/frontend/src/device/device';
import { ThemeProvider } from '@humraah/frontend/src/theme';
import { fakeCardTokenizer } from '@humraah/test/fakes/card-tokenizer';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevMenu } from './dev-menu';
import { fakePush } from './fake-push';
import { withPretendPosition } from './pretend/location';
import { resumePretending } from './pretend/position';

interface DevAppOptions {
  /** Where to pretend to be until the menu says otherwise. */
  pretendAt?: LatLon | null;
  hasMenu?: boolean;
}

/** The app with fake push, the test cards, a position that can be pretended, and the dev menu. */
export function createDevApp(
  device: Device,
  { pretendAt = null, hasMenu = true }: DevAppOptions = {},
): ComponentType {
  const App = createApp({
    ...device,
    location: withPretendPosition(device.location),
    push: fakePush,
    cardTokenizer: fakeCardTokenizer,
  });
  void resumePretending(pretendAt);

  return function DevApp(): ReactElement {
    return (
      <SafeAreaProvider>
        <ThemeProvider>
          <App />
          {hasMenu && <DevMenu />}
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}
