import { formatRupees, type DriverEarnings, type PaymentMethod } from '@humraah/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useEarnings } from '@/api/driver';
import { Column, IconButton, Notice, Row, Skeleton, Tabs, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../driver-console.style';

type Period = keyof DriverEarnings;

const PERIODS: Period[] = ['today', 'week'];
/** Cash and UPI come first, because the driver already holds that money. */
const METHODS: PaymentMethod[] = ['cash', 'upi', 'wallet', 'card'];

export function Earnings({ onOpen }: { onOpen: () => void }): ReactElement {
  const [period, setPeriod] = useState<Period>('today');
  const tabs = PERIODS.map((value) => ({ value, label: t(`driver.earnings.${value}`) }));
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column grow>
          <Tabs tabs={tabs} value={period} onChange={setPeriod} />
        </Column>
        <IconButton
          variant="tonal"
          icon={ChartColumn}
          label={t('earnings.open')}
          onPress={onOpen}
        />
      </Row>
      <PeriodEarnings period={period} />
    </Column>
  );
}

function PeriodEarnings({ period }: { period: Period }): ReactElement {
  const styles = useStyles();
  const { data, isFetching, refetch } = useEarnings();
  if (!data && isFetching) return <Skeleton height={116} radius={12} />;
  if (!data) {
    const action = { label: t('common.tryAgain'), onPress: () => void refetch() };
    return <Notice tone="neutral" message={t('driver.earnings.unavailable')} action={action} />;
  }

  const { totalPaise, trips, byMethod } = data[period];
  return (
    <>
      <Row accessible gap="md" align="baseline" justify="space-between" wrap>
        <Text variant="display">{formatRupees(totalPaise)}</Text>
        <Text variant="section" color="textSecondary">
          {t('driver.earnings.trips', { count: trips })}
        </Text>
      </Row>
      <Row gap="sm" align="stretch">
        {METHODS.map((method) => (
          <View key={method} accessible style={styles.method}>
            <Text variant="caption" color="textSecondary">
              {t(`common.paymentMethod.${method}`)}
            </Text>
            <Text variant="row" numberOfLines={1} adjustsFontSizeToFit>
              {formatRupees(byMethod[method])}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
}
