import { atTimeOfDay, istDate, toTimeOfDay } from '@humraah/contract';
import { addMinutes } from 'date-fns/addMinutes';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useRules } from '@/api/config';
import { Card, Column, FieldMessage, Row, SectionTitle, SwitchRow } from '@/components';
import { MomentField } from '@/features/carpool/moment-field';
import { WeekdayPicker } from '@/features/carpool/weekday-picker';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import type { CommuteControl } from '../use-commute-form';

/** The return is first suggested for this long after leaving. */
const WORKING_DAY_MINUTES = 570;

export function TimesSection({ control }: { control: CommuteControl }): ReactElement {
  const { seatWithinS } = useRules().commute;
  const today = istDate(useNow(60_000));
  const weekdays = useController({ control, name: 'weekdays' });
  const leave = useController({ control, name: 'leaveAt', rules: { deps: 'returnAt' } });
  const back = useController({ control, name: 'returnAt' });
  const { submitCount } = leave.formState;
  const leaveAt = atTimeOfDay(today, leave.field.value);

  return (
    <Card>
      <SectionTitle title={t('commutes.form.when')} />
      <WeekdayPicker weekdays={weekdays.field.value} onChange={weekdays.field.onChange} />
      <FieldMessage key={submitCount} error={weekdays.fieldState.error?.message} />
      <Column gap="sm">
        <Row gap="md" align="flex-end">
          <MomentField
            part="time"
            label={t('commutes.form.leaveAt')}
            value={leaveAt}
            isWrong={leave.fieldState.invalid}
            onChange={(picked) => leave.field.onChange(toTimeOfDay(picked))}
          />
          {back.field.value !== null && (
            <MomentField
              part="time"
              label={t('commutes.form.returnAt')}
              value={atTimeOfDay(today, back.field.value)}
              isWrong={back.fieldState.invalid}
              onChange={(picked) => back.field.onChange(toTimeOfDay(picked))}
            />
          )}
        </Row>
        <FieldMessage
          key={submitCount}
          error={(leave.fieldState.error ?? back.fieldState.error)?.message}
          hint={t('commutes.form.timeHint', { duration: formatDuration(seatWithinS) })}
        />
      </Column>
      <SwitchRow
        icon={Undo2}
        tone="dropOff"
        label={t('commutes.form.addReturn')}
        value={back.field.value !== null}
        onChange={(isOn) =>
          back.field.onChange(isOn ? toTimeOfDay(addMinutes(leaveAt, WORKING_DAY_MINUTES)) : null)
        }
      />
    </Card>
  );
}
