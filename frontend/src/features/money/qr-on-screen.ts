import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsInFront } from '@/hooks/use-is-in-front';

const useShownCount = create<number>(() => 0);

/** While a UPI QR code is shown, someone may be scanning it, so nothing should cover or dim it. */
export function useIsQrOnScreen(): boolean {
  return useShownCount() > 0;
}

export function useNoteQrOnScreen(): void {
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isInFront) return undefined;
    useShownCount.setState((count) => count + 1);
    return () => useShownCount.setState((count) => count - 1);
  }, [isInFront]);
}
