import { formatRupees, type Payment } from '@humraah/contract';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Chip,
  ChoiceRow,
  Column,
  FormTextField,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components';
import { AmountHeading } from '@/features/money/amount-heading';
import { ChargingNotice } from '@/features/money/charging-notice';
import { METHOD_ICONS } from '@/features/money/methods';
import { CardOptions } from '@/features/money/payment-options';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { makeStyles } from '@/theme';
import { useTopUp, type TopUp } from './use-top-up';

const QUICK_AMOUNTS_PAISE = [20_000, 50_000, 100_000];

export function TopUpPage({ route }: ScreenProps<'TopUp'>): ReactElement {
  const topUp = useTopUp(route.params?.amountPaise);
  if (topUp.payment?.isCharging) return <Waiting payment={topUp.payment} />;
  if (!topUp.config.data)
    return <WaitingScreen title={t('money.topUp.title')} query={topUp.config} />;
  return <TopUpForm topUp={topUp} />;
}

function TopUpForm({ topUp }: { topUp: TopUp }): ReactElement {
  const styles = useStyles();
  const { control, amountPaise, setAmount, range, cards, isByUpi, needsCard, picker, payment } =
    topUp;

  return (
    <Screen
      title={t('money.topUp.title')}
      subtitle={t('money.balanceOf', { amount: formatRupees(picker.balancePaise) })}
      footer={
        <>
          {payment?.status === 'failed' && (
            <Notice tone="danger" message={t('money.topUp.declined')} />
          )}
          <OfflineReason />
          <Button
            label={submitLabelFor(topUp)}
            disabled={!topUp.canSubmit}
            loading={topUp.isSending}
            onPress={needsCard ? picker.addCard : topUp.submit}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="amount"
          label={t('money.topUp.amount')}
          hint={t('money.topUp.range', range)}
          prefix="₹"
          large
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
        <Row wrap>
          {QUICK_AMOUNTS_PAISE.map((paise) => (
            <Chip
              key={paise}
              label={formatRupees(paise)}
              selected={paise === amountPaise}
              onPress={() => setAmount(paise)}
              style={styles.quickAmount}
            />
          ))}
        </Row>
      </Card>
      <Column gap="sm">
        <SectionTitle title={t('money.topUp.payWith')} />
        <ChoiceRow
          icon={METHOD_ICONS.upi}
          label={t('common.paymentMethod.upi')}
          caption={t('upiTopUp.caption')}
          selected={isByUpi}
          onPress={() => picker.choose({ paymentMethod: 'upi' })}
        />
        {picker.canUseCards && (
          <QueryView query={cards} skeleton={<Skeleton height={62} radius={16} />}>
            {() => <CardOptions payment={picker} />}
          </QueryView>
        )}
      </Column>
    </Screen>
  );
}

function submitLabelFor({ isByUpi, needsCard, amountPaise }: TopUp): string {
  if (isByUpi) return t('common.continue');
  if (needsCard) return t('money.topUp.cardFirst');
  return amountPaise
    ? t('money.topUp.submit', { amount: formatRupees(amountPaise) })
    : t('money.topUp.submitEmpty');
}

function Waiting({ payment }: { payment: Payment }): ReactElement {
  return (
    <Screen title={t('money.topUp.title')}>
      <Card>
        <AmountHeading label={t('money.topUp.adding')} amountPaise={payment.amountPaise} />
        <ChargingNotice bankUrl={payment.bankUrl} />
      </Card>
      <Text color="textSecondary" align="center">
        {t('money.topUp.canLeave')}
      </Text>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ quickAmount: { flexGrow: 1 } }));
