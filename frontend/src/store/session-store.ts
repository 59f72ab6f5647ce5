import type { User } from '@humraah/contract';
import { create } from 'zustand';

import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';

const TOKEN_KEY = 'session.token';
/**
 * Kept in ordinary storage, where it also marks that this install has signed in. An iPhone's
 * keychain outlives the app, so a token found without the marker is an earlier install's.
 */
const USER_ID_KEY = 'session.userId';

type Session =
  | { status: 'signed_in'; token: string; userId: string }
  /** `locked`: someone is signed in, but the keychain will not give the token up yet. */
  | { status: 'unknown' | 'locked' | 'signed_out'; token: null; userId: null };

export const useSession = create<Session>(() => ({ status: 'unknown', token: null, userId: null }));

const signInListeners: ((user: User) => void)[] = [];
const signOutListeners: (() => unknown)[] = [];
const sessionTasks: (() => Unsubscribe)[] = [];

/** Runs when someone signs in, and not when a launch finds them signed in already. */
export function onSignIn(listener: (user: User) => void): void {
  signInListeners.push(listener);
}

/** For erasing what belongs to the account. The token is gone by then, so it cannot call the API. */
export function onSignOut(listener: () => unknown): void {
  signOutListeners.push(listener);
}

/** Starts a task when the signed-in screens appear, and stops it when they go. */
export function whileSignedIn(start: () => Unsubscribe): void {
  sessionTasks.push(start);
}

export function startSessionTasks(): Unsubscribe {
  const stops = sessionTasks.map((start) => start());
  return () => stops.forEach((stop) => stop());
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, so that a slow sign-out cannot erase the session that follows it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => undefined);
  return result;
}

/** Reads the stored session unless it is known already. Needs no screen, and never rejects. */
export async function restoreSession(): Promise<Session> {
  if (isUnread()) await inTurn(readStoredSession);
  return useSession.getState();
}

export function signIn({ token, user }: { token: string; user: User }): Promise<void> {
  return inTurn(async () => {
    if (useSession.getState().status !== 'signed_out') await eraseSession();
    await device().secureStorage.setItem(TOKEN_KEY, token);
    await device().storage.setItem(USER_ID_KEY, user.id);
    signInListeners.forEach((listener) => listener(user));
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
    const userId = await device().storage.getItem(USER_ID_KEY);
    const token = userId && (await device().secureStorage.getItem(TOKEN_KEY));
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
  // One step that fails must not keep the others from erasing their part.
  await Promise.allSettled([
    device().storage.removeItem(USER_ID_KEY),
    device().secureStorage.removeItem(TOKEN_KEY),
    ...signOutListeners.map(async (listener) => listener()),
  ]);
}
