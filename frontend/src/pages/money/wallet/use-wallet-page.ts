import { istDate, type Payout, type Wallet, type WalletTxn } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshWallet, usePayouts, useTransactions, useWallet } from '@/api/money';
import { loadMore, type PagedList } from '@/api/paged-query';

export const HISTORY_TABS = ['transactions', 'payouts'] as const;

type HistoryTab = (typeof HISTORY_TABS)[number];

export interface Day {
  /** A day in India, such as `2027-03-12`. */
  date: string;
  items: (WalletTxn | Payout)[];
}

export interface WalletPageState {
  wallet: UseQueryResult<Wallet>;
  payouts: Payout[];
  tab: HistoryTab;
  setTab(tab: HistoryTab): void;
  /** The list that the chosen tab shows. */
  history: PagedList<WalletTxn | Payout>;
  days: Day[];
  loadOlder(): void;
  refresh(): Promise<void>;
}

export function useWalletPage(): WalletPageState {
  const wallet = useWallet();
  const transactions = useTransactions();
  const payouts = usePayouts();
  const [tab, setTab] = useState<HistoryTab>('transactions');
  const history = tab === 'payouts' ? payouts : transactions;

  return {
    wallet,
    payouts: payouts.data ?? [],
    tab,
    setTab,
    history,
    days: groupByDay(history.data ?? []),
    loadOlder: () => loadMore(history),
    refresh: refreshWallet,
  };
}

/** The items must already be sorted by time. */
function groupByDay(items: Day['items']): Day[] {
  const days: Day[] = [];
  for (const item of items) {
    const date = istDate(new Date(item.createdAt));
    const day = days.at(-1);
    if (day?.date === date) day.items.push(item);
    else days.push({ date, items: [item] });
  }
  return days;
}
