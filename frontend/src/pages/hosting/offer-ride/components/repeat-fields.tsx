import { istParts, MAX_REPEAT_WEEKS } from '@humraah/contract';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Column, FieldMessage, Row, Stepper, SwitchRow, Text } from '@/components';
import { WeekdayPicker, WORKING_DAYS } from '@/features/carpool/weekday-picker';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { listDepartures, type Repeat } from '../ride-draft';
import type { RideControl } from '../use-ride-form';

export function RepeatFields({
  control,
  departAt,
}: {
  control: RideControl;
  departAt: string;
}): ReactElement {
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
          <WeekdayPicker
            weekdays={repeat.weekdays}
            onChange={(weekdays) => onChange({ ...repeat, weekdays })}
          />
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

/** A ride on a working day is likely a commute, and one at the weekend a weekly visit. */
function suggestRepeat(departAt: string): Repeat {
  const { weekday } = istParts(new Date(departAt));
  return WORKING_DAYS.includes(weekday)
    ? { weekdays: WORKING_DAYS, weeks: 1 }
    : { weekdays: [weekday], weeks: 2 };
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
