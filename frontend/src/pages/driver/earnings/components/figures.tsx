import { formatRupees, type EarningsTotals } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '@/components';
import { t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';
import type { ColorName } from '@/theme';
import { useStyles } from '../earnings.style';

export function Figures({ totals }: { totals: EarningsTotals }): ReactElement {
  const { onlineS, distanceM, cashPaise, toCollectPaise } = totals;
  return (
    <Row gap="sm" align="stretch" wrap>
      <Figure label={t('earnings.online')} value={onlineS > 0 ? formatDuration(onlineS) : '–'} />
      <Figure
        label={t('earnings.withRider')}
        value={distanceM > 0 ? formatDistance(distanceM) : '–'}
      />
      <Figure label={t('earnings.cashInHand')} value={formatRupees(cashPaise)} />
      <Figure
        label={t('earnings.toCollect')}
        value={formatRupees(toCollectPaise)}
        color={toCollectPaise > 0 ? 'warning' : undefined}
      />
    </Row>
  );
}

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <View accessible style={useStyles().figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </View>
  );
}
