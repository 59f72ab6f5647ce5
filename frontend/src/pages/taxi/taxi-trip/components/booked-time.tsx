import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text } from '@/components';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

/** A scheduled taxi often comes early, so the time that the rider booked heads the panel. */
export function BookedTime({ at }: { at: string }): ReactElement {
  return (
    <Row>
      <Icon icon={CalendarClock} color="primary" size={22} />
      <Column grow>
        <Text role="heading" variant="headline">
          {t('taxi.live.bookedFor', { time: formatTime(at) })}
        </Text>
      </Column>
    </Row>
  );
}
