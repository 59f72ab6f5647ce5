import { formatRupees } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { Button, EmptyState, MenuGroup, MenuRow, Screen, SkeletonList } from '@/components';
import { PaymentPanel } from '@/features/money';
import { nameTripOf } from '@/features/money/payment-words';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';
import { usePay } from './use-pay';

export function PayPage(props: ScreenProps<'Pay'>): ReactElement {
  // The key makes the hook forget the last bill when the screen is given another payment.
  return <WholeBill key={props.route.params.paymentId} {...props} />;
}

function WholeBill({ route, navigation }: ScreenProps<'Pay'>): ReactElement {
  const { trip, ...pay } = usePay(route.params.paymentId);
  const amount = formatRupees(pay.totalPaise);
  const skeleton = <SkeletonList count={1} />;

  return (
    <Screen
      title={t('money.pay.title')}
      onRefresh={pay.refresh}
      footer={pay.isSettled && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryView query={pay.paymentQuery} skeleton={skeleton}>
        {(payment) => (
          <QueryView query={pay.walletQuery} skeleton={skeleton}>
            {() => (
              <>
                {pay.isPaid && (
                  <EmptyState
                    icon={Check}
                    tone="brand"
                    title={t(pay.isPayer ? 'money.pay.paid' : 'money.collect.done', { amount })}
                  />
                )}
                <PaymentPanel payments={pay.payments} isMainAction />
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
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
