import type { Place, Quote } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { serverNow } from '@/clock/server-clock';
import { useQuote, useUpdatedQuote } from '@/api/taxi';

const CHECK_EVERY_MS = 1000;

interface FreshQuote {
  query: UseQueryResult<Quote>;
  /** Undefined while there is none to show, also when an expired one could not be renewed. */
  quote: Quote | undefined;
  wasRenewed: boolean;
  renew: () => void;
}

/** A quote that is replaced when it expires. Renewing never books: the rider sees the fare first. */
export function useFreshQuote(stops: Place[], scheduledAt: string | null): FreshQuote {
  const query = useQuote(stops, scheduledAt);
  const [renewedId, setRenewedId] = useState<string>();
  const quote = useUpdatedQuote(query.isError ? undefined : query.data);

  function renew(): void {
    void query.refetch().then(({ data }) => setRenewedId(data?.id));
  }

  const renewIfExpired = useEffectEvent(() => {
    if (quote && query.fetchStatus === 'idle' && new Date(quote.expiresAt) <= serverNow()) renew();
  });
  useEffect(() => {
    // One long timer would run late after the phone had slept.
    const timer = setInterval(() => renewIfExpired(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return { query, quote, wasRenewed: quote !== undefined && quote.id === renewedId, renew };
}
