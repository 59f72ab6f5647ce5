import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Notice } from '@/components';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

const CLOCK_TICK_MS = 30_000;

/** Tells a late host when the ride will be cancelled if they do not start it. */
export function LateNotice({ departAt }: { departAt: string }): ReactElement | null {
  const { cancelUnstartedAfterS } = useRules().carpool;
  if (useNow(CLOCK_TICK_MS) < new Date(departAt)) return null;
  const time = formatTime(addSeconds(departAt, cancelUnstartedAfterS));
  return <Notice tone="warning" message={t('hosting.start.late', { time })} />;
}
