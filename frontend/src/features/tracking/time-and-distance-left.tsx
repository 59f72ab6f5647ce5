import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { serverNow } from '@/clock/server-clock';
import { Text } from '@/components/text';
import { formatDistance, formatDuration, formatTime } from '@/i18n/format';
import { useProgress, type Guidance } from './use-guidance';

/** Shows what is left to the next stop, such as "12 min · 4.2 km · 9:42 am". */
export function TimeAndDistanceLeft({ guidance }: { guidance: Guidance }): ReactElement | null {
  const progress = useProgress(guidance);
  if (!progress || progress.hasArrived) return null;

  const { leftM, leftS } = progress;
  return (
    <Text variant="bodyLarge" color="textSecondary">
      <Text variant="title" color="primary">
        {formatDuration(leftS)}
      </Text>
      {` · ${formatDistance(leftM)} · ${formatTime(addSeconds(serverNow(), leftS))}`}
    </Text>
  );
}
