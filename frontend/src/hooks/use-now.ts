import { useEffect, useState } from 'react';

import { serverNow } from '../api/server-clock';

/** The server's time, renewed at each interval. Use it in the smallest component that needs it. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
