import { formatRupees } from '@humraah/contract';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Column,
  EmptyState,
  FormTextField,
  MenuGroup,
  Notice,
  Screen,
  SectionTitle,
} from '@/components';
import { HeldEarningsNotice } from '@/features/hosting/held-earnings-notice';
import { AmountHeading } from '@/features/money/amount-heading';
import { UpiIdRow } from '@/features/money/upi-id-sheet';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { useWithdraw, type Withdrawal } from './use-withdraw';

export function WithdrawPage({ navigation }: ScreenProps<'Withdraw'>): ReactElement {
  const withdrawal = useWithdraw();
  const { wallet, minPayoutPaise } = withdrawal;
  if (withdrawal.hasEnough) return <WithdrawForm withdrawal={withdrawal} />;

  return (
    <Screen title={t('money.withdraw.title')}>
      <HeldEarningsNotice heldPaise={wallet.data?.heldPaise ?? 0} />
      <QueryView query={wallet}>
        {({ withdrawablePaise }) => (
          <EmptyState
            icon={HandCoins}
            title={t('money.withdraw.notYet')}
            message={t('money.withdraw.notYetMessage', {
              amount: formatRupees(withdrawablePaise),
              min: formatRupees(minPayoutPaise),
            })}
            action={{
              label: t('money.withdraw.offerRide'),
              onPress: () => navigation.replace('OfferRide'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function WithdrawForm({ withdrawal }: { withdrawal: Withdrawal }): ReactElement {
  const { withdrawablePaise, control, amountPaise, canSubmit, isSending, submit } = withdrawal;
  const min = formatRupees(withdrawal.minPayoutPaise);

  return (
    <Screen
      title={t('money.withdraw.title')}
      footer={
        <>
          <OfflineReason />
          <Button
            label={
              amountPaise
                ? t('money.withdraw.submit', { amount: formatRupees(amountPaise) })
                : t('money.wallet.withdraw')
            }
            disabled={!canSubmit}
            loading={isSending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <AmountHeading
          label={t('money.withdraw.available')}
          amountPaise={withdrawablePaise}
          caption={t('money.withdraw.earningsOnly')}
        />
        <FormTextField
          control={control}
          name="amount"
          label={t('money.topUp.amount')}
          hint={t('money.withdraw.from', { min })}
          prefix="₹"
          large
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
      </Card>
      <Column gap="sm">
        <SectionTitle title={t('money.withdraw.sendTo')} />
        <MenuGroup>
          <UpiIdRow />
        </MenuGroup>
      </Column>
      <Notice tone="neutral" message={t('money.withdraw.how')} />
    </Screen>
  );
}
