import type { Card, Page, Payment, Payout, Wallet, WalletTxn } from '@humraah/contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { device } from '../device/current';
import { api } from './api';
import { useConfig } from './config';

/** Cards need both halves of a processor: its tokenizer on the phone, and its server side. */
export function useCanUseCards(): boolean {
  const acceptsCards = useConfig().data?.acceptsCards ?? false;
  return acceptsCards && device().cardTokenizer !== undefined;
}

export function useCards(): UseQueryResult<Card[]> {
  return useQuery({ queryKey: ['cards'], queryFn: async () => (await api.listCards()).items });
}

export function useWallet(): UseQueryResult<Wallet> {
  return useQuery({ queryKey: ['wallet'], queryFn: () => api.getWallet() });
}

export function usePayment(id: string | undefined): UseQueryResult<Payment> {
  return useQuery({
    queryKey: ['payment', id],
    queryFn: id ? () => api.getPayment({ id }) : skipToken,
  });
}

export function useTransactions(): UseInfiniteQueryResult<WalletTxn[]> {
  return usePages('transactions', api.listTransactions);
}

export function usePayouts(): UseInfiniteQueryResult<Payout[]> {
  return usePages('payouts', api.listPayouts);
}

function usePages<Item>(
  name: string,
  fetchPage: (query: { cursor?: string }) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: ['wallet', name],
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
