import { denialClosesAt, type Booking } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Notice } from '@/components';
import { namePassengers } from '@/features/hosting/wording';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

/** Names the passengers who can still say that they did not ride. */
export function HeldNotice({ bookings }: { bookings: Booking[] }): ReactElement | null {
  const rules = useRules();
  const now = useNow(60_000);
  const unknown = bookings.filter(({ verdict }) => verdict === 'unknown');
  const completedAt = unknown[0]?.endedAt;
  const leftS = completedAt ? differenceInSeconds(denialClosesAt(rules, completedAt), now) : 0;
  if (leftS <= 0) return null;
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t('hosting.complete.unknownTitle', { names: namePassengers(...unknown) })}
      message={t('hosting.earnings.held', { duration: formatDuration(leftS) })}
    />
  );
}
