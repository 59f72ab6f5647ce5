import { istMoment, type Wallet } from '@humraah/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Column,
  EmptyState,
  IconButton,
  LongList,
  MenuGroup,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonList,
  Tabs,
} from '@/components';
import { NextPage } from '@/features/server-data/paged-list-view';
import { QueryView } from '@/features/server-data/query-view';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import type { TabProps } from '@/router/routes';
import { PayoutRow, TransactionRow } from './components/history-rows';
import { WalletSummary } from './components/wallet-summary';
import { HISTORY_TABS, useWalletPage, type Day, type WalletPageState } from './use-wallet-page';
import { useStyles } from './wallet.style';

export function WalletPage({ navigation }: TabProps<'Wallet'>): ReactElement {
  const page = useWalletPage();
  return (
    <Screen
      title={t('shell.tabs.Wallet')}
      scroll={false}
      padded={!page.wallet.data}
      actions={
        <IconButton
          icon={CreditCard}
          label={t('money.methods.title')}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
      }
    >
      <QueryView
        query={page.wallet}
        skeleton={
          <>
            <Skeleton height={174} radius={24} />
            <SkeletonList count={2} />
          </>
        }
      >
        {(data) => <WalletList wallet={data} page={page} />}
      </QueryView>
    </Screen>
  );
}

function WalletList({ wallet, page }: { wallet: Wallet; page: WalletPageState }): ReactElement {
  const styles = useStyles();
  const { payouts, tab, setTab, history, days, loadOlder, refresh } = page;
  const refreshControl = usePullToRefresh(refresh);
  const tabs = HISTORY_TABS.map((value) => ({ value, label: t(`money.wallet.${value}`) }));

  return (
    <LongList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DayCard day={item} />}
      // A new day arrives at the top, and must not push the balance out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      refreshControl={refreshControl}
      onEndReached={loadOlder}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <WalletSummary wallet={wallet} payouts={payouts} />
          {payouts.length > 0 ? (
            <View style={styles.tabs}>
              <Tabs tabs={tabs} value={tab} onChange={setTab} />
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

function DayCard({ day }: { day: Day }): ReactElement {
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
