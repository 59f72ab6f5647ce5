import { billKeyOf, formatRupees, sumPaise, type Payment, type Wallet } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';

import { usePayment, usePayments, useWallet } from '../../api/money';
import { refreshQueries } from '../../api/query-client';
import {
  Button,
  EmptyState,
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
  SkeletonList,
} from '../../components';
import { PaymentPanel } from '../../components/money';
import { t } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import type { ScreenProps } from '../../router/routes';
import { useSession } from '../../store/session-store';

export function PayPage({ route, navigation }: ScreenProps<'Pay'>): ReactElement {
  const paymentQuery = usePayment(route.params.paymentId);
  const walletQuery = useWallet();
  const isSettled = paymentQuery.data !== undefined && paymentQuery.data.status !== 'pending';
  const skeleton = <SkeletonList count={1} />;

  return (
    <Screen
      title={t('money.pay.title')}
      onRefresh={refreshQueries}
      footer={isSettled && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryView query={paymentQuery} skeleton={skeleton}>
        {(payment) => (
          <QueryView query={walletQuery} skeleton={skeleton}>
            {(wallet) => <WholeBill key={payment.id} payment={payment} wallet={wallet} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function WholeBill({ payment, wallet }: { payment: Payment; wallet: Wallet }): ReactElement {
  const navigation = useNavigation();
  const isPayer = useSession((session) => session.userId === payment.payerId);
  const payments = [payment, ...useRestOfBill(payment, wallet)];
  const amount = formatRupees(sumPaise(payments));
  const { trip } = payment;

  return (
    <>
      {payments.every(({ status }) => status === 'succeeded') && (
        <EmptyState
          icon={Check}
          tone="brand"
          title={t(isPayer ? 'money.pay.paid' : 'money.collect.done', { amount })}
        />
      )}
      <PaymentPanel payments={payments} isMainAction />
      {trip && (
        <MenuGroup>
          <MenuRow
            icon={Route}
            label={t('money.pay.openTrip')}
            caption={formatDayTime(payment.createdAt)}
            onPress={() => navigation.navigate('TripDetail', trip)}
          />
        </MenuGroup>
      )}
    </>
  );
}

/** The wallet lists them only while they are pending, so their ids are kept to show them paid. */
function useRestOfBill(payment: Payment, { toPay, toReceive }: Wallet): Payment[] {
  const [ids, setIds] = useState<string[]>([]);
  const pending = [...toPay, ...toReceive].filter(
    (other) => other.id !== payment.id && billKeyOf(other) === billKeyOf(payment),
  );
  const pendingIds = pending.map(({ id }) => id);
  if (pendingIds.some((id) => !ids.includes(id))) setIds(pendingIds);
  return [...pending, ...usePayments(ids).filter(({ id }) => !pendingIds.includes(id))];
}
