import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { onForeground, watchConnection } from '@/api/connection';
import { keepRevokingTokens } from '@/api/ended-sessions';
import { queryClient } from '@/api/query-client';
import { restoreServerClock } from '@/store/clock-offset';
import { ToastHost } from '@/components';
import { WithOfflineBanner } from '@/features/server-data/offline-banner';
import { Layer } from '@/components/overlay';
import { device, installDevice } from '@/device/current';
import type { Device } from '@/device/device';
import { CrashBoundary } from './crash-boundary';
import { watchLinks } from '@/features/links/open-link';
import { launchTasks } from './screens';
import { SessionGate } from './session-gate';
import { readPhoneLanguage, restoreLanguage } from '@/store/language-choice';
import { restoreSession } from '@/store/session-store';
import { fonts, ThemeProvider } from '@/theme';

/**
 * Call this once, as the entry file loads. The phone may start the app with no screen, to deliver
 * a driver's position, and then only this function runs.
 */
export function createApp(phone: Device): ComponentType {
  installDevice(phone);
  watchConnection();
  keepRevokingTokens();
  // Android changes its language without restarting the app.
  onForeground(readPhoneLanguage);
  const restored = Promise.allSettled([restoreSession(), restoreLanguage(), restoreServerClock()]);
  launchTasks.forEach((run) => run());

  return function App(): ReactElement | null {
    return useIsReady(restored) ? <Root /> : null;
  };
}

function useIsReady(restored: Promise<unknown>): boolean {
  const [hasFonts, fontError] = useFonts(fonts);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => void restored.then(() => setIsRestored(true)), [restored]);
  return isRestored && (hasFonts || fontError !== null);
}

function Root(): ReactElement {
  useEffect(() => device().hideSplash(), []);
  useEffect(() => watchLinks(), []);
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
