// Signing out needs no signal, so the token waits here until the server has been told to forget it.
import { createApi } from '@humraah/contract';

import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { keychain } from '@/store/storage';
import { isRefusal } from './api-error';
import { sendAs } from './client';
import { onBackOnline, onForeground } from './connection';

export function keepRevokingTokens(): Unsubscribe {
  const revoke = (): void => void revokeWaitingTokens();
  revoke();
  return combineStops([onBackOnline(revoke), onForeground(revoke)]);
}

/** Resolves once the token is stored, without waiting for the server. */
export async function revokeToken(token: string): Promise<void> {
  await storeWaiting([...(await readWaiting()), token]);
  void revokeWaitingTokens();
}

async function revokeWaitingTokens(): Promise<void> {
  try {
    for (const token of await readWaiting()) {
      await tellServer(token);
      await storeWaiting((await readWaiting()).filter((other) => other !== token));
    }
  } catch {
    // There is no signal, or the keychain is locked. What is left waits for the next try.
  }
}

async function tellServer(token: string): Promise<void> {
  try {
    await createApi((request) => sendAs(token, request)).signOut();
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) throw error;
  }
}

async function readWaiting(): Promise<string[]> {
  return (await keychain.get('session.ended')) ?? [];
}

function storeWaiting(tokens: string[]): Promise<void> {
  return keychain.set('session.ended', tokens.length > 0 ? tokens : null);
}
