import { judgePickupTime, pickupTimeLimits, type PickupTimeVerdict } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useRules } from '@/api/config';
import { serverNow } from '@/clock/server-clock';
import { Chip, ChoiceRow, FieldMessage, Sheet } from '@/components';
import { device } from '@/device/current';
import { getLanguage, t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

/** The suggested time leaves this long to finish booking before it becomes too soon. */
const TIME_TO_BOOK_S = 600;

interface PickupTimeProps {
  /** Null means that the pickup is now. */
  scheduledAt: string | null;
  onChange: (scheduledAt: string | null) => void;
}

export function PickupTimeChip({ scheduledAt, onChange }: PickupTimeProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = scheduledAt ? formatDayTime(scheduledAt) : t('taxi.time.now');
  return (
    <>
      <Chip
        dropdown
        icon={scheduledAt ? CalendarClock : Clock}
        label={time}
        accessibilityLabel={t('taxi.time.chip', { time })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('taxi.time.title')} onClose={() => setIsOpen(false)}>
        <NowOrLater
          scheduledAt={scheduledAt}
          onChange={(chosen) => {
            setIsOpen(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}

function NowOrLater({ scheduledAt, onChange }: PickupTimeProps): ReactElement {
  const rules = useRules();
  const [isPicking, setIsPicking] = useState(false);
  const [verdict, setVerdict] = useState<PickupTimeVerdict>('ok');
  const limits = pickupTimeLimits(rules);

  function confirmTime(pickupAt: Date): void {
    const judged = judgePickupTime(rules, pickupAt, serverNow());
    setIsPicking(false);
    setVerdict(judged);
    if (judged === 'ok') onChange(pickupAt.toISOString());
  }

  return (
    <>
      <ChoiceRow
        icon={Clock}
        label={t('taxi.time.now')}
        caption={t('taxi.time.nowHint')}
        selected={scheduledAt === null}
        onPress={() => onChange(null)}
      />
      <ChoiceRow
        icon={CalendarClock}
        label={t('taxi.time.later')}
        caption={scheduledAt ? formatDayTime(scheduledAt) : t('taxi.time.laterHint', limits)}
        selected={scheduledAt !== null}
        onPress={() => setIsPicking(true)}
      />
      {verdict !== 'ok' && <FieldMessage error={t(`taxi.time.${verdict}`, limits)} />}
      {isPicking && (
        <TimePicker
          scheduledAt={scheduledAt}
          onConfirm={confirmTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface TimePickerProps {
  scheduledAt: string | null;
  onConfirm: (pickupAt: Date) => void;
  onCancel: () => void;
}

function TimePicker({ scheduledAt, ...answers }: TimePickerProps): ReactElement {
  const { DateTimePicker } = device();
  const { scheduleMinAheadS, scheduleMaxAheadS } = useRules().taxi;
  const [openedAt] = useState(serverNow);
  const earliest = roundToNearestMinutes(addSeconds(openedAt, scheduleMinAheadS), {
    roundingMethod: 'ceil',
  });
  const suggested = roundToNearestMinutes(addSeconds(earliest, TIME_TO_BOOK_S), {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  return (
    <DateTimePicker
      mode="datetime"
      value={scheduledAt ? max([scheduledAt, earliest]) : suggested}
      minimumDate={earliest}
      maximumDate={addSeconds(openedAt, scheduleMaxAheadS)}
      title={t('taxi.time.title')}
      confirmLabel={t('common.confirm')}
      cancelLabel={t('common.cancel')}
      language={getLanguage()}
      {...answers}
    />
  );
}
