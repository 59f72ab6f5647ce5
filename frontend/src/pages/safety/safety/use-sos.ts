import type { Sos } from '@humraah/contract';
import { useState } from 'react';

import { useRules } from '@/api/config';
import { isOnline } from '@/api/connection';
import { useTripSafety } from '@/api/safety';
import { device } from '@/device/current';
import { isSosOn, saySafe, startSos, storedSos } from '@/features/sos/sos-outbox';
import { readCurrentPosition } from '@/store/position-store';
import type { StoredSos } from '@/store/stored-shapes';
import { useStoredValue } from '@/store/stored-value';

/** On a weak signal a call can hang for 15 seconds, which is too long to wait for the SMS app. */
const WAIT_FOR_SERVER_MS = 5000;

export interface SosControls {
  /** This is the SOS that is on, if any. */
  current: StoredSos | null;
  isFirstTry: boolean;
  /** Resolves with the server's reply, or with null if that has not come in time. */
  send: () => Promise<Sos | null>;
  end: () => void;
}

export function useSos(tripRef: string): SosControls {
  const { lastsS } = useRules().sos;
  const [isFirstTry, setIsFirstTry] = useState(false);
  const stored = useStoredValue(storedSos);
  const fetched = useTripSafety(tripRef).data?.sos ?? null;
  const sos = combine(stored?.tripRef === tripRef ? stored : null, fetched);
  const current = isSosOn(sos) ? sos : null;

  async function send(): Promise<Sos | null> {
    device().haptics.play('warning');
    setIsFirstTry(true);
    const sending = startSos(tripRef, lastsS, readCurrentPosition());
    if (isOnline()) await waitAtMost(sending, WAIT_FOR_SERVER_MS);
    setIsFirstTry(false);
    return storedSos.get()?.reply ?? null;
  }

  return { current, isFirstTry, send, end: () => void (current && saySafe(current)) };
}

/** The server has the fresher news of an SOS, and also knows of one sent from another phone. */
function combine(stored: StoredSos | null, fetched: Sos | null): StoredSos | null {
  const isWaitingToSend = stored !== null && !stored.reply;
  if (!fetched || isWaitingToSend || (stored && stored.endsAt > fetched.endsAt)) return stored;
  return { tripRef: fetched.tripRef, endsAt: fetched.endsAt, reply: fetched, isSafe: false };
}

function waitAtMost(work: Promise<void>, limitMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs);
    void work.finally(() => clearTimeout(timer)).then(resolve);
  });
}
