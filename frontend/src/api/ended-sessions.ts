// Signing out needs no signal, so the token waits here until the server has been told to forget it.
import { createApi } from '@humraah/contract';

import { device } from '@/device/current';
import { isRefusal } from './api-error';
import { sendAs } from './client';
import { onBackOnline, onForeground } from './connection';

const ENDED_KEY = 'session.ended';

export function keepRevokingTokens(): void {
  void revokeWaitingTokens();
  onBackOnline(revokeWaitingTokens);
  onForeground(revokeWaitingTokens);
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
  return JSON.parse((await device().secureStorage.getItem(ENDED_KEY)) ?? '[]');
}

function storeWaiting(tokens: string[]): Promise<void> {
  const { secureStorage } = device();
  return tokens.length > 0
    ? secureStorage.setItem(ENDED_KEY, JSON.stringify(tokens))
    : secureStorage.removeItem(ENDED_KEY);
}
