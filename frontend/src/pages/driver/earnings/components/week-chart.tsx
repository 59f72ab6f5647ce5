import {
  formatRupees,
  indianGrouping,
  istMoment,
  istParts,
  type EarningsDay,
} from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Text, Touchable } from '@/components';
import { formatDay, formatWeekday } from '@/i18n/format';
import { TALLEST_BAR, useStyles } from '../earnings.style';

/** Seven columns leave no room for larger text. A tap shows the same day at full size below. */
const FIXED_LINE = { numberOfLines: 1, allowFontScaling: false };

interface WeekChartProps {
  days: EarningsDay[];
  chosenDate: string | undefined;
  onPressDay: (date: string) => void;
}

export function WeekChart({ days, chosenDate, onPressDay }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const bestPaise = Math.max(1, ...days.map(({ earnedPaise }) => earnedPaise));

  return (
    <View style={styles.chart}>
      {days.map(({ date, earnedPaise }) => (
        <Touchable
          key={date}
          aria-label={`${formatDay(date)}, ${formatRupees(earnedPaise)}`}
          aria-selected={date === chosenDate}
          onPress={() => onPressDay(date)}
          style={[styles.day, date === chosenDate && styles.chosenDay]}
        >
          <Column gap="xs" align="center">
            {earnedPaise > 0 && (
              <Text variant="badge" color="textSecondary" {...FIXED_LINE}>
                {indianGrouping.format(Math.round(earnedPaise / 100))}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                earnedPaise === 0 && styles.emptyBar,
                { height: (TALLEST_BAR * earnedPaise) / bestPaise },
              ]}
            />
            <Text variant="caption" color="textSecondary" {...FIXED_LINE}>
              {formatWeekday(istParts(istMoment(date)).weekday)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </View>
  );
}
