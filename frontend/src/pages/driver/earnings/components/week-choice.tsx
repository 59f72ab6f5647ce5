import { addIstDays } from '@humraah/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';

import { serverNow } from '@/clock/server-clock';
import { Chip, IconButton, Row } from '@/components';
import { device } from '@/device/current';
import { getLanguage, t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { EarningsState } from '../use-earnings';

export function WeekChoice({ page }: { page: EarningsState }): ReactElement {
  const { DateTimePicker } = device();
  const { monday, isThisWeek, stepWeeks, showWeekOf } = page;
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Row justify="space-between">
      <IconButton
        variant="outlined"
        icon={ChevronLeft}
        label={t('earnings.previousWeek')}
        onPress={() => stepWeeks(-1)}
      />
      <Chip
        dropdown
        label={`${formatDate(monday)} – ${formatDate(addIstDays(monday, 6))}`}
        onPress={() => setIsPicking(true)}
      />
      <IconButton
        variant="outlined"
        icon={ChevronRight}
        label={t('earnings.nextWeek')}
        disabled={isThisWeek}
        onPress={() => stepWeeks(1)}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          value={monday}
          maximumDate={serverNow()}
          title={t('earnings.chooseWeek')}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          language={getLanguage()}
          onConfirm={(picked) => {
            setIsPicking(false);
            showWeekOf(picked);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
