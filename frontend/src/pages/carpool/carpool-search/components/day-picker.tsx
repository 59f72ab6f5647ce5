import { istDate, istMoment } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { device } from '@/device/current';
import { getLanguage, t } from '@/i18n';
import type { SearchForm } from '../use-carpool-search';

/** Opens the phone's calendar, limited to the days for which a ride can be offered. */
export function DayPicker({
  form,
  onClose,
}: {
  form: SearchForm;
  onClose: () => void;
}): ReactElement {
  const { DateTimePicker } = device();
  const { publishMaxAheadS } = useRules().carpool;
  const today = istMoment(form.today);
  return (
    <DateTimePicker
      mode="date"
      value={istMoment(form.date)}
      minimumDate={today}
      maximumDate={addSeconds(today, publishMaxAheadS)}
      title={t('carpool.search.pickDate')}
      confirmLabel={t('common.confirm')}
      cancelLabel={t('common.cancel')}
      language={getLanguage()}
      onConfirm={(picked) => {
        onClose();
        form.change({ date: istDate(picked) });
      }}
      onCancel={onClose}
    />
  );
}
