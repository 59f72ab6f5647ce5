import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { keepQueriesLive } from '@/api/live-queries';
import { useNeedsName } from '@/api/me';
import { persistOptionsFor } from '@/api/persisted-cache';
import { queryClient } from '@/api/query-client';
import { openSocket } from '@/api/socket';
import { LockedPage } from '@/pages/sign-in/locked/locked';
import { NamePage } from '@/pages/sign-in/name/name';
import { startSessionTasks, useSession } from '@/store/session-store';
import { MainNavigator } from './main-navigator';
import { SignInNavigator } from './sign-in-navigator';

/** Chooses between Sign-in and the app. Nothing of one session stays mounted into the next. */
export function SessionGate(): ReactElement {
  const { status, token, userId } = useSession();
  if (status === 'signed_in') return <SignedIn key={token} token={token} userId={userId} />;
  return status === 'locked' ? <LockedPage /> : <SignInNavigator />;
}

function SignedIn({ token, userId }: { token: string; userId: string }): ReactElement {
  const [persistOptions] = useState(() => persistOptionsFor(userId));
  useEffect(() => openSocket(token), [token]);
  useEffect(() => keepQueriesLive(), []);
  useEffect(() => startSessionTasks(), []);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <NameGate />
    </PersistQueryClientProvider>
  );
}

function NameGate(): ReactElement | null {
  const isRestoring = useIsRestoring();
  const needsName = useNeedsName();
  // Loaded now, so that the limits and the support number are at hand when the signal goes.
  useConfig();
  if (isRestoring) return null;
  return needsName ? <NamePage /> : <MainNavigator />;
}
