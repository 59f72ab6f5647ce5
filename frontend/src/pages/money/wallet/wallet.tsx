import { istMoment, type Payout, type Wallet, type WalletTxn } from '@humraah/contract';
import { FlashList } from '@shopify/flash-list';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePayouts, useTransactions, useWallet } from '@/api/money';
import { loadMore } from '@/api/paged-query';
import { refreshQueries } from '@/api/query-client';
import {
  Column,
  EmptyState,
  IconButton,
  MenuGroup,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonList,
  Tabs,
} from '@/components';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { QueryView } from '@/features/server-data/query-view';
import { NextPage } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import type { TabProps } from '@/router/routes';
import { PayoutRow, TransactionRow } from './components/history-rows';
import { WalletSummary } from './components/wallet-summary';
import { groupByDay, type Day } from './group-by-day';
import { useStyles } from './wallet.style';

const HISTORIES = ['transactions', 'payouts'] as const;

export function WalletPage({ navigation }: TabProps<'Wallet'>): ReactElement {
  const wallet = useWallet();
  return (
    <Screen
      title={t('shell.tabs.Wallet')}
      scroll={false}
      padded={!wallet.data}
      actions={
        <IconButton
          icon={CreditCard}
          label={t('money.methods.title')}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
      }
    >
      <QueryView
        query={wallet}
        skeleton={
          <>
            <Skeleton height={174} radius={24} />
            <SkeletonList count={2} />
          </>
        }
      >
        {(data) => <WalletList wallet={data} />}
      </QueryView>
    </Screen>
  );
}

function WalletList({ wallet }: { wallet: Wallet }): ReactElement {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(refreshQueries);
  const [shown, setShown] = useState<(typeof HISTORIES)[number]>('transactions');
  const histories = { transactions: useTransactions(), payouts: usePayouts() };
  const history = histories[shown];
  const payouts = histories.payouts.data ?? [];
  const tabs = HISTORIES.map((value) => ({ value, label: t(`money.wallet.${value}`) }));

  return (
    <FlashList
      data={groupByDay<WalletTxn | Payout>(history.data ?? [])}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DayCard day={item} />}
      // A new day arrives at the top, and must not push the balance out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      refreshControl={refreshControl}
      onEndReached={() => loadMore(history)}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <WalletSummary wallet={wallet} payouts={payouts} />
          {payouts.length > 0 ? (
            <View style={styles.tabs}>
              <Tabs tabs={tabs} value={shown} onChange={setShown} />
            </View>
          ) : (
            <SectionTitle title={t('money.wallet.transactions')} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <QueryView<unknown> query={history} skeleton={<SkeletonList count={2} />}>
          {() => (
            <EmptyState
              icon={ReceiptIndianRupee}
              title={t('money.wallet.empty')}
              message={t('money.wallet.emptyMessage')}
            />
          )}
        </QueryView>
      }
      ListFooterComponent={<NextPage list={history} />}
    />
  );
}

function DayCard({ day }: { day: Day<WalletTxn | Payout> }): ReactElement {
  return (
    <View style={useStyles().day}>
      <MenuGroup title={formatDay(istMoment(day.date))}>
        {day.items.map((item) =>
          'cause' in item ? (
            <PayoutRow key={item.id} payout={item} />
          ) : (
            <TransactionRow key={item.id} txn={item} />
          ),
        )}
      </MenuGroup>
    </View>
  );
}
