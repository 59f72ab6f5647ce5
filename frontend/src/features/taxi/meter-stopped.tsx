import type { MeterStop } from '@humraah/contract';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';

import { AnnouncedText, Notice } from '@/components';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

interface MeterStoppedProps {
  meterStop: MeterStop;
  reader: 'rider' | 'driver';
}

/** Asks whether a trip is over, once its meter has stopped by itself. */
export function MeterStopped({ meterStop, reader }: MeterStoppedProps): ReactElement {
  return (
    <>
      <AnnouncedText role="heading" variant="headline">
        {t('taxi.meterStopped.question')}
      </AnnouncedText>
      <Notice
        tone="warning"
        icon={CirclePause}
        title={t('taxi.meterStopped.title', { time: formatTime(meterStop.at) })}
        message={t(`taxi.meterStopped.${reader}`, { time: formatTime(meterStop.endsAt) })}
      />
    </>
  );
}
