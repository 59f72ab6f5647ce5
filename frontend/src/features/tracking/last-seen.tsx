import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { useSilenceS } from '@/api/tracking';
import { Column } from '@/components/column';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

const MOST_SECONDS_SHOWN = 300;

// This is not a Notice, because a screen reader would read one out again every second.
export function LastSeen({ tripId }: { tripId: string }): ReactElement | null {
  const { silentAfterS } = useRules().tracking;
  const silenceS = useSilenceS(tripId);
  if (silenceS === null || silenceS < silentAfterS) return null;

  return (
    <Row>
      <Icon icon={MapPinOff} size={18} color="warning" />
      <Column grow>
        <Text variant="label" weight="semibold" color="warning">
          {silenceS < MOST_SECONDS_SHOWN
            ? t('tracking.lastSeen.seconds', { seconds: silenceS })
            : t('tracking.lastSeen.longer', { duration: formatDuration(silenceS) })}
        </Text>
      </Column>
    </Row>
  );
}
