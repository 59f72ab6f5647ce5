import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { formatWeekday } from '@/i18n/format';
import { makeStyles } from '@/theme';

export const WORKING_DAYS = [1, 2, 3, 4, 5];
export const WEEK = [...WORKING_DAYS, 6, 0];

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {WEEK.map((weekday) => {
        const isOn = weekdays.includes(weekday);
        const others = weekdays.filter((chosen) => chosen !== weekday);
        return (
          <Touchable
            key={weekday}
            accessibilityRole="checkbox"
            aria-checked={isOn}
            onPress={() => onChange(isOn ? others : [...others, weekday])}
            style={styles.weekday}
          >
            <View style={[styles.disc, isOn && styles.chosen]}>
              <Text
                variant="badge"
                color={isOn ? 'onPrimary' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatWeekday(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  // The row extends into its card's padding, so that each day is wide enough to tap on a small phone.
  week: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  weekday: { flex: 1, padding: 2, borderRadius: radii.full },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  chosen: { backgroundColor: colors.primary },
}));
