import { CommonActions } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../../frontend/src/app/create-app';
import { forgetAccount, startApp } from '../../../frontend/src/app/lifecycle';
import { installDevice } from '../../../frontend/src/device/current';
import { createMap } from '../../../frontend/src/device/map/create-map';
import { navigationRef } from '../../../frontend/src/router/navigation-ref';
import type { StackParams } from '../../../frontend/src/router/routes';
import { createFakeDevice, FakeMapSurface } from './fake-device';
import { eventually } from './gestures';
import { startRelay } from './network';
import { phone, phoneEvents } from './phone';
import { serverUrl } from './server';
import { resetStores } from './stores';

interface LaunchOptions {
  signedInAs?: { token: string; id: string };
  /** The link that the app is opened with. */
  link?: string;
  /** Starts the app with no screen, as the phone does to hand it a position. */
  headless?: boolean;
}

const FakeMap = createMap(FakeMapSurface);

let killApp: (() => Promise<void>) | undefined;

/** Starts the app on the test's phone, and waits for its first screen. */
export async function launchApp({ signedInAs, link, headless }: LaunchOptions = {}) {
  await closeApp();
  if (signedInAs) {
    phone.keychain.set('session.token', signedInAs.token);
    phone.storage.set('session.userId', signedInAs.id);
  }
  phone.isSplashShown = true;
  // Replies and socket events arrive when they will, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const relay = await startRelay(serverUrl(), phone.line);
  phoneEvents.on('network', (isUp) => isUp || relay.dropConnections());
  installDevice(createFakeDevice({ apiUrl: relay.url, Map: FakeMap, link }));
  const app = startApp();
  const restored = app.untilRestored();
  const view = render(headless ? <View /> : <App restored={restored} />);
  killApp = async () => {
    view.unmount();
    app.stop();
    phoneEvents.removeAllListeners();
    // The calls under way fail first, so that nothing writes to memory after it has been reset.
    await relay.stop();
    forgetAccount();
    resetStores();
  };
  if (headless) await phone.sendAppToBackground();
  else await eventually(() => expect(phone.isSplashShown).toBe(false));
}

/** Kills the app and starts it again. Only what it stored on the phone is left. */
export function relaunchApp() {
  return launchApp();
}

export async function closeApp() {
  // A killed app writes nothing more, so whatever it still has under way goes to the old copies.
  phone.storage = new Map(phone.storage);
  phone.keychain = new Map(phone.keychain);
  const closing = killApp?.();
  killApp = undefined;
  await closing;
}

/** Goes straight to a screen, for a test that is not about the way there. */
export async function openScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
) {
  await eventually(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })),
  );
}
