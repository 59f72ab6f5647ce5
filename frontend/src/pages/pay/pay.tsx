import { billKeyOf, type Payment, type Wallet } from '@humraah/contract';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { usePayment, useWallet } from '../../api/money';
import { refreshQueries } from '../../api/query-client';
import { Button, MenuGroup, MenuRow, QueryView, Screen, SkeletonList } from '../../components';
import { PaymentPanel } from '../../components/money';
import { t } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import type { ScreenProps } from '../../router/routes';

export function PayPage({ route, navigation }: ScreenProps<'Pay'>): ReactElement {
  const query = usePayment(route.params.paymentId);
  const wallet = useWallet();
  const isSettled = query.data !== undefined && query.data.status !== 'pending';
  const skeleton = <SkeletonList count={1} />;

  return (
    <Screen
      title={t('money.pay.title')}
      onRefresh={refreshQueries}
      footer={isSettled && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(payment) => {
          const { trip } = payment;
          return (
            <>
              <QueryView query={wallet} skeleton={skeleton}>
                {(pending) => <PaymentPanel payments={listBillOf(payment, pending)} isMainAction />}
              </QueryView>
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
        }}
      </QueryView>
    </Screen>
  );
}

function listBillOf(payment: Payment, { toPay, toReceive }: Wallet): Payment[] {
  const others = [...toPay, ...toReceive].filter(
    (other) => other.id !== payment.id && billKeyOf(other) === billKeyOf(payment),
  );
  return [payment, ...others];
}
