import type { TaxiTrip } from '@humraah/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

/** Says who ended a trip, where, and what was billed, unless the driver ended it at the drop-off. */
export function EndingNote({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const { ending, endedAt, stops } = trip;
  if (!ending || !endedAt) return null;

  const { by, reason, place } = ending;
  const isOrdinary = by === 'driver' && !place && (reason === 'as_asked' || reason === 'last_seen');
  if (isOrdinary) return null;

  const sentences = [t(`taxi.ending.reasons.${reason}`, { time: formatTime(endedAt) })];
  if (place) sentences.unshift(t('taxi.ending.elsewhere', { dropOff: stops.at(-1)?.label ?? '' }));
  return (
    <Notice
      tone="neutral"
      icon={Flag}
      title={t(`taxi.ending.by.${by}`)}
      message={sentences.join(' ')}
    />
  );
}
