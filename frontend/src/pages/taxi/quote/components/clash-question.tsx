import type { TripSummary } from '@humraah/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

interface ClashQuestionProps {
  trip: TripSummary;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClashQuestion({ trip, ...answers }: ClashQuestionProps): ReactElement {
  return (
    <ConfirmDialog
      visible
      icon={CalendarClock}
      title={t(trip.kind === 'taxi' ? 'taxi.quote.clash.taxi' : 'taxi.quote.clash.carpool')}
      message={t('taxi.quote.clash.message', {
        time: formatTime(trip.startsAt),
        place: trip.stops.at(-1)?.label ?? '',
      })}
      confirmLabel={t('taxi.quote.clash.confirm')}
      {...answers}
    />
  );
}
