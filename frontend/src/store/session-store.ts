import type { User } from '@humraah/contract';
import { create } from 'zustand';

import { device } from '@/device/current';
import { accountStorage, keychain } from './storage';

type Session =
  | { status: 'signed_in'; token: string; userId: string }
  /** The status is `locked` when someone is signed in but the keychain cannot be read yet. */
  | { status: 'unknown' | 'locked' | 'signed_out'; token: null; userId: null };

export const useSession = create<Session>(() => ({ status: 'unknown', token: null, userId: null }));

interface SessionHandlers {
  /** Runs when someone signs in, and not when a launch finds them signed in already. */
  onSignIn: (user: User) => void;
  onSignOut: () => Promise<void>;
}

let handlers: SessionHandlers | undefined;

/** app/lifecycle.ts hands these in, because what they do lies in the folders above this one. */
export function setSessionHandlers(next: SessionHandlers): void {
  handlers = next;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Runs one change at a time, so that a slow sign-out cannot erase the session that follows it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => undefined);
  return result;
}

/** Reads the stored session unless it is known already. It never rejects. */
export async function restoreSession(): Promise<Session> {
  if (isUnread()) await inTurn(readStoredSession);
  return useSession.getState();
}

export function signIn({ token, user }: { token: string; user: User }): Promise<void> {
  return inTurn(async () => {
    if (useSession.getState().status !== 'signed_out') await eraseSession();
    await keychain.set('session.token', token);
    await accountStorage.set('session.userId', user.id);
    handlers?.onSignIn(user);
    beginSession(token, user.id);
  });
}

/** Forgets the account on this phone. `endSession` in api/me also tells the server. */
export function signOut(): Promise<void> {
  return inTurn(eraseSession);
}

function isUnread(): boolean {
  const { status } = useSession.getState();
  return status === 'unknown' || status === 'locked';
}

async function readStoredSession(): Promise<void> {
  if (!isUnread()) return;
  try {
    // An iPhone's keychain outlives the app, so a token without a user id is an earlier install's.
    const userId = await accountStorage.get('session.userId');
    const token = userId && (await keychain.get('session.token'));
    if (userId && token) beginSession(token, userId);
    else await eraseSession();
  } catch {
    useSession.setState({ status: 'locked', token: null, userId: null });
  }
}

function beginSession(token: string, userId: string): void {
  device().crashReports.setUserId(userId);
  useSession.setState({ status: 'signed_in', token, userId });
}

async function eraseSession(): Promise<void> {
  useSession.setState({ status: 'signed_out', token: null, userId: null });
  device().crashReports.setUserId(null);
  await handlers?.onSignOut();
}
