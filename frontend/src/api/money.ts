import type { Card, Payment, Payout, Wallet, WalletTxn } from '@humraah/contract';
import {
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { device } from '@/device/current';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { api } from './api';
import { useConfig } from './config';
import { WALLET_KEYS } from './key-groups';
import { pagedQuery, type PagedList } from './paged-query';
import { refreshKeys } from './query-client';
import { moneyKeys } from './query-keys';

/** Cards need both halves of a processor: its tokenizer on the phone, and its server side. */
export function useCanUseCards(): boolean {
  const acceptsCards = useConfig().data?.acceptsCards ?? false;
  return acceptsCards && device().cardTokenizer !== undefined;
}

export function useCards(): UseQueryResult<Card[]> {
  return useQuery({
    queryKey: moneyKeys.cards,
    queryFn: async () => (await api.listCards()).items,
  });
}

export function useWallet(): UseQueryResult<Wallet> {
  return useQuery({ queryKey: moneyKeys.wallet, queryFn: () => api.getWallet() });
}

export function refreshWallet(): Promise<void> {
  return refreshKeys(WALLET_KEYS);
}

export function usePayment(id: string | undefined): UseQueryResult<Payment> {
  return useQuery(paymentQuery(id));
}

/** Loads these payments, and returns the ones that have arrived. */
export function usePayments(ids: string[]): Payment[] {
  return useQueries({ queries: ids.map(paymentQuery) }).flatMap(({ data }) => data ?? []);
}

/** The wallet's two lists are not refetched while another screen is in front of them. */
export function useTransactions(): PagedList<WalletTxn> {
  return useInfiniteQuery({
    ...pagedQuery([...moneyKeys.wallet, 'transactions'], (cursor) =>
      api.listTransactions({ cursor }),
    ),
    enabled: useIsInFront(),
  });
}

export function usePayouts(): PagedList<Payout> {
  return useInfiniteQuery({
    ...pagedQuery([...moneyKeys.wallet, 'payouts'], (cursor) => api.listPayouts({ cursor })),
    enabled: useIsInFront(),
  });
}

function paymentQuery(id: string | undefined): UseQueryOptions<Payment> {
  return {
    queryKey: [...moneyKeys.payment, id],
    queryFn: id ? () => api.getPayment({ id }) : skipToken,
  };
}
