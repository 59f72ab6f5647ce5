import { istParts, MAX_REPEAT_WEEKS } from '@humraah/contract';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Column, FieldMessage, Row, Stepper, SwitchRow, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { formatDate, formatWeekday } from '@/i18n/format';
import { useStyles } from '../offer-ride.style';
import { listDepartures, type Repeat } from '../ride-draft';
import type { RideControl } from '../use-ride-form';

const WORKING_DAYS = [1, 2, 3, 4, 5];
const WEEK = [...WORKING_DAYS, 6, 0];

export function RepeatFields({
  control,
  departAt,
}: {
  control: RideControl;
  departAt: string;
}): ReactElement {
  const styles = useStyles();
  const {
    field: { value: repeat, onChange },
    fieldState,
    formState: { submitCount },
  } = useController({ control, name: 'repeat', rules: { deps: 'departAt' } });

  return (
    <Column gap="sm">
      <SwitchRow
        icon={RepeatIcon}
        tone="info"
        label={t('hosting.when.repeat')}
        caption={t('hosting.when.repeatHint', { weeks: MAX_REPEAT_WEEKS })}
        value={repeat !== null}
        onChange={(isOn) => onChange(isOn ? suggestRepeat(departAt) : null)}
      />
      {repeat && (
        <>
          <View style={styles.week}>
            {WEEK.map((weekday) => (
              <WeekdayToggle
                key={weekday}
                weekday={weekday}
                isOn={repeat.weekdays.includes(weekday)}
                onPress={() => onChange(toggleWeekday(repeat, weekday))}
              />
            ))}
          </View>
          <FieldMessage key={submitCount} error={fieldState.error?.message} />
          <Row gap="md">
            <Column grow>
              <Text variant="row">{t('hosting.when.weeks')}</Text>
              <Text variant="caption">{describeDays(departAt, repeat)}</Text>
            </Column>
            <Stepper
              label={t('hosting.when.weeks')}
              value={repeat.weeks}
              max={MAX_REPEAT_WEEKS}
              onChange={(weeks) => onChange({ ...repeat, weeks })}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

interface WeekdayToggleProps {
  weekday: number;
  isOn: boolean;
  onPress: () => void;
}

function WeekdayToggle({ weekday, isOn, onPress }: WeekdayToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={isOn}
      onPress={onPress}
      style={styles.weekday}
    >
      <View style={[styles.weekdayDisc, isOn && styles.chosenWeekday]}>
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
}

/** A ride on a working day is likely a commute, and one at the weekend a weekly visit. */
function suggestRepeat(departAt: string): Repeat {
  const { weekday } = istParts(new Date(departAt));
  return WORKING_DAYS.includes(weekday)
    ? { weekdays: WORKING_DAYS, weeks: 1 }
    : { weekdays: [weekday], weeks: 2 };
}

function toggleWeekday({ weekdays, weeks }: Repeat, weekday: number): Repeat {
  const others = weekdays.filter((chosen) => chosen !== weekday);
  return { weeks, weekdays: weekdays.includes(weekday) ? others : [...others, weekday] };
}

function describeDays(departAt: string, repeat: Repeat): string {
  const departures = listDepartures(departAt, repeat);
  if (departures.length === 0) return '';
  return t('hosting.when.days', {
    count: departures.length,
    first: formatDate(departures[0] ?? departAt),
    last: formatDate(departures.at(-1) ?? departAt),
  });
}
