import type { InputOf, Quote } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useQuote, useUpdatedQuote } from '@/api/taxi';
import { serverNow } from '@/clock/server-clock';

const CHECK_EVERY_MS = 1000;

export interface FreshQuote {
  query: UseQueryResult<Quote>;
  /** This is undefined while loading, and after an expired quote could not be renewed. */
  quote: Quote | undefined;
  wasRenewed: boolean;
  renew: () => void;
}

/** Fetches a quote and replaces it when it expires. The rider must confirm the new fare. */
export function useFreshQuote(journey: InputOf<'createQuote'>): FreshQuote {
  const query = useQuote(journey);
  const [renewedId, setRenewedId] = useState<string>();
  const quote = useUpdatedQuote(query.isError ? undefined : query.data);

  function renew(): void {
    void query.refetch().then(({ data }) => setRenewedId(data?.id));
  }

  const renewIfExpired = useEffectEvent(() => {
    if (quote && query.fetchStatus === 'idle' && new Date(quote.expiresAt) <= serverNow()) renew();
  });
  useEffect(() => {
    // Timers pause while the phone sleeps, so a single timeout for the expiry would fire late.
    const timer = setInterval(() => renewIfExpired(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return { query, quote, wasRenewed: quote !== undefined && quote.id === renewedId, renew };
}
