import { useRef } from 'react';

import { serverNow } from '@/clock/server-clock';

/** A repeat that comes sooner than this is a slip of the thumb. */
const SAME_TAP_WITHIN_MS = 1500;

/**
 * Ignores a quick repeat of a tap. Use it where the step is over before a second tap lands, so that
 * the second tap would send it again or take the next step. A tap with other arguments still counts.
 */
export function useSingleTap<Args extends unknown[]>(
  onTap: (...args: Args) => void,
): (...args: Args) => void {
  const lastTap = useRef({ key: '', atMs: -Infinity });
  return (...args) => {
    const tap = { key: JSON.stringify(args), atMs: serverNow().getTime() };
    // The gap is negative if the clock was corrected backwards between the taps.
    const gapMs = Math.abs(tap.atMs - lastTap.current.atMs);
    if (tap.key === lastTap.current.key && gapMs < SAME_TAP_WITHIN_MS) return;
    lastTap.current = tap;
    onTap(...args);
  };
}
