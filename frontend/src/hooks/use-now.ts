import { useEffect, useState } from 'react';

import { onClockCorrected, serverNow } from '@/clock/server-clock';

/** The server's time, renewed at each interval. Use it in the smallest component that needs it. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    const timer = setInterval(renew, intervalMs);
    const stopListening = onClockCorrected(renew);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [intervalMs]);

  return now;
}
