import { useEffect, useState } from 'react';

const SETTLES_IN_MS = 2000;

/**
 * Is true for a moment after the value changes. Disable a button with it when the value decides
 * what the button does, so that a tap meant for one step cannot land on the next.
 */
export function useHasJustChanged(value: string | number): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLES_IN_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== settled;
}
