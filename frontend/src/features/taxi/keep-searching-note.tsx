import type { Rules, TaxiTrip } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Notice } from '@/components';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

/** Words when a scheduled search ends, and until when "Keep searching" carries it on. */
export function formatSearchTimes(
  { taxi }: Rules,
  scheduledAt: string,
): { ends: string; until: string } {
  return {
    ends: formatTime(addSeconds(scheduledAt, taxi.searchWindowS - taxi.dispatchLeadS)),
    until: formatTime(addSeconds(scheduledAt, taxi.keepSearchingS)),
  };
}

/** Says what will happen if a scheduled trip finds no driver. */
export function KeepSearchingNote({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const rules = useRules();
  if (!trip.scheduledAt) return null;
  const times = formatSearchTimes(rules, trip.scheduledAt);
  return (
    <Notice
      icon={Radar}
      tone={trip.keepSearching ? 'brand' : 'neutral'}
      message={t(`taxiOptions.keepSearching.${trip.keepSearching ? 'on' : 'off'}`, times)}
    />
  );
}
