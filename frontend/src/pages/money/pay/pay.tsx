import {
  billKeyOf,
  formatRupees,
  paymentStateOf,
  sumPaise,
  type Payment,
  type Wallet,
} from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';

import { usePayment, usePayments, useWallet } from '@/api/money';
import { refreshQueries } from '@/api/query-client';
import { Button, EmptyState, MenuGroup, MenuRow, Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { PaymentPanel } from '@/features/money';
import { isUnsettled } from '@/features/money/bills';
import { nameTripOf } from '@/features/money/payment-words';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';
import { useSession } from '@/store/session-store';

export function PayPage({ route, navigation }: ScreenProps<'Pay'>): ReactElement {
  const paymentQuery = usePayment(route.params.paymentId);
  const walletQuery = useWallet();
  const isSettled = paymentQuery.data !== undefined && !isUnsettled(paymentQuery.data);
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
  const { lockedByTripId } = payment;
  // A driver who collects an earlier due is not shown its trip, so theirs stands in.
  const trip =
    payment.trip ?? (lockedByTripId ? ({ kind: 'taxi', id: lockedByTripId } as const) : null);
  const isPaid = payments.every((line) =>
    isPayer ? line.status === 'succeeded' : paymentStateOf(line) === 'paid',
  );

  return (
    <>
      {isPaid && (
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
            caption={nameTripOf(payment) ?? formatDayTime(payment.createdAt)}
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
