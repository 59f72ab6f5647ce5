import { formatRupees, type Payment } from '@humraah/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Chip,
  Column,
  EmptyState,
  FormTextField,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { AmountHeading } from '@/features/money/amount-heading';
import { ChargingNotice } from '@/features/money/charging-notice';
import { CardOptions } from '@/features/money/payment-options';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { makeStyles } from '@/theme';
import { useTopUp, type TopUp } from './use-top-up';

const QUICK_AMOUNTS_PAISE = [20_000, 50_000, 100_000];

export function TopUpPage({ route, navigation }: ScreenProps<'TopUp'>): ReactElement {
  const topUp = useTopUp(route.params?.amountPaise);
  if (topUp.payment?.isCharging) return <Waiting payment={topUp.payment} />;
  if (topUp.picker.canUseCards) return <TopUpForm topUp={topUp} />;
  return (
    <Screen title={t('money.topUp.title')}>
      <QueryView query={topUp.config}>
        {() => (
          <EmptyState
            icon={CreditCard}
            title={t('money.topUp.unavailable')}
            message={t('money.topUp.unavailableMessage')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function TopUpForm({ topUp }: { topUp: TopUp }): ReactElement {
  const styles = useStyles();
  const { control, amountPaise, setAmount, range, cards, needsCard, picker, payment } = topUp;
  const addLabel = amountPaise
    ? t('money.topUp.submit', { amount: formatRupees(amountPaise) })
    : t('money.topUp.submitEmpty');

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
            label={needsCard ? t('money.topUp.cardFirst') : addLabel}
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
        {needsCard && <Text color="textSecondary">{t('money.topUp.noCard')}</Text>}
        <QueryView query={cards} skeleton={<Skeleton height={62} radius={16} />}>
          {() => <CardOptions payment={picker} />}
        </QueryView>
      </Column>
    </Screen>
  );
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
