import { addIstDays, istDate, istMoment, istParts } from '@humraah/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { IconButton, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { formatDay, formatWeekday } from '@/i18n/format';
import { useStyles } from '../carpool-search.style';
import type { SearchForm } from '../use-carpool-search';
import { DayPicker } from './day-picker';

const DAY_COUNT = 6;
/** The strip stays still until its last day is chosen, and always has a later day to offer. */
const MAX_DAYS_BEFORE = DAY_COUNT - 2;

export function DayStrip({ form }: { form: SearchForm }): ReactElement {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Row gap="xs" style={styles.toolbarRow}>
      <IconButton
        icon={CalendarDays}
        label={t('carpool.search.pickDate')}
        onPress={() => setIsPicking(true)}
      />
      <Row role="radiogroup" gap="xs" align="stretch" style={styles.days}>
        {listNearbyDays(form).map((day) => (
          <Day key={day.getTime()} day={day} form={form} />
        ))}
      </Row>
      {isPicking && <DayPicker form={form} onClose={() => setIsPicking(false)} />}
    </Row>
  );
}

function Day({ day, form }: { day: Date; form: SearchForm }): ReactElement {
  const styles = useStyles();
  const date = istDate(day);
  const parts = istParts(day);
  const isChosen = date === form.date;
  return (
    <Touchable
      role="radio"
      aria-label={formatDay(day)}
      aria-checked={isChosen}
      onPress={() => form.change({ date })}
      style={[styles.day, isChosen && styles.chosenDay]}
    >
      <Text
        variant="caption"
        align="center"
        color={isChosen ? 'onPrimary' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {date === form.today ? formatDay(day) : formatWeekday(parts.weekday)}
      </Text>
      <Text variant="row" align="center" color={isChosen ? 'onPrimary' : 'heading'}>
        {parts.day}
      </Text>
    </Touchable>
  );
}

function listNearbyDays({ date, today }: SearchForm): Date[] {
  const chosen = istMoment(date);
  const daysAhead = differenceInHours(chosen, istMoment(today)) / 24;
  const daysBefore = Math.min(daysAhead, MAX_DAYS_BEFORE);
  return Array.from({ length: DAY_COUNT }, (_, idx) => addIstDays(chosen, idx - daysBefore));
}
