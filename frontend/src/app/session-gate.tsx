import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { useNeedsName } from '@/api/me';
import { persistOptionsFor } from '@/api/persisted-cache';
import { queryClient } from '@/api/query-client';
import { LockedPage } from '@/pages/sign-in/locked/locked';
import { NamePage } from '@/pages/sign-in/name/name';
import { useSession } from '@/store/session-store';
import { startSession } from './lifecycle';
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
  useEffect(() => startSession(token), [token]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <NameGate />
    </PersistQueryClientProvider>
  );
}

function NameGate(): ReactElement | null {
  const isRestoring = useIsRestoring();
  const needsName = useNeedsName();
  // The config loads now, so that its limits and support number are there when the signal goes.
  useConfig();
  if (isRestoring) return null;
  return needsName ? <NamePage /> : <MainNavigator />;
}
