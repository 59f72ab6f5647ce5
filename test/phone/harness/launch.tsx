import { CommonActions } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';

import type { StackParams } from '../../../frontend/src/router/routes';
import { createFakeDevice, FakeMapSurface } from './fake-device';
import { eventually } from './gestures';
import { loadFreshApp } from './load-app';
import { startRelay } from './network';
import { phone, phoneEvents } from './phone';
import { serverUrl } from './server';

interface LaunchOptions {
  signedInAs?: { token: string; id: string };
  /** The link that the app is opened with. */
  link?: string;
  /** With no screen, as when the phone starts the app only to hand it a position. */
  headless?: boolean;
}

type App = ReturnType<typeof loadFreshApp>;

let running: { app: App; close(): Promise<void> } | undefined;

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
  const app = loadFreshApp();
  const Map = app.createMap(FakeMapSurface);
  const Root = app.createApp(createFakeDevice({ apiUrl: relay.url, Map, link }));
  const view = render(headless ? <View /> : <Root />);
  running = {
    app,
    close() {
      view.unmount();
      phoneEvents.removeAllListeners();
      app.queryClient.clear();
      return relay.stop();
    },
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
  const closing = running?.close();
  running = undefined;
  await closing;
}

/** Goes straight to a screen, for a test that is not about the way there. */
export async function openScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
) {
  const navigationRef = running?.app.navigationRef;
  await eventually(() => expect(navigationRef?.isReady()).toBe(true));
  await act(async () =>
    navigationRef?.dispatch(CommonActions.navigate(name, params, { pop: true })),
  );
}

/** The app writes its cache once a second. Wait for this before relaunching with no signal. */
export function untilStored(text: string) {
  return eventually(() => expect([...phone.storage.values()].join().includes(text)).toBe(true));
}
