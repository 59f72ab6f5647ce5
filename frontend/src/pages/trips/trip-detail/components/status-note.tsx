import type { TaxiTrip } from '@humraah/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { t } from '@/i18n';
import { formatDayTime, formatTime } from '@/i18n/format';

interface StatusNoteProps {
  trip: TaxiTrip;
  role: 'rider' | 'driver';
}

/** Says what happens next to a scheduled trip, or why a trip never ran. */
export function StatusNote({ trip, role }: StatusNoteProps): ReactElement | null {
  const { status, scheduledAt, dispatchAt, cancellation, endedAt } = trip;
  if (scheduledAt && dispatchAt) {
    return (
      <Notice
        icon={CalendarClock}
        title={t('taxi.time.chip', { time: formatDayTime(scheduledAt) })}
        message={t('trips.detail.searchBegins', { time: formatTime(dispatchAt) })}
      />
    );
  }
  if (status === 'no_driver') return <Notice tone="warning" message={t('trips.detail.noDriver')} />;
  if (!cancellation || !endedAt) return null;

  const { by, reason } = cancellation;
  return (
    <Notice
      tone="danger"
      icon={CircleX}
      title={t(by === role ? 'trips.detail.cancelledByYou' : `trips.detail.cancelledBy.${by}`)}
      message={`${t(`trips.detail.reason.${reason}`)} · ${formatDayTime(endedAt)}`}
    />
  );
}
