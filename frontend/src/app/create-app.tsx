import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/query-client';
import { ToastHost } from '@/components';
import { Layer } from '@/components/overlay';
import { installDevice } from '@/device/current';
import type { Device } from '@/device/device';
import { WithOfflineBanner } from '@/features/server-data/offline-banner';
import { fonts, ThemeProvider } from '@/theme';
import { CrashBoundary } from './crash-boundary';
import { startApp, startScreens } from './lifecycle';
import { SessionGate } from './session-gate';

/**
 * Call this once, as the entry file loads. The phone may start the app with no screen, to deliver
 * a driver's position, and then only this function runs.
 */
export function createApp(phone: Device): ComponentType {
  installDevice(phone);
  const restored = startApp().untilRestored();
  return function Root(): ReactElement {
    return <App restored={restored} />;
  };
}

/** Draws nothing, which leaves the splash screen up, until the fonts and stored state are read. */
export function App({ restored }: { restored: Promise<void> }): ReactElement | null {
  const [hasFonts, fontError] = useFonts(fonts);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => void restored.finally(() => setIsRestored(true)), [restored]);
  return isRestored && (hasFonts || fontError !== null) ? <Screens /> : null;
}

function Screens(): ReactElement {
  useEffect(() => startScreens(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <Layer>
              <WithOfflineBanner>
                <CrashBoundary>
                  <SessionGate />
                </CrashBoundary>
              </WithOfflineBanner>
            </Layer>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
